import { useState, type ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { Sheet } from '../../../components/modals/Sheet';
import { MenuRow } from '../../../components/ui/MenuRow';
import { parseRoomName } from '../../../domain/forms/roomForm';
import type { Room } from '../../../domain/types';
import type { SaveStatus } from '../../../hooks/useSave';

interface RoomMenuViewProps {
  room: Room;
  renameStatus: SaveStatus;
  onAddArea: () => void;
  onRename: (name: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function RoomMenuView({
  room,
  renameStatus,
  onAddArea,
  onRename,
  onDelete,
  onClose,
}: RoomMenuViewProps): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) {
    return (
      <FormSheet
        title="Rename room"
        initialValues={{ name: room.name }}
        parse={parseRoomName}
        submitLabel="Save"
        saveStatus={renameStatus}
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
        icon="plus"
        label="Add area to this room"
        onPress={onAddArea}
      />
      <MenuRow
        variant="action"
        icon="pencil-outline"
        label="Rename room"
        onPress={() => setIsRenaming(true)}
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
