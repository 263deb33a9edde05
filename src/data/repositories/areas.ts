import { calculateNetAreaMm2 } from '../../domain/area';
import type { Area } from '../../domain/types';
import type { Transaction } from '../database';
import { deleteRows } from '../links';
import { selectRecord } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { hasRows, whereEquals } from '../sql';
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

export function createAreaRepository(
  context: RepositoryContext,
): AreaRepository {
  const { database, getNow } = context;

  function changeArea(
    id: string,
    applyChange: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return database.write(async transaction => {
      const previous = await selectRecord(
        transaction,
        AREAS,
        whereEquals('id', id),
      );
      await applyChange(transaction);
      const roomId = previous?.roomId;
      if (
        roomId &&
        !(await hasRows(transaction, AREAS.name, whereEquals('roomId', roomId)))
      ) {
        await deleteRows(transaction, 'rooms', whereEquals('id', roomId));
      }
    });
  }

  return {
    get: createRecordRepository(context, AREAS).get,
    listByProject: createListByProject(context, AREAS),
    save: input =>
      changeArea(input.id, transaction =>
        saveInputs(transaction, AREAS, [input], getNow()),
      ),
    remove: id =>
      changeArea(id, transaction =>
        deleteRows(transaction, AREAS.name, whereEquals('id', id)),
      ),
  };
}
