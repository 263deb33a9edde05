import type { SqlConnection, SqlRow } from '../src/data/SqlConnection';

/** Every row of every table, by table name. */
export async function dumpTables(connection: SqlConnection) {
  const rowsByTable: Record<string, SqlRow[]> = {};
  for (const { name } of await connection.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  )) {
    rowsByTable[name] = await connection.execute(
      `SELECT * FROM ${name} ORDER BY rowid`,
    );
  }
  return rowsByTable;
}
