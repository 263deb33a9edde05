// The library ships no types, and those on DefinitelyTyped give
// Database.executeSql's success callback the wrong parameters.
declare module 'react-native-sqlite-storage' {
  type Value = string | number | null;

  /** A plain object when it comes from native code. */
  export interface SqliteFailure {
    message: string;
  }

  export interface ResultSet {
    rows: { raw(): Record<string, Value>[] };
  }

  export interface Database {
    executeSql(
      sql: string,
      parameters: readonly Value[],
      onSuccess: (resultSet: ResultSet) => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' },
      onSuccess: (database: Database) => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
  };
  export default SQLite;
}
