import type { ReactElement } from 'react';
import { formatDate, getTimestampDate } from '../../domain/calendarDate';
import { formatEstimateArea } from '../../domain/estimateText';
import { formatCount } from '../../domain/numberFormat';
import { formatTileSize } from '../../domain/tileSizes';
import type { Calculation } from '../../domain/types';
import { ListRow } from '../ui/ListRow';

interface CalculationRowProps {
  calculation: Calculation;
  /** For a list whose group headers give the date. */
  isDateHidden?: boolean;
  onOpen: (calculationId: string) => void;
}

export function CalculationRow({
  calculation,
  isDateHidden,
  onOpen,
}: CalculationRowProps): ReactElement {
  const { inputs, results } = calculation;
  return (
    <ListRow
      title={calculation.label}
      subtitle={[
        !isDateHidden && formatDate(getTimestampDate(calculation.createdAt)),
        formatEstimateArea(inputs.areas),
        formatTileSize(inputs),
      ]
        .filter(Boolean)
        .join(' · ')}
      value={formatCount(results.boxCount, 'box', 'boxes')}
      isSample={calculation.isSample}
      onPress={() => onOpen(calculation.id)}
    />
  );
}
