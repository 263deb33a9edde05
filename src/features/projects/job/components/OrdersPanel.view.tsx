import type { ReactElement } from 'react';
import { QueryBoundary } from '../../../../components/screen/QueryBoundary';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { GroupHeader } from '../../../../components/ui/GroupHeader';
import { Section } from '../../../../components/ui/Section';
import { useToday } from '../../../../contexts/TodayContext';
import {
  describeOrderCounts,
  groupBySupplier,
  isOrderOpen,
} from '../../../../domain/order';
import type { MaterialOrder } from '../../../../domain/types';
import type { QueryState } from '../../../../hooks/useQuery';
import { OrderRow, type OrderActions } from './OrderRow';
import { SupplierHeader } from './SupplierHeader';

interface OrdersPanelViewProps extends OrderActions {
  query: QueryState<MaterialOrder[]>;
  onAdd: () => void;
  onShare: (supplier: string) => void;
}

export function OrdersPanelView({
  query,
  onAdd,
  onShare,
  ...orderActions
}: OrdersPanelViewProps): ReactElement {
  const today = useToday();
  return (
    <QueryBoundary query={query}>
      {allOrders =>
        allOrders.length === 0 ? (
          <EmptyState
            isInline
            icon="truck-outline"
            title="No orders yet"
            message="Track what you buy for this job, and send each supplier their list."
            actionLabel="Add order"
            onAction={onAdd}
          />
        ) : (
          <>
            <GroupHeader title={describeOrderCounts(allOrders, today)}>
              <Button
                variant="text"
                icon="plus"
                label="Add order"
                onPress={onAdd}
              />
            </GroupHeader>
            {groupBySupplier(allOrders).map(({ supplier, orders }) => (
              <Section key={supplier} isList>
                <SupplierHeader
                  supplier={supplier}
                  onShare={
                    orders.some(isOrderOpen)
                      ? () => onShare(supplier)
                      : undefined
                  }
                />
                {orders.map(order => (
                  <OrderRow key={order.id} order={order} {...orderActions} />
                ))}
              </Section>
            ))}
          </>
        )
      }
    </QueryBoundary>
  );
}
