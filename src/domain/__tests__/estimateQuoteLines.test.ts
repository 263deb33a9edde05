import {
  buildCalculation,
  buildEstimateInput,
  generateTestId,
} from '../../../test/records';
import { createEstimateQuoteLines } from '../estimateQuoteLines';
import type { EstimateInput } from '../types';

const WALLS = buildCalculation({
  id: 'walls',
  inputs: buildEstimateInput({
    areas: [{ lengthM: 8.6, widthM: 2.4, deductionM2: 2.56, surface: 'wall' }],
    laborRateMinor: 4500,
  }),
});
const FLOORS = buildCalculation({
  id: 'floors',
  inputs: buildEstimateInput({
    areas: [{ lengthM: 5.3, widthM: 3, deductionM2: 0, surface: 'floor' }],
    tileWidthMm: 600,
    boxPriceMinor: 4320,
  }),
});

function createLines(inputs: Partial<EstimateInput>, currencyCode = 'EUR') {
  return createEstimateQuoteLines(
    [buildCalculation({ inputs: buildEstimateInput(inputs) })],
    currencyCode,
    generateTestId,
  );
}

test('lists labor, then tile, then grout', () => {
  const lines = createEstimateQuoteLines(
    [WALLS, FLOORS],
    'EUR',
    generateTestId,
  );
  expect(
    lines.map(line => [
      line.description,
      line.quantity,
      line.unit,
      line.unitPriceMinor,
      line.sourceEstimate.id,
    ]),
  ).toEqual([
    ['Wall tiling', 18.08, 'm²', 4500, 'walls'],
    ['Floor tiling', 15.9, 'm²', 3500, 'floors'],
    ['Wall tile 600 × 300', 14, 'box', 3600, 'walls'],
    ['Floor tile 600 × 600', 13, 'box', 4320, 'floors'],
    ['Wall grout', 1, 'bag', 1200, 'walls'],
    ['Floor grout', 1, 'bag', 1200, 'floors'],
  ]);
});

test('rounds the labor area to two decimals', () => {
  expect(
    createLines({ areas: [{ lengthM: 1.5, widthM: 1.15, deductionM2: 0 }] })[0],
  ).toMatchObject({ description: 'Tiling', quantity: 1.73 });
});

test('keeps a line whose price is missing, at 0', () => {
  expect(createLines({ boxPriceMinor: null })[1]).toMatchObject({
    quantity: 10,
    unitPriceMinor: 0,
  });
});

test('copies no price into another currency', () => {
  expect(createLines({}, 'JPY').map(line => line.unitPriceMinor)).toEqual([
    0, 0, 0,
  ]);
});
