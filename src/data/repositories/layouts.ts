import type { RecordInput, SavedLayout } from '../../domain/types';
import type { Reader } from '../database';
import { deleteRows } from '../links';
import { selectRecord, selectRecords } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { whereEquals, whereLinkedTo } from '../sql';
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
  /** Overwrites the area's layout if it has one, keeping that layout's id. */
  save(input: RecordInput<SavedLayout>): Promise<void>;
  getByArea(areaId: string): Promise<SavedLayout | null>;
  removeByArea(areaId: string): Promise<void>;
}

function selectAreaLayout(
  reader: Reader,
  areaId: string,
): Promise<SavedLayout | null> {
  return selectRecord(reader, LAYOUTS, whereEquals('areaId', areaId));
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
      database.read(reader => selectAreaLayout(reader, areaId)),
    save: input =>
      database.write(async transaction => {
        const existing = await selectAreaLayout(transaction, input.areaId);
        const layout = { ...input, id: existing?.id ?? input.id };
        await saveInputs(transaction, LAYOUTS, [layout], getNow());
      }),
    removeByArea: areaId =>
      database.write(transaction =>
        deleteRows(transaction, LAYOUTS.name, whereEquals('areaId', areaId)),
      ),
  };
}
