import type { ReactElement } from 'react';
import { SearchSheetFrame } from '../../../../components/modals/SearchSheetFrame';
import type { Option } from '../../../../components/ui/option';
import { SAMPLE_LABEL } from '../../../../components/ui/SampleBadge';
import { formatDate, getTimestampDate } from '../../../../domain/calendarDate';
import { formatCount } from '../../../../domain/numberFormat';
import type { Calculation, WithProjectName } from '../../../../domain/types';
import type { PagedQuery } from '../../../../hooks/usePagedQuery';
import { mapQuery } from '../../../../hooks/useQuery';

export type NamedCalculation = WithProjectName<Calculation>;

interface EstimatePickerViewProps extends PagedQuery<NamedCalculation> {
  search: string;
  onSearchChange: (search: string) => void;
  onSelect: (calculationId: string) => void;
  onClose: () => void;
}

function toOption(calculation: NamedCalculation): Option<string> {
  return {
    value: calculation.id,
    label: calculation.label,
    description: [
      calculation.projectName,
      formatCount(calculation.results.boxCount, 'box', 'boxes'),
      formatDate(getTimestampDate(calculation.createdAt)),
      calculation.isSample && SAMPLE_LABEL,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

export function EstimatePickerView({
  query,
  search,
  onSearchChange,
  onSelect,
  onEndReached,
  onClose,
}: EstimatePickerViewProps): ReactElement {
  return (
    <SearchSheetFrame
      title="Choose an estimate"
      search={{
        label: 'Search estimates',
        value: search,
        onChange: onSearchChange,
      }}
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
