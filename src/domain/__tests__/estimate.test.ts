import fc from 'fast-check';
import {
  createDecimalArbitrary as decimal,
  PROPERTY_OPTIONS,
} from '../../../test/arbitraries';
import { Fraction } from '../../../test/fraction';
import { calculateEstimate } from '../estimate';

const DEFAULT_INPUT = {
  tileLengthMm: 600,
  tileWidthMm: 300,
  jointWidthMm: 3,
  jointDepthMm: 8,
  wastePct: 10,
  boxCoverageM2: 1.44,
  boxPriceMinor: null,
  groutBagKg: 5,
  groutBagPriceMinor: null,
  laborRateMinor: null,
  dailyOutputM2: 8,
};

const createArea = (lengthM, widthM, deductionM2 = 0) => ({
  lengthM,
  widthM,
  deductionM2,
});
const estimateAreas = (areas, overrides = {}) =>
  calculateEstimate({ ...DEFAULT_INPUT, ...overrides, areas });

test.each([
  [
    '4 × 3 m',
    [4, 3],
    {},
    {
      netAreaM2: 12,
      tileCount: 74,
      boxCount: 10,
      groutKg: 2.3,
      groutBagCount: 1,
      workingDayCount: 2,
    },
  ],
  ['4 × 3 m with a 5 mm joint', [4, 3], { jointWidthMm: 5 }, { groutKg: 3.8 }],
  ['an exact number of tiles', [3, 3], {}, { tileCount: 55 }],
  ['an exact number of boxes', [4, 3.6], {}, { tileCount: 88, boxCount: 11 }],
  [
    'an exact number of days',
    [3, 1.6, 0.8],
    { dailyOutputM2: 4 },
    { workingDayCount: 1 },
  ],
  [
    'labor that ends in half a cent',
    [1.5, 1.15],
    { laborRateMinor: 3500 },
    { laborCostMinor: 6038 },
  ],
  [
    'grout that rounds to 0 kg',
    [1, 0.6],
    { tileLengthMm: 1200, tileWidthMm: 600, jointWidthMm: 2 },
    { groutBagCount: 1 },
  ],
  [
    'grout that rounds down to a full bag',
    [7.5, 3.5],
    {},
    { groutKg: 5, groutBagCount: 1 },
  ],
])('estimates %s', (_title, dimensions, overrides, expected) => {
  expect(estimateAreas([createArea(...dimensions)], overrides)).toMatchObject(
    expected,
  );
});

test('rounds once over the walls of a bathroom', () => {
  const walls = [
    createArea(2.4, 2.4),
    createArea(1.9, 2.4, 1.6),
    createArea(2.4, 2.4, 0.96),
    createArea(1.9, 2.4),
  ];
  expect(estimateAreas(walls, { laborRateMinor: 4500 })).toMatchObject({
    netAreaM2: 18.08,
    tileCount: 111,
    boxCount: 14,
    groutKg: 3.5,
    groutBagCount: 1,
    workingDayCount: 3,
    laborCostMinor: 81360,
  });
});

test('rounds once over the floors of two rooms', () => {
  const floors = [createArea(2.4, 1.9), createArea(3.6, 3.9, 2.7)];
  expect(
    estimateAreas(floors, { tileWidthMm: 600, laborRateMinor: 3500 }),
  ).toMatchObject({
    netAreaM2: 15.9,
    tileCount: 49,
    boxCount: 13,
    groutKg: 2,
    groutBagCount: 1,
    workingDayCount: 2,
    laborCostMinor: 55650,
  });
});

test('adds adhesive bags to the material cost', () => {
  const adhesive = { kgPerM2: 3.5, bagKg: 20, bagPriceMinor: 1800 };
  expect(
    estimateAreas([createArea(4, 3)], { boxPriceMinor: 3600, adhesive }),
  ).toMatchObject({
    adhesive: { kg: 42, bagCount: 3 },
    materialCostMinor: 41400,
  });
});

test('throws when a cost exceeds the safe integer range', () => {
  expect(() =>
    estimateAreas([createArea(100, 100)], {
      boxCoverageM2: 0.001,
      boxPriceMinor: 999_999_999,
    }),
  ).toThrow(RangeError);
});

function estimateWithFractions(input) {
  const net = input.areas.reduce(
    (sum, area) =>
      sum
        .add(Fraction.from(area.lengthM).multiply(area.widthM))
        .subtract(area.deductionM2),
    Fraction.from(0),
  );
  const gross = net.multiply(Fraction.from(input.wastePct).divide(100).add(1));
  const tileArea = Fraction.from(input.tileLengthMm).multiply(
    input.tileWidthMm,
  );
  const groutKg =
    net
      .multiply(Fraction.from(input.tileLengthMm).add(input.tileWidthMm))
      .divide(tileArea)
      .multiply(input.jointWidthMm)
      .multiply(input.jointDepthMm)
      .multiply(1.6)
      .multiply(10)
      .round() / 10;
  const boxCount = gross.divide(input.boxCoverageM2).ceil();
  const groutBagCount = Math.max(
    1,
    Fraction.from(groutKg).divide(input.groutBagKg).ceil(),
  );
  return {
    netAreaM2: net.multiply(1e6).round() / 1e6,
    tileCount: gross.divide(tileArea.divide(1e6)).ceil(),
    boxCount,
    groutKg,
    groutBagCount,
    materialCostMinor:
      boxCount * input.boxPriceMinor + groutBagCount * input.groutBagPriceMinor,
    laborCostMinor: net.multiply(input.laborRateMinor).round(),
    workingDayCount: net.divide(input.dailyOutputM2).ceil(),
  };
}

test('equals the formulas evaluated in exact fractions', () => {
  const area = fc.record({
    lengthM: decimal(1.5, 100, 3),
    widthM: decimal(1, 100, 3),
    deductionM2: decimal(0, 1.4, 3),
  });
  const tileSide = fc.oneof(
    decimal(10, 2000, 1),
    fc.constantFrom(100, 200, 300, 600),
  );
  const price = fc.nat(9_999_999);
  const input = fc.record({
    areas: fc.array(area, { minLength: 1, maxLength: 4 }),
    tileLengthMm: tileSide,
    tileWidthMm: tileSide,
    jointWidthMm: decimal(0.5, 20, 1),
    jointDepthMm: decimal(1, 50, 1),
    wastePct: decimal(0, 50, 3),
    boxCoverageM2: decimal(0.1, 5, 3),
    boxPriceMinor: price,
    groutBagKg: decimal(0.5, 25, 2),
    groutBagPriceMinor: price,
    laborRateMinor: price,
    dailyOutputM2: decimal(0.5, 60, 2),
  });
  fc.assert(
    fc.property(input, value => {
      expect(calculateEstimate(value)).toEqual(estimateWithFractions(value));
    }),
    PROPERTY_OPTIONS,
  );
});
