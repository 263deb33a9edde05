import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection } from '../../src/data/SqlConnection';
import { createSqlJsConnection } from '../sqlJsConnection';
import { DATABASE_FILE_NAME } from './databaseFileName';

/** SQLite as WebAssembly, persisted in the browser's private file system. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const start = performance.now();
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const directory = await navigator.storage.getDirectory();
  const fileHandle = await directory.getFileHandle(DATABASE_FILE_NAME, {
    create: true,
  });
  const file = await fileHandle.getFile();
  const database = new Database(new Uint8Array(await file.arrayBuffer()));
  // The benchmark reports this separately, because a phone does not load the whole file.
  performance.measure('load-database', { start });
  const connection = createSqlJsConnection(database);
  let hasUnsavedChanges = false;

  return {
    async execute(sql, parameters) {
      const rows = await connection.execute(sql, parameters);
      hasUnsavedChanges ||= /^(INSERT|UPDATE|DELETE|CREATE|ALTER)/.test(sql);
      // export() reopens the database, which would abort an open transaction.
      if (sql === 'COMMIT' && hasUnsavedChanges) {
        const stream = await fileHandle.createWritable();
        await stream.write(new Uint8Array(database.export()));
        await stream.close();
        hasUnsavedChanges = false;
      }
      return rows;
    },
  };
}
