import { randomUUID } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { installNativeSqliteModule } from '../../../test/nativeSqliteModule';
import { openSqliteConnection, SQLITE_TIMEOUT_MS } from '../sqliteConnection';

const INSERT_TILE = 'INSERT INTO tiles (name, quantity) VALUES (?, ?)';
const SELECT_TILES = 'SELECT name, quantity FROM tiles';

let nativeModule;
let databaseName;

beforeEach(async () => {
  nativeModule = await installNativeSqliteModule();
  databaseName = `${randomUUID()}.db`;
  // The library schedules its queue with setImmediate.
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

async function expectTimeout(operation) {
  jest.advanceTimersByTime(SQLITE_TIMEOUT_MS);
  await expect(operation).rejects.toThrow('timeout of 15000 ms');
}

describe('opening', () => {
  test('uses the directory that iOS excludes from backups', async () => {
    await openSqliteConnection(databaseName);

    expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({
      name: databaseName,
      dblocation: 'nosync',
    });
  });

  test('rejects when the native open fails', async () => {
    nativeModule.failNextCall();

    await expect(openSqliteConnection(databaseName)).rejects.toThrow(
      `SQLite open of "${databaseName}" failed`,
    );
  });

  test('reopens after a failed open', async () => {
    nativeModule.failNextCall();
    await expect(openSqliteConnection(databaseName)).rejects.toThrow();

    const connection = await openSqliteConnection(databaseName);

    expect(await connection.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  test('reopens after an open that never replies', async () => {
    void nativeModule.suspendNextCall();
    await expectTimeout(openSqliteConnection(databaseName));

    const connection = await openSqliteConnection(databaseName);

    expect(await connection.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  test('reopens after an open that succeeds late', async () => {
    const suspendedCall = nativeModule.suspendNextCall();
    await expectTimeout(openSqliteConnection(databaseName));
    (await suspendedCall)();

    const connection = await openSqliteConnection(databaseName);

    expect(await connection.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });
});

describe('executing', () => {
  let connection;

  beforeEach(async () => {
    connection = await openSqliteConnection(databaseName);
    await connection.execute(
      'CREATE TABLE tiles (name TEXT NOT NULL UNIQUE, quantity INTEGER)',
    );
  });

  test('returns an empty array when no row matches', async () => {
    expect(await connection.execute(SELECT_TILES)).toEqual([]);
  });

  test.each([
    ['', null],
    ['007', 0],
    ["O'Neill; DROP TABLE tiles -- ?", -12.5],
    ['Café 浴室 🛁', Number.MAX_SAFE_INTEGER],
  ])('round-trips the values %p and %p', async (name, quantity) => {
    await connection.execute(INSERT_TILE, [name, quantity]);

    expect(await connection.execute(SELECT_TILES)).toEqual([
      { name, quantity },
    ]);
  });

  test('matches a numeric column against a number parameter', async () => {
    await connection.execute(INSERT_TILE, ['Slate', 74]);

    expect(
      await connection.execute(`${SELECT_TILES} WHERE quantity = ?`, [74]),
    ).toHaveLength(1);
  });

  test('binds the parameters of a SELECT as the platform does', async () => {
    const rows = await connection.execute(
      'SELECT typeof(?) AS numberType, typeof(?) AS nullType',
      [74, null],
    );

    expect(rows).toEqual([
      Platform.select({
        ios: { numberType: 'real', nullType: 'null' },
        android: { numberType: 'text', nullType: 'text' },
      }),
    ]);
  });

  test('keeps a committed transaction', async () => {
    await connection.execute('BEGIN');
    await connection.execute(INSERT_TILE, ['Slate', 74]);
    await connection.execute('COMMIT');

    expect(await connection.execute(SELECT_TILES)).toHaveLength(1);
  });

  test('rolls back a transaction after a failed statement', async () => {
    await connection.execute('BEGIN');
    await connection.execute(INSERT_TILE, ['Slate', 74]);
    await expect(connection.execute(INSERT_TILE, ['Slate', 1])).rejects.toThrow(
      'UNIQUE constraint failed',
    );
    await connection.execute('ROLLBACK');

    expect(await connection.execute(SELECT_TILES)).toEqual([]);
  });

  test('rejects with an Error that names the statement and the cause', async () => {
    await expect(
      connection.execute('SELECT * FROM grout'),
    ).rejects.toStrictEqual(
      new Error(
        'SQLite statement "SELECT * FROM grout" failed: no such table: grout',
      ),
    );
  });

  test('times out when the library drops a batch error', async () => {
    nativeModule.failNextCall();
    const selection = connection.execute(SELECT_TILES);
    await new Promise(setImmediate);

    await expectTimeout(selection);
  });

  test('rolls back a write that completes after its timeout', async () => {
    await connection.execute('BEGIN');
    const suspendedCall = nativeModule.suspendNextCall();
    const insertion = connection.execute(INSERT_TILE, ['Slate', 74]);
    const completeInsertion = await suspendedCall;
    await expectTimeout(insertion);
    await expectTimeout(connection.execute('ROLLBACK'));

    completeInsertion();

    expect(await connection.execute(SELECT_TILES)).toEqual([]);
  });

  test('clears the timeout of a completed statement', async () => {
    await connection.execute(SELECT_TILES);

    expect(jest.getTimerCount()).toBe(0);
  });
});
