import {
  buildProject,
  buildQuote,
  RECORD_DATE,
} from '../../../../test/records';
import { openTestRepository } from '../openTestRepository';

const TIMEOUT = new Error('statement timed out');

async function openWithListener() {
  const repository = await openTestRepository();
  const listener = jest.fn();
  return { repository, listener, unsubscribe: repository.subscribe(listener) };
}

test('notifies once per commit until unsubscribed', async () => {
  const { repository, listener, unsubscribe } = await openWithListener();
  await repository.quotes.save(buildQuote());
  unsubscribe();
  await repository.quotes.save(buildQuote());
  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify when nothing was written', async () => {
  const { repository, listener } = await openWithListener();
  await repository.quotes.expireSentQuotes(RECORD_DATE);
  expect(listener).not.toHaveBeenCalled();
});

test('accepts a retry after a failed write', async () => {
  const repository = await openTestRepository();
  const project = buildProject();
  repository.connection.failNextWrite();
  await expect(repository.projects.save(project)).rejects.toThrow();
  await repository.projects.save(project);
  expect((await repository.projects.list()).rows).toHaveLength(1);
});

test('notifies when the reply to an applied COMMIT times out', async () => {
  const { repository, listener } = await openWithListener();
  const { execute } = repository.connection;
  repository.connection.execute = async (sql, parameters) => {
    const rows = await execute(sql, parameters);
    return sql === 'COMMIT' ? Promise.reject(TIMEOUT) : rows;
  };
  await expect(repository.projects.save(buildProject())).rejects.toBe(TIMEOUT);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await repository.hasRecords()).toBe(true);
});

test('never reads the rows of a transaction whose ROLLBACK failed', async () => {
  const repository = await openTestRepository();
  const { execute } = repository.connection;
  repository.connection.execute = (sql, parameters) =>
    /^(COMMIT|ROLLBACK)/.test(sql)
      ? Promise.reject(TIMEOUT)
      : execute(sql, parameters);
  await expect(repository.projects.save(buildProject())).rejects.toBe(TIMEOUT);
  await expect(repository.hasRecords()).rejects.toBe(TIMEOUT);
  repository.connection.execute = execute;
  expect(await repository.hasRecords()).toBe(false);
});
