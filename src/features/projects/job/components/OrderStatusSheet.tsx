import type { ReactElement } from 'react';
import { OptionSheet } from '../../../../components/modals/OptionSheet';
import { toOptions } from '../../../../components/ui/option';
import { ORDER_STATUS_LABELS } from '../../../../domain/order';
import {
  ORDER_STATUSES,
  type MaterialOrder,
  type OrderStatus,
} from '../../../../domain/types';

export const ORDER_STATUS_OPTIONS = toOptions(
  ORDER_STATUSES,
  ORDER_STATUS_LABELS,
);

interface OrderStatusSheetProps {
  order: MaterialOrder;
  onChange: (status: OrderStatus) => void;
  onClose: () => void;
}

export function OrderStatusSheet({
  order,
  ...actions
}: OrderStatusSheetProps): ReactElement {
  return (
    <OptionSheet
      label={order.materialName}
      options={ORDER_STATUS_OPTIONS}
      value={order.status}
      {...actions}
    />
  );
}
