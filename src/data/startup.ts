import type { Settings } from '../domain/types';
import { DatabaseOpenError } from './errors';
import type { KeyValueStore } from './KeyValueStore';
import { openRepository, type Repository } from './repository';
import { createDefaultSettings, readSettings } from './settingsStore';
import type { SqlConnection } from './SqlConnection';

interface StorageDependencies {
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  getNow(): Date;
  generateId(): string;
  getLocale(): string;
}

export interface OpenedStorage {
  repository: Repository;
  settings: Settings;
  /**
   * The first launch was completed on another database: Android replaces a corrupt file
   * with an empty one. True at every launch until `repository.markInitialized()`.
   */
  wasDatabaseReset: boolean;
}

/** Rejects with a DatabaseOpenError. */
export async function openStorage({
  openSqlConnection,
  keyValueStore,
  getNow,
  generateId,
  getLocale,
}: StorageDependencies): Promise<OpenedStorage> {
  const { settings, status } = await readSettings(
    keyValueStore,
    createDefaultSettings(getLocale()),
  );
  try {
    const connection = await openSqlConnection();
    const repository = await openRepository({ connection, getNow, generateId });
    const firstLaunchDone =
      settings.firstLaunchDone ||
      (status !== 'stored' && (await repository.hasRecords()));
    return {
      repository,
      settings: { ...settings, firstLaunchDone },
      wasDatabaseReset:
        settings.firstLaunchDone && !(await repository.isInitialized()),
    };
  } catch (error) {
    throw error instanceof DatabaseOpenError
      ? error
      : new DatabaseOpenError('open_failed', error);
  }
}
