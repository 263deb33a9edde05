// The priced part of the quote form, which live totals parse without the other fields.
import type { DraftQuoteLine } from '../estimateQuoteLines';
import { LIMITS } from '../limits';
import { formatNumber } from '../numberFormat';
import { calculateAreaLimitM2, type QuoteProject } from '../quoteEstimates';
import {
  calculateQuoteTotals,
  type QuoteAmounts,
  type QuoteTotals,
} from '../quoteTotals';
import { calculateInSafeRange } from '../scaledInteger';
import { listSourceEstimates } from '../sourceEstimate';
import type { CurrencyCode, Quote, QuoteStatus } from '../types';
import {
  allowBlank,
  createMoneyParser,
  createPercentageParser,
  createQuantityParser,
  parseTaxPct,
} from './numberParsers';
import { parseFields, type FieldParser, type FormResult } from './parseFields';

export interface QuoteAmountValues {
  project: QuoteProject | null;
  areaM2: string;
  laborRateMinor: string;
  materialRateMinor: string;
  lines: readonly DraftQuoteLine[];
  taxPct: string;
  discountPct: string;
  depositPct: string;
  currencyCode: CurrencyCode;
  /** Null for a new quote. */
  storedStatus: QuoteStatus | null;
  storedQuote: Pick<Quote, 'areaM2' | 'lines'> | null;
}

export interface ParsedQuoteAmounts {
  amounts: Omit<QuoteAmounts, 'lines'>;
  totals: QuoteTotals;
}

export const LINE_LIMIT_MESSAGE = `A quote holds at most ${LIMITS.quoteLineCount} lines`;

export const parseQuoteAreaM2 = allowBlank(
  createQuantityParser('an area', 0),
  0,
);

export function areAmountsLocked(values: QuoteAmountValues): boolean {
  return values.storedStatus === 'accepted';
}

/** A saved area stays valid after the project is measured again, until another estimate is added. */
function getAreaLimitM2({
  project,
  lines,
  storedQuote,
}: QuoteAmountValues): number | null {
  const limitM2 = calculateAreaLimitM2(project, lines);
  if (limitM2 === null || !storedQuote) {
    return limitM2;
  }
  const storedIds = listSourceEstimates(storedQuote.lines).map(({ id }) => id);
  return listSourceEstimates(lines).every(({ id }) => storedIds.includes(id))
    ? Math.max(limitM2, storedQuote.areaM2)
    : limitM2;
}

function createAreaParser(values: QuoteAmountValues): FieldParser<number> {
  const limitM2 = getAreaLimitM2(values);
  return text => {
    const result = parseQuoteAreaM2(text);
    if (!result.ok || limitM2 === null || result.value <= limitM2) {
      return result;
    }
    const message =
      limitM2 === 0
        ? 'The estimates already price the whole area. Clear this area'
        : `Enter at most ${formatNumber(limitM2, 2)} m². The estimates already price the rest`;
    return { ok: false, message };
  };
}

export function parseQuoteAmounts(
  values: QuoteAmountValues,
): FormResult<ParsedQuoteAmounts, QuoteAmountValues> {
  const createRateParser = (noun: string): FieldParser<number> =>
    allowBlank(createMoneyParser(noun, values.currencyCode), 0);
  const result = parseFields(values, {
    areaM2: createAreaParser(values),
    laborRateMinor: createRateParser('a labor rate'),
    materialRateMinor: createRateParser('a material rate'),
    taxPct: parseTaxPct,
    discountPct: allowBlank(createPercentageParser('a discount'), 0),
    depositPct: allowBlank(createPercentageParser('a deposit'), 0),
  });
  if (!result.ok) {
    return result;
  }
  const { areaM2, laborRateMinor, materialRateMinor } = result.value;
  const { taxPct, discountPct, depositPct } = result.value;
  const amounts = {
    areaM2,
    laborRateMinor,
    materialRateMinor,
    taxPct,
    discountPct,
    depositPct,
  };
  const totals = calculateInSafeRange(() =>
    calculateQuoteTotals({ ...amounts, lines: values.lines }),
  );
  if (!totals) {
    return {
      ok: false,
      errors: { lines: 'The total is too large. Lower a quantity or price' },
    };
  }
  return totals.beforeDiscountMinor < 0
    ? {
        ok: false,
        errors: { lines: 'Credits are more than the charges. Lower a credit' },
      }
    : { ok: true, value: { amounts, totals } };
}
