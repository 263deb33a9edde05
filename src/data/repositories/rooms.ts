import type { Area, RecordInput, Room } from '../../domain/types';
import { RuleViolationError } from '../errors';
import { deleteRows } from '../links';
import { updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { hasRows, whereEquals } from '../sql';
import { AREAS, deleteEmptyRooms } from './areas';
import {
  createListByProject,
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

export const ROOMS: Table<Room> = {
  name: 'rooms',
  fields: {
    ...RECORD_FIELDS,
    projectId: 'plain',
    name: 'plain',
  },
};

export interface RoomRepository extends ProjectChildRepository<Room> {
  /** Saves `areas` into the room and keeps its other areas. A room must end with at least one. */
  save(
    room: RecordInput<Room>,
    areas?: readonly Omit<RecordInput<Area>, 'projectId' | 'roomId'>[],
  ): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  /** Deletes the room with its areas and their layouts. */
  remove(id: string): Promise<void>;
}

export function createRoomRepository(
  context: RepositoryContext,
): RoomRepository {
  const { database, getNow } = context;
  return {
    get: createRecordRepository(context, ROOMS).get,
    listByProject: createListByProject(context, ROOMS),
    save: (room, areas = []) =>
      database.write(async transaction => {
        const roomAreas = areas.map(area => ({
          ...area,
          projectId: room.projectId,
          roomId: room.id,
        }));
        await saveInputs(transaction, ROOMS, [room], getNow());
        await saveInputs(transaction, AREAS, roomAreas, getNow());
        if (
          !(await hasRows(
            transaction,
            AREAS.name,
            whereEquals('roomId', room.id),
          ))
        ) {
          throw new RuleViolationError(
            'room_empty',
            `room ${room.id} has no areas`,
          );
        }
        await deleteEmptyRooms(transaction, room.projectId);
      }),
    rename: (id, name) =>
      database.write(transaction =>
        updateColumns(transaction, ROOMS.name, id, { name }),
      ),
    remove: id =>
      database.write(async transaction => {
        await deleteRows(transaction, AREAS.name, whereEquals('roomId', id));
        await deleteRows(transaction, ROOMS.name, whereEquals('id', id));
      }),
  };
}
