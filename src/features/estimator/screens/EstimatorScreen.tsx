import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useSettings } from '../../../contexts/SettingsContext';
import type { Repository } from '../../../data/repository';
import { suggestEstimateLabel } from '../../../domain/estimateText';
import { parseEstimateForm } from '../../../domain/forms/estimateForm';
import {
  createEstimateFormValues,
  toEstimateFormValues,
  type EstimateFormValues,
} from '../../../domain/forms/estimateFormValues';
import type {
  Calculation,
  EstimateInput,
  RecentTile,
  Settings,
} from '../../../domain/types';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useForm } from '../../../hooks/useForm';
import { useInitialQuery } from '../../../hooks/useQuery';
import type {
  StackNavigation,
  StackParams,
  StackScreenProps,
} from '../../../navigation/types';
import { useAreaSelection } from '../hooks/useAreaSelection';
import { EstimatorView } from './EstimatorScreen.view';

interface EstimatorStart {
  initialValues: EstimateFormValues;
  recentTiles: RecentTile[];
  original?: Calculation;
  rateSourceLabel?: string;
}

/** Null when the history entry to recalculate was deleted. */
async function readEstimatorStart(
  { calculations, projects }: Repository,
  settings: Settings,
  params: StackParams['Estimator'] = {},
): Promise<EstimatorStart | null> {
  const original = params.calculationId
    ? await calculations.get(params.calculationId)
    : undefined;
  if (original === null) {
    return null;
  }
  const projectId = original?.projectId ?? params.projectId;
  const project = projectId ? await projects.get(projectId) : null;
  const recentTiles = await calculations.listRecentTiles(settings.currencyCode);
  if (original) {
    return {
      initialValues: toEstimateFormValues(settings, project, original),
      recentTiles,
      original,
    };
  }
  const latest = await calculations.getLatest(settings.currencyCode);
  return {
    initialValues: createEstimateFormValues(settings, project, latest),
    recentTiles,
    rateSourceLabel: latest?.label,
  };
}

function Estimator({ initialValues, ...start }: EstimatorStart): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const form = useForm(initialValues);
  const selection = useAreaSelection(form.values, start.original);
  const { areaSource, project, currencyCode } = form.values;
  const choices = areaSource === 'project' ? selection.selected : [];
  // Saving the result removes this screen from below it, which needs no prompt.
  useDiscardPrompt(useIsFocused() && form.isDirty);

  const addRoom = useCallback(
    (projectId: string) => navigation.navigate('RoomForm', { projectId }),
    [navigation],
  );

  function showResult(inputs: EstimateInput): void {
    // A quote recognizes a recalculation of typed sizes by its label.
    const label =
      start.original?.label ?? suggestEstimateLabel(inputs, choices);
    navigation.navigate('EstimateResult', {
      inputs,
      currencyCode,
      project,
      label,
    });
  }

  function calculateResult(): void {
    const areas = choices.map(({ area }) => area);
    form.submit(values => parseEstimateForm(values, areas), showResult);
  }

  return (
    <EstimatorView
      {...start}
      form={form}
      selection={selection}
      onAddRoom={addRoom}
      onCalculate={calculateResult}
      onBack={navigation.goBack}
    />
  );
}

export function EstimatorScreen({
  navigation,
  route,
}: StackScreenProps<'Estimator'>): ReactElement {
  const { settings } = useSettings();
  const query = useInitialQuery(repository =>
    readEstimatorStart(repository, settings, route.params),
  );
  return (
    <RecordBoundary title="Estimator" onBack={navigation.goBack} query={query}>
      {start => <Estimator {...start} />}
    </RecordBoundary>
  );
}
