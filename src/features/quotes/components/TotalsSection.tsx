import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/ui/Section';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  areAmountsLocked,
  type ParsedQuoteAmounts,
} from '../../../domain/forms/quoteAmountsForm';
import {
  DEFAULT_TAX_LABEL,
  type QuoteFormValues,
} from '../../../domain/forms/quoteForm';
import { formatMoney } from '../../../domain/numberFormat';
import {
  createDocumentSummary,
  type DocumentRow,
} from '../../../domain/quoteDocument';
import type { Form } from '../../../hooks/useForm';
import { OptionalPercentageField } from './OptionalPercentageField';

interface TotalsSectionProps {
  form: Form<QuoteFormValues>;
  /** Null while an amount is invalid. */
  priced: ParsedQuoteAmounts | null;
}

function listBreakdownRows(
  { taxLabel, currencyCode, lines }: QuoteFormValues,
  { amounts, totals }: ParsedQuoteAmounts,
): DocumentRow[] {
  const { steps, total, payments } = createDocumentSummary(
    {
      ...amounts,
      currencyCode,
      taxLabel: taxLabel.trim() || DEFAULT_TAX_LABEL,
    },
    totals,
  );
  const parts = [
    {
      label: 'Area × rates',
      value: formatMoney(totals.baseMinor, currencyCode),
    },
    {
      label: 'Lines',
      value: formatMoney(
        totals.beforeDiscountMinor - totals.baseMinor,
        currencyCode,
      ),
    },
  ];
  const hasBothParts = totals.baseMinor > 0 && lines.length > 0;
  // The total is pinned, and is repeated only where the deposit is taken from it.
  const totalRows =
    payments.length > 0 ? [{ label: 'Quote total', value: total }] : [];
  return [...(hasBothParts ? parts : []), ...steps, ...totalRows, ...payments];
}

export function TotalsSection({
  form,
  priced,
}: TotalsSectionProps): ReactElement {
  const isDisabled = areAmountsLocked(form.values);
  return (
    <Section title="Tax and totals">
      <FieldRow>
        <TextField
          label="Tax label"
          placeholder={DEFAULT_TAX_LABEL}
          {...form.getFieldProps('taxLabel')}
        />
        <NumberField
          label="Tax rate"
          unit="%"
          placeholder="0"
          isDisabled={isDisabled}
          {...form.getFieldProps('taxPct')}
        />
      </FieldRow>
      <FieldRow>
        <OptionalPercentageField
          label="Discount"
          isDisabled={isDisabled}
          {...form.getFieldProps('discountPct')}
        />
        <OptionalPercentageField
          label="Deposit"
          isDisabled={isDisabled}
          {...form.getFieldProps('depositPct')}
        />
      </FieldRow>
      {priced &&
        listBreakdownRows(form.values, priced).map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
    </Section>
  );
}
