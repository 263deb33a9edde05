import { calculateNetAreaMm2 } from '../../domain/area';
import type { Area } from '../../domain/types';
import type { Transaction } from '../database';
import { deleteRows } from '../links';
import { selectRecord } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { whereEquals } from '../sql';
import {
  createListByProject,
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

export const AREAS: Table<Area> = {
  name: 'areas',
  fields: {
    ...RECORD_FIELDS,
    projectId: 'plain',
    roomId: 'plain',
    name: 'plain',
    surface: 'plain',
    lengthMm: 'plain',
    widthMm: 'plain',
    deductionMm2: 'plain',
    cutouts: 'json',
  },
  deriveColumns: area => ({ netAreaMm2: calculateNetAreaMm2(area) }),
};

/** A room is deleted when its last area is removed or moved out. */
export type AreaRepository = ProjectChildRepository<Area>;

export function deleteEmptyRooms(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  return transaction.execute(
    'DELETE FROM rooms WHERE projectId = ? AND NOT EXISTS (SELECT 1 FROM areas WHERE roomId = rooms.id)',
    [projectId],
  );
}

export function createAreaRepository(
  context: RepositoryContext,
): AreaRepository {
  const { database, getNow } = context;
  return {
    get: createRecordRepository(context, AREAS).get,
    listByProject: createListByProject(context, AREAS),
    save: input =>
      database.write(async transaction => {
        await saveInputs(transaction, AREAS, [input], getNow());
        await deleteEmptyRooms(transaction, input.projectId);
      }),
    remove: id =>
      database.write(async transaction => {
        const area = await selectRecord(
          transaction,
          AREAS,
          whereEquals('id', id),
        );
        if (area) {
          await deleteRows(transaction, AREAS.name, whereEquals('id', id));
          await deleteEmptyRooms(transaction, area.projectId);
        }
      }),
  };
}
