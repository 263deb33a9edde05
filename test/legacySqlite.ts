import { createSqlJsConnection } from '../dev/sqlJsConnection';

const openDatabases = [];

// This build has a fixed heap of 16 MB.
afterEach(() => {
  openDatabases.splice(0).forEach(database => database.close());
});

/** SQLite 3.8.7, the nearest available build below the 3.9 of Android 7. Needs legacySqliteEnvironment. */
export async function openLegacyConnection() {
  const database = new globalThis.legacySqlJs.Database();
  openDatabases.push(database);
  return createSqlJsConnection(database);
}
