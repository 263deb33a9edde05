import { randomUUID } from 'node:crypto';
import { openSqliteConnection } from '../src/platform/sqliteConnection';
import { installNativeSqliteModule } from './nativeSqliteModule';
import { describeRepositorySuite } from './repositorySuite';

beforeEach(installNativeSqliteModule);

// Jest runs this file once with Android's parameter binding and once with iOS's.
describeRepositorySuite({
  openConnection: () => openSqliteConnection(`${randomUUID()}.db`),
  foreignKeys: 'ON',
});
