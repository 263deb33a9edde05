import {
  buildArea,
  buildDashboard,
  buildOrder,
  buildProject,
  buildQuote,
  RECORD_DATE,
} from '../../../../test/records';
import { openTestRepository, openWithProject } from '../openTestRepository';

test('is all zeros for an empty database', async () => {
  const repository = await openTestRepository();
  expect(await repository.dashboard.get(RECORD_DATE)).toEqual(buildDashboard());
});

test('measures only active projects', async () => {
  const { repository, projectId } = await openWithProject();
  const completed = buildProject({ stage: 'completed' });
  await repository.projects.save(completed);
  await repository.areas.save(buildArea({ projectId }));
  await repository.areas.save(buildArea({ projectId: completed.id }));
  expect(await repository.dashboard.get(RECORD_DATE)).toMatchObject({
    activeProjectCount: 1,
    measuredAreaMm2: 12_000_000,
  });
});

test('sums pending quotes per currency', async () => {
  const repository = await openTestRepository();
  for (const currencyCode of ['JPY', 'EUR', 'EUR']) {
    await repository.quotes.save(buildQuote({ currencyCode }));
  }
  expect(
    (await repository.dashboard.get(RECORD_DATE)).pendingQuoteTotals,
  ).toEqual([
    { currencyCode: 'EUR', amountMinor: 110_000 },
    { currencyCode: 'JPY', amountMinor: 55_000 },
  ]);
});

test('counts an order as late only when it is ordered and its date has passed', async () => {
  const { repository, projectId } = await openWithProject();
  for (const [status, expectedDate] of [
    ['ordered', '2027-01-11'],
    ['ordered', '2027-01-12'],
    ['ordered', null],
    ['planned', '2027-01-11'],
  ] as const) {
    await repository.orders.save(
      buildOrder({ projectId, status, expectedDate }),
    );
  }
  expect(await repository.dashboard.get('2027-01-12')).toMatchObject({
    openOrderCount: 4,
    lateOrderCount: 1,
  });
});

test('loads the three newest projects of a stage and counts all', async () => {
  const repository = await openTestRepository();
  for (const title of ['a', 'b', 'c', 'd']) {
    await repository.projects.save(buildProject({ title }));
  }
  expect(
    (await repository.dashboard.get(RECORD_DATE)).stageColumns[0],
  ).toMatchObject({
    projectCount: 4,
    projects: [{ title: 'd' }, { title: 'c' }, { title: 'b' }],
  });
});
