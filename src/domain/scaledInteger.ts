// Doubles miscount tiles and cents, so every rule converts here and computes on integers.

/** The decimals that each kind of value keeps. */
export const FRACTION_DIGITS = {
  metres: 3,
  millimetres: 1,
  typedArea: 3,
  exactArea: 6,
  percentage: 3,
  quantity: 2,
} as const;

/** 100% as an integer scaled by `FRACTION_DIGITS.percentage`. */
export const HUNDRED_PERCENT = 100_000n;

/** Recovers the integer that `value`, a decimal of at most `fractionDigits` digits, stands for. */
export function toScaledInteger(value: number, fractionDigits: number): number {
  return Math.round(value * 10 ** fractionDigits);
}

export function toScaledBigInt(value: number, fractionDigits: number): bigint {
  return BigInt(toScaledInteger(value, fractionDigits));
}

export function fromScaledInteger(
  scaledValue: number | bigint,
  fractionDigits: number,
): number {
  return Number(scaledValue) / 10 ** fractionDigits;
}

/** Rounds half away from zero. `divisor` must be positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + half) / (2n * divisor);
}

/** `dividend` must not be negative, and `divisor` must be positive. */
export function divideCeiling(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}

/** Throws a RangeError where a conversion would lose digits. */
export function toSafeInteger(value: bigint): number {
  const result = Number(value);
  if (!Number.isSafeInteger(result)) {
    throw new RangeError(`value ${value} is outside the safe integer range`);
  }
  return result;
}

/** The result of `calculate`, or null when it exceeds the safe integer range. */
export function calculateInSafeRange<Result>(
  calculate: () => Result,
): Result | null {
  try {
    return calculate();
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
