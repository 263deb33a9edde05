import type { DraftQuoteLine } from '../estimateQuoteLines';
import { formatMoneyInput } from '../numberFormat';
import type { CurrencyCode, QuoteLine } from '../types';
import { createMoneyParser, createQuantityParser } from './numberParsers';
import { parseFields, type FormResult } from './parseFields';
import { createNameParser, parseShortText } from './textParsers';

export type QuoteLineFields = Omit<QuoteLine, 'id' | 'sourceEstimate'>;

export interface QuoteLineFormValues {
  description: string;
  quantity: string;
  unit: string;
  /** Has no sign, because phone keypads have no minus key. */
  priceMinor: string;
  kind: 'charge' | 'credit';
  hasQuantity: boolean;
  currencyCode: CurrencyCode;
}

export function isLumpSum({ quantity, unit }: QuoteLineFields): boolean {
  return quantity === 1 && unit === '';
}

export function toQuoteLineFormValues(
  line: DraftQuoteLine | undefined,
  currencyCode: CurrencyCode,
): QuoteLineFormValues {
  return {
    description: line?.description ?? '',
    quantity: String(line?.quantity ?? 1),
    unit: line?.unit ?? '',
    priceMinor: formatMoneyInput(
      line && !line.isPriceMissing ? Math.abs(line.unitPriceMinor) : null,
      currencyCode,
    ),
    kind: line && line.unitPriceMinor < 0 ? 'credit' : 'charge',
    hasQuantity: line !== undefined && !isLumpSum(line),
    currencyCode,
  };
}

export function parseQuoteLineForm(
  values: QuoteLineFormValues,
): FormResult<QuoteLineFields, QuoteLineFormValues> {
  const result = parseFields(values, {
    description: createNameParser('a description'),
    quantity: createQuantityParser('a quantity'),
    unit: parseShortText,
    priceMinor: createMoneyParser(
      values.hasQuantity ? 'a unit price' : 'an amount',
      values.currencyCode,
    ),
  });
  if (!result.ok) {
    return result;
  }
  const { description, quantity, unit, priceMinor, kind } = result.value;
  const unitPriceMinor =
    kind === 'credit' && priceMinor > 0 ? -priceMinor : priceMinor;
  return { ok: true, value: { description, quantity, unit, unitPriceMinor } };
}
