import type { ReactElement } from 'react';
import { RecordList } from '../../../components/screen/RecordList';
import { Screen } from '../../../components/screen/Screen';
import { ListRow } from '../../../components/ui/ListRow';
import { describeServiceRates } from '../../../domain/service';
import type { Service } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';

interface ServiceListViewProps {
  query: QueryState<Service[]>;
  onOpen: (serviceId: string) => void;
  onCreate: () => void;
  onBack: () => void;
}

export function ServiceListView({
  query,
  onOpen,
  onCreate,
  onBack,
}: ServiceListViewProps): ReactElement {
  return (
    <Screen title="Services" onBack={onBack}>
      <RecordList
        query={query}
        renderRow={service => (
          <ListRow
            title={service.name}
            subtitle={describeServiceRates(service)}
            badge={
              service.isActive
                ? undefined
                : { label: 'Inactive', tone: 'warning' }
            }
            isSample={service.isSample}
            onPress={() => onOpen(service.id)}
          />
        )}
        emptyState={{
          title: 'No services yet',
          message:
            'Save the work you offer with its usual rates, then start a quote from it.',
          actionLabel: 'New service',
          onAction: onCreate,
        }}
      />
    </Screen>
  );
}
