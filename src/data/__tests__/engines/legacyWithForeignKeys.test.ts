/** @jest-environment <rootDir>/test/legacySqliteEnvironment.js */
import { openLegacyConnection } from '../../../../test/legacySqlite';
import { describeRepositorySuite } from '../../../../test/repositorySuite';

describeRepositorySuite({
  openConnection: openLegacyConnection,
  foreignKeys: 'ON',
});
