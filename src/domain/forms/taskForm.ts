import type { CalendarDate, Task } from '../types';
import { parseFields, type FormResult } from './parseFields';
import { createNameParser } from './textParsers';

export type TaskFormValues = Pick<Task, 'title' | 'dueDate' | 'isDone'>;

export function toTaskFormValues(
  task: Task | undefined,
  defaultDueDate: CalendarDate | null = null,
): TaskFormValues {
  return {
    title: task?.title ?? '',
    dueDate: task ? task.dueDate : defaultDueDate,
    isDone: task?.isDone ?? false,
  };
}

export function parseTaskForm(
  values: TaskFormValues,
): FormResult<TaskFormValues, TaskFormValues> {
  return parseFields(values, { title: createNameParser('a task title') });
}
