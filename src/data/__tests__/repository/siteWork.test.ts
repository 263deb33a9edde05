import {
  buildCalculation,
  buildMaterial,
  buildOrder,
  buildTask,
  RECORD_DATE,
} from '../../../../test/records';
import { openWithProject } from '../openTestRepository';

describe('materials', () => {
  test('sums orders exactly and ignores cancelled ones', async () => {
    const { repository, projectId } = await openWithProject();
    const material = buildMaterial({ projectId });
    await repository.materials.save(material);
    for (const [quantity, status] of [
      [0.1, 'planned'],
      [0.2, 'delivered'],
      [5, 'cancelled'],
    ] as const) {
      await repository.orders.save(
        buildOrder({ projectId, materialId: material.id, quantity, status }),
      );
    }
    expect(await repository.materials.listByProject(projectId)).toEqual([
      { ...material, quantityOrdered: 0.3, quantityDelivered: 0.2 },
    ]);
  });

  test('reports whether a calculation was added', async () => {
    const { repository, projectId } = await openWithProject();
    const calculation = buildCalculation();
    await repository.calculations.save(calculation);
    expect(
      await repository.materials.isCalculationAdded(calculation.id, projectId),
    ).toBe(false);
    await repository.materials.saveFromCalculation(calculation.id, projectId);
    expect(
      await repository.materials.isCalculationAdded(calculation.id, projectId),
    ).toBe(true);
  });

  test('updates the same rows when a calculation is added again', async () => {
    const { repository, projectId } = await openWithProject();
    const calculation = buildCalculation();
    await repository.calculations.save(calculation);
    await repository.materials.saveFromCalculation(calculation.id, projectId);
    const added = await repository.materials.listByProject(projectId);
    await repository.materials.save({ ...added[0]!, quantityNeeded: 1 });
    await repository.materials.saveFromCalculation(calculation.id, projectId);
    expect(await repository.materials.listByProject(projectId)).toEqual(added);
  });
});

describe('tasks', () => {
  test('saves several tasks in order, once after a retry', async () => {
    const { repository, projectId } = await openWithProject();
    const tasks = Array.from({ length: 250 }, () => buildTask({ projectId }));
    await repository.tasks.saveMany(tasks);
    await repository.tasks.saveMany(tasks);
    expect(await repository.tasks.listByProject(projectId)).toEqual(tasks);
  });

  test('pages due tasks earliest first, with the project name', async () => {
    const { repository, projectId } = await openWithProject();
    const tasks = [
      '2027-01-12',
      '2027-01-12',
      '2027-01-01',
      '2027-01-13',
      null,
    ].map(dueDate => buildTask({ projectId, dueDate }));
    await repository.tasks.saveMany(tasks);
    const request = { today: '2027-01-12', limit: 2 };
    const first = await repository.tasks.listDue(request);
    const second = await repository.tasks.listDue({
      ...request,
      cursor: first.nextCursor ?? undefined,
    });
    expect([...first.rows, ...second.rows]).toEqual(
      [2, 0, 1].map(index => ({
        ...tasks[index],
        projectName: 'Harbour Lettings',
      })),
    );
  });

  test('does not list a done task as due', async () => {
    const { repository, projectId } = await openWithProject();
    const task = buildTask({ projectId, dueDate: RECORD_DATE });
    await repository.tasks.save(task);
    await repository.tasks.setDone(task.id, true);
    expect(
      (await repository.tasks.listDue({ today: RECORD_DATE })).rows,
    ).toEqual([]);
  });
});

describe('orders', () => {
  test.each([
    [null, '2027-01-20'],
    ['2027-01-15', '2027-01-15'],
  ])(
    'an order expected on %s is marked ordered on %s',
    async (expectedDate, orderDate) => {
      const { repository, projectId } = await openWithProject();
      const order = buildOrder({ projectId, status: 'planned', expectedDate });
      await repository.orders.save(order);
      await repository.orders.markOrdered([order.id], '2027-01-20');
      expect(await repository.orders.get(order.id)).toMatchObject({
        orderDate,
      });
    },
  );

  test.each([
    ['planned', 'Slate'],
    ['ordered', 'Marble'],
  ])(
    'after its material is renamed, an order that is %s names %s',
    async (status, materialName) => {
      const { repository, projectId } = await openWithProject();
      const material = buildMaterial({ projectId, name: 'Marble' });
      const order = buildOrder({
        projectId,
        materialId: material.id,
        materialName: 'Marble',
        status,
      });
      await repository.materials.save(material);
      await repository.orders.save(order);
      await repository.materials.save({ ...material, name: 'Slate' });
      expect(await repository.orders.get(order.id)).toMatchObject({
        materialName,
      });
    },
  );

  test('marks only planned orders as ordered', async () => {
    const { repository, projectId } = await openWithProject();
    const orders = ['planned', 'cancelled'].map(status =>
      buildOrder({ projectId, status }),
    );
    for (const order of orders) {
      await repository.orders.save(order);
    }
    await repository.orders.markOrdered(
      orders.map(order => order.id),
      RECORD_DATE,
    );
    expect(await repository.orders.listByProject(projectId)).toMatchObject([
      { status: 'ordered' },
      { status: 'cancelled' },
    ]);
  });

  test('lists a delivered order, and no sample, as recent', async () => {
    const { repository, projectId } = await openWithProject();
    const order = buildOrder({ projectId, status: 'delivered' });
    await repository.orders.save(order);
    await repository.loadSamples({ today: RECORD_DATE, currencyCode: 'EUR' });
    expect(await repository.orders.listRecent()).toEqual([order]);
  });

  test('pages open orders by expected date, undated last', async () => {
    const { repository, projectId } = await openWithProject();
    for (const expectedDate of [null, '2027-02-01', '2027-01-20']) {
      await repository.orders.save(buildOrder({ projectId, expectedDate }));
    }
    const first = await repository.orders.listOpen({ limit: 1 });
    const second = await repository.orders.listOpen({
      cursor: first.nextCursor ?? undefined,
    });
    expect(
      [...first.rows, ...second.rows].map(row => row.expectedDate),
    ).toEqual(['2027-01-20', '2027-02-01', null]);
  });

  test.each(['delivered', 'cancelled'] as const)(
    'does not list a %s order as open',
    async status => {
      const { repository, projectId } = await openWithProject();
      const order = buildOrder({ projectId });
      await repository.orders.save(order);
      await repository.orders.setStatus(order.id, status);
      expect((await repository.orders.listOpen()).rows).toEqual([]);
    },
  );

  test('matches a supplier regardless of case and spacing', async () => {
    const { repository, projectId } = await openWithProject();
    for (const supplier of ['Tile Co', 'tile  co', 'Tile Company']) {
      await repository.orders.save(buildOrder({ projectId, supplier }));
    }
    expect(await repository.orders.listOpenBySupplier('TILE CO')).toHaveLength(
      2,
    );
  });
});
