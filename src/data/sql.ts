import type { Reader } from './database';
import type { SqlValue } from './SqlConnection';

const MAX_PARAMETER_COUNT = 999;

/**
 * SQL with its parameters. Android binds a SELECT's parameters as text and null as '',
 * so a number must be compared with a column, and null is never bound.
 */
export interface SqlFragment {
  sql: string;
  parameters?: readonly SqlValue[];
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function whereEquals(column: string, value: string): SqlFragment {
  return { sql: `${column} = ?`, parameters: [value] };
}

export function whereIn(
  column: string,
  values: readonly string[],
): SqlFragment {
  return {
    sql: `${column} IN (${createPlaceholders(values.length)})`,
    parameters: values,
  };
}

/** Skips undefined conditions, and matches every row when none is left. */
export function whereAll(
  ...conditions: (SqlFragment | undefined)[]
): SqlFragment {
  const present = conditions.filter(condition => condition !== undefined);
  return {
    sql: present.map(({ sql }) => `(${sql})`).join(' AND ') || '1',
    parameters: present.flatMap(({ parameters = [] }) => parameters),
  };
}

/** Matches rows whose `column` holds the id of a row of `tableName` that meets `condition`. */
export function whereLinkedTo(
  column: string,
  tableName: string,
  condition: SqlFragment,
): SqlFragment {
  return {
    sql: `${column} IN (SELECT id FROM ${tableName} WHERE ${condition.sql})`,
    parameters: condition.parameters,
  };
}

/** Splits `items` so that no statement exceeds SQLite's parameter limit. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  parametersPerItem: number,
): Item[][] {
  const size = Math.floor(MAX_PARAMETER_COUNT / parametersPerItem);
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function buildCountQuery(
  tableName: string,
  condition: SqlFragment,
): SqlFragment {
  return {
    sql: `SELECT COUNT(*) FROM ${tableName} WHERE ${condition.sql}`,
    parameters: condition.parameters,
  };
}

/** Runs several single-value queries as one statement. */
export async function selectNumbers<Name extends string>(
  reader: Reader,
  queries: Record<Name, SqlFragment>,
): Promise<Record<Name, number>> {
  const entries = Object.entries<SqlFragment>(queries);
  const [row] = await reader.select(
    `SELECT ${entries.map(([name, { sql }]) => `(${sql}) AS ${name}`).join(', ')}`,
    entries.flatMap(([, { parameters = [] }]) => parameters),
  );
  return row as Record<Name, number>;
}

export async function hasRows(
  reader: Reader,
  tableName: string,
  condition: SqlFragment,
): Promise<boolean> {
  const rows = await reader.select(
    `SELECT 1 AS found FROM ${tableName} WHERE ${condition.sql} LIMIT 1`,
    condition.parameters,
  );
  return rows.length > 0;
}

export async function selectExistingIds(
  reader: Reader,
  tableName: string,
  ids: readonly string[],
): Promise<Set<SqlValue | undefined>> {
  const existingIds = new Set<SqlValue | undefined>();
  for (const batch of splitIntoBatches([...new Set(ids)], 1)) {
    const rows = await reader.select(
      `SELECT id FROM ${tableName} WHERE ${whereIn('id', batch).sql}`,
      batch,
    );
    rows.forEach(row => existingIds.add(row.id));
  }
  return existingIds;
}

/** Reads the counts that triggers keep for a table's stage or status. */
export async function selectRowCounts<Value extends string>(
  reader: Reader,
  tableName: string,
  values: readonly Value[],
): Promise<Record<Value, number>> {
  const rows = await reader.select(
    'SELECT value, rowCount FROM rowCounts WHERE tableName = ?',
    [tableName],
  );
  return Object.fromEntries(
    values.map(value => [
      value,
      rows.find(row => row.value === value)?.rowCount ?? 0,
    ]),
  ) as Record<Value, number>;
}
