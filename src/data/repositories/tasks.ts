import type {
  CalendarDate,
  RecordInput,
  Task,
  WithProjectName,
} from '../../domain/types';
import type { Reader } from '../database';
import { selectPage, type Page, type PageRequest } from '../paging';
import { updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import type { SqlFragment } from '../sql';
import {
  addProjectName,
  createListByProject,
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

export const TASKS: Table<Task> = {
  name: 'tasks',
  fields: {
    ...RECORD_FIELDS,
    projectId: 'plain',
    title: 'plain',
    dueDate: 'plain',
    isDone: 'boolean',
  },
};

export interface TaskRepository extends ProjectChildRepository<Task> {
  /** Not done and due on or before `today`, across projects, earliest first. */
  listDue(
    request: { today: CalendarDate } & PageRequest,
  ): Promise<Page<WithProjectName<Task>>>;
  saveMany(inputs: readonly RecordInput<Task>[]): Promise<void>;
  setDone(id: string, isDone: boolean): Promise<void>;
}

export function whereTaskDue(today: CalendarDate): SqlFragment {
  return { sql: 'isDone = 0 AND dueDate <= ?', parameters: [today] };
}

export function selectDueTasks(
  reader: Reader,
  request: { today: CalendarDate } & PageRequest,
): Promise<Page<WithProjectName<Task>>> {
  return selectPage(
    reader,
    addProjectName(TASKS),
    whereTaskDue(request.today),
    request,
    'dueDate',
  );
}

export function createTaskRepository(
  context: RepositoryContext,
): TaskRepository {
  const { database, getNow } = context;
  return {
    ...createRecordRepository(context, TASKS),
    listByProject: createListByProject(context, TASKS),
    listDue: request =>
      database.read(reader => selectDueTasks(reader, request)),
    saveMany: inputs =>
      database.write(transaction =>
        saveInputs(transaction, TASKS, inputs, getNow()),
      ),
    setDone: (id, isDone) =>
      database.write(transaction =>
        updateColumns(transaction, TASKS.name, id, { isDone: Number(isDone) }),
      ),
  };
}
