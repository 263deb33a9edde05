import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ProjectPickerSheet } from '../../../components/records/ProjectPickerSheet';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import type { Repository } from '../../../data/repository';
import type { EstimateLabelValues } from '../../../domain/forms/estimateForm';
import { useAddEstimateMaterials } from '../../../hooks/useAddEstimateMaterials';
import { useDeletion } from '../../../hooks/useDeletion';
import { useOpenProject } from '../../../hooks/useOpenProject';
import { useQuery } from '../../../hooks/useQuery';
import { useSave } from '../../../hooks/useSave';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../navigation/types';
import { EstimateLabelSheet } from '../components/EstimateLabelSheet';
import {
  CalculationDetailView,
  type CalculationDetail,
} from './CalculationDetailScreen.view';

async function readCalculationDetail(
  { calculations, projects, materials }: Repository,
  calculationId: string,
): Promise<CalculationDetail | null> {
  const calculation = await calculations.get(calculationId);
  const project = calculation?.projectId
    ? await projects.get(calculation.projectId)
    : null;
  const areMaterialsAdded =
    project !== null &&
    (await materials.isCalculationAdded(calculationId, project.id));
  return calculation && { calculation, project, areMaterialsAdded };
}

function LoadedCalculation(detail: CalculationDetail): ReactElement {
  const { calculation, project } = detail;
  const navigation = useNavigation<StackNavigation>();
  const addMaterials = useAddEstimateMaterials();
  const openProject = useOpenProject();
  const deleteRecord = useDeletion();
  const { status, save } = useSave();
  const [sheet, setSheet] = useState<'label' | 'project' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function saveLabel(values: EstimateLabelValues): void {
    const changes = {
      label: values.label,
      projectId: values.project?.id ?? null,
    };
    void save(
      ({ calculations }) => calculations.save({ ...calculation, ...changes }),
      closeSheet,
    );
  }

  function deleteCalculation(): void {
    void deleteRecord({
      noun: 'estimate',
      message: 'Materials and quotes made from it stay as they are.',
      write: ({ calculations }) => calculations.remove(calculation.id),
      onDeleted: navigation.goBack,
    });
  }

  return (
    <>
      <CalculationDetailView
        {...detail}
        onEdit={() => setSheet('label')}
        onRecalculate={() =>
          navigation.navigate('Estimator', { calculationId: calculation.id })
        }
        onPlanLayout={() =>
          navigation.navigate('LayoutPlanner', { estimate: calculation.inputs })
        }
        onOpenProject={() => project && openProject({ projectId: project.id })}
        onAddMaterials={() =>
          project
            ? addMaterials(calculation.id, project.id)
            : setSheet('project')
        }
        onOpenMaterials={() =>
          project && openProject({ projectId: project.id, tab: 'materials' })
        }
        onDelete={deleteCalculation}
        onBack={navigation.goBack}
      />
      {sheet === 'label' && (
        <EstimateLabelSheet
          title="Label and project"
          initialValues={{ label: calculation.label, project }}
          saveStatus={status}
          onSubmit={saveLabel}
          onClose={closeSheet}
        />
      )}
      {sheet === 'project' && (
        <ProjectPickerSheet
          selectedId={null}
          onSelect={({ id }) => addMaterials(calculation.id, id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function CalculationDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CalculationDetail'>): ReactElement {
  const { calculationId } = route.params;
  const query = useQuery(
    useCallback(
      repository => readCalculationDetail(repository, calculationId),
      [calculationId],
    ),
  );
  return (
    <RecordBoundary title="Estimate" onBack={navigation.goBack} query={query}>
      {detail => <LoadedCalculation {...detail} />}
    </RecordBoundary>
  );
}
