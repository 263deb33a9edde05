import { useState, type ReactNode } from 'react';
import { ShareSheet } from '../../../../components/modals/ShareSheet';
import { useDialogs } from '../../../../contexts/DialogContext';
import { useRepository } from '../../../../contexts/RepositoryContext';
import { useToast } from '../../../../contexts/ToastContext';
import { useToday } from '../../../../contexts/TodayContext';
import { formatCount } from '../../../../domain/numberFormat';
import {
  createOrderMessage,
  type OrderMessage,
} from '../../../../domain/orderText';
import { useAction } from '../../../../hooks/useAction';

interface OrderSharing {
  shareOrders: (supplier: string) => void;
  /** The preview, which the caller renders. */
  shareSheet: ReactNode;
}

/** Shares a supplier's open orders: those of one project, or without `projectId` of all. */
export function useOrderSharing(projectId?: string): OrderSharing {
  const repository = useRepository();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const today = useToday();
  const runAction = useAction();
  const [message, setMessage] = useState<OrderMessage | null>(null);

  async function readMessage(supplier: string): Promise<OrderMessage> {
    const openOrders = await repository.orders.listOpenBySupplier(supplier);
    const orders = openOrders.filter(
      order => projectId === undefined || order.projectId === projectId,
    );
    return createOrderMessage(
      { supplier, orders },
      await repository.company.getProfile(),
    );
  }

  async function offerMarkOrdered(orderIds: string[]): Promise<void> {
    if (
      orderIds.length > 0 &&
      (await confirm({
        title: 'Mark as ordered?',
        message: `The message asks for ${formatCount(orderIds.length, 'item')}. Anything left as planned is asked for again the next time you share.`,
        cancelLabel: 'Not now',
        confirmLabel: 'Mark ordered',
      }))
    ) {
      await runAction(
        ({ orders }) => orders.markOrdered(orderIds, today),
        () => showToast('Marked as ordered'),
      );
    }
  }

  return {
    shareOrders: supplier =>
      readMessage(supplier).then(setMessage, () =>
        showToast('Could not load, try again', 'danger'),
      ),
    shareSheet: message && (
      <ShareSheet
        title={message.title}
        message={message.text}
        onShared={() => offerMarkOrdered(message.requestedOrderIds)}
        onClose={() => setMessage(null)}
      />
    ),
  };
}
