import { formatDate } from './calendarDate';
import { formatQuantity } from './materialUnit';
import type { SupplierOrders } from './order';
import type { BusinessProfile, MaterialOrder, WithProjectName } from './types';

type NamedOrder = WithProjectName<MaterialOrder>;

function formatOrder(order: NamedOrder): string {
  const date = order.expectedDate && `by ${formatDate(order.expectedDate)}`;
  return [
    `- ${order.materialName}: ${formatQuantity(order.quantity, order.unit)}`,
    `  ${[`For ${order.projectName}`, date].filter(Boolean).join(', ')}`,
  ].join('\n');
}

function formatSection(heading: string, orders: NamedOrder[]): string {
  return orders.length > 0
    ? [heading, ...orders.map(formatOrder)].join('\n')
    : '';
}

/**
 * A supplier's open orders, without prices. Placed orders are listed apart, so that
 * they are not supplied twice. Samples never appear beside the user's own orders.
 */
export function createOrderText(
  { supplier, orders }: SupplierOrders<NamedOrder>,
  profile: BusinessProfile | null,
): string {
  const isSampleText = orders.every(order => order.isSample);
  const listed = orders.filter(order => isSampleText || !order.isSample);
  const signature =
    profile && (isSampleText || !profile.isSample)
      ? [profile.name, profile.phone, profile.email]
      : [];
  return [
    `Order for ${supplier}`,
    formatSection(
      'Please supply:',
      listed.filter(order => order.status === 'planned'),
    ),
    formatSection(
      'Already ordered, awaiting delivery:',
      listed.filter(order => order.status === 'ordered'),
    ),
    signature.filter(Boolean).join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
