import { readFileSync } from 'node:fs';
import { dumpTables } from '../../../../test/databaseDump';
import * as expected from '../../../../test/fixtures/version1Records';
import { buildQuote, generateTestId } from '../../../../test/records';
import { openRepository } from '../../repository';
import { openTestConnection, openTestRepository } from '../openTestRepository';

const STATEMENTS = readFileSync(
  require.resolve('../../../../test/fixtures/version1.sql'),
  'utf8',
).split(/;\r?\n\r?\n/);

async function loadDump() {
  const connection = await openTestConnection();
  for (const statement of STATEMENTS) {
    await connection.execute(statement);
  }
  return connection;
}

async function openDump() {
  const connection = await loadDump();
  const repository = await openRepository({
    connection,
    getNow: () => new Date(expected.SAVED_AT),
    generateId: generateTestId,
  });
  return { ...repository, connection };
}

test('has a row in every table', async () => {
  const tables = Object.entries(await dumpTables(await loadDump()));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test('migrates to the schema of a new database', async () => {
  const selectSchema = ({ connection }) =>
    connection.execute('SELECT name, sql FROM sqlite_master ORDER BY name');
  expect(await selectSchema(await openDump())).toEqual(
    await selectSchema(await openTestRepository()),
  );
});

test('reads back every project record', async () => {
  const repository = await openDump();
  const recordsByEntity = {
    projects: expected.PROJECT,
    rooms: expected.ROOM,
    areas: expected.AREA,
    layouts: expected.LAYOUT,
    calculations: expected.CALCULATION,
    materials: expected.MATERIAL,
    orders: expected.ORDER,
    tasks: expected.TASK,
    quotes: expected.QUOTE,
    inquiries: expected.INQUIRY,
  };
  for (const [entity, record] of Object.entries(recordsByEntity)) {
    expect(await repository[entity].get(record.id)).toEqual(record);
  }
});

test('reads back every company record', async () => {
  const { services, company } = await openDump();
  expect(await services.list()).toEqual([expected.SERVICE]);
  expect(await company.timeline.list()).toEqual([expected.TIMELINE_ENTRY]);
  expect(await company.roles.list()).toEqual([expected.TEAM_ROLE]);
  expect(await company.getText('about')).toEqual(expected.COMPANY_TEXT);
  expect(await company.getProfile()).toEqual(expected.BUSINESS_PROFILE);
});

test('reads back the stored totals and counts', async () => {
  const { dashboard, projects, quotes, inquiries } = await openDump();
  expect(await dashboard.get('2027-01-12')).toMatchObject({
    measuredAreaMm2: 8_391_000,
    pendingQuoteTotals: [{ currencyCode: 'EUR', amountMinor: 45_968 }],
  });
  expect(await projects.countByStage()).toMatchObject({ in_progress: 1 });
  expect(await quotes.countByStatus()).toMatchObject({ sent: 1 });
  expect(await inquiries.countByStatus()).toEqual({ new: 0, handled: 1 });
});

test.each([
  ['projects', 'siobhan harbour'],
  ['quotes', 'q-2027-001 wall'],
  ['calculations', 'bath carrara'],
  ['inquiries', 'נועה shower'],
])('searches %s for "%s"', async (entity, search) => {
  const repository = await openDump();
  expect((await repository[entity].list({ search })).rows).toHaveLength(1);
});

test('finds the order by supplier, with its project name', async () => {
  const { orders } = await openDump();
  expect(await orders.listOpenBySupplier('ceramica sur')).toEqual([
    { ...expected.ORDER, projectName: 'Bath 🛁' },
  ]);
});

test('continues the quote numbers', async () => {
  const { quotes } = await openDump();
  expect(await quotes.save(buildQuote())).toBe('Q-2027-002');
});

test('is not reported as a reset database', async () => {
  expect(await (await openDump()).isInitialized()).toBe(true);
});
