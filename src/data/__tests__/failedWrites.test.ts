import { dumpTables } from '../../../test/databaseDump';
import {
  createFaultyConnection,
  INJECTED_FAILURE,
  retryOnFullDisk,
} from '../../../test/faultyConnection';
import { RECORD_TIMESTAMP } from '../../../test/records';
import { openRepository } from '../repository';
import { openTestConnection } from './openTestRepository';
import {
  ALL_WRITES,
  getMethodPath,
  GROWING_WRITES,
  prepareWrite,
  runWrite,
  saveExistingRecords,
} from './writeCases';

const READ_METHOD_PATH = /(^|\.)(get|list|count|is|has|subscribe)([A-Z]\w*)?$/;

function listMethodPaths(owner) {
  return Object.entries(owner).flatMap(([key, value]) =>
    typeof value === 'function'
      ? key
      : listMethodPaths(value).map(path => `${key}.${path}`),
  );
}

async function openForWrite(caseName: string) {
  const connection = await openTestConnection();
  const faults = createFaultyConnection(connection);
  let idCount = 0;
  const repository = await openRepository({
    connection: faults,
    getNow: () => new Date(RECORD_TIMESTAMP),
    generateId: () => `generated-${(idCount += 1)}`,
  });
  await saveExistingRecords(repository);
  await prepareWrite(repository, caseName);
  return {
    connection,
    faults,
    repository,
    write: () => runWrite(repository, caseName),
    // A retry generates other ids than the first attempt, as it does on a phone.
    dump: async () =>
      JSON.parse(
        JSON.stringify(await dumpTables(connection)).replace(
          /generated-\d+/g,
          'generated',
        ),
      ),
  };
}

async function runWithoutFaults(caseName: string) {
  const { faults, write, dump } = await openForWrite(caseName);
  const before = await dump();
  const statements = await faults.recordStatements(write);
  return { before, statements, after: await dump() };
}

test('has a case for every method that is not named as a read', async () => {
  const { repository } = await openForWrite('deleteAll');
  const writePaths = listMethodPaths(repository).filter(
    path => !READ_METHOD_PATH.test(path),
  );
  expect(new Set(Object.keys(ALL_WRITES).map(getMethodPath))).toEqual(
    new Set(writePaths),
  );
});

describe.each(Object.keys(ALL_WRITES))('%s', caseName => {
  let expected: Awaited<ReturnType<typeof runWithoutFaults>>;

  beforeAll(async () => {
    expected = await runWithoutFaults(caseName);
  });

  test('changes the records in one transaction', () => {
    expect(expected.after).not.toEqual(expected.before);
    expect(expected.statements.join('\0')).toMatch(
      /^BEGIN\0((?!BEGIN|COMMIT)[^\0]+\0)+COMMIT$/,
    );
  });

  test('changes nothing when any statement fails, and saves once on retry', async () => {
    const { faults, write, dump } = await openForWrite(caseName);
    for (const [index, sql] of expected.statements.entries()) {
      for (const kind of sql === 'COMMIT' ? ['error'] : ['error', 'timeout']) {
        faults.failStatement(index, kind);
        await expect(write()).rejects.toBe(INJECTED_FAILURE);
        expect(await dump()).toEqual(expected.before);
      }
    }
    await write();
    expect(await dump()).toEqual(expected.after);
  });

  test('saves once on retry when the reply to COMMIT times out', async () => {
    const { faults, write, dump } = await openForWrite(caseName);
    faults.failStatement(expected.statements.indexOf('COMMIT'), 'timeout');
    await expect(write()).rejects.toBe(INJECTED_FAILURE);
    await write();
    expect(await dump()).toEqual(expected.after);
  });
});

test.each(Object.keys(GROWING_WRITES))(
  '%s changes nothing on a full disk, and saves once when there is space',
  async caseName => {
    const expected = await runWithoutFaults(caseName);
    const { connection, write, dump } = await openForWrite(caseName);
    const failureCount = await retryOnFullDisk(
      connection,
      write,
      async error => {
        expect(String(error)).toContain('database or disk is full');
        expect(await dump()).toEqual(expected.before);
      },
    );
    expect(failureCount).toBeGreaterThan(0);
    expect(await dump()).toEqual(expected.after);
  },
);
