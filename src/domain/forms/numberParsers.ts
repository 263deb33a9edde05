import { getMinorUnitDigits } from '../currency';
import { parseDecimal, type DecimalFailure } from '../decimal';
import { LIMITS } from '../limits';
import { formatCount, formatMoney, formatNumber } from '../numberFormat';
import {
  FRACTION_DIGITS,
  fromScaledInteger,
  toScaledInteger,
} from '../scaledInteger';
import type { CurrencyCode } from '../types';
import type { FieldParser } from './parseFields';

interface NumberRule {
  /** Completes "Enter …", for example "a length". */
  noun: string;
  fractionDigits: number;
  /** When omitted, the value must be above 0. */
  min?: number;
  max: number;
  /** Follows the range in messages, for example " mm" or "%". */
  unit?: string;
}

function describeRange({ min, max, unit = '' }: NumberRule): string {
  const start = min === undefined ? 'above 0, up' : `from ${formatNumber(min)}`;
  return `${start} to ${formatNumber(max)}${unit}`;
}

function describeFailure(
  reason: DecimalFailure,
  rule: NumberRule,
  range: string,
): string {
  switch (reason) {
    case 'empty':
      return `Enter ${rule.noun}`;
    case 'signed':
      return `Enter ${rule.noun} without a plus or minus sign`;
    case 'not_a_number':
      return `Enter ${rule.noun} as a number, without letters or symbols`;
    case 'too_many_decimals': {
      const decimals =
        rule.fractionDigits === 0
          ? 'no decimals'
          : `at most ${formatCount(rule.fractionDigits, 'decimal')}`;
      return `Enter ${rule.noun} with ${decimals} and no thousands separator`;
    }
    case 'too_large':
      return `Enter ${rule.noun} ${range}`;
  }
}

/** Yields the value as an integer count of 10^-fractionDigits. */
function createScaledParser(
  rule: NumberRule,
  range: string = describeRange(rule),
): FieldParser<number> {
  const scaledMin =
    rule.min === undefined ? 1 : toScaledInteger(rule.min, rule.fractionDigits);
  const scaledMax = toScaledInteger(rule.max, rule.fractionDigits);
  return text => {
    const result = parseDecimal(text, rule.fractionDigits);
    if (!result.ok) {
      return {
        ok: false,
        message: describeFailure(result.reason, rule, range),
      };
    }
    return result.scaledValue >= scaledMin && result.scaledValue <= scaledMax
      ? { ok: true, value: result.scaledValue }
      : { ok: false, message: `Enter ${rule.noun} ${range}` };
  };
}

export function createNumberParser(rule: NumberRule): FieldParser<number> {
  const parseScaled = createScaledParser(rule);
  return text => {
    const result = parseScaled(text);
    return result.ok
      ? {
          ok: true,
          value: fromScaledInteger(result.value, rule.fractionDigits),
        }
      : result;
  };
}

/** Yields `blankValue` for blank text, and otherwise the result of `parser`. */
export function allowBlank<Value, const Blank>(
  parser: FieldParser<Value>,
  blankValue: Blank,
): FieldParser<Value | Blank> {
  return text =>
    text.trim() === '' ? { ok: true, value: blankValue } : parser(text);
}

/** Parses an amount into minor units. */
export function createMoneyParser(
  noun: string,
  currencyCode: CurrencyCode,
): FieldParser<number> {
  const fractionDigits = getMinorUnitDigits(currencyCode);
  return createScaledParser(
    {
      noun,
      fractionDigits,
      min: 0,
      max: fromScaledInteger(LIMITS.amountMinor, fractionDigits),
    },
    `up to ${formatMoney(LIMITS.amountMinor, currencyCode)}`,
  );
}

/** Parses metres into integer millimetres. Pass `min` 0 for a position. */
export function createLengthParser(
  noun: string,
  min?: number,
): FieldParser<number> {
  return createScaledParser({
    noun,
    fractionDigits: FRACTION_DIGITS.metres,
    min,
    max: LIMITS.roomLengthM,
    unit: ' m',
  });
}

export function createMillimetreParser(
  noun: string,
  min: number,
  max: number,
): FieldParser<number> {
  return createNumberParser({
    noun,
    fractionDigits: FRACTION_DIGITS.millimetres,
    min,
    max,
    unit: ' mm',
  });
}

export function createPercentageParser(
  noun: string,
  max: number = 100,
): FieldParser<number> {
  return createNumberParser({
    noun,
    fractionDigits: FRACTION_DIGITS.percentage,
    min: 0,
    max,
    unit: '%',
  });
}

export function createQuantityParser(
  noun: string,
  min?: number,
): FieldParser<number> {
  return createNumberParser({
    noun,
    fractionDigits: FRACTION_DIGITS.quantity,
    min,
    max: LIMITS.quantity,
  });
}

export const parseTaxPct = allowBlank(createPercentageParser('a tax rate'), 0);
export const parseWastePct = createPercentageParser('a waste allowance', 50);
export const parseTileLengthMm = createMillimetreParser(
  'a tile length',
  10,
  2000,
);
export const parseTileWidthMm = createMillimetreParser(
  'a tile width',
  10,
  2000,
);
export const parseJointWidthMm = createMillimetreParser(
  'a joint width',
  0.5,
  20,
);
