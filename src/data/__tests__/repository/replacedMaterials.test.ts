import {
  buildCalculation,
  buildEstimateInput,
  buildOrder,
} from '../../../../test/records';
import { openWithProject } from '../openTestRepository';

const ADHESIVE = { kgPerM2: 4, bagKg: 20, bagPriceMinor: 1800 };

/** Adds each of `olderInputs` as an estimate with an order of 4 for each material, and saves a newer estimate of 11 boxes. */
async function openWithEstimates(...olderInputs) {
  const { repository, projectId } = await openWithProject();
  const { calculations, materials, orders } = repository;
  for (const inputs of olderInputs) {
    const older = buildCalculation({ inputs: buildEstimateInput(inputs) });
    await calculations.save(older);
    await materials.saveFromCalculation(older.id, projectId);
  }
  const listMaterials = () => materials.listByProject(projectId);
  for (const { id } of await listMaterials()) {
    await orders.save(buildOrder({ projectId, materialId: id, quantity: 4 }));
  }
  const newer = buildCalculation({
    inputs: buildEstimateInput({ wastePct: 25 }),
  });
  await calculations.save(newer);
  async function replaceMaterials() {
    const overlapping = await materials.listOverlappingEstimates(
      newer.id,
      projectId,
    );
    await materials.saveFromCalculation(newer.id, projectId, overlapping);
  }
  return { repository, projectId, listMaterials, replaceMaterials };
}

test('merges the rows and orders of two replaced estimates', async () => {
  const { listMaterials, replaceMaterials } = await openWithEstimates({}, {});
  await replaceMaterials();
  expect(await listMaterials()).toMatchObject([
    { type: 'tile', quantityNeeded: 11, quantityOrdered: 8 },
    { type: 'grout', quantityOrdered: 8 },
  ]);
});

test('unlinks the order of a material that the newer estimate lacks', async () => {
  const { repository, projectId, replaceMaterials } = await openWithEstimates({
    adhesive: ADHESIVE,
  });
  await replaceMaterials();
  expect(await repository.orders.listByProject(projectId)).toContainEqual(
    expect.objectContaining({ materialId: null }),
  );
});

test('replaces a row that the user has edited', async () => {
  const { repository, listMaterials, replaceMaterials } =
    await openWithEstimates({});
  const [tile] = await listMaterials();
  await repository.materials.save({ ...tile, name: 'Slate' });
  await replaceMaterials();
  expect(await listMaterials()).toMatchObject([
    { id: tile.id, quantityNeeded: 11 },
    { type: 'grout' },
  ]);
});
