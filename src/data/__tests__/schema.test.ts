import { LINKS } from '../links';
import { openTestRepository } from './openTestRepository';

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
