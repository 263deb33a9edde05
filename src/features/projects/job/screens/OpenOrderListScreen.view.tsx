import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../../../../components/modals/OptionSheet';
import { RecordList } from '../../../../components/screen/RecordList';
import { Screen } from '../../../../components/screen/Screen';
import { listSuppliers } from '../../../../domain/order';
import type { MaterialOrder, WithProjectName } from '../../../../domain/types';
import type { PagedQuery } from '../../../../hooks/usePagedQuery';
import { OrderRow, type OrderActions } from '../components/OrderRow';

interface OpenOrderListViewProps
  extends PagedQuery<WithProjectName<MaterialOrder>>, OrderActions {
  onShare: (supplier: string) => void;
  onCreate: () => void;
  onBack: () => void;
}

export function OpenOrderListView({
  query,
  onEndReached,
  onShare,
  onCreate,
  onBack,
  ...orderActions
}: OpenOrderListViewProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suppliers = query.status === 'ready' ? listSuppliers(query.data) : [];
  const [firstSupplier] = suppliers;
  const shareAction =
    firstSupplier === undefined
      ? undefined
      : {
          label: 'Share',
          onPress: () =>
            suppliers.length === 1
              ? onShare(firstSupplier)
              : setIsSheetOpen(true),
        };
  return (
    <Screen title="Open orders" onBack={onBack} headerAction={shareAction}>
      <RecordList
        query={query}
        onEndReached={onEndReached}
        renderRow={order => <OrderRow order={order} {...orderActions} />}
        emptyState={{
          icon: 'truck-outline',
          title: 'No open orders',
          message:
            'Orders from every project stay here until they are delivered or cancelled.',
          actionLabel: 'New order',
          onAction: onCreate,
        }}
      />
      {isSheetOpen && (
        <OptionSheet
          label="Choose a supplier"
          options={suppliers.map(name => ({ value: name, label: name }))}
          value={null}
          onChange={onShare}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
