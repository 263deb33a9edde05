import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { Button } from '../../../components/ui/Button';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { DraftQuoteLine } from '../../../domain/estimateQuoteLines';
import {
  parseQuoteLineForm,
  toQuoteLineFormValues,
  type QuoteLineFields,
  type QuoteLineFormValues,
} from '../../../domain/forms/quoteLineForm';
import { createLineItem } from '../../../domain/quoteDocument';
import type { CurrencyCode } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';

const KIND_OPTIONS = [
  { value: 'charge', label: 'Charge' },
  { value: 'credit', label: 'Credit' },
] as const;

interface QuoteLineSheetProps {
  /** Omitted for a new line. */
  line?: DraftQuoteLine;
  currencyCode: CurrencyCode;
  onSubmit: (fields: QuoteLineFields) => void;
  onRemove: () => void;
  onClose: () => void;
}

function describeLineAmount(values: QuoteLineFormValues): string | undefined {
  const result = parseQuoteLineForm(values);
  if (!result.ok || !values.hasQuantity) {
    return undefined;
  }
  const { calculation, value } = createLineItem(
    result.value,
    values.currencyCode,
  );
  return [calculation, value].filter(Boolean).join(' = ');
}

function renderFields(form: Form<QuoteLineFormValues>): ReactElement {
  const { hasQuantity, currencyCode } = form.values;
  return (
    <>
      <TextField label="Description" {...form.getFieldProps('description')} />
      {hasQuantity && (
        <FieldRow>
          <NumberField label="Quantity" {...form.getFieldProps('quantity')} />
          <TextField
            label="Unit"
            placeholder="m, box, hour"
            {...form.getFieldProps('unit')}
          />
        </FieldRow>
      )}
      <MoneyField
        label={hasQuantity ? 'Unit price' : 'Amount'}
        currencyCode={currencyCode}
        hint={describeLineAmount(form.values)}
        {...form.getFieldProps('priceMinor')}
      />
      <SegmentedControl
        label="Charge or credit"
        options={KIND_OPTIONS}
        {...form.getFieldProps('kind')}
      />
      {!hasQuantity && (
        <Button
          variant="text"
          icon="plus"
          label="Add quantity and unit"
          onPress={() => form.setValues({ hasQuantity: true })}
        />
      )}
    </>
  );
}

export function QuoteLineSheet({
  line,
  currencyCode,
  onRemove,
  ...sheet
}: QuoteLineSheetProps): ReactElement {
  return (
    <FormSheet
      {...sheet}
      title={line ? 'Edit line' : 'New line'}
      initialValues={toQuoteLineFormValues(line, currencyCode)}
      initialFocus="description"
      parse={parseQuoteLineForm}
      submitLabel={line ? 'Done' : 'Add'}
      secondaryButton={
        line && <Button variant="danger" label="Remove" onPress={onRemove} />
      }
      renderFields={renderFields}
    />
  );
}
