export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** Executes one statement. Transactions and locking are implemented above it. */
export interface SqlConnection {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}
