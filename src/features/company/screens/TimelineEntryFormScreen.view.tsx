import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/ui/Section';
import type { TimelineEntryFormValues } from '../../../domain/forms/companyForms';
import type { FormViewProps } from '../../../hooks/useFormScreen';

export function TimelineEntryFormView({
  form,
  ...screen
}: FormViewProps<TimelineEntryFormValues>): ReactElement {
  return (
    <FormScreen
      {...screen}
      title={screen.onDelete ? 'Edit milestone' : 'New milestone'}
      deleteLabel="Delete milestone"
    >
      <Section>
        <NumberField label="Year" {...form.getFieldProps('year')} />
        <TextField label="Title" {...form.getFieldProps('title')} />
        <TextField
          label="Text"
          kind="multiline"
          placeholder="Optional"
          {...form.getFieldProps('text')}
        />
      </Section>
    </FormScreen>
  );
}
