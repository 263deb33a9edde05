import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../dev/sqlJsConnection';
import { openRepository, type Repository } from '../src/data/repository';
import type { SqlConnection } from '../src/data/SqlConnection';
import {
  createFailureInjector,
  type FailureControls,
} from './inMemoryKeyValueStore';
import { generateTestId, RECORD_TIMESTAMP } from './records';

type InMemoryConnection = SqlConnection & FailureControls;
type InMemoryRepository = Repository & FailureControls;

// Started on import, because sql.js cannot initialize under fake timers.
const sqlJsPromise = initSqlJs();

export async function openSqlJsConnection(): Promise<SqlConnection> {
  const { Database } = await sqlJsPromise;
  return createSqlJsConnection(new Database());
}

/**
 * `failNextWrite` fails the next INSERT, UPDATE or DELETE.
 * `failNextRead` fails the next SELECT that is not part of a write.
 */
export async function createInMemoryConnection(
  openConnection = openSqlJsConnection,
): Promise<InMemoryConnection> {
  const connection = await openConnection();
  const { controls, throwIfRequested } = createFailureInjector();
  let isInTransaction = false;
  return {
    ...controls,
    async execute(sql, parameters) {
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
        isInTransaction = sql.startsWith('BEGIN');
      } else if (/^(INSERT|UPDATE|DELETE)/.test(sql)) {
        throwIfRequested('write');
      } else if (sql.startsWith('SELECT') && !isInTransaction) {
        throwIfRequested('read');
      }
      return connection.execute(sql, parameters);
    },
  };
}

/** The real repository on an in-memory database. */
export async function createInMemoryRepository({
  getNow = () => new Date(RECORD_TIMESTAMP),
}: { getNow?: () => Date } = {}): Promise<InMemoryRepository> {
  const connection = await createInMemoryConnection();
  const { failNextWrite, failNextRead } = connection;
  const repository = await openRepository({
    connection,
    getNow,
    generateId: generateTestId,
  });
  return { ...repository, failNextWrite, failNextRead };
}
