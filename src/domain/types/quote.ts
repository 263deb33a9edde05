import type { SourceEstimate } from './calculation';
import type {
  CalendarDate,
  CurrencyCode,
  StoredRecord,
  Timestamp,
} from './common';

export const QUOTE_STATUSES = [
  'draft',
  'sent',
  'accepted',
  'declined',
  'expired',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export interface QuoteLine {
  id: string;
  description: string;
  quantity: number;
  unit: string;
  /** Negative for a credit. */
  unitPriceMinor: number;
  /** The estimate that produced the line, so that its areas are billed only once. */
  sourceEstimate: SourceEstimate | null;
}

export interface Quote extends StoredRecord {
  number: string;
  projectId: string | null;
  serviceId: string | null;
  /** Copied from the service, so that the quote outlives it. */
  serviceName: string;
  clientName: string;
  currencyCode: CurrencyCode;
  areaM2: number;
  laborRateMinor: number;
  materialRateMinor: number;
  lines: QuoteLine[];
  discountPct: number;
  taxLabel: string;
  taxPct: number;
  depositPct: number;
  status: QuoteStatus;
  issueDate: CalendarDate;
  validUntil: CalendarDate;
  createdAt: Timestamp;
}

export type QuoteInput = Omit<Quote, 'isSample' | 'createdAt' | 'number'>;

export interface QuoteSummary extends Pick<
  Quote,
  | 'id'
  | 'isSample'
  | 'number'
  | 'projectId'
  | 'clientName'
  | 'currencyCode'
  | 'status'
  | 'validUntil'
> {
  totalMinor: number;
}

export interface Service extends StoredRecord {
  name: string;
  description: string;
  laborRateMinor: number | null;
  materialRateMinor: number | null;
  currencyCode: CurrencyCode;
  isActive: boolean;
}
