import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ProjectField } from '../../../components/records/ProjectField';
import { Section } from '../../../components/ui/Section';
import type { InquiryFormValues } from '../../../domain/forms/inquiryForm';
import type { FormViewProps } from '../../../hooks/useFormScreen';

interface InquiryFormViewProps extends FormViewProps<InquiryFormValues> {
  isEditing?: boolean;
}

export function InquiryFormView({
  form,
  isEditing,
  ...screen
}: InquiryFormViewProps): ReactElement {
  const hasMessage = form.values.message.trim() !== '';
  return (
    <FormScreen {...screen} title={isEditing ? 'Edit inquiry' : 'New inquiry'}>
      <Section title="Who is asking">
        <TextField label="Name" kind="name" {...form.getFieldProps('name')} />
        <TextField
          label="Contact"
          kind="email"
          placeholder="Phone, email or both"
          {...form.getFieldProps('contact')}
          // Typing a message also resolves "Enter a contact or a message".
          error={hasMessage ? undefined : form.errors.contact}
        />
      </Section>
      <Section title="What they need">
        <TextField
          label="Message"
          kind="multiline"
          placeholder="The job, the site, when to call"
          {...form.getFieldProps('message')}
        />
        <ProjectField {...form.getFieldProps('project')} />
      </Section>
    </FormScreen>
  );
}
