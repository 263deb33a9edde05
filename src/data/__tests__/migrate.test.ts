import { createDatabase } from '../database';
import { LINKS } from '../links';
import { migrateDatabase } from '../migrate';
import { MIGRATIONS } from '../schema';
import { openTestRepository, openWithProject } from './openTestRepository';

test('pins the schema', async () => {
  const { connection } = await openTestRepository();
  const rows = await connection.execute(
    'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY tbl_name, name',
  );
  expect(rows.map(row => row.sql).join('\n')).toMatchSnapshot();
});

test('enforces in code every foreign key that the schema declares', async () => {
  const { connection } = await openTestRepository();
  const declared = [];
  for (const { name } of await connection.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    for (const key of await connection.execute(
      `PRAGMA foreign_key_list(${name})`,
    )) {
      declared.push({
        source: name,
        column: key.from,
        target: key.table,
        isRequired: key.on_delete === 'CASCADE',
      });
    }
  }
  expect(new Set(declared)).toEqual(new Set(LINKS));
});

test('applies only the pending migrations and keeps the records', async () => {
  const { repository, projectId } = await openWithProject();
  await migrateDatabase(createDatabase(repository.connection), [
    ...MIGRATIONS,
    ['ALTER TABLE projects ADD COLUMN extra TEXT'],
  ]);
  expect(
    await repository.connection.execute('SELECT id, extra FROM projects'),
  ).toEqual([{ id: projectId, extra: null }]);
});

test('rolls back a failed migration', async () => {
  const { repository } = await openWithProject();
  await expect(
    migrateDatabase(createDatabase(repository.connection), [
      ...MIGRATIONS,
      ['DELETE FROM projects', 'INVALID'],
    ]),
  ).rejects.toMatchObject({ reason: 'migration_failed' });
  expect(await repository.hasRecords()).toBe(true);
});

test('refuses a newer schema and leaves its records', async () => {
  const { repository } = await openWithProject();
  await repository.connection.execute(
    `PRAGMA user_version = ${MIGRATIONS.length + 1}`,
  );
  await expect(
    migrateDatabase(createDatabase(repository.connection)),
  ).rejects.toMatchObject({ reason: 'newer_schema' });
  expect(await repository.hasRecords()).toBe(true);
});
