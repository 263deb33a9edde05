import type { SqlConnection } from '../src/data/SqlConnection';

export const INJECTED_FAILURE = new Error('injected statement failure');

/** `error` skips the statement. `timeout` executes it and loses the reply. */
type FaultKind = 'error' | 'timeout';

/** Records the statements that pass through it, and fails one on request. */
export function createFaultyConnection(connection: SqlConnection) {
  let statements: string[] = [];
  let fault: { isMatch: () => boolean; kind: FaultKind } | undefined;
  return {
    async execute(sql, parameters) {
      statements.push(sql);
      if (!fault?.isMatch()) {
        return connection.execute(sql, parameters);
      }
      const { kind } = fault;
      fault = undefined;
      if (kind === 'timeout') {
        await connection.execute(sql, parameters);
      }
      throw INJECTED_FAILURE;
    },
    /** Fails the statement at `index`, counted from the next one. */
    failStatement(index: number, kind: FaultKind) {
      statements = [];
      fault = { isMatch: () => statements.length > index, kind };
    },
    failNextCommit(kind: FaultKind) {
      fault = { isMatch: () => statements.at(-1) === 'COMMIT', kind };
    },
    async recordStatements(operation: () => Promise<unknown>) {
      statements = [];
      fault = undefined;
      await operation();
      return [...statements];
    },
  };
}

/**
 * Runs `operation` on a full disk, adding free pages until it succeeds, and calls
 * `onFailure` after each attempt that SQLite refuses. Resolves to the failure count.
 */
export async function retryOnFullDisk(
  connection: SqlConnection,
  operation: () => Promise<unknown>,
  onFailure: (error: unknown) => Promise<void>,
) {
  // Small pages without unused space make even a short row need a new page.
  await connection.execute('PRAGMA page_size = 512');
  await connection.execute('VACUUM');
  const [{ page_count: pageCount }] =
    await connection.execute('PRAGMA page_count');
  for (let failureCount = 0; ; failureCount += 1) {
    await connection.execute(
      `PRAGMA max_page_count = ${pageCount + failureCount ** 2}`,
    );
    try {
      await operation();
      return failureCount;
    } catch (error) {
      await onFailure(error);
    }
  }
}
