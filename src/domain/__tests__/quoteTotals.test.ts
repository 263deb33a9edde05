import fc from 'fast-check';
import {
  createDecimalArbitrary as decimal,
  PROPERTY_OPTIONS,
} from '../../../test/arbitraries';
import { Fraction } from '../../../test/fraction';
import { calculateQuoteTotals } from '../quoteTotals';

const EMPTY_QUOTE = {
  areaM2: 0,
  laborRateMinor: 0,
  materialRateMinor: 0,
  lines: [],
  discountPct: 0,
  taxPct: 0,
  depositPct: 0,
};

const createLine = (unitPriceMinor, quantity = 1) => ({
  quantity,
  unitPriceMinor,
});

test.each([
  [
    'an area with both rates and tax',
    { areaM2: 10, laborRateMinor: 3000, materialRateMinor: 2000, taxPct: 10 },
    { totalMinor: 55000 },
  ],
  [
    'a product that ends in half a cent',
    { areaM2: 9.03, laborRateMinor: 3550 },
    { totalMinor: 32057 },
  ],
  [
    'tax once over all lines',
    { lines: [createLine(5555), createLine(1111)], taxPct: 23 },
    { taxMinor: 1533 },
  ],
  [
    'a full discount as exactly 0',
    { lines: [createLine(6422, 2.25)], discountPct: 100 },
    { totalMinor: 0 },
  ],
  [
    'a charge and a credit',
    { lines: [createLine(20000), createLine(-5000)] },
    { totalMinor: 15000 },
  ],
  [
    'a discount before tax and a deposit after it',
    { lines: [createLine(283970)], discountPct: 5, taxPct: 20, depositPct: 30 },
    {
      discountMinor: 14199,
      subtotalMinor: 269771,
      taxMinor: 53954,
      totalMinor: 323725,
      depositMinor: 97118,
    },
  ],
])('totals %s', (_title, overrides, expected) => {
  expect(calculateQuoteTotals({ ...EMPTY_QUOTE, ...overrides })).toMatchObject(
    expected,
  );
});

test('throws when the total exceeds the safe integer range', () => {
  const lines = Array(10).fill(createLine(999_999_999, 1_000_000));
  expect(() => calculateQuoteTotals({ ...EMPTY_QUOTE, lines })).toThrow(
    RangeError,
  );
});

function totalWithFractions(quote) {
  const multiply = (amount, factor) =>
    Fraction.from(amount).multiply(factor).round();
  const applyPercentage = (amount, percentage) =>
    multiply(amount, Fraction.from(percentage).divide(100));
  const beforeDiscount = quote.lines.reduce(
    (sum, line) => sum + multiply(line.unitPriceMinor, line.quantity),
    multiply(quote.laborRateMinor + quote.materialRateMinor, quote.areaM2),
  );
  const discountMinor = applyPercentage(beforeDiscount, quote.discountPct);
  const subtotalMinor = beforeDiscount - discountMinor;
  const taxMinor = applyPercentage(subtotalMinor, quote.taxPct);
  const totalMinor = subtotalMinor + taxMinor;
  return {
    discountMinor,
    subtotalMinor,
    taxMinor,
    totalMinor,
    depositMinor: applyPercentage(totalMinor, quote.depositPct),
  };
}

test('equals the formulas evaluated in exact fractions', () => {
  const percentage = decimal(0, 100, 3);
  const line = fc.record({
    quantity: decimal(0.01, 100_000, 2),
    unitPriceMinor: fc.integer({ min: -999_999_999, max: 999_999_999 }),
  });
  const quote = fc.record({
    areaM2: decimal(0, 10_000, 2),
    laborRateMinor: fc.nat(999_999_999),
    materialRateMinor: fc.nat(999_999_999),
    lines: fc.array(line, { maxLength: 8 }),
    discountPct: percentage,
    taxPct: percentage,
    depositPct: percentage,
  });
  fc.assert(
    fc.property(quote, value => {
      expect(calculateQuoteTotals(value)).toMatchObject(
        totalWithFractions(value),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
