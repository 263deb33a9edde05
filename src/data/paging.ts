import type { Reader } from './database';
import { buildSelectList, decodeRow, type Table } from './rowMapper';
import { whereAll, type SqlFragment } from './sql';

export const DEFAULT_PAGE_SIZE = 30;

/** The position of a page's last row. Callers pass it back unchanged. */
export interface PageCursor {
  sequence: number;
  sortKey: string;
}

export interface PageRequest {
  cursor?: PageCursor;
  limit?: number;
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: PageCursor | null;
}

function whereAfter(cursor: PageCursor, sortKey?: string): SqlFragment {
  return sortKey
    ? {
        sql: `${sortKey} >= ? AND (${sortKey} > ? OR sequence > ?)`,
        parameters: [cursor.sortKey, cursor.sortKey, cursor.sequence],
      }
    : { sql: 'sequence < ?', parameters: [cursor.sequence] };
}

/** Newest first, or ascending by `sortKey`, a text expression that is never null. */
export async function selectPage<Stored>(
  reader: Reader,
  table: Table<Stored>,
  filter: SqlFragment,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
  sortKey?: string,
): Promise<Page<Stored>> {
  const condition = whereAll(filter, cursor && whereAfter(cursor, sortKey));
  // One extra row shows whether another page follows.
  const rows = await reader.select(
    `SELECT ${buildSelectList(table)}, sequence, ${sortKey ?? "''"} AS sortKey
     FROM ${table.name} WHERE ${condition.sql}
     ORDER BY ${sortKey ? `${sortKey}, sequence` : 'sequence DESC'} LIMIT ${limit + 1}`,
    condition.parameters,
  );
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit).map(row => decodeRow(table, row)),
    nextCursor: lastRow
      ? { sequence: Number(lastRow.sequence), sortKey: String(lastRow.sortKey) }
      : null,
  };
}
