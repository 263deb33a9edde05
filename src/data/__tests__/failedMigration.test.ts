import {
  createFaultyConnection,
  retryOnFullDisk,
} from '../../../test/faultyConnection';
import { createDatabase } from '../database';
import { migrateDatabase } from '../migrate';
import { openTestConnection } from './openTestRepository';

async function openEmptyDatabase() {
  const connection = await openTestConnection();
  const faults = createFaultyConnection(connection);
  return {
    connection,
    faults,
    migrate: () => migrateDatabase(createDatabase(faults)),
    readSchema: async () => ({
      version: await connection.execute('PRAGMA user_version'),
      objects: await connection.execute('SELECT sql FROM sqlite_master'),
    }),
  };
}

let expected;

beforeAll(async () => {
  const { faults, migrate, readSchema } = await openEmptyDatabase();
  const before = await readSchema();
  const statements = await faults.recordStatements(migrate);
  expected = { before, statements, after: await readSchema() };
});

test('creates nothing when any statement fails, and succeeds on retry', async () => {
  const { faults, migrate, readSchema } = await openEmptyDatabase();
  // The first statement is a precautionary ROLLBACK, whose failure is ignored.
  for (let index = 1; index < expected.statements.length; index += 1) {
    faults.failStatement(index, 'error');
    await expect(migrate()).rejects.toMatchObject({
      name: 'DatabaseOpenError',
    });
    expect(await readSchema()).toEqual(expected.before);
  }
  await migrate();
  expect(await readSchema()).toEqual(expected.after);
});

test('succeeds on retry when the reply to COMMIT times out', async () => {
  const { faults, migrate, readSchema } = await openEmptyDatabase();
  faults.failStatement(expected.statements.indexOf('COMMIT'), 'timeout');
  await expect(migrate()).rejects.toMatchObject({ reason: 'migration_failed' });
  await migrate();
  expect(await readSchema()).toEqual(expected.after);
});

test('commits on retry when COMMIT and ROLLBACK both failed', async () => {
  const { connection, migrate, readSchema } = await openEmptyDatabase();
  const { execute } = connection;
  connection.execute = (sql, parameters) =>
    /^(COMMIT|ROLLBACK)/.test(sql)
      ? Promise.reject(new Error('disk I/O error'))
      : execute(sql, parameters);
  await expect(migrate()).rejects.toMatchObject({ reason: 'migration_failed' });
  connection.execute = execute;
  await migrate();
  await expect(execute('ROLLBACK')).rejects.toThrow('no transaction is active');
  expect(await readSchema()).toEqual(expected.after);
});

test('creates nothing on a full disk, and succeeds when there is space', async () => {
  const { connection, migrate, readSchema } = await openEmptyDatabase();
  const failureCount = await retryOnFullDisk(
    connection,
    migrate,
    async error => {
      expect(String(error)).toContain('database or disk is full');
      expect(await readSchema()).toEqual(expected.before);
    },
  );
  expect(failureCount).toBeGreaterThan(0);
  expect(await readSchema()).toEqual(expected.after);
});
