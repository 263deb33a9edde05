import { getCurrencySymbol, getMinorUnitDigits } from './currency';
import {
  divideRounded,
  FRACTION_DIGITS,
  fromScaledInteger,
  toScaledInteger,
} from './scaledInteger';
import type { CurrencyCode } from './types';

const MM2_PER_HUNDREDTH_M2 = 10_000n;

/** Writes the digits of an integer directly, so a large amount keeps its last cent. */
function formatScaledInteger(
  scaledValue: number,
  fractionDigits: number,
): string {
  const digits = String(Math.abs(scaledValue)).padStart(
    fractionDigits + 1,
    '0',
  );
  const pointIndex = digits.length - fractionDigits;
  const whole = digits.slice(0, pointIndex).replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits === 0 ? whole : `${whole}.${digits.slice(pointIndex)}`;
}

/** 1234.5 → "1,234.5". For values that are not negative and have at most three decimals. */
export function formatNumber(
  value: number,
  minimumFractionDigits: number = 0,
): string {
  const [whole = '', fraction = ''] = formatScaledInteger(
    toScaledInteger(value, 3),
    3,
  ).split('.');
  const shortFraction = fraction
    .replace(/0+$/, '')
    .padEnd(minimumFractionDigits, '0');
  return shortFraction === '' ? whole : `${whole}.${shortFraction}`;
}

/** (2, "box", "boxes") → "2 boxes". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** (-5000, "EUR") → "−€50.00". */
export function formatMoney(
  amountMinor: number,
  currencyCode: CurrencyCode,
): string {
  const symbol = getCurrencySymbol(currencyCode);
  const sign = amountMinor < 0 ? '−' : '';
  const separator = symbol === currencyCode ? '\u00a0' : '';
  return (
    sign +
    symbol +
    separator +
    formatScaledInteger(amountMinor, getMinorUnitDigits(currencyCode))
  );
}

export const NO_PRICE_LABEL = 'No price entered';

export function formatPrice(
  amountMinor: number | null,
  currencyCode: CurrencyCode,
): string {
  return amountMinor === null
    ? NO_PRICE_LABEL
    : formatMoney(amountMinor, currencyCode);
}

/** The area in m² with the two decimals that are displayed and quoted. */
export function roundAreaToM2(areaMm2: number): number {
  const hundredths = divideRounded(BigInt(areaMm2), MM2_PER_HUNDREDTH_M2);
  return fromScaledInteger(hundredths, FRACTION_DIGITS.quantity);
}

/** 11_000_000 → "11.00". */
export function formatAreaValue(areaMm2: number): string {
  return formatNumber(roundAreaToM2(areaMm2), 2);
}

/** 11_000_000 → "11.00 m²". */
export function formatArea(areaMm2: number): string {
  return `${formatAreaValue(areaMm2)} m²`;
}

/** 2400 → "2.40", and 2405 → "2.405". */
export function formatMetres(lengthMm: number): string {
  return formatNumber(fromScaledInteger(lengthMm, FRACTION_DIGITS.metres), 2);
}

/** (2400, 1900) → "2.40 × 1.90 m". */
export function formatDimensions(lengthMm: number, widthMm: number): string {
  return `${formatMetres(lengthMm)} × ${formatMetres(widthMm)} m`;
}

/** The text of a money field. It has no grouping, so that it parses back. */
export function formatMoneyInput(
  amountMinor: number | null,
  currencyCode: CurrencyCode,
): string {
  return amountMinor === null
    ? ''
    : formatScaledInteger(
        amountMinor,
        getMinorUnitDigits(currencyCode),
      ).replace(/,/g, '');
}
