import {
  buildArea,
  buildBusinessProfile,
  buildCalculation,
  buildLayout,
  buildOrder,
  buildProject,
  buildQuote,
  buildRoom,
  buildTask,
  RECORD_DATE,
} from '../../../../test/records';
import { openTestRepository } from '../openTestRepository';

async function openWithSamples(currencyCode = 'EUR') {
  const repository = await openTestRepository();
  await repository.loadSamples({ today: RECORD_DATE, currencyCode });
  const { rows } = await repository.projects.list({ search: 'harbour' });
  return { repository, projectId: rows[0]!.id };
}

describe('loadSamples', () => {
  test('fills every figure on Home', async () => {
    const { repository } = await openWithSamples();
    expect(await repository.dashboard.get(RECORD_DATE)).toMatchObject({
      activeProjectCount: 6,
      measuredAreaMm2: 148_600_000,
      pendingQuoteCount: 2,
      openOrderCount: 3,
      lateOrderCount: 1,
      dueTaskCount: 2,
      overdueTaskCount: 1,
    });
  });

  test.each([
    ['EUR', 323_725],
    ['JPY', 323_725],
    ['KWD', 3_237_258],
  ])(
    'totals the bath and kitchen quote in %s',
    async (currencyCode, totalMinor) => {
      const { repository, projectId } = await openWithSamples(currencyCode);
      expect(await repository.quotes.listByProject(projectId)).toMatchObject([
        { currencyCode, totalMinor },
      ]);
    },
  );

  test('adds nothing the second time', async () => {
    const { repository } = await openWithSamples();
    const counts = await repository.countSamples();
    await repository.loadSamples({ today: RECORD_DATE, currencyCode: 'EUR' });
    expect(await repository.countSamples()).toEqual(counts);
  });

  test('consumes no quote number', async () => {
    const { repository } = await openWithSamples();
    expect(await repository.quotes.save(buildQuote())).toBe('Q-2027-001');
  });

  test('keeps the text and profile that the user wrote', async () => {
    const repository = await openTestRepository();
    await repository.company.saveText('about', 'Ours');
    await repository.company.saveProfile(
      buildBusinessProfile({ name: 'Ours' }),
    );
    await repository.loadSamples({ today: RECORD_DATE, currencyCode: 'EUR' });
    expect(await repository.company.getText('about')).toMatchObject({
      body: 'Ours',
    });
    expect(await repository.company.getProfile()).toMatchObject({
      name: 'Ours',
    });
  });
});

describe('removeSamples', () => {
  test("keeps sample materials that the user's estimate replaced", async () => {
    const { repository, projectId } = await openWithSamples();
    const [{ inputs }] = await repository.calculations.listByProject(projectId);
    const calculation = buildCalculation({ projectId, inputs });
    await repository.calculations.save(calculation);
    const replaced = await repository.materials.listOverlappingEstimates(
      calculation.id,
      projectId,
    );
    await repository.materials.saveFromCalculation(
      calculation.id,
      projectId,
      replaced,
    );
    await repository.removeSamples();
    expect(await repository.materials.listByProject(projectId)).toMatchObject([
      { type: 'tile' },
      { type: 'grout' },
    ]);
  });

  test('removes every sample, edited or not', async () => {
    const { repository, projectId } = await openWithSamples();
    await repository.projects.save(buildProject({ id: projectId }));
    await repository.company.saveProfile(
      (await repository.company.getProfile())!,
    );
    await repository.removeSamples();
    expect(await repository.hasRecords()).toBe(false);
  });

  test("leaves only the user's project", async () => {
    const { repository } = await openWithSamples();
    const project = buildProject();
    await repository.projects.save(project);
    await repository.removeSamples();
    expect((await repository.projects.list()).rows).toMatchObject([
      { id: project.id },
    ]);
  });

  test("keeps a project that holds a user's task, without its sample tasks", async () => {
    const { repository, projectId } = await openWithSamples();
    const task = buildTask({ projectId });
    await repository.tasks.save(task);
    await repository.removeSamples();
    expect(await repository.projects.get(projectId)).toMatchObject({
      isSample: false,
    });
    expect(await repository.tasks.listByProject(projectId)).toEqual([task]);
  });

  test('removes such a project on request', async () => {
    const { repository, projectId } = await openWithSamples();
    await repository.tasks.save(buildTask({ projectId }));
    await repository.removeSamples({ includeProjectsWithUserRecords: true });
    expect(await repository.hasRecords()).toBe(false);
  });

  test("keeps the area, room and project under a user's layout", async () => {
    const { repository, projectId } = await openWithSamples();
    const [area] = await repository.areas.listByProject(projectId);
    const layout = buildLayout({ areaId: area!.id });
    await repository.layouts.save(layout);
    expect(await repository.countSamples()).toMatchObject({
      projectCount: 7,
      projectWithUserRecordsCount: 1,
    });
    await repository.removeSamples();
    expect(await repository.layouts.listByProject(projectId)).toEqual([layout]);
    expect(await repository.areas.listByProject(projectId)).toEqual([
      { ...area, isSample: false },
    ]);
  });

  test("keeps the room of a user's area", async () => {
    const { repository, projectId } = await openWithSamples();
    const [room] = await repository.rooms.listByProject(projectId);
    await repository.areas.save(buildArea({ projectId, roomId: room!.id }));
    await repository.removeSamples();
    expect(await repository.rooms.listByProject(projectId)).toEqual([
      { ...room, isSample: false },
    ]);
  });

  test("keeps a sample area that was moved into a user's room", async () => {
    const { repository, projectId } = await openWithSamples();
    const [area] = await repository.areas.listByProject(projectId);
    const room = buildRoom({ projectId });
    await repository.rooms.save(room, [area]);
    await repository.removeSamples();
    expect(await repository.areas.listByProject(projectId)).toEqual([
      { ...area, roomId: room.id, isSample: false },
    ]);
  });

  test("keeps the material of a user's order", async () => {
    const { repository, projectId } = await openWithSamples();
    const [material] = await repository.materials.listByProject(projectId);
    const order = buildOrder({ projectId, materialId: material!.id });
    await repository.orders.save(order);
    await repository.removeSamples();
    expect(await repository.orders.listByProject(projectId)).toEqual([order]);
  });

  test("keeps the project of a user's quote and unlinks its service", async () => {
    const { repository, projectId } = await openWithSamples();
    const [service] = await repository.services.list();
    const quote = buildQuote({
      projectId,
      serviceId: service!.id,
      serviceName: service!.name,
    });
    await repository.quotes.save(quote);
    await repository.removeSamples();
    expect(await repository.quotes.get(quote.id)).toEqual({
      ...quote,
      serviceId: null,
    });
  });

  test('keeps a rewritten text and profile', async () => {
    const { repository } = await openWithSamples();
    await repository.company.saveText('about', 'Ours');
    await repository.company.saveProfile(
      buildBusinessProfile({ name: 'Ours' }),
    );
    await repository.removeSamples();
    expect(await repository.company.getText('about')).toMatchObject({
      body: 'Ours',
    });
    expect(await repository.company.getProfile()).toMatchObject({
      name: 'Ours',
    });
  });
});
