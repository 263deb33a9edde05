import type { Database } from './database';
import { DatabaseOpenError } from './errors';
import { MIGRATIONS } from './schema';

async function readSchemaVersion(database: Database): Promise<number> {
  try {
    return await database.read(async reader => {
      // A retry reopens the same native connection, on which a failed migration may
      // have left its transaction open. This fails when there is none.
      await reader.select('ROLLBACK').catch(() => undefined);
      // Ignored inside a transaction. Deletes do not depend on it: see links.ts.
      await reader.select('PRAGMA foreign_keys = ON');
      const [row] = await reader.select('PRAGMA user_version');
      return Number(row?.user_version);
    });
  } catch (error) {
    throw new DatabaseOpenError('open_failed', error);
  }
}

/** Applies all pending migrations in one transaction, or none of them. */
export async function migrateDatabase(
  database: Database,
  migrations: typeof MIGRATIONS = MIGRATIONS,
): Promise<void> {
  const version = await readSchemaVersion(database);
  if (version === migrations.length) {
    return;
  }
  if (version > migrations.length) {
    throw new DatabaseOpenError(
      'newer_schema',
      `schema version ${version} is newer than ${migrations.length}`,
    );
  }
  try {
    await database.write(async transaction => {
      for (const statement of migrations.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (error) {
    throw new DatabaseOpenError('migration_failed', error);
  }
}
