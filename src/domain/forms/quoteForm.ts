import { LIMITS } from '../limits';
import { formatMoneyInput } from '../numberFormat';
import { getDefaultValidUntil } from '../quoteDraft';
import type { QuoteProject } from '../quoteEstimates';
import { NEW_QUOTE_STATUSES, QUOTE_STATUS_TRANSITIONS } from '../quoteStatus';
import {
  QUOTE_STATUSES,
  type CalendarDate,
  type Quote,
  type QuoteInput,
  type QuoteStatus,
  type Settings,
} from '../types';
import { parseFields, type FieldErrors, type FormResult } from './parseFields';
import {
  LINE_LIMIT_MESSAGE,
  parseQuoteAmounts,
  parseQuoteAreaM2,
  type QuoteAmountValues,
} from './quoteAmountsForm';
import { createNameParser, parseShortText } from './textParsers';

export const DEFAULT_TAX_LABEL = 'Tax';

export interface QuoteFormValues
  extends
    QuoteAmountValues,
    Pick<
      Quote,
      | 'clientName'
      | 'serviceId'
      | 'serviceName'
      | 'taxLabel'
      | 'status'
      | 'issueDate'
      | 'validUntil'
    > {}

export function formatAreaInput(areaM2: number): string {
  return areaM2 === 0 ? '' : areaM2.toFixed(2);
}

function formatPercentageInput(percentage: number): string {
  return percentage === 0 ? '' : String(percentage);
}

export function createQuoteFormValues(
  settings: Pick<Settings, 'currencyCode' | 'defaultTaxPct'>,
  today: CalendarDate,
): QuoteFormValues {
  return {
    project: null,
    clientName: '',
    serviceId: null,
    serviceName: '',
    areaM2: '',
    laborRateMinor: '',
    materialRateMinor: '',
    lines: [],
    taxLabel: DEFAULT_TAX_LABEL,
    taxPct: formatPercentageInput(settings.defaultTaxPct),
    discountPct: '',
    depositPct: '',
    status: 'draft',
    issueDate: today,
    validUntil: getDefaultValidUntil(today),
    currencyCode: settings.currencyCode,
    storedStatus: null,
    storedQuote: null,
  };
}

/** An existing quote keeps its own currency. */
export function toQuoteFormValues(
  quote: Quote,
  project: QuoteProject | null,
): QuoteFormValues {
  const formatRate = (rateMinor: number): string =>
    rateMinor === 0 && quote.areaM2 === 0
      ? ''
      : formatMoneyInput(rateMinor, quote.currencyCode);
  return {
    project,
    clientName: quote.clientName,
    serviceId: quote.serviceId,
    serviceName: quote.serviceName,
    areaM2: formatAreaInput(quote.areaM2),
    laborRateMinor: formatRate(quote.laborRateMinor),
    materialRateMinor: formatRate(quote.materialRateMinor),
    lines: quote.lines,
    taxLabel: quote.taxLabel,
    taxPct: formatPercentageInput(quote.taxPct),
    discountPct: formatPercentageInput(quote.discountPct),
    depositPct: formatPercentageInput(quote.depositPct),
    status: quote.status,
    issueDate: quote.issueDate,
    validUntil: quote.validUntil,
    currencyCode: quote.currencyCode,
    storedStatus: quote.status,
    storedQuote: quote,
  };
}

export function listSelectableStatuses(
  storedStatus: QuoteStatus | null,
): readonly QuoteStatus[] {
  return storedStatus
    ? QUOTE_STATUSES.filter(
        status =>
          status === storedStatus ||
          QUOTE_STATUS_TRANSITIONS[storedStatus].includes(status),
      )
    : NEW_QUOTE_STATUSES;
}

export function hasRate(values: QuoteFormValues): boolean {
  return (values.laborRateMinor + values.materialRateMinor).trim() !== '';
}

/** Refuses a quote that would go out with a price nobody entered. */
function validatePricing(
  values: QuoteFormValues,
): FieldErrors<QuoteFormValues> {
  const { lines } = values;
  if (lines.length > LIMITS.quoteLineCount) {
    return { lines: LINE_LIMIT_MESSAGE };
  }
  const unpricedLine = lines.find(line => line.isPriceMissing);
  if (unpricedLine) {
    return {
      lines: `Enter a price for ${unpricedLine.description}, or remove that line`,
    };
  }
  const area = parseQuoteAreaM2(values.areaM2);
  if (!area.ok) {
    return {};
  }
  if (area.value === 0) {
    return lines.length > 0 ? {} : { areaM2: 'Enter an area, or add a line' };
  }
  return hasRate(values)
    ? {}
    : { laborRateMinor: 'Enter a rate, or clear the area' };
}

function validateDates(values: QuoteFormValues): FieldErrors<QuoteFormValues> {
  return values.validUntil < values.issueDate
    ? { validUntil: 'Choose a date on or after the issue date' }
    : {};
}

export function parseQuoteForm(
  values: QuoteFormValues,
): FormResult<Omit<QuoteInput, 'id'>, QuoteFormValues> {
  const texts = parseFields(values, {
    clientName: createNameParser('a client name'),
    taxLabel: parseShortText,
  });
  const priced = parseQuoteAmounts(values);
  const errors = {
    ...(texts.ok ? {} : texts.errors),
    ...(priced.ok ? {} : priced.errors),
    ...validatePricing(values),
    ...validateDates(values),
  };
  if (!texts.ok || !priced.ok || Object.keys(errors).length > 0) {
    return { ok: false, errors };
  }
  const { project, storedStatus, storedQuote, lines, taxLabel, ...fields } =
    texts.value;
  return {
    ok: true,
    value: {
      ...fields,
      ...priced.value.amounts,
      projectId: project?.id ?? null,
      lines: lines.map(({ isPriceMissing, ...line }) => line),
      taxLabel: taxLabel || DEFAULT_TAX_LABEL,
    },
  };
}
