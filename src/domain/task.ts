import { normalizeSearchText } from './searchText';
import type { CalendarDate, Task } from './types';

/** In the order of the work. */
const STANDARD_TASK_TITLES = [
  'Confirm tile and grout color',
  'Check delivery and batch numbers',
  'Protect the site and remove old finishes',
  'Level and prime the surface',
  'Waterproof wet areas',
  'Set out and snap chalk lines',
  'Lay the tile',
  'Grout and clean',
  'Seal edges and movement joints',
  'Walk through with the client',
];

export function listMissingStandardTitles(tasks: readonly Task[]): string[] {
  const titles = new Set(tasks.map(task => normalizeSearchText(task.title)));
  return STANDARD_TASK_TITLES.filter(
    title => !titles.has(normalizeSearchText(title)),
  );
}

export function isTaskOverdue(task: Task, today: CalendarDate): boolean {
  return !task.isDone && task.dueDate !== null && task.dueDate < today;
}

/** "2 of 5 done · 1 overdue". */
export function describeTaskCounts(
  tasks: readonly Task[],
  today: CalendarDate,
): string {
  const doneCount = tasks.filter(task => task.isDone).length;
  const overdueCount = tasks.filter(task => isTaskOverdue(task, today)).length;
  const progress = `${doneCount} of ${tasks.length} done`;
  return overdueCount > 0 ? `${progress} · ${overdueCount} overdue` : progress;
}
