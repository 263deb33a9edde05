import { buildCalculation, buildEstimateInput } from '../../../test/records';
import { createEstimateMaterials } from '../estimateMaterials';
import type { EstimateInput } from '../types';

const createMaterials = (inputs: Partial<EstimateInput>) =>
  createEstimateMaterials(
    buildCalculation({ id: 'source', inputs: buildEstimateInput(inputs) }),
  );

test('gives boxes of tile and bags of grout', () => {
  const source = { currencyCode: 'EUR', sourceCalculationId: 'source' };
  expect(createMaterials({ groutBagPriceMinor: null })).toMatchObject([
    {
      ...source,
      type: 'tile',
      name: 'Tile 600 × 300',
      unit: 'box',
      quantityNeeded: 10,
      unitPriceMinor: 3600,
    },
    {
      ...source,
      type: 'grout',
      name: 'Grout',
      unit: 'bag',
      quantityNeeded: 1,
      unitPriceMinor: null,
    },
  ]);
});

test('adds adhesive when it was estimated', () => {
  expect(
    createMaterials({
      adhesive: { kgPerM2: 4, bagKg: 20, bagPriceMinor: 1800 },
    })[2],
  ).toMatchObject({
    type: 'adhesive',
    quantityNeeded: 3,
    unitPriceMinor: 1800,
  });
});

test('prefers the tile name', () => {
  expect(createMaterials({ tileName: 'Slate' })[0]?.name).toBe('Slate');
});

test.each([
  [['wall', 'wall'], 'Wall tile 600 × 300'],
  [['wall', 'floor'], 'Tile 600 × 300'],
] as const)('names the tile for %j', (surfaces, expected) => {
  const areas = surfaces.map(surface => ({
    lengthM: 2,
    widthM: 2,
    deductionM2: 0,
    surface,
  }));
  expect(createMaterials({ areas })[0]?.name).toBe(expected);
});
