import type { ReactElement } from 'react';
import type { Calculation } from '../../../domain/types';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { TabScreenProps } from '../../../navigation/types';
import { ToolkitView } from './ToolkitScreen.view';

const RECENT_ESTIMATE_COUNT = 5;

const readRecentCalculations: Read<Calculation[]> = async ({ calculations }) =>
  (await calculations.list({ limit: RECENT_ESTIMATE_COUNT })).rows;

export function ToolkitScreen({
  navigation,
}: TabScreenProps<'Toolkit'>): ReactElement {
  return (
    <ToolkitView
      query={useQuery(readRecentCalculations)}
      onOpenEstimator={() => navigation.navigate('Estimator')}
      onOpenLayoutPlanner={() => navigation.navigate('LayoutPlanner')}
      onOpenHistory={() => navigation.navigate('CalculationList')}
      onOpenCalculation={calculationId =>
        navigation.navigate('CalculationDetail', { calculationId })
      }
    />
  );
}
