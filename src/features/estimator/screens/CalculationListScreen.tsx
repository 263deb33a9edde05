import { useCallback, useState, type ReactElement } from 'react';
import type { Calculation, WithProjectName } from '../../../domain/types';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { useNextSteps } from '../hooks/useNextSteps';
import { CalculationListView } from './CalculationListScreen.view';

export function CalculationListScreen({
  navigation,
  route,
}: StackScreenProps<'CalculationList'>): ReactElement {
  const [search, setSearch] = useState('');
  const pagedQuery = usePagedQuery<WithProjectName<Calculation>>(
    useCallback(
      ({ calculations }, page) => calculations.list({ search, ...page }),
      [search],
    ),
  );
  return (
    <CalculationListView
      {...pagedQuery}
      search={search}
      nextSteps={useNextSteps(route.params?.projectId)}
      onSearch={setSearch}
      onOpen={calculationId =>
        navigation.navigate('CalculationDetail', { calculationId })
      }
      onCreate={() => navigation.navigate('Estimator')}
      onBack={navigation.goBack}
    />
  );
}
