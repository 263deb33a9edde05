import type { Reader, Transaction } from './database';
import { RuleViolationError } from './errors';
import { resolveLinks } from './links';
import {
  buildSelectList,
  decodeRow,
  encodeRecord,
  type Table,
} from './rowMapper';
import {
  createPlaceholders,
  hasRows,
  selectExistingIds,
  splitIntoBatches,
  whereAll,
  whereEquals,
  type SqlFragment,
} from './sql';
import type { SqlRow } from './SqlConnection';

/** In creation order unless `orderBy` is given. A negative `limit` is no limit. */
export async function selectRecords<Stored>(
  reader: Reader,
  table: Table<Stored>,
  condition: SqlFragment = whereAll(),
  {
    orderBy = 'sequence',
    limit = -1,
  }: { orderBy?: string; limit?: number } = {},
): Promise<Stored[]> {
  const rows = await reader.select(
    `SELECT ${buildSelectList(table)} FROM ${table.name}
     WHERE ${condition.sql} ORDER BY ${orderBy} LIMIT ${limit}`,
    condition.parameters,
  );
  return rows.map(row => decodeRow(table, row));
}

/** The newest match, or null. */
export async function selectRecord<Stored>(
  reader: Reader,
  table: Table<Stored>,
  condition?: SqlFragment,
): Promise<Stored | null> {
  const [record] = await selectRecords(reader, table, condition, {
    orderBy: 'sequence DESC',
    limit: 1,
  });
  return record ?? null;
}

function createMissingError(tableName: string, id: string): Error {
  return new RuleViolationError(
    'record_missing',
    `id ${id} is not in ${tableName}`,
  );
}

export async function requireRecord<Stored>(
  reader: Reader,
  table: Table<Stored>,
  id: string,
): Promise<Stored> {
  const record = await selectRecord(reader, table, whereEquals('id', id));
  if (record === null) {
    throw createMissingError(table.name, id);
  }
  return record;
}

async function insertRows(
  transaction: Transaction,
  tableName: string,
  rows: readonly SqlRow[],
): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const tuple = `(${createPlaceholders(columns.length)})`;
  for (const batch of splitIntoBatches(rows, columns.length)) {
    await transaction.execute(
      `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES ${batch.map(() => tuple).join(', ')}`,
      batch.flatMap(row => Object.values(row)),
    );
  }
}

async function updateRow(
  transaction: Transaction,
  tableName: string,
  id: string,
  values: SqlRow,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await transaction.execute(
    `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
  );
}

function prepareRows<Stored>(
  reader: Reader,
  table: Table<Stored>,
  records: readonly Stored[],
): Promise<SqlRow[]> {
  const rows = records.map(record => encodeRecord(table, record));
  return resolveLinks(reader, table.name, rows);
}

export async function insertRecords<Stored>(
  transaction: Transaction,
  table: Table<Stored>,
  records: readonly Stored[],
): Promise<void> {
  const rows = await prepareRows(transaction, table, records);
  await insertRows(transaction, table.name, rows);
}

/** Inserts or updates by id. An update keeps `isSample` and `createdAt`. */
export async function saveRecords<Stored extends { id: string }>(
  transaction: Transaction,
  table: Table<Stored>,
  records: readonly Stored[],
): Promise<void> {
  const rows = await prepareRows(transaction, table, records);
  const existingIds = await selectExistingIds(
    transaction,
    table.name,
    records.map(record => record.id),
  );
  for (const { id, isSample, createdAt, ...values } of rows) {
    if (existingIds.has(id)) {
      await updateRow(transaction, table.name, String(id), values);
    }
  }
  const newRows = rows.filter(row => !existingIds.has(row.id));
  await insertRows(transaction, table.name, newRows);
}

/** For columns from which no other column is derived. Throws when the row is gone. */
export async function updateColumns(
  transaction: Transaction,
  tableName: string,
  id: string,
  values: SqlRow,
): Promise<void> {
  if (!(await hasRows(transaction, tableName, whereEquals('id', id)))) {
    throw createMissingError(tableName, id);
  }
  await updateRow(transaction, tableName, id, values);
}
