import type { ReactElement } from 'react';
import { CalculationRow } from '../../../components/records/CalculationRow';
import { FilterBar } from '../../../components/screen/FilterBar';
import { RecordList } from '../../../components/screen/RecordList';
import { Screen } from '../../../components/screen/Screen';
import { GroupHeader } from '../../../components/ui/GroupHeader';
import { SearchField } from '../../../components/ui/SearchField';
import { useToday } from '../../../contexts/TodayContext';
import {
  formatRelativeDate,
  getTimestampDate,
} from '../../../domain/calendarDate';
import type {
  CalendarDate,
  Calculation,
  WithProjectName,
} from '../../../domain/types';
import { mapQuery, type QueryState } from '../../../hooks/useQuery';
import { NextSteps, type NextStepsProps } from '../components/NextSteps';

type HistoryEntry = WithProjectName<Calculation>;

interface HistoryRow {
  id: string;
  calculation: Calculation;
  /** Null when the previous row has the same date and project. */
  heading: string | null;
}

interface CalculationListViewProps {
  query: QueryState<HistoryEntry[]>;
  search: string;
  nextSteps?: NextStepsProps;
  onSearch: (text: string) => void;
  onEndReached: () => void;
  onOpen: (calculationId: string) => void;
  onCreate: () => void;
  onBack: () => void;
}

function toHistoryRows(
  entries: readonly HistoryEntry[],
  today: CalendarDate,
): HistoryRow[] {
  const headings = entries.map(({ createdAt, projectName }) =>
    [formatRelativeDate(getTimestampDate(createdAt), today), projectName]
      .filter(Boolean)
      .join(' · '),
  );
  return entries.map((calculation, index) => ({
    id: calculation.id,
    calculation,
    heading:
      headings[index] === headings[index - 1]
        ? null
        : (headings[index] ?? null),
  }));
}

export function CalculationListView({
  query,
  search,
  nextSteps,
  onSearch,
  onEndReached,
  onOpen,
  onCreate,
  onBack,
}: CalculationListViewProps): ReactElement {
  const today = useToday();
  return (
    <Screen
      title="History"
      onBack={onBack}
      footer={nextSteps && <NextSteps {...nextSteps} />}
    >
      <FilterBar>
        <SearchField
          label="Search label or tile name"
          value={search}
          onChange={onSearch}
        />
      </FilterBar>
      <RecordList
        query={mapQuery(query, entries => toHistoryRows(entries, today))}
        renderRow={({ heading, calculation }) => (
          <>
            {heading !== null && <GroupHeader title={heading} />}
            <CalculationRow
              calculation={calculation}
              isDateHidden
              onOpen={onOpen}
            />
          </>
        )}
        onEndReached={onEndReached}
        onClearFilter={search === '' ? undefined : () => onSearch('')}
        hasFloatingButton={!nextSteps}
        emptyState={{
          title: 'No estimates yet',
          message:
            'Work out tiles, grout and labor for a room, then save the result here.',
          actionLabel: 'New estimate',
          onAction: onCreate,
        }}
      />
    </Screen>
  );
}
