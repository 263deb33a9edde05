import type { ReactElement } from 'react';
import { QuoteRow } from '../../../components/records/QuoteRow';
import {
  FilteredList,
  toFilterOptions,
  type FilteredListState,
  type FilterOption,
} from '../../../components/screen/FilteredList';
import { TabScreen } from '../../../components/screen/TabScreen';
import {
  PENDING_QUOTE_STATUSES,
  QUOTE_STATUS_LABELS,
} from '../../../domain/quoteStatus';
import {
  QUOTE_STATUSES,
  type QuoteStatus,
  type QuoteSummary,
} from '../../../domain/types';

type StatusFilter = QuoteStatus | 'pending';

const FILTER_OPTIONS: FilterOption<StatusFilter, QuoteStatus>[] = [
  { value: 'pending', label: 'Pending', statuses: PENDING_QUOTE_STATUSES },
  ...toFilterOptions(QUOTE_STATUSES, QUOTE_STATUS_LABELS),
];

interface QuoteListViewProps extends FilteredListState<
  QuoteSummary,
  StatusFilter,
  QuoteStatus
> {
  onOpen: (quoteId: string) => void;
  onCreate: () => void;
}

export function QuoteListView({
  onOpen,
  onCreate,
  ...list
}: QuoteListViewProps): ReactElement {
  return (
    <TabScreen title="Quotes">
      <FilteredList
        {...list}
        searchLabel="Search client or number"
        filterLabel="Status"
        options={FILTER_OPTIONS}
        renderRow={quote => <QuoteRow quote={quote} onOpen={onOpen} />}
        emptyState={{
          title: 'No quotes yet',
          message:
            'Price a job from its measurements, or start from one of your services.',
          actionLabel: 'New quote',
          onAction: onCreate,
        }}
      />
    </TabScreen>
  );
}
