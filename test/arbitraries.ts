import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 1000 };

/** A typed decimal. Half of the values are round, since those land on rounding boundaries. */
export function createDecimalArbitrary(min, max, fractionDigits) {
  const withDigits = digits =>
    fc
      .integer({
        min: Math.ceil(min * 10 ** digits),
        max: Math.floor(max * 10 ** digits),
      })
      .map(scaled => scaled / 10 ** digits);
  return fc.oneof(
    withDigits(fractionDigits),
    withDigits(Math.floor(fractionDigits / 2)),
  );
}
