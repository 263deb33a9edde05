import {
  buildArea,
  buildCalculation,
  buildInquiry,
  buildLayout,
  buildMaterial,
  buildOrder,
  buildQuote,
  buildQuoteLine,
  buildRoom,
  buildService,
  buildTask,
} from '../../../../test/records';
import { toSourceEstimate } from '../../../domain/sourceEstimate';
import { openWithProject } from '../openTestRepository';

async function openWithFullProject() {
  const { repository, projectId } = await openWithProject();
  const area = buildArea({ projectId });
  const calculation = buildCalculation({ projectId });
  const material = buildMaterial({
    projectId,
    sourceCalculationId: calculation.id,
  });
  const order = buildOrder({ projectId, materialId: material.id });
  const service = buildService();
  const quote = buildQuote({
    projectId,
    serviceId: service.id,
    serviceName: service.name,
    lines: [buildQuoteLine({ sourceEstimate: toSourceEstimate(calculation) })],
  });
  const inquiry = buildInquiry({ projectId });
  await repository.rooms.save(buildRoom({ projectId }), [area]);
  await repository.layouts.save(buildLayout({ areaId: area.id }));
  await repository.calculations.save(calculation);
  await repository.materials.save(material);
  await repository.orders.save(order);
  await repository.tasks.save(buildTask({ projectId }));
  await repository.services.save(service);
  await repository.quotes.save(quote);
  await repository.inquiries.save(inquiry);
  return {
    repository,
    projectId,
    calculation,
    material,
    order,
    service,
    quote,
    inquiry,
  };
}

describe('a project with a record of every kind', () => {
  let records: Awaited<ReturnType<typeof openWithFullProject>>;

  beforeEach(async () => {
    records = await openWithFullProject();
  });

  test.each(['rooms', 'areas', 'layouts', 'materials', 'orders', 'tasks'])(
    'deleting a project deletes its %s',
    async tableName => {
      const { repository, projectId } = records;
      await repository.projects.remove(projectId);
      expect(
        await repository.connection.execute(`SELECT id FROM ${tableName}`),
      ).toEqual([]);
    },
  );

  test('deleting a project unlinks its quotes, calculations and inquiries', async () => {
    const { repository, projectId, quote, calculation, inquiry } = records;
    await repository.projects.remove(projectId);
    expect(await repository.quotes.get(quote.id)).toEqual({
      ...quote,
      projectId: null,
    });
    expect(await repository.calculations.get(calculation.id)).toEqual({
      ...calculation,
      projectId: null,
    });
    expect(await repository.inquiries.get(inquiry.id)).toEqual({
      ...inquiry,
      projectId: null,
    });
  });

  test('counts what deleting a project affects', async () => {
    expect(
      await records.repository.projects.getDeletionImpact(records.projectId),
    ).toEqual({
      areaCount: 1,
      layoutCount: 1,
      materialCount: 1,
      taskCount: 1,
      orderCount: 1,
      quoteCount: 1,
      calculationCount: 1,
      inquiryCount: 1,
    });
  });

  test('deleting a service unlinks its quotes', async () => {
    const { repository, service, quote } = records;
    await repository.services.remove(service.id);
    expect(await repository.quotes.get(quote.id)).toEqual({
      ...quote,
      serviceId: null,
    });
  });

  test('deleting a material unlinks its orders', async () => {
    const { repository, material, order } = records;
    await repository.materials.remove(material.id);
    expect(await repository.orders.get(order.id)).toEqual({
      ...order,
      materialId: null,
    });
  });

  test('deleting a calculation unlinks its materials', async () => {
    const { repository, calculation, material } = records;
    await repository.calculations.remove(calculation.id);
    expect(await repository.materials.get(material.id)).toMatchObject({
      sourceCalculationId: null,
    });
  });

  test('deleting a calculation leaves its quotes unchanged', async () => {
    const { repository, calculation, quote } = records;
    await repository.calculations.remove(calculation.id);
    expect(await repository.quotes.get(quote.id)).toEqual(quote);
  });

  test('deleting a quote deletes its lines', async () => {
    const { repository, quote } = records;
    await repository.quotes.remove(quote.id);
    expect(
      await repository.connection.execute('SELECT id FROM quoteLines'),
    ).toEqual([]);
  });

  test('rejects a child whose parent is missing', async () => {
    await expect(
      records.repository.tasks.save(buildTask({ projectId: 'missing' })),
    ).rejects.toMatchObject({ reason: 'record_missing' });
  });

  test('saves an optional link to a missing record as null', async () => {
    const { repository } = records;
    const quote = buildQuote({ projectId: 'missing', serviceId: 'missing' });
    await repository.quotes.save(quote);
    expect(await repository.quotes.get(quote.id)).toMatchObject({
      projectId: null,
      serviceId: null,
    });
  });

  test('deleteAll leaves no record', async () => {
    await records.repository.deleteAll();
    expect(await records.repository.hasRecords()).toBe(false);
  });
});
