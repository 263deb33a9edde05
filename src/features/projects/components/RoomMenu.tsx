import type { ReactElement } from 'react';
import type { Area, Room } from '../../../domain/types';
import { useDeletion } from '../../../hooks/useDeletion';
import { useSave } from '../../../hooks/useSave';
import { RoomMenuView } from './RoomMenu.view';

interface RoomMenuProps {
  room: Room;
  areas: readonly Area[];
  onAddArea: (roomId: string) => void;
  onClose: () => void;
}

export function RoomMenu({
  room,
  areas,
  onAddArea,
  onClose,
}: RoomMenuProps): ReactElement {
  const { status, save } = useSave();
  const deleteRecord = useDeletion();
  return (
    <RoomMenuView
      room={room}
      areas={areas}
      saveStatus={status}
      onClose={onClose}
      onResize={resizedAreas =>
        save(({ rooms }) => rooms.save(room, resizedAreas), onClose)
      }
      onRename={name =>
        save(({ rooms }) => rooms.rename(room.id, name), onClose)
      }
      onAddArea={() => {
        onClose();
        onAddArea(room.id);
      }}
      onDelete={() => {
        onClose();
        void deleteRecord({
          noun: 'room',
          message: `Every area in ${room.name} will be deleted too, with any saved layout. Saved estimates and quotes keep their figures.`,
          write: ({ rooms }) => rooms.remove(room.id),
        });
      }}
    />
  );
}
