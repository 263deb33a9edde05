import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeader } from '../../../components/ui/GroupHeader';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { calculateNetAreaMm2, sumNetAreaMm2 } from '../../../domain/area';
import { describeArea } from '../../../domain/areaText';
import { formatArea } from '../../../domain/numberFormat';
import type { Area, Room } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';
import type { Measurements } from '../readMeasurements';
import { AddAreaButtons } from './AddAreaButtons';
import { AreaThumbnail } from './AreaThumbnail';

export interface AreaListActions {
  onAddRoom: () => void;
  onAddArea: () => void;
  onOpenArea: (areaId: string) => void;
  onOpenRoomMenu: (room: Room, roomAreas: Area[]) => void;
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
  const ungroupedTitle = rooms.length > 0 ? 'Other areas' : 'All areas';
  const groups = [...rooms, null]
    .map(room => ({
      room,
      roomAreas: areas.filter(area => area.roomId === (room?.id ?? null)),
    }))
    .filter(({ roomAreas }) => roomAreas.length > 0);
  return (
    <>
      <AddAreaButtons
        hasAreas={areas.length > 0}
        onAddRoom={onAddRoom}
        onAddArea={onAddArea}
      />
      {areas.length === 0 && (
        <View style={styles.empty}>
          <Text role="heading" variant="heading" align="center">
            No areas yet
          </Text>
          <Text color="muted" align="center">
            Measure once. The estimate, the layout and the quote follow from
            there.
          </Text>
        </View>
      )}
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
                onPress={() => onOpenRoomMenu(room, roomAreas)}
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
              onPress={() => onOpenArea(area.id)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { gap: spacing.xs, padding: spacing.xl },
});
