import type { ReactElement } from 'react';
import { QuoteRow } from '../../../components/records/QuoteRow';
import { FilterBar } from '../../../components/screen/FilterBar';
import { RecordList } from '../../../components/screen/RecordList';
import { TabScreen } from '../../../components/screen/TabScreen';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { Option } from '../../../components/ui/option';
import { SearchField } from '../../../components/ui/SearchField';
import { formatNumber } from '../../../domain/numberFormat';
import {
  PENDING_QUOTE_STATUSES,
  QUOTE_STATUS_LABELS,
} from '../../../domain/quoteStatus';
import {
  QUOTE_STATUSES,
  type QuoteStatus,
  type QuoteSummary,
} from '../../../domain/types';
import type { PagedQuery } from '../../../hooks/usePagedQuery';

type StatusFilter = QuoteStatus | 'pending' | 'all';
type StatusCounts = Record<QuoteStatus, number>;

interface QuoteListViewProps extends PagedQuery<QuoteSummary> {
  /** Null until they are read. */
  counts: StatusCounts | null;
  search: string;
  status: StatusFilter;
  onSearchChange: (search: string) => void;
  onStatusChange: (status: StatusFilter) => void;
  onOpen: (quoteId: string) => void;
  onCreate: () => void;
}

function createFilterOptions(
  counts: StatusCounts | null,
): Option<StatusFilter>[] {
  const addCount = (label: string, statuses: readonly QuoteStatus[]): string =>
    counts
      ? `${label} ${formatNumber(statuses.reduce((sum, status) => sum + counts[status], 0))}`
      : label;
  return [
    { value: 'all', label: addCount('All', QUOTE_STATUSES) },
    { value: 'pending', label: addCount('Pending', PENDING_QUOTE_STATUSES) },
    ...QUOTE_STATUSES.map(value => ({
      value,
      label: addCount(QUOTE_STATUS_LABELS[value], [value]),
    })),
  ];
}

export function QuoteListView({
  query,
  counts,
  search,
  status,
  onSearchChange,
  onStatusChange,
  onEndReached,
  onOpen,
  onCreate,
}: QuoteListViewProps): ReactElement {
  const hasQuotes = !counts || Object.values(counts).some(count => count > 0);
  const isFiltered = hasQuotes && (search !== '' || status !== 'all');

  function clearFilter(): void {
    onSearchChange('');
    onStatusChange('all');
  }

  return (
    <TabScreen title="Quotes">
      {hasQuotes && (
        <FilterBar>
          <SearchField
            label="Search client or number"
            value={search}
            onChange={onSearchChange}
          />
          <ChipGroup
            label="Status"
            options={createFilterOptions(counts)}
            value={status}
            onChange={onStatusChange}
          />
        </FilterBar>
      )}
      <RecordList
        query={query}
        renderRow={quote => <QuoteRow quote={quote} onOpen={onOpen} />}
        onEndReached={onEndReached}
        onClearFilter={isFiltered ? clearFilter : undefined}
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
