import type { SqlConnection, SqlRow, SqlValue } from './SqlConnection';

export interface Reader {
  select(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface Transaction extends Reader {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

/** Operations run one at a time, so one must not start another and await it. */
export interface Database {
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit that may have changed data. */
  subscribe(listener: () => void): () => void;
}

/** How SQLite and Android answer a ROLLBACK that has nothing left to undo. */
const NO_TRANSACTION_MESSAGE = /no (current )?transaction/i;

export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<() => void>();
  const reader: Reader = {
    select: (sql, parameters) => connection.execute(sql, parameters),
  };
  let queue: Promise<unknown> = Promise.resolve();
  let mayBeInTransaction = false;

  async function rollBackOpenTransaction(): Promise<void> {
    if (!mayBeInTransaction) {
      return;
    }
    try {
      await connection.execute('ROLLBACK');
    } catch (error) {
      if (!NO_TRANSACTION_MESSAGE.test(String(error))) {
        throw error;
      }
    }
    mayBeInTransaction = false;
  }

  function runExclusively<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    // Repeats a failed ROLLBACK first, so that no operation sees or commits abandoned rows.
    const result = queue.then(rollBackOpenTransaction).then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  async function commit(hasChanges: boolean): Promise<void> {
    try {
      await connection.execute('COMMIT');
      mayBeInTransaction = false;
    } finally {
      // A COMMIT whose reply timed out may still have been applied.
      if (hasChanges) {
        [...listeners].forEach(listener => listener());
      }
    }
  }

  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    let hasChanges = false;
    mayBeInTransaction = true;
    try {
      await connection.execute('BEGIN');
      const result = await operation({
        ...reader,
        async execute(sql, parameters) {
          hasChanges = true;
          await connection.execute(sql, parameters);
        },
      });
      await commit(hasChanges);
      return result;
    } catch (error) {
      await rollBackOpenTransaction().catch(() => undefined);
      throw error;
    }
  }

  return {
    read: operation => runExclusively(() => operation(reader)),
    write: operation => runExclusively(() => runTransaction(operation)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
