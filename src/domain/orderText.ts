import { selectPrintedProfile } from './businessProfile';
import { formatDate } from './calendarDate';
import { formatQuantity } from './materialUnit';
import type { SupplierOrders } from './order';
import { isolateText } from './textDirection';
import type { BusinessProfile, MaterialOrder, WithProjectName } from './types';

type NamedOrder = WithProjectName<MaterialOrder>;

export interface OrderMessage {
  title: string;
  text: string;
  /** The orders that `text` asks the supplier for. Empty for a delivery check. */
  requestedOrderIds: string[];
}

function formatOrder(order: NamedOrder): string {
  const date = order.expectedDate && `by ${formatDate(order.expectedDate)}`;
  return [
    `- ${isolateText(order.materialName)}: ${formatQuantity(order.quantity, isolateText(order.unit))}`,
    `  ${[`For ${isolateText(order.projectName)}`, date].filter(Boolean).join(', ')}`,
  ].join('\n');
}

/**
 * Requests a supplier's planned orders, or without any, asks about the placed ones.
 * One message never lists both, so that a placed order is not supplied twice.
 * It has no prices, and no sample beside the user's own orders.
 */
export function createOrderMessage(
  { supplier, orders }: SupplierOrders<NamedOrder>,
  profile: BusinessProfile | null,
): OrderMessage {
  const isSample = orders.every(order => order.isSample);
  const openOrders = orders.filter(order => isSample || !order.isSample);
  const planned = openOrders.filter(order => order.status === 'planned');
  const { title, request, listed } =
    planned.length > 0
      ? { title: 'Order', request: 'Please supply:', listed: planned }
      : {
          title: 'Delivery check',
          request: 'This is not a new order. Please confirm delivery of:',
          listed: openOrders,
        };
  const sender = selectPrintedProfile(profile, isSample);
  const text = [
    [`${title} for ${supplier}`],
    [request, ...listed.map(formatOrder)],
    [sender?.name, sender?.phone, sender?.email].filter(Boolean),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
  return { title, text, requestedOrderIds: planned.map(order => order.id) };
}
