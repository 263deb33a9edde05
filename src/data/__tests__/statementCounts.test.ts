import { createFaultyConnection } from '../../../test/faultyConnection';
import * as records from '../../../test/records';
import { openRepository } from '../repository';
import { openTestConnection } from './openTestRepository';

const today = records.RECORD_DATE;

/** A sample project to which the user has added `recordCount` records of each kind. */
async function countStatements(recordCount: number, call) {
  const connection = createFaultyConnection(await openTestConnection());
  const repository = await openRepository({
    connection,
    getNow: () => new Date(records.RECORD_TIMESTAMP),
    generateId: records.generateTestId,
  });
  await repository.loadSamples({ today, currencyCode: 'EUR' });
  const [{ id: projectId }] = (await repository.projects.list()).rows;
  for (let index = 0; index < recordCount; index += 1) {
    const area = records.buildArea();
    const material = records.buildMaterial({ projectId });
    await repository.projects.save(records.buildProject());
    await repository.rooms.save(records.buildRoom({ projectId }), [area]);
    await repository.layouts.save(records.buildLayout({ areaId: area.id }));
    await repository.materials.save(material);
    await repository.orders.save(
      records.buildOrder({ projectId, materialId: material.id }),
    );
    await repository.tasks.save(
      records.buildTask({ projectId, dueDate: today }),
    );
    await repository.quotes.save(
      records.buildQuote({ projectId, status: 'sent' }),
    );
  }
  return (await connection.recordStatements(() => call(repository, projectId)))
    .length;
}

test.each(
  Object.entries({
    Home: ({ dashboard }) => dashboard.get(today),
    'the project list': ({ projects }) => projects.list(),
    'the materials of a project': ({ materials }, id) =>
      materials.listByProject(id),
    'the open orders': ({ orders }) => orders.listOpen(),
    'expiring quotes': ({ quotes }) => quotes.expireSentQuotes('2028-01-01'),
    'deleting a project': ({ projects }, id) => projects.remove(id),
    'removing samples': ({ removeSamples }) => removeSamples(),
    'removing samples with their projects': ({ removeSamples }) =>
      removeSamples({ includeProjectsWithUserRecords: true }),
    'deleting all data': ({ deleteAll }) => deleteAll(),
  }),
)('%s takes no statement per row', async (_, call) => {
  expect(await countStatements(5, call)).toBe(await countStatements(1, call));
});
