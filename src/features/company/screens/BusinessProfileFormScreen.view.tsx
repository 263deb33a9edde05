import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/ui/Section';
import type { BusinessProfileFormValues } from '../../../domain/forms/companyForms';
import type { FormViewProps } from '../../../hooks/useFormScreen';

export function BusinessProfileFormView({
  form,
  ...screen
}: FormViewProps<BusinessProfileFormValues>): ReactElement {
  return (
    <FormScreen
      {...screen}
      title="Business details"
      deleteLabel="Delete business details"
    >
      <Section title="On your quotes and orders">
        <TextField
          label="Business name"
          kind="name"
          {...form.getFieldProps('name')}
        />
        <TextField
          label="Phone"
          kind="phone"
          placeholder="Optional"
          {...form.getFieldProps('phone')}
        />
        <TextField
          label="Email"
          kind="email"
          placeholder="Optional"
          {...form.getFieldProps('email')}
        />
      </Section>
      <Section title="Terms">
        <TextField
          label="Quote terms"
          kind="multiline"
          placeholder="When payment is due, what is not included"
          hint="Shown at the end of every quote you share."
          {...form.getFieldProps('quoteTerms')}
        />
      </Section>
    </FormScreen>
  );
}
