/** @jest-environment <rootDir>/test/legacySqliteEnvironment.js */
import { openLegacyConnection } from '../../../../test/legacySqlite';
import { describeRepositorySuite } from '../../../../test/repositorySuite';

describeRepositorySuite({
  openConnection: openLegacyConnection,
  foreignKeys: 'OFF',
});

test('runs on SQLite 3.8.7', async () => {
  const connection = await openLegacyConnection();
  expect(
    await connection.execute('SELECT sqlite_version() AS version'),
  ).toEqual([{ version: '3.8.7.4' }]);
});
