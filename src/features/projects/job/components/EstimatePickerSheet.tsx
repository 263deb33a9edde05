import { useCallback, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { SearchSheetFrame } from '../../../../components/modals/SearchSheetFrame';
import type { Option } from '../../../../components/ui/option';
import type { Page, PageRequest } from '../../../../data/paging';
import type { Repository } from '../../../../data/repository';
import { formatDate, toCalendarDate } from '../../../../domain/calendarDate';
import { formatCount } from '../../../../domain/numberFormat';
import type { Calculation, WithProjectName } from '../../../../domain/types';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import { SAMPLE_LABEL } from '../../../../components/ui/SampleBadge';
import { mapQuery } from '../../../../hooks/useQuery';

type NamedCalculation = WithProjectName<Calculation>;

interface EstimatePickerSheetProps {
  projectId: string;
  onSelect: (calculationId: string) => void;
  onClose: () => void;
}

/** The project's own estimates, then the rest of the history. */
async function readProjectFirst(
  { calculations }: Repository,
  projectId: string,
  request: PageRequest,
): Promise<Page<NamedCalculation>> {
  const linked = request.cursor
    ? []
    : await calculations.listByProject(projectId);
  const page = await calculations.list(request);
  return {
    ...page,
    rows: [
      ...linked.reverse().map(row => ({ ...row, projectName: 'This project' })),
      ...page.rows.filter(row => row.projectId !== projectId),
    ],
  };
}

function toOption(calculation: NamedCalculation): Option<string> {
  return {
    value: calculation.id,
    label: calculation.label,
    description: [
      calculation.projectName,
      formatCount(calculation.results.boxCount, 'box', 'boxes'),
      formatDate(toCalendarDate(new Date(calculation.createdAt))),
      calculation.isSample && SAMPLE_LABEL,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

function EstimatePicker({
  projectId,
  onSelect,
  onClose,
}: EstimatePickerSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const { query, onEndReached } = usePagedQuery<NamedCalculation>(
    useCallback(
      (repository, page) =>
        search
          ? repository.calculations.list({ search, ...page })
          : readProjectFirst(repository, projectId, page),
      [search, projectId],
    ),
  );
  return (
    <SearchSheetFrame
      title="Choose an estimate"
      search={{ label: 'Search estimates', value: search, onChange: setSearch }}
      query={mapQuery(query, rows => rows.map(toOption))}
      emptyMessage={
        search
          ? 'No estimate matches this search.'
          : 'No saved estimates yet. Tap Estimate on this project and save the result.'
      }
      value={null}
      onChange={option => onSelect(option.value)}
      onEndReached={onEndReached}
      onClose={onClose}
    />
  );
}

export function EstimatePickerSheet(
  props: EstimatePickerSheetProps,
): ReactElement {
  return (
    <Portal>
      <EstimatePicker {...props} />
    </Portal>
  );
}
