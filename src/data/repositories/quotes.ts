import { getYear } from '../../domain/calendarDate';
import { PENDING_QUOTE_STATUSES } from '../../domain/quoteStatus';
import { calculateQuoteTotals } from '../../domain/quoteTotals';
import {
  QUOTE_STATUSES,
  type CalendarDate,
  type Quote,
  type QuoteInput,
  type QuoteLine,
  type QuoteStatus,
  type QuoteSummary,
} from '../../domain/types';
import type { Reader, Transaction } from '../database';
import { deleteRows } from '../links';
import { selectPage, type Page, type PageRequest } from '../paging';
import {
  insertRecords,
  requireRecord,
  saveRecords,
  selectRecord,
  selectRecords,
  updateColumns,
} from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { buildSearchText, whereSearchMatches } from '../search';
import {
  hasRows,
  selectRowCounts,
  whereAll,
  whereEquals,
  whereIn,
  type SqlFragment,
} from '../sql';
import {
  createListByProject,
  createRecordRepository,
  type RepositoryContext,
} from './common';
import { allocateNextQuoteNumber } from './quoteNumbers';
import {
  assertQuoteChangeAllowed,
  assertStatusMoveAllowed,
} from './quoteRules';

export const QUOTES: Table<Omit<Quote, 'lines'> & { totalMinor: number }> = {
  name: 'quotes',
  fields: {
    ...RECORD_FIELDS,
    number: 'plain',
    projectId: 'plain',
    serviceId: 'plain',
    serviceName: 'plain',
    clientName: 'plain',
    currencyCode: 'plain',
    areaM2: 'hundredths',
    laborRateMinor: 'plain',
    materialRateMinor: 'plain',
    discountPct: 'plain',
    taxLabel: 'plain',
    taxPct: 'plain',
    depositPct: 'plain',
    status: 'plain',
    issueDate: 'plain',
    validUntil: 'plain',
    createdAt: 'plain',
    totalMinor: 'plain',
  },
  deriveColumns: quote => ({
    searchText: buildSearchText(
      quote.number,
      quote.clientName,
      quote.serviceName,
    ),
  }),
};

export const QUOTE_LINES: Table<QuoteLine & { quoteId: string }> = {
  name: 'quoteLines',
  fields: {
    id: 'plain',
    quoteId: 'plain',
    description: 'plain',
    quantity: 'hundredths',
    unit: 'plain',
    unitPriceMinor: 'plain',
    sourceEstimate: 'json',
  },
};

const QUOTE_SUMMARIES: Table<QuoteSummary> = {
  name: 'quotes',
  fields: {
    ...RECORD_FIELDS,
    number: 'plain',
    projectId: 'plain',
    clientName: 'plain',
    currencyCode: 'plain',
    status: 'plain',
    validUntil: 'plain',
    totalMinor: 'plain',
  },
};

export const PENDING_QUOTE = whereIn('status', PENDING_QUOTE_STATUSES);

export interface QuoteFilter {
  search?: string;
  status?: QuoteStatus | 'pending';
}

export interface QuoteRepository {
  /** Newest first. Searches the number, client and service. */
  list(request?: QuoteFilter & PageRequest): Promise<Page<QuoteSummary>>;
  /** In creation order. */
  listByProject(projectId: string): Promise<QuoteSummary[]>;
  countByStatus(): Promise<Record<QuoteStatus, number>>;
  get(id: string): Promise<Quote | null>;
  /** Resolves to the quote's number, which the first save allocates. */
  save(input: QuoteInput): Promise<string>;
  setStatus(id: string, status: QuoteStatus): Promise<void>;
  /** A quote is valid through the whole of its `validUntil` day. */
  expireSentQuotes(today: CalendarDate): Promise<void>;
  remove(id: string): Promise<void>;
}

async function selectQuote(reader: Reader, id: string): Promise<Quote | null> {
  const record = await selectRecord(reader, QUOTES, whereEquals('id', id));
  if (!record) {
    return null;
  }
  const { totalMinor, ...quote } = record;
  const lines = await selectRecords(
    reader,
    QUOTE_LINES,
    whereEquals('quoteId', id),
  );
  return { ...quote, lines: lines.map(({ quoteId, ...line }) => line) };
}

/** Writes a quote, its total and its lines, without checking the status rules. */
export async function writeQuote(
  transaction: Transaction,
  quote: Quote,
): Promise<void> {
  const { totalMinor } = calculateQuoteTotals(quote);
  await saveRecords(transaction, QUOTES, [{ ...quote, totalMinor }]);
  await deleteRows(
    transaction,
    QUOTE_LINES.name,
    whereEquals('quoteId', quote.id),
  );
  await insertRecords(
    transaction,
    QUOTE_LINES,
    quote.lines.map(line => ({ ...line, quoteId: quote.id })),
  );
}

async function saveQuote(
  transaction: Transaction,
  input: QuoteInput,
  now: Date,
): Promise<string> {
  const stored = await selectQuote(transaction, input.id);
  assertQuoteChangeAllowed(stored, input);
  const number =
    stored?.number ??
    (await allocateNextQuoteNumber(transaction, getYear(input.issueDate)));
  await writeQuote(transaction, {
    ...input,
    number,
    isSample: false,
    createdAt: now.toISOString(),
  });
  return number;
}

async function expireSentQuotes(
  transaction: Transaction,
  today: CalendarDate,
): Promise<void> {
  const lapsed = {
    sql: "status = 'sent' AND validUntil < ?",
    parameters: [today],
  };
  // Checked first, so that subscribers do not reload when nothing expired.
  if (await hasRows(transaction, QUOTES.name, lapsed)) {
    await transaction.execute(
      `UPDATE quotes SET status = 'expired' WHERE ${lapsed.sql}`,
      lapsed.parameters,
    );
  }
}

function whereQuoteMatches({ search, status }: QuoteFilter): SqlFragment {
  return whereAll(
    status === 'pending'
      ? PENDING_QUOTE
      : status && whereEquals('status', status),
    whereSearchMatches(search),
  );
}

export function createQuoteRepository(
  context: RepositoryContext,
): QuoteRepository {
  const { database, getNow } = context;
  return {
    list: (request = {}) =>
      database.read(reader =>
        selectPage(
          reader,
          QUOTE_SUMMARIES,
          whereQuoteMatches(request),
          request,
        ),
      ),
    listByProject: createListByProject(context, QUOTE_SUMMARIES),
    countByStatus: () =>
      database.read(reader =>
        selectRowCounts(reader, QUOTES.name, QUOTE_STATUSES),
      ),
    get: id => database.read(reader => selectQuote(reader, id)),
    save: input =>
      database.write(transaction => saveQuote(transaction, input, getNow())),
    setStatus: (id, status) =>
      database.write(async transaction => {
        const stored = await requireRecord(transaction, QUOTE_SUMMARIES, id);
        assertStatusMoveAllowed(stored.status, status);
        await updateColumns(transaction, QUOTES.name, id, { status });
      }),
    expireSentQuotes: today =>
      database.write(transaction => expireSentQuotes(transaction, today)),
    remove: createRecordRepository(context, QUOTES).remove,
  };
}
