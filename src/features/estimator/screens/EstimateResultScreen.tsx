import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../../contexts/ToastContext';
import { calculateEstimate } from '../../../domain/estimate';
import type { EstimateLabelValues } from '../../../domain/forms/estimateForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useSave } from '../../../hooks/useSave';
import type { StackParams, StackScreenProps } from '../../../navigation/types';
import { EstimateLabelSheet } from '../components/EstimateLabelSheet';
import { EstimateResultView } from './EstimateResultScreen.view';

const ESTIMATE_ROUTE_NAMES: readonly (keyof StackParams)[] = [
  'Estimator',
  'EstimateResult',
  'CalculationList',
  'CalculationDetail',
];

/** The inputs can change only after this screen is closed, so its result is never stale. */
export function EstimateResultScreen({
  navigation,
  route,
}: StackScreenProps<'EstimateResult'>): ReactElement {
  const { inputs, currencyCode, ...suggestedValues } = route.params;
  const estimate = { inputs, currencyCode, results: calculateEstimate(inputs) };
  const id = useRecordId();
  const { status, save } = useSave();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** Back then leads to where estimating began, however many estimates followed. */
  function openHistory(projectId: string | undefined): void {
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ name }) => !ESTIMATE_ROUTE_NAMES.includes(name),
      );
      return CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [...routes, { name: 'CalculationList', params: { projectId } }],
      });
    });
  }

  function saveEstimate({ label, project }: EstimateLabelValues): void {
    void save(
      ({ calculations }) =>
        calculations.save({
          ...estimate,
          id,
          label,
          projectId: project?.id ?? null,
        }),
      () => {
        setIsSheetOpen(false);
        openHistory(project?.id);
        // With a project, a toast would cover the next steps.
        if (!project) {
          showToast('Estimate saved');
        }
      },
    );
  }

  return (
    <>
      <EstimateResultView
        estimate={estimate}
        onPlanLayout={() =>
          navigation.navigate('LayoutPlanner', { estimate: inputs })
        }
        onSave={() => setIsSheetOpen(true)}
        onBack={navigation.goBack}
      />
      {isSheetOpen && (
        <EstimateLabelSheet
          title="Save estimate"
          initialValues={suggestedValues}
          saveStatus={status}
          onSubmit={saveEstimate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
