import {
  divideRounded,
  FRACTION_DIGITS,
  HUNDRED_PERCENT,
  toSafeInteger,
  toScaledBigInt,
} from './scaledInteger';
import type { Quote, QuoteLine } from './types';

type PricedQuantity = Pick<QuoteLine, 'quantity' | 'unitPriceMinor'>;

export interface QuoteAmounts extends Pick<
  Quote,
  | 'areaM2'
  | 'laborRateMinor'
  | 'materialRateMinor'
  | 'discountPct'
  | 'taxPct'
  | 'depositPct'
> {
  lines: readonly PricedQuantity[];
}

export interface QuoteTotals {
  /** Area × (labor rate + material rate). */
  baseMinor: number;
  beforeDiscountMinor: number;
  discountMinor: number;
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
  depositMinor: number;
}

const QUANTITY_SCALE = BigInt(10 ** FRACTION_DIGITS.quantity);

function multiplyPrice({ quantity, unitPriceMinor }: PricedQuantity): bigint {
  return divideRounded(
    toScaledBigInt(quantity, FRACTION_DIGITS.quantity) * BigInt(unitPriceMinor),
    QUANTITY_SCALE,
  );
}

function applyPercentage(amountMinor: bigint, percentage: number): bigint {
  return divideRounded(
    amountMinor * toScaledBigInt(percentage, FRACTION_DIGITS.percentage),
    HUNDRED_PERCENT,
  );
}

export function calculateLineAmountMinor(line: PricedQuantity): number {
  return toSafeInteger(multiplyPrice(line));
}

/** Throws a RangeError when an amount is outside the safe integer range. */
export function calculateQuoteTotals(quote: QuoteAmounts): QuoteTotals {
  const base = multiplyPrice({
    quantity: quote.areaM2,
    unitPriceMinor: quote.laborRateMinor + quote.materialRateMinor,
  });
  const beforeDiscount = quote.lines.reduce(
    (sum, line) => sum + multiplyPrice(line),
    base,
  );
  const discount = applyPercentage(beforeDiscount, quote.discountPct);
  const subtotal = beforeDiscount - discount;
  const tax = applyPercentage(subtotal, quote.taxPct);
  const total = subtotal + tax;
  return {
    baseMinor: toSafeInteger(base),
    beforeDiscountMinor: toSafeInteger(beforeDiscount),
    discountMinor: toSafeInteger(discount),
    subtotalMinor: toSafeInteger(subtotal),
    taxMinor: toSafeInteger(tax),
    totalMinor: toSafeInteger(total),
    depositMinor: toSafeInteger(applyPercentage(total, quote.depositPct)),
  };
}
