import {
  buildArea,
  buildCalculation,
  buildEstimateInput,
} from '../../../test/records';
import { buildReferenceRooms } from '../../../test/referenceRooms';
import { createAreaChoices, filterBySurface } from '../estimateAreas';
import {
  describeBoxCoverage,
  describeEstimateCosts,
  suggestEstimateLabel,
} from '../estimateText';

const describeCosts = inputs =>
  describeEstimateCosts(
    buildCalculation({ inputs: buildEstimateInput(inputs) }),
  );

function suggestLabel(choices) {
  return suggestEstimateLabel(
    buildEstimateInput({ areas: choices.map(({ area }) => area) }),
    choices,
  );
}

test('the box coverage states what is left over', () => {
  expect(describeBoxCoverage(buildCalculation())).toBe(
    '10 boxes cover 14.40 m², which leaves 2.40 m² for cuts and spares.',
  );
});

describe('describeEstimateCosts', () => {
  test('totals material and labor', () => {
    expect(describeCosts({})).toMatchObject({
      material: { amount: '€372.00', breakdown: '10 × €36.00 + 1 × €12.00' },
      labor: { amount: '€420.00', breakdown: '12.00 m² × €35.00' },
      total: '€792.00',
    });
  });

  test('shows no amount for missing prices', () => {
    expect(
      describeCosts({
        boxPriceMinor: null,
        groutBagPriceMinor: null,
        laborRateMinor: null,
      }),
    ).toMatchObject({
      material: { amount: 'No price entered' },
      labor: { amount: 'No price entered' },
      unpricedItems: 'tile, grout and labor',
    });
  });

  test('has no total while the adhesive lacks a price', () => {
    expect(
      describeCosts({
        adhesive: { kgPerM2: 4, bagKg: 20, bagPriceMinor: null },
      }),
    ).toMatchObject({
      material: { isPartial: true },
      total: null,
    });
  });

  test('counts a price of 0 as entered', () => {
    expect(
      describeCosts({ boxPriceMinor: 0, groutBagPriceMinor: 0 }).total,
    ).toBe('€420.00');
  });
});

describe('the suggested label', () => {
  const { areas, rooms } = buildReferenceRooms('project');
  const choices = createAreaChoices(areas, rooms, []);

  test.each([
    ['wall', 'Bathroom walls'],
    ['floor', 'Bathroom and Kitchen floors'],
  ])('names the rooms of each %s', (surface, expected) => {
    expect(suggestLabel(filterBySurface(choices, surface))).toBe(expected);
  });

  test('counts the areas of more than two rooms', () => {
    const singleAreas = ['Hall', 'Landing', 'Porch'].map(name =>
      buildArea({ name }),
    );
    expect(suggestLabel(createAreaChoices(singleAreas, [], []))).toBe(
      '3 floors',
    );
  });

  test('gives the size of a typed room', () => {
    expect(suggestEstimateLabel(buildEstimateInput(), [])).toBe(
      'Room 4.00 × 3.00 m',
    );
  });
});
