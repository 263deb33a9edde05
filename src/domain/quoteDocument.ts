// The screen and the shared text both print these rows, so their figures cannot differ.
import { selectPrintedProfile } from './businessProfile';
import { formatDate } from './calendarDate';
import { isLumpSum, type QuoteLineFields } from './forms/quoteLineForm';
import { formatQuantity } from './materialUnit';
import { formatMoney, formatNumber } from './numberFormat';
import {
  calculateLineAmountMinor,
  calculateQuoteTotals,
  type QuoteTotals,
} from './quoteTotals';
import { isolateText } from './textDirection';
import type { BusinessProfile, CurrencyCode, Project, Quote } from './types';

export interface DocumentRow {
  label: string;
  value: string;
}

export interface DocumentItem extends DocumentRow {
  /** "14 boxes × €36.00", or empty for a lump sum. */
  calculation: string;
  note?: string;
}

export interface DocumentSummary {
  /** The steps from the sum of the items to the total. */
  steps: DocumentRow[];
  total: string;
  /** The deposit and the balance, which add up to the total. */
  payments: DocumentRow[];
}

export interface QuoteDocument {
  businessName: string;
  businessContact: string;
  number: string;
  clientName: string;
  facts: DocumentRow[];
  items: DocumentItem[];
  summary: DocumentSummary;
  terms: string;
}

export interface QuoteRecords {
  quote: Quote;
  project: Project | null;
  profile: BusinessProfile | null;
}

/** An area keeps two decimals, as everywhere else in the app. */
export function formatLineQuantity({
  quantity,
  unit,
}: QuoteLineFields): string {
  return unit === 'm²'
    ? `${formatNumber(quantity, 2)} m²`
    : formatQuantity(quantity, isolateText(unit));
}

export function createLineItem(
  line: QuoteLineFields,
  currencyCode: CurrencyCode,
): DocumentItem {
  return {
    label: line.description,
    calculation: isLumpSum(line)
      ? ''
      : `${formatLineQuantity(line)} × ${formatMoney(line.unitPriceMinor, currencyCode)}`,
    value: formatMoney(calculateLineAmountMinor(line), currencyCode),
  };
}

/** One item for both rates: they are rounded together, so two items could differ by a cent. */
function createAreaItem(quote: Quote): DocumentItem {
  const { laborRateMinor, materialRateMinor, currencyCode } = quote;
  const line = {
    description: quote.serviceName || 'Tiling',
    quantity: quote.areaM2,
    unit: 'm²',
    unitPriceMinor: laborRateMinor + materialRateMinor,
  };
  return {
    ...createLineItem(line, currencyCode),
    note:
      laborRateMinor > 0 && materialRateMinor > 0
        ? `Labor ${formatMoney(laborRateMinor, currencyCode)} + material ${formatMoney(materialRateMinor, currencyCode)} per m²`
        : undefined,
  };
}

export function createDocumentSummary(
  quote: Pick<
    Quote,
    'discountPct' | 'taxLabel' | 'taxPct' | 'depositPct' | 'currencyCode'
  >,
  totals: QuoteTotals,
): DocumentSummary {
  /** A percentage of 0 prints neither its own row nor the row that goes with it. */
  const createRows = (
    percentage: number,
    amountsByLabel: [string, number][],
  ): DocumentRow[] =>
    percentage === 0
      ? []
      : amountsByLabel.map(([label, amountMinor]) => ({
          label,
          value: formatMoney(amountMinor, quote.currencyCode),
        }));
  const { discountPct, taxPct, depositPct } = quote;
  return {
    steps: [
      ...createRows(discountPct, [
        ['Before discount', totals.beforeDiscountMinor],
        [`Discount ${formatNumber(discountPct)}%`, -totals.discountMinor],
      ]),
      ...createRows(taxPct, [
        ['Subtotal', totals.subtotalMinor],
        [
          `${isolateText(quote.taxLabel)} ${formatNumber(taxPct)}%`,
          totals.taxMinor,
        ],
      ]),
    ],
    total: formatMoney(totals.totalMinor, quote.currencyCode),
    payments: createRows(depositPct, [
      [`Deposit ${formatNumber(depositPct)}%`, totals.depositMinor],
      ['Balance', totals.totalMinor - totals.depositMinor],
    ]),
  };
}

/** Takes only the title and site from the project, whose notes are private. */
export function createQuoteDocument({
  quote,
  project,
  profile,
}: QuoteRecords): QuoteDocument {
  const business = selectPrintedProfile(profile, quote.isSample);
  const totals = calculateQuoteTotals(quote);
  const hasAreaItem = totals.baseMinor > 0 || quote.lines.length === 0;
  return {
    businessName: business?.name ?? '',
    businessContact: [business?.phone, business?.email]
      .filter(Boolean)
      .join(' · '),
    number: quote.number,
    clientName: quote.clientName,
    facts: [
      { label: 'Job', value: project?.title ?? '' },
      { label: 'Site', value: project?.siteAddress ?? '' },
      { label: 'Service', value: hasAreaItem ? '' : quote.serviceName },
      { label: 'Issued', value: formatDate(quote.issueDate) },
      { label: 'Valid until', value: formatDate(quote.validUntil) },
    ].filter(fact => fact.value !== ''),
    items: [
      ...(hasAreaItem ? [createAreaItem(quote)] : []),
      ...quote.lines.map(line => createLineItem(line, quote.currencyCode)),
    ],
    summary: createDocumentSummary(quote, totals),
    terms: business?.quoteTerms ?? '',
  };
}
