import SQLite from 'react-native-sqlite-storage';
import type {
  Database,
  ResultSet,
  SqliteFailure,
} from 'react-native-sqlite-storage';
import type { SqlConnection } from '../data/SqlConnection';

export const SQLITE_TIMEOUT_MS = 15_000;

/**
 * Some native failures invoke neither callback, such as a failed
 * sqlite3_open_v2 on iOS, so every call has a timeout.
 */
function callWithTimeout<Result>(
  operationName: string,
  startOperation: (
    onSuccess: (result: Result) => void,
    onFailure: (failure: SqliteFailure) => void,
  ) => void,
): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    const rejectWithError = ({ message }: SqliteFailure): void =>
      reject(new Error(`SQLite ${operationName} failed: ${message}`));
    timeoutId = setTimeout(
      () => rejectWithError({ message: `timeout of ${SQLITE_TIMEOUT_MS} ms` }),
      SQLITE_TIMEOUT_MS,
    );
    startOperation(resolve, rejectWithError);
  }).finally(() => clearTimeout(timeoutId));
}

/**
 * Uses the callback API, because the promise API resolves a failed open.
 *
 * A timeout does not cancel a statement. The library executes statements in
 * order, so the ROLLBACK that follows a timeout also undoes a late write.
 */
export async function openSqliteConnection(
  databaseName: string,
): Promise<SqlConnection> {
  const database = await callWithTimeout<Database>(
    `open of "${databaseName}"`,
    (onSuccess, onFailure) =>
      SQLite.openDatabase(
        // On iOS, 'default' is Library/LocalDatabase, which is excluded from backups.
        { name: databaseName, location: 'default' },
        onSuccess,
        onFailure,
      ),
  );

  return {
    async execute(sql, parameters = []) {
      const resultSet = await callWithTimeout<ResultSet>(
        `statement "${sql}"`,
        (onSuccess, onFailure) =>
          database.executeSql(sql, parameters, onSuccess, onFailure),
      );
      return resultSet.rows.raw();
    },
  };
}
