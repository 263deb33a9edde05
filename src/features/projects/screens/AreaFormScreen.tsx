import { useRef, type ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { getDefaultName } from '../../../domain/areaText';
import {
  parseAreaForm,
  toAreaFormValues,
} from '../../../domain/forms/areaForm';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import { useStageOffer } from '../../../hooks/useStageOffer';
import type { StackScreenProps } from '../../../navigation/types';
import { readMeasurements, type Measurements } from '../readMeasurements';
import { AreaFormView } from './AreaFormScreen.view';

function describeDeletion(hasLayout: boolean, isLastInRoom: boolean): string {
  return [
    hasLayout && 'Its saved layout will be deleted too.',
    isLastInRoom && 'The room has no other area and will be deleted too.',
    'Saved estimates and quotes keep their figures.',
  ]
    .filter(Boolean)
    .join(' ');
}

function AreaForm({
  navigation,
  route,
  rooms,
  areas,
  plannedAreaIds,
}: StackScreenProps<'AreaForm'> & Measurements): ReactElement {
  const { projectId, areaId } = route.params;
  const id = useRecordId(areaId);
  const offerStage = useStageOffer();
  const isPlanningNext = useRef(false);
  const area = areas.find(candidate => candidate.id === id);
  const otherAreas = areas.filter(other => other !== area);
  const roomId = area?.roomId ?? route.params.roomId ?? null;
  const hasLayout = plannedAreaIds.includes(id);
  const defaultName = getDefaultName(roomId ? 'Area' : 'Room', [
    ...rooms,
    ...otherAreas,
  ]);

  function openPlanner(): void {
    // A planner that opened this form shows this area already, and may hold edits.
    if (navigation.getState().routes.at(-2)?.name === 'LayoutPlanner') {
      navigation.goBack();
    } else {
      navigation.replace('LayoutPlanner', { areaId: id });
    }
  }

  const formProps = useFormScreen({
    initialValues: toAreaFormValues(area),
    parse: parseAreaForm,
    write: (repository, draft) =>
      repository.areas.save({
        ...draft,
        id,
        projectId,
        roomId,
        name: draft.name || defaultName,
      }),
    onSaved() {
      if (isPlanningNext.current) {
        openPlanner();
      } else {
        navigation.goBack();
      }
      if (areas.length === 0) {
        void offerStage(projectId, 'measured');
      }
    },
    deletion: area && {
      noun: 'area',
      message: describeDeletion(
        hasLayout,
        roomId !== null && otherAreas.every(other => other.roomId !== roomId),
      ),
      write: repository => repository.areas.remove(id),
    },
  });

  function saveArea(shouldPlan: boolean): void {
    isPlanningNext.current = shouldPlan;
    formProps.onSave();
  }

  return (
    <AreaFormView
      {...formProps}
      defaultName={defaultName}
      roomName={rooms.find(room => room.id === roomId)?.name}
      hasLayout={hasLayout}
      onSave={() => saveArea(false)}
      onPlanLayout={formProps.form.isDirty ? () => saveArea(true) : openPlanner}
    />
  );
}

export function AreaFormScreen(
  props: StackScreenProps<'AreaForm'>,
): ReactElement {
  const { projectId, areaId } = props.route.params;
  const query = useInitialQuery(async repository => {
    const measurements = await readMeasurements(repository, projectId);
    const isDeleted =
      areaId && !measurements.areas.some(area => area.id === areaId);
    return isDeleted ? null : measurements;
  });
  return (
    <RecordBoundary title="Area" onBack={props.navigation.goBack} query={query}>
      {measurements => <AreaForm {...props} {...measurements} />}
    </RecordBoundary>
  );
}
