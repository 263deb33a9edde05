import { useState, type ReactNode } from 'react';
import { ShareSheet } from '../../../../components/modals/ShareSheet';
import { useRepository } from '../../../../contexts/RepositoryContext';
import { useToast } from '../../../../contexts/ToastContext';
import { createOrderText } from '../../../../domain/orderText';

interface OrderSharing {
  shareOrders: (supplier: string) => void;
  /** The preview, which the caller renders. */
  shareSheet: ReactNode;
}

/** Shares a supplier's open orders: those of one project, or without `projectId` of all. */
export function useOrderSharing(projectId?: string): OrderSharing {
  const repository = useRepository();
  const showToast = useToast();
  const [message, setMessage] = useState<string | null>(null);

  async function readMessage(supplier: string): Promise<string> {
    const openOrders = await repository.orders.listOpenBySupplier(supplier);
    const orders = openOrders.filter(
      order => projectId === undefined || order.projectId === projectId,
    );
    return createOrderText(
      { supplier, orders },
      await repository.company.getProfile(),
    );
  }

  return {
    shareOrders: supplier =>
      readMessage(supplier).then(setMessage, () =>
        showToast('Could not load, try again', 'danger'),
      ),
    shareSheet: message !== null && (
      <ShareSheet
        title="Material order"
        message={message}
        onClose={() => setMessage(null)}
      />
    ),
  };
}
