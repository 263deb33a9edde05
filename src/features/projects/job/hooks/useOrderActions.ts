import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../../../contexts/ToastContext';
import { ORDER_STATUS_LABELS } from '../../../../domain/order';
import { useAction } from '../../../../hooks/useAction';
import type { StackNavigation } from '../../../../navigation/types';
import type { OrderActions } from '../components/OrderRow';

export function useOrderActions(): OrderActions {
  const navigation = useNavigation<StackNavigation>();
  const runAction = useAction();
  const showToast = useToast();
  return {
    onOpenOrder: ({ id, projectId }) =>
      navigation.navigate('OrderForm', { projectId, orderId: id }),
    onChangeStatus: ({ id }, status) =>
      runAction(
        ({ orders }) => orders.setStatus(id, status),
        () =>
          showToast(`Marked as ${ORDER_STATUS_LABELS[status].toLowerCase()}`),
      ),
  };
}
