import {
  buildCalculation,
  buildEstimateInput,
  buildQuoteLine,
} from '../../../test/records';
import {
  buildAreaEstimate,
  FLOOR_AREA,
  FLOOR_ESTIMATE,
  QUOTE_PROJECT,
  WALL_AREA,
  WALL_ESTIMATE,
} from '../../../test/referenceQuote';
import {
  calculateUnbilledAreaM2,
  isEstimateOutdated,
  selectDefaultEstimates,
} from '../quoteEstimates';
import { toSourceEstimate } from '../sourceEstimate';

const TWIN_AREA = { ...FLOOR_AREA, id: 'twin' };

function selectLabels(...estimates) {
  const areas = [WALL_AREA, FLOOR_AREA, TWIN_AREA];
  return selectDefaultEstimates(
    { ...QUOTE_PROJECT, areas, estimates },
    'EUR',
  ).map(({ label }) => label);
}

function buildTypedEstimate(label: string, lengthM: number) {
  const areas = [{ lengthM, widthM: 3, deductionM2: 0 }];
  return buildCalculation({ label, inputs: buildEstimateInput({ areas }) });
}

function calculateAreaBeside(estimate) {
  return calculateUnbilledAreaM2({ ...QUOTE_PROJECT, estimates: [estimate] }, [
    buildQuoteLine({ sourceEstimate: toSourceEstimate(estimate) }),
  ]);
}

describe('selectDefaultEstimates', () => {
  test.each([
    ['deleted', { id: 'deleted' }],
    ['resized', { lengthMm: 1000 }],
  ])('skips an estimate whose area was %s', (_change, earlierFields) => {
    expect(
      selectLabels(
        buildAreaEstimate('Floors', { ...FLOOR_AREA, ...earlierFields }),
      ),
    ).toEqual([]);
  });

  test('selects the newest estimate of each area', () => {
    const newer = buildAreaEstimate('Walls again', WALL_AREA);
    expect(selectLabels(WALL_ESTIMATE, FLOOR_ESTIMATE, newer)).toEqual([
      'Floors',
      'Walls again',
    ]);
  });

  test('selects both estimates of two measured areas of equal size', () => {
    const twin = buildAreaEstimate('Twin', TWIN_AREA);
    expect(selectLabels(FLOOR_ESTIMATE, twin)).toEqual(['Floors', 'Twin']);
  });

  test('treats an area that was deleted and measured again as a recalculation', () => {
    const older = buildAreaEstimate('Old', { ...FLOOR_AREA, id: 'deleted' });
    expect(selectLabels(older, FLOOR_ESTIMATE)).toEqual(['Floors']);
  });

  test('tells a deleted wall from a floor of equal size', () => {
    const wall = { ...FLOOR_AREA, id: 'deleted', surface: 'wall' } as const;
    expect(
      selectLabels(FLOOR_ESTIMATE, buildAreaEstimate('Wall', wall)),
    ).toEqual(['Floors']);
  });

  test('treats a typed area of equal size as a recalculation', () => {
    expect(
      selectLabels(buildTypedEstimate('A', 4), buildTypedEstimate('B', 4)),
    ).toEqual(['B']);
  });

  test('treats a typed area with an equal label as a recalculation', () => {
    expect(
      selectLabels(buildTypedEstimate('A', 4), buildTypedEstimate('A', 5)),
    ).toEqual(['A']);
  });

  test('skips an estimate in another currency', () => {
    expect(selectLabels({ ...WALL_ESTIMATE, currencyCode: 'JPY' })).toEqual([]);
  });

  test('skips an estimate that holds only quantities', () => {
    const inputs = { laborRateMinor: null, boxPriceMinor: null };
    expect(selectLabels(buildAreaEstimate('Walls', WALL_AREA, inputs))).toEqual(
      [],
    );
  });
});

describe('calculateUnbilledAreaM2', () => {
  test('omits the areas of a billed estimate', () => {
    expect(calculateAreaBeside(WALL_ESTIMATE)).toBe(15.9);
  });

  test('deducts the size of a typed area', () => {
    expect(calculateAreaBeside(buildTypedEstimate('Bath', 4))).toBe(21.98);
  });

  test('is never negative', () => {
    expect(calculateAreaBeside(buildTypedEstimate('Hall', 40))).toBe(0);
  });
});

test.each([
  [8600, false],
  [8700, true],
])('isEstimateOutdated with a length of %i mm is %s', (lengthMm, expected) => {
  expect(isEstimateOutdated(WALL_ESTIMATE, [{ ...WALL_AREA, lengthMm }])).toBe(
    expected,
  );
});
