import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GroupHeader } from '../../../components/ui/GroupHeader';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { calculateNetAreaMm2, sumNetAreaMm2 } from '../../../domain/area';
import { describeArea } from '../../../domain/areaText';
import { formatArea } from '../../../domain/numberFormat';
import type { Room } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';
import type { Measurements } from '../readMeasurements';
import { AreaThumbnail } from './AreaThumbnail';

export interface AreaListActions {
  onAddRoom: () => void;
  onAddArea: () => void;
  onOpenArea: (areaId: string) => void;
  onOpenRoomMenu: (room: Room) => void;
}

export function AreaList({
  rooms,
  areas,
  plannedAreaIds,
  onAddRoom,
  onAddArea,
  onOpenArea,
  onOpenRoomMenu,
}: Measurements & AreaListActions): ReactElement {
  const styles = useStyles();
  if (areas.length === 0) {
    return (
      <EmptyState
        icon="ruler-square"
        title="No areas yet"
        message="Measure a whole room in one go, or add a single floor or wall."
        actionLabel="Add room"
        onAction={onAddRoom}
      >
        <Button
          variant="text"
          icon="plus"
          label="Add area"
          onPress={onAddArea}
        />
      </EmptyState>
    );
  }

  const ungroupedTitle = rooms.length > 0 ? 'Other areas' : 'All areas';
  const groups = [...rooms, null]
    .map(room => ({
      room,
      roomAreas: areas.filter(area => area.roomId === (room?.id ?? null)),
    }))
    .filter(({ roomAreas }) => roomAreas.length > 0);
  return (
    <>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="text"
            icon="plus"
            label="Add room"
            onPress={onAddRoom}
          />
          <Button
            variant="text"
            icon="plus"
            label="Add area"
            onPress={onAddArea}
          />
        </ButtonRow>
      </View>
      {groups.map(({ room, roomAreas }) => (
        <View key={room?.id ?? ungroupedTitle}>
          <GroupHeader
            title={`${room?.name ?? ungroupedTitle} · ${formatArea(sumNetAreaMm2(roomAreas))}`}
          >
            {room && (
              <IconButton
                icon="dots-horizontal"
                variant="muted"
                label={`Options for ${room.name}`}
                onPress={() => onOpenRoomMenu(room)}
              />
            )}
          </GroupHeader>
          {roomAreas.map(area => (
            <ListRow
              key={area.id}
              leading={<AreaThumbnail area={area} />}
              title={area.name}
              subtitle={describeArea(area)}
              value={formatArea(calculateNetAreaMm2(area))}
              badge={
                plannedAreaIds.includes(area.id)
                  ? { label: 'Layout', tone: 'primary' }
                  : undefined
              }
              isSample={area.isSample}
              onPress={() => onOpenArea(area.id)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: { paddingHorizontal: spacing.s, backgroundColor: colors.surface },
}));
