import { formatMoney } from './numberFormat';
import { calculateLineAmountMinor } from './quoteTotals';
import {
  FRACTION_DIGITS,
  fromScaledInteger,
  toScaledInteger,
} from './scaledInteger';
import type {
  CurrencyCode,
  Material,
  MaterialOrder,
  MaterialSummary,
  MaterialType,
} from './types';

export const MATERIAL_TYPE_LABELS: Record<MaterialType, string> = {
  tile: 'Tile',
  grout: 'Grout',
  adhesive: 'Adhesive',
  trim: 'Trim',
  other: 'Other',
};

/** Splits `quantityOrdered` by whether the supplier has the order yet. */
export interface MaterialSupply extends MaterialSummary {
  quantityPlanned: number;
  /** Ordered or delivered. */
  quantityPlaced: number;
}

function sumQuantities(orders: readonly MaterialOrder[]): number {
  const digits = FRACTION_DIGITS.quantity;
  const scaledSum = orders.reduce(
    (sum, order) => sum + toScaledInteger(order.quantity, digits),
    0,
  );
  return fromScaledInteger(scaledSum, digits);
}

export function calculateSupply(
  material: MaterialSummary,
  projectOrders: readonly MaterialOrder[],
): MaterialSupply {
  const orders = projectOrders.filter(
    order => order.materialId === material.id && order.status !== 'cancelled',
  );
  return {
    ...material,
    quantityPlanned: sumQuantities(
      orders.filter(order => order.status === 'planned'),
    ),
    quantityPlaced: sumQuantities(
      orders.filter(order => order.status !== 'planned'),
    ),
  };
}

/** The quantity that no planned, ordered or delivered order covers. */
export function calculateShortfall(material: MaterialSummary): number {
  const digits = FRACTION_DIGITS.quantity;
  const scaledShortfall =
    toScaledInteger(material.quantityNeeded, digits) -
    toScaledInteger(material.quantityOrdered, digits);
  return fromScaledInteger(Math.max(0, scaledShortfall), digits);
}

/** Null when the material has no price. */
export function calculateMaterialCostMinor({
  quantityNeeded,
  unitPriceMinor,
}: Material): number | null {
  return unitPriceMinor === null
    ? null
    : calculateLineAmountMinor({ quantity: quantityNeeded, unitPriceMinor });
}

/** "Cost €372.00 + $40.00 · 1 without a price": one sum per currency. */
export function describeMaterialCosts(materials: readonly Material[]): string {
  const totals = new Map<CurrencyCode, number>();
  let unpricedCount = 0;
  for (const material of materials) {
    const { currencyCode } = material;
    const costMinor = calculateMaterialCostMinor(material);
    if (costMinor === null) {
      unpricedCount += 1;
    } else {
      totals.set(currencyCode, (totals.get(currencyCode) ?? 0) + costMinor);
    }
  }
  if (totals.size === 0) {
    return 'No prices entered';
  }
  if (![...totals.values()].every(Number.isSafeInteger)) {
    return 'Cost too large to add up';
  }
  const amounts = [...totals].map(([code, total]) => formatMoney(total, code));
  const cost = `Cost ${amounts.join(' + ')}`;
  return unpricedCount > 0
    ? `${cost} · ${unpricedCount} without a price`
    : cost;
}
