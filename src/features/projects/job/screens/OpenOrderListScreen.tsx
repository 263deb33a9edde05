import { useCallback, useState, type ReactElement } from 'react';
import { ProjectPickerSheet } from '../../../../components/records/ProjectPickerSheet';
import type { MaterialOrder, WithProjectName } from '../../../../domain/types';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import type { StackScreenProps } from '../../../../navigation/types';
import { useOrderActions } from '../hooks/useOrderActions';
import { useOrderSharing } from '../hooks/useOrderSharing';
import { OpenOrderListView } from './OpenOrderListScreen.view';

export function OpenOrderListScreen({
  navigation,
}: StackScreenProps<'OpenOrderList'>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const orderActions = useOrderActions();
  const { shareOrders, shareSheet } = useOrderSharing();
  const openOrders = usePagedQuery<WithProjectName<MaterialOrder>>(
    useCallback(({ orders }, page) => orders.listOpen(page), []),
  );
  return (
    <>
      <OpenOrderListView
        {...openOrders}
        {...orderActions}
        onShare={shareOrders}
        onCreate={() => setIsPickerOpen(true)}
        onBack={navigation.goBack}
      />
      {shareSheet}
      {isPickerOpen && (
        <ProjectPickerSheet
          selectedId={null}
          onSelect={({ id }) =>
            navigation.navigate('OrderForm', { projectId: id })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
