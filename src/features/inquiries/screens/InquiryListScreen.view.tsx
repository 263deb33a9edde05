import type { ReactElement } from 'react';
import { FilterBar } from '../../../components/screen/FilterBar';
import { RecordList } from '../../../components/screen/RecordList';
import { Screen } from '../../../components/screen/Screen';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { Option } from '../../../components/ui/option';
import { SearchField } from '../../../components/ui/SearchField';
import { formatNumber } from '../../../domain/numberFormat';
import {
  INQUIRY_STATUSES,
  type Inquiry,
  type InquiryStatus,
} from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import { InquiryRow } from '../components/InquiryRow';
import { INQUIRY_STATUS_BADGES } from '../inquiryText';

export type StatusFilter = InquiryStatus | 'all';
export type StatusCounts = Record<InquiryStatus, number>;

interface InquiryListViewProps {
  query: QueryState<Inquiry[]>;
  /** Null while loading, or after a failed read. */
  counts: StatusCounts | null;
  search: string;
  statusFilter: StatusFilter;
  onSearchChange: (search: string) => void;
  onStatusFilterChange: (statusFilter: StatusFilter) => void;
  onEndReached: () => void;
  onOpen: (inquiryId: string) => void;
  onCreate: () => void;
  onBack: () => void;
}

function createFilterOptions(
  counts: StatusCounts | null,
): Option<StatusFilter>[] {
  const formatLabel = (label: string, count: number | undefined): string =>
    count === undefined ? label : `${label} ${formatNumber(count)}`;
  return [
    {
      value: 'all',
      label: formatLabel(
        'All',
        counts ? counts.new + counts.handled : undefined,
      ),
    },
    ...INQUIRY_STATUSES.map(status => ({
      value: status,
      label: formatLabel(INQUIRY_STATUS_BADGES[status].label, counts?.[status]),
    })),
  ];
}

export function InquiryListView({
  query,
  counts,
  search,
  statusFilter,
  onSearchChange,
  onStatusFilterChange,
  onEndReached,
  onOpen,
  onCreate,
  onBack,
}: InquiryListViewProps): ReactElement {
  const hasNoInquiries = counts !== null && counts.new + counts.handled === 0;
  const isFiltered = search !== '' || statusFilter !== 'all';

  function clearFilter(): void {
    onSearchChange('');
    onStatusFilterChange('all');
  }

  return (
    <Screen title="Inquiries" onBack={onBack}>
      {(isFiltered || !hasNoInquiries) && (
        <FilterBar>
          <SearchField
            label="Search inquiries"
            value={search}
            onChange={onSearchChange}
          />
          <ChipGroup
            label="Status"
            options={createFilterOptions(counts)}
            value={statusFilter}
            onChange={onStatusFilterChange}
          />
        </FilterBar>
      )}
      <RecordList
        query={query}
        onEndReached={onEndReached}
        onClearFilter={isFiltered ? clearFilter : undefined}
        renderRow={inquiry => (
          <InquiryRow inquiry={inquiry} onPress={() => onOpen(inquiry.id)} />
        )}
        emptyState={{
          title: 'No inquiries yet',
          message:
            'Note down a call or a visit, then turn it into a project without retyping.',
          actionLabel: 'New inquiry',
          onAction: onCreate,
        }}
      />
    </Screen>
  );
}
