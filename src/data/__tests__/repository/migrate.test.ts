import { createDatabase } from '../../database';
import { migrateDatabase } from '../../migrate';
import { MIGRATIONS } from '../../schema';
import { openWithProject } from '../openTestRepository';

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
