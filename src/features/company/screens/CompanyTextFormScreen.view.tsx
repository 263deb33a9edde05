import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/ui/Section';
import type { CompanyTextFormValues } from '../../../domain/forms/companyForms';
import type { CompanyTextKey } from '../../../domain/types';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import { COMPANY_PAGES } from '../companyPages';

interface CompanyTextFormViewProps extends FormViewProps<CompanyTextFormValues> {
  textKey: CompanyTextKey;
}

export function CompanyTextFormView({
  textKey,
  form,
  ...screen
}: CompanyTextFormViewProps): ReactElement {
  const { label, heading, prompt } = COMPANY_PAGES[textKey];
  return (
    <FormScreen {...screen} title={label} deleteLabel="Delete text">
      <Section title={heading}>
        <TextField
          label="Text"
          kind="multiline"
          hint={prompt}
          {...form.getFieldProps('body')}
        />
      </Section>
    </FormScreen>
  );
}
