// Foreign keys stay off on some Android phones, so this module enforces every link itself.
import type { Reader, Transaction } from './database';
import { RuleViolationError } from './errors';
import { selectExistingIds, whereLinkedTo, type SqlFragment } from './sql';
import type { SqlRow } from './SqlConnection';

interface Link {
  source: string;
  column: string;
  target: string;
  /** A row is deleted with a required target, and unlinked from an optional one. */
  isRequired: boolean;
}

function defineLinks(
  column: string,
  target: string,
  {
    required = [],
    optional = [],
  }: { required?: string[]; optional?: string[] },
): Link[] {
  return [...required, ...optional].map(source => ({
    source,
    column,
    target,
    isRequired: required.includes(source),
  }));
}

export const LINKS: readonly Link[] = [
  ...defineLinks('projectId', 'projects', {
    required: ['areas', 'rooms', 'orders', 'materials', 'tasks'],
    optional: ['quotes', 'calculations', 'inquiries'],
  }),
  ...defineLinks('roomId', 'rooms', { optional: ['areas'] }),
  ...defineLinks('areaId', 'areas', { required: ['layouts'] }),
  ...defineLinks('materialId', 'materials', { optional: ['orders'] }),
  ...defineLinks('serviceId', 'services', { optional: ['quotes'] }),
  ...defineLinks('quoteId', 'quotes', { required: ['quoteLines'] }),
  ...defineLinks('sourceCalculationId', 'calculations', {
    optional: ['materials'],
  }),
];

/** Clears optional links to deleted records, and throws for a required one. */
export async function resolveLinks(
  reader: Reader,
  tableName: string,
  rows: readonly SqlRow[],
): Promise<SqlRow[]> {
  const resolvedRows = rows.map(row => ({ ...row }));
  const links = LINKS.filter(link => link.source === tableName);
  for (const { column, target, isRequired } of links) {
    const targetIds = await selectExistingIds(
      reader,
      target,
      rows.map(row => row[column]).filter(id => typeof id === 'string'),
    );
    for (const row of resolvedRows) {
      if (targetIds.has(row[column])) {
        continue;
      }
      if (isRequired) {
        throw new RuleViolationError(
          'record_missing',
          `${tableName}.${column} ${row[column]} is not in ${target}`,
        );
      }
      row[column] = null;
    }
  }
  return resolvedRows;
}

/** Deletes the matching rows with their children, and unlinks other rows from them. */
export async function deleteRows(
  transaction: Transaction,
  tableName: string,
  condition: SqlFragment,
): Promise<void> {
  const links = LINKS.filter(link => link.target === tableName);
  for (const { source, column, isRequired } of links) {
    const linked = whereLinkedTo(column, tableName, condition);
    if (isRequired) {
      await deleteRows(transaction, source, linked);
    } else {
      await transaction.execute(
        `UPDATE ${source} SET ${column} = NULL WHERE ${linked.sql}`,
        linked.parameters,
      );
    }
  }
  await transaction.execute(
    `DELETE FROM ${tableName} WHERE ${condition.sql}`,
    condition.parameters,
  );
}
