import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useQuery } from '../../../../hooks/useQuery';
import type { StackNavigation } from '../../../../navigation/types';
import { useOrderActions } from '../hooks/useOrderActions';
import { useOrderSharing } from '../hooks/useOrderSharing';
import { OrdersPanelView } from './OrdersPanel.view';

export function OrdersPanel({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const orderActions = useOrderActions();
  const { shareOrders, shareSheet } = useOrderSharing(projectId);
  const query = useQuery(
    useCallback(({ orders }) => orders.listByProject(projectId), [projectId]),
  );
  return (
    <>
      <OrdersPanelView
        {...orderActions}
        query={query}
        onAdd={() => navigation.navigate('OrderForm', { projectId })}
        onShare={shareOrders}
      />
      {shareSheet}
    </>
  );
}
