/** A local calendar date as `YYYY-MM-DD`. It never passes through UTC. */
export type CalendarDate = string;

/** An instant as an ISO 8601 string. */
export type Timestamp = string;

/** An ISO 4217 alphabetic code. */
export type CurrencyCode = string;

export interface StoredRecord {
  id: string;
  isSample: boolean;
}

/** What a form supplies. The repository sets the remaining fields. */
export type RecordInput<Stored extends StoredRecord> = Omit<
  Stored,
  'isSample' | 'createdAt' | 'updatedAt'
>;

export interface Money {
  amountMinor: number;
  currencyCode: CurrencyCode;
}
