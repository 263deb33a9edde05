import type { ReactElement } from 'react';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import { calculateEstimateAreaMm2 } from '../../domain/estimate';
import { formatArea, formatCount } from '../../domain/numberFormat';
import type { Calculation } from '../../domain/types';
import { ListRow } from '../ui/ListRow';

interface CalculationRowProps {
  calculation: Calculation;
  onOpen: (calculationId: string) => void;
}

export function CalculationRow({
  calculation,
  onOpen,
}: CalculationRowProps): ReactElement {
  const { inputs, results } = calculation;
  return (
    <ListRow
      title={calculation.label}
      subtitle={[
        formatDate(toCalendarDate(new Date(calculation.createdAt))),
        formatArea(calculateEstimateAreaMm2(inputs.areas)),
        `${inputs.tileLengthMm} × ${inputs.tileWidthMm}`,
      ].join(' · ')}
      value={formatCount(results.boxCount, 'box', 'boxes')}
      isSample={calculation.isSample}
      onPress={() => onOpen(calculation.id)}
    />
  );
}
