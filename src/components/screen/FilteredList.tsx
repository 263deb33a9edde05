import type { ReactElement } from 'react';
import { formatNumber } from '../../domain/numberFormat';
import type { ListFilter } from '../../hooks/useListFilter';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { QueryState } from '../../hooks/useQuery';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/option';
import { SearchField } from '../ui/SearchField';
import { FilterBar } from './FilterBar';
import { RecordList, type RecordListProps } from './RecordList';

/** A chip, and the statuses whose counts it sums. */
export interface FilterOption<
  Filter extends string,
  Status,
> extends Option<Filter> {
  statuses: readonly Status[];
}

export function toFilterOptions<Status extends string>(
  statuses: readonly Status[],
  labels: Record<Status, string>,
): FilterOption<Status, Status>[] {
  return statuses.map(status => ({
    value: status,
    label: labels[status],
    statuses: [status],
  }));
}

export interface FilteredListState<
  Row,
  Filter,
  Status extends string,
> extends PagedQuery<Row> {
  countsQuery: QueryState<Record<Status, number>>;
  filter: ListFilter<Filter>;
}

interface FilteredListProps<Row, Filter extends string, Status extends string>
  extends
    FilteredListState<Row, Filter, Status>,
    Pick<RecordListProps<Row>, 'renderRow' | 'emptyState'> {
  searchLabel: string;
  filterLabel: string;
  options: readonly FilterOption<Filter, Status>[];
}

/** A list below a search field and a row of chips with counts, which starts with "All". */
export function FilteredList<
  Row extends { id: string },
  Filter extends string,
  Status extends string,
>({
  searchLabel,
  filterLabel,
  options,
  countsQuery,
  filter,
  ...list
}: FilteredListProps<Row, Filter, Status>): ReactElement {
  const counts = countsQuery.status === 'ready' ? countsQuery.data : null;
  const allStatuses = Object.keys(counts ?? {}) as Status[];
  const sumCounts = (statuses: readonly Status[]): number =>
    statuses.reduce((sum, status) => sum + (counts?.[status] ?? 0), 0);
  const hasRecords = !counts || sumCounts(allStatuses) > 0;
  const isFiltered =
    hasRecords && (filter.search !== '' || filter.value !== undefined);
  const chips = [
    { value: 'all' as const, label: 'All', statuses: allStatuses },
    ...options,
  ].map(({ value, label, statuses }) => ({
    value,
    label: counts ? `${label} ${formatNumber(sumCounts(statuses))}` : label,
  }));

  return (
    <>
      {hasRecords && (
        <FilterBar>
          <SearchField
            label={searchLabel}
            value={filter.search}
            onChange={filter.onSearchChange}
          />
          <ChipGroup<Filter | 'all'>
            label={filterLabel}
            options={chips}
            value={filter.value ?? 'all'}
            onChange={value =>
              filter.onChange(value === 'all' ? undefined : value)
            }
          />
        </FilterBar>
      )}
      <RecordList
        {...list}
        onClearFilter={isFiltered ? filter.onClear : undefined}
      />
    </>
  );
}
