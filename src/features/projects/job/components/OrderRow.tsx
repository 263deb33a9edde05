import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../../../components/ui/Badge';
import { Icon } from '../../../../components/ui/Icon';
import { ListRow } from '../../../../components/ui/ListRow';
import {
  SAMPLE_LABEL,
  SampleBadge,
} from '../../../../components/ui/SampleBadge';
import { Touchable } from '../../../../components/ui/Touchable';
import { useToday } from '../../../../contexts/TodayContext';
import { formatQuantity } from '../../../../domain/materialUnit';
import {
  describeOrderDate,
  isOrderLate,
  ORDER_STATUS_LABELS,
} from '../../../../domain/order';
import type { MaterialOrder, OrderStatus } from '../../../../domain/types';
import type { ToneVariant } from '../../../../theme/colors';
import { radius, spacing } from '../../../../theme/tokens';
import { OrderStatusSheet } from './OrderStatusSheet';

const STATUS_TONES: Record<OrderStatus, ToneVariant> = {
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
  /** With `projectName`, the row also names its supplier and project, and marks a sample. */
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
  const hasSampleBadge = order.isSample && order.projectName !== undefined;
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
            label={[
              `Status of ${order.materialName}`,
              badge.label,
              hasSampleBadge && SAMPLE_LABEL,
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.status}
          >
            <View style={styles.badges}>
              <Badge {...badge} />
              {hasSampleBadge && <SampleBadge />}
            </View>
            <Icon name="chevron-down" size={18} />
          </Touchable>
        }
      />
      {isSheetOpen && (
        <OrderStatusSheet
          order={order}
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
