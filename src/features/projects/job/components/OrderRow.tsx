import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionSheet } from '../../../../components/modals/OptionSheet';
import { Badge, type BadgeProps } from '../../../../components/ui/Badge';
import { Icon } from '../../../../components/ui/Icon';
import { ListRow } from '../../../../components/ui/ListRow';
import { toOptions } from '../../../../components/ui/option';
import { Touchable } from '../../../../components/ui/Touchable';
import { useToday } from '../../../../contexts/TodayContext';
import { formatQuantity } from '../../../../domain/materialUnit';
import {
  describeOrderDate,
  isOrderLate,
  ORDER_STATUS_LABELS,
} from '../../../../domain/order';
import {
  ORDER_STATUSES,
  type MaterialOrder,
  type OrderStatus,
} from '../../../../domain/types';
import type { ToneName } from '../../../../theme/colors';
import { SampleBadge } from '../../../../components/ui/SampleBadge';
import { radius, spacing } from '../../../../theme/tokens';

export const ORDER_STATUS_OPTIONS = toOptions(
  ORDER_STATUSES,
  ORDER_STATUS_LABELS,
);

const STATUS_TONES: Record<OrderStatus, ToneName> = {
  planned: 'violet',
  ordered: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
};

export interface OrderActions {
  onOpenOrder: (order: MaterialOrder) => void;
  onChangeStatus: (order: MaterialOrder, status: OrderStatus) => void;
}

interface OrderRowProps extends OrderActions {
  /** With `projectName`, the row also names its supplier and project. */
  order: MaterialOrder & { projectName?: string };
}

export function OrderRow({
  order,
  onOpenOrder,
  onChangeStatus,
}: OrderRowProps): ReactElement {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const badge: BadgeProps = isOrderLate(order, today)
    ? { label: 'Late', tone: 'danger' }
    : {
        label: ORDER_STATUS_LABELS[order.status],
        tone: STATUS_TONES[order.status],
      };
  const subtitle = [
    `${formatQuantity(order.quantity, order.unit)} · ${describeOrderDate(order, today)}`,
    order.projectName && `${order.projectName} · ${order.supplier}`,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <>
      <ListRow
        title={order.materialName}
        subtitle={subtitle}
        onPress={() => onOpenOrder(order)}
        trailing={
          <Touchable
            label={`Status of ${order.materialName}, ${badge.label}${order.isSample ? ', Sample' : ''}`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.status}
          >
            <View style={styles.badges}>
              <Badge {...badge} />
              {order.isSample && <SampleBadge />}
            </View>
            <Icon name="chevron-down" size={18} />
          </Touchable>
        }
      />
      {isSheetOpen && (
        <OptionSheet
          label={order.materialName}
          options={ORDER_STATUS_OPTIONS}
          value={order.status}
          onChange={status => onChangeStatus(order, status)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 2 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.smallCard,
  },
});
