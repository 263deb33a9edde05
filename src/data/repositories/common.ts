import type {
  RecordInput,
  StoredRecord,
  WithProjectName,
} from '../../domain/types';
import type { Database, Transaction } from '../database';
import { deleteRows } from '../links';
import { saveRecords, selectRecord, selectRecords } from '../records';
import type { Table } from '../rowMapper';
import { whereEquals } from '../sql';

export interface RepositoryContext {
  database: Database;
  getNow(): Date;
  generateId(): string;
}

export interface RecordRepository<Stored extends StoredRecord> {
  get(id: string): Promise<Stored | null>;
  /** Inserts or updates by id, so a retry saves once. */
  save(input: RecordInput<Stored>): Promise<void>;
  /** Does nothing when the record is already gone. */
  remove(id: string): Promise<void>;
}

export interface ProjectChildRepository<
  Stored extends StoredRecord,
  Listed = Stored,
> extends RecordRepository<Stored> {
  /** In creation order. */
  listByProject(projectId: string): Promise<Listed[]>;
}

/** Saves the inputs as the user's records. A table ignores timestamps that it has no field for. */
export function saveInputs<Stored extends StoredRecord>(
  transaction: Transaction,
  table: Table<Stored>,
  inputs: readonly RecordInput<Stored>[],
  now: Date,
): Promise<void> {
  const timestamp = now.toISOString();
  const records: StoredRecord[] = inputs.map(input => ({
    ...input,
    isSample: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  return saveRecords(transaction, table, records as Stored[]);
}

export function createRecordRepository<Stored extends StoredRecord>(
  { database, getNow }: RepositoryContext,
  table: Table<Stored>,
): RecordRepository<Stored> {
  return {
    get: id =>
      database.read(reader =>
        selectRecord(reader, table, whereEquals('id', id)),
      ),
    save: input =>
      database.write(transaction =>
        saveInputs(transaction, table, [input], getNow()),
      ),
    remove: id =>
      database.write(transaction =>
        deleteRows(transaction, table.name, whereEquals('id', id)),
      ),
  };
}

export function createListByProject<Listed>(
  { database }: RepositoryContext,
  table: Table<Listed>,
): (projectId: string) => Promise<Listed[]> {
  return projectId =>
    database.read(reader =>
      selectRecords(reader, table, whereEquals('projectId', projectId)),
    );
}

/** Adds `projectName` to what a table reads. It is '' for a record with no project. */
export function addProjectName<Stored>(
  table: Table<Stored>,
): Table<WithProjectName<Stored>> {
  return {
    name: table.name,
    fields: { ...table.fields, projectName: 'plain' },
    expressions: {
      projectName: `COALESCE((SELECT displayName FROM projects WHERE projects.id = ${table.name}.projectId), '')`,
    },
  } as Table<WithProjectName<Stored>>;
}
