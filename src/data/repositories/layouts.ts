import type { Area, RecordInput, SavedLayout } from '../../domain/types';
import { deleteRows } from '../links';
import { selectRecord, selectRecords } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { whereEquals, whereLinkedTo } from '../sql';
import { AREAS } from './areas';
import {
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

export const LAYOUTS: Table<SavedLayout> = {
  name: 'layouts',
  fields: {
    ...RECORD_FIELDS,
    areaId: 'plain',
    tileLengthMm: 'plain',
    tileWidthMm: 'plain',
    jointWidthMm: 'plain',
    perimeterGapMm: 'plain',
    kerfMm: 'plain',
    pattern: 'plain',
    rowDirection: 'plain',
    originMode: 'plain',
    originXMm: 'plain',
    originYMm: 'plain',
  },
};

export interface LayoutRepository extends ProjectChildRepository<SavedLayout> {
  /** Replaces a layout of the same area that has another id. `newArea` is saved in the same transaction. */
  save(
    input: RecordInput<SavedLayout>,
    newArea?: RecordInput<Area>,
  ): Promise<void>;
  getByArea(areaId: string): Promise<SavedLayout | null>;
  removeByArea(areaId: string): Promise<void>;
}

export function createLayoutRepository(
  context: RepositoryContext,
): LayoutRepository {
  const { database, getNow } = context;
  return {
    ...createRecordRepository(context, LAYOUTS),
    listByProject: projectId =>
      database.read(reader =>
        selectRecords(
          reader,
          LAYOUTS,
          whereLinkedTo('areaId', 'areas', whereEquals('projectId', projectId)),
        ),
      ),
    getByArea: areaId =>
      database.read(reader =>
        selectRecord(reader, LAYOUTS, whereEquals('areaId', areaId)),
      ),
    save: (input, newArea) =>
      database.write(async transaction => {
        if (newArea) {
          await saveInputs(transaction, AREAS, [newArea], getNow());
        }
        await deleteRows(transaction, LAYOUTS.name, {
          sql: 'areaId = ? AND id <> ?',
          parameters: [input.areaId, input.id],
        });
        await saveInputs(transaction, LAYOUTS, [input], getNow());
      }),
    removeByArea: areaId =>
      database.write(transaction =>
        deleteRows(transaction, LAYOUTS.name, whereEquals('areaId', areaId)),
      ),
  };
}
