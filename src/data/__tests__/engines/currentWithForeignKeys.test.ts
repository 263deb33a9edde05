import { openSqlJsConnection } from '../../../../test/inMemoryRepository';
import { describeRepositorySuite } from '../../../../test/repositorySuite';

describeRepositorySuite({
  openConnection: openSqlJsConnection,
  foreignKeys: 'ON',
});
