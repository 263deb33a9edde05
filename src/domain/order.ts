import { formatShortDate } from './calendarDate';
import { normalizeSearchText } from './searchText';
import type { CalendarDate, MaterialOrder, OrderStatus } from './types';

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  planned: 'Planned',
  ordered: 'Ordered',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export interface SupplierOrders<Order = MaterialOrder> {
  supplier: string;
  orders: Order[];
}

export function isOrderOpen({ status }: MaterialOrder): boolean {
  return status === 'planned' || status === 'ordered';
}

export function isOrderLate(
  { status, expectedDate }: MaterialOrder,
  today: CalendarDate,
): boolean {
  return status === 'ordered' && expectedDate !== null && expectedDate < today;
}

/** The expected date of an open order that has one, and otherwise the order date. */
export function describeOrderDate(
  order: MaterialOrder,
  today: CalendarDate,
): string {
  return isOrderOpen(order) && order.expectedDate !== null
    ? `Expected ${formatShortDate(order.expectedDate, today)}`
    : `Order date ${formatShortDate(order.orderDate, today)}`;
}

/** "2 open · 1 late". */
export function describeOrderCounts(
  orders: readonly MaterialOrder[],
  today: CalendarDate,
): string {
  const openCount = orders.filter(isOrderOpen).length;
  const lateCount = orders.filter(order => isOrderLate(order, today)).length;
  const open = openCount > 0 ? `${openCount} open` : 'No open orders';
  return lateCount > 0 ? `${open} · ${lateCount} late` : open;
}

/** In order of first appearance. Ignores case, accents and spacing in the name. */
export function groupBySupplier<Order extends MaterialOrder>(
  orders: readonly Order[],
): SupplierOrders<Order>[] {
  const groups = new Map<string, SupplierOrders<Order>>();
  for (const order of orders) {
    const key = normalizeSearchText(order.supplier);
    const group = groups.get(key) ?? { supplier: order.supplier, orders: [] };
    group.orders.push(order);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function listSuppliers(orders: readonly MaterialOrder[]): string[] {
  return groupBySupplier(orders).map(group => group.supplier);
}
