import type { Transaction } from '../database';

/** Runs in the insert's transaction, so a failed save consumes no number. */
export async function allocateNextQuoteNumber(
  transaction: Transaction,
  year: number,
): Promise<string> {
  await transaction.execute(
    'INSERT OR IGNORE INTO quoteCounters (year, lastNumber) VALUES (?, 0)',
    [year],
  );
  await transaction.execute(
    'UPDATE quoteCounters SET lastNumber = lastNumber + 1 WHERE year = ?',
    [year],
  );
  const [counter] = await transaction.select(
    'SELECT lastNumber FROM quoteCounters WHERE year = ?',
    [year],
  );
  return `Q-${year}-${String(counter?.lastNumber).padStart(3, '0')}`;
}
