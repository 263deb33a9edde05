import { useState, type ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { getDefaultName } from '../../../domain/areaText';
import {
  EMPTY_ROOM_FORM_VALUES,
  parseRoomForm,
} from '../../../domain/forms/roomForm';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import { useStageOffer } from '../../../hooks/useStageOffer';
import type { StackScreenProps } from '../../../navigation/types';
import { readMeasurements, type Measurements } from '../readMeasurements';
import { RoomFormView } from './RoomFormScreen.view';

/** Each name keeps its first id, so a retried save cannot insert an area twice. */
function useAreaIds(): (areaName: string) => string {
  const { generateId } = useDependencies();
  const [ids] = useState(() => new Map<string, string>());
  return areaName => {
    const id = ids.get(areaName) ?? generateId();
    ids.set(areaName, id);
    return id;
  };
}

function RoomForm({
  navigation,
  route,
  rooms,
  areas,
}: StackScreenProps<'RoomForm'> & Measurements): ReactElement {
  const { projectId } = route.params;
  const id = useRecordId();
  const getAreaId = useAreaIds();
  const offerStage = useStageOffer();
  const defaultName = getDefaultName('Room', [...rooms, ...areas]);
  const formProps = useFormScreen({
    initialValues: EMPTY_ROOM_FORM_VALUES,
    parse: parseRoomForm,
    write: (repository, room) =>
      repository.rooms.save(
        { id, projectId, name: room.name || defaultName },
        room.areas.map(area => ({ ...area, id: getAreaId(area.name) })),
      ),
    onSaved() {
      navigation.goBack();
      if (areas.length === 0) {
        void offerStage(projectId, 'measured');
      }
    },
  });
  return <RoomFormView {...formProps} defaultName={defaultName} />;
}

export function RoomFormScreen(
  props: StackScreenProps<'RoomForm'>,
): ReactElement {
  const query = useInitialQuery(repository =>
    readMeasurements(repository, props.route.params.projectId),
  );
  return (
    <RecordBoundary
      title="New room"
      onBack={props.navigation.goBack}
      query={query}
    >
      {measurements => <RoomForm {...props} {...measurements} />}
    </RecordBoundary>
  );
}
