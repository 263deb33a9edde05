import { useState, type ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { Sheet } from '../../../components/modals/Sheet';
import { MenuRow } from '../../../components/ui/MenuRow';
import { parseRoomName } from '../../../domain/forms/roomForm';
import type { Area, Room } from '../../../domain/types';
import type { SaveStatus } from '../../../hooks/useSave';
import { RoomSizeSheet } from './RoomSizeSheet';

interface RoomMenuViewProps {
  room: Room;
  areas: readonly Area[];
  saveStatus: SaveStatus;
  onAddArea: () => void;
  onResize: (resizedAreas: Area[]) => void;
  onRename: (name: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function RoomMenuView({
  room,
  areas,
  saveStatus,
  onAddArea,
  onResize,
  onRename,
  onDelete,
  onClose,
}: RoomMenuViewProps): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'size' | 'name'>('menu');
  if (sheet === 'size') {
    return (
      <RoomSizeSheet
        areas={areas}
        saveStatus={saveStatus}
        onSave={onResize}
        onClose={onClose}
      />
    );
  }
  if (sheet === 'name') {
    return (
      <FormSheet
        title="Rename room"
        initialValues={{ name: room.name }}
        parse={parseRoomName}
        submitLabel="Save"
        saveStatus={saveStatus}
        onSubmit={({ name }) => onRename(name)}
        onClose={onClose}
        renderFields={form => (
          <TextField label="Name" {...form.getFieldProps('name')} />
        )}
      />
    );
  }
  return (
    <Sheet title={room.name} onClose={onClose}>
      <MenuRow
        variant="action"
        icon="ruler-square"
        label="Change room size"
        onPress={() => setSheet('size')}
      />
      <MenuRow
        variant="action"
        icon="plus"
        label="Add area to this room"
        onPress={onAddArea}
      />
      <MenuRow
        variant="action"
        icon="pencil-outline"
        label="Rename room"
        onPress={() => setSheet('name')}
      />
      <MenuRow
        variant="danger"
        icon="delete-outline"
        label="Delete room"
        onPress={onDelete}
      />
    </Sheet>
  );
}
