import type { Reader, Transaction } from './database';
import { hasRows, whereAll, whereEquals, type SqlFragment } from './sql';

/** Every table that has `isSample`, with each child before its parent. */
export const RECORD_TABLE_NAMES = [
  'layouts',
  'areas',
  'rooms',
  'orders',
  'materials',
  'tasks',
  'quotes',
  'calculations',
  'inquiries',
  'projects',
  'services',
  'timelineEntries',
  'teamRoles',
  'companyTexts',
  'businessProfiles',
] as const;

const INITIALIZED_FLAG = 'initialized';

export async function hasRecords(
  reader: Reader,
  condition: SqlFragment = whereAll(),
): Promise<boolean> {
  const tests = RECORD_TABLE_NAMES.map(
    name => `EXISTS (SELECT 1 FROM ${name} WHERE ${condition.sql})`,
  );
  const [row] = await reader.select(
    `SELECT ${tests.join(' OR ')} AS found`,
    tests.flatMap(() => condition.parameters ?? []),
  );
  return row?.found === 1;
}

export function isInitialized(reader: Reader): Promise<boolean> {
  return hasRows(reader, 'flags', whereEquals('name', INITIALIZED_FLAG));
}

export function markInitialized(transaction: Transaction): Promise<void> {
  return transaction.execute('INSERT OR IGNORE INTO flags (name) VALUES (?)', [
    INITIALIZED_FLAG,
  ]);
}

export async function deleteAll(transaction: Transaction): Promise<void> {
  for (const name of ['quoteLines', ...RECORD_TABLE_NAMES, 'quoteCounters']) {
    await transaction.execute(`DELETE FROM ${name}`);
  }
  // The user emptied this database, which must not be reported as a reset by the system.
  await markInitialized(transaction);
}
