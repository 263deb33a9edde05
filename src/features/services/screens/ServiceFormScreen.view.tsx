import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { CheckRow } from '../../../components/ui/CheckRow';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Section } from '../../../components/ui/Section';
import type { ServiceFormValues } from '../../../domain/forms/serviceForm';
import type { FormViewProps } from '../../../hooks/useFormScreen';

interface ServiceFormViewProps extends FormViewProps<ServiceFormValues> {
  onCreateQuote?: () => void;
}

export function ServiceFormView({
  form,
  onCreateQuote,
  ...screen
}: ServiceFormViewProps): ReactElement {
  const { currencyCode } = form.values;
  return (
    <FormScreen
      {...screen}
      title={screen.onDelete ? 'Edit service' : 'New service'}
      deleteLabel="Delete service"
    >
      <Section title="Scope">
        <TextField label="Name" {...form.getFieldProps('name')} />
        <TextField
          label="Description"
          kind="multiline"
          placeholder="Optional"
          {...form.getFieldProps('description')}
        />
      </Section>
      <Section title="Default rates">
        <FieldRow>
          <MoneyField
            label="Labor rate"
            currencyCode={currencyCode}
            perUnit="m²"
            {...form.getFieldProps('laborRateMinor')}
          />
          <MoneyField
            label="Material rate"
            currencyCode={currencyCode}
            perUnit="m²"
            {...form.getFieldProps('materialRateMinor')}
          />
        </FieldRow>
        <CheckRow
          label="Active"
          description="Offered when you start a quote"
          {...form.getFieldProps('isActive')}
        />
      </Section>
      {onCreateQuote && (
        <Section isList>
          <MenuRow
            icon="file-document-outline"
            label="Create quote"
            onPress={onCreateQuote}
          />
        </Section>
      )}
    </FormScreen>
  );
}
