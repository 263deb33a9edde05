import { formatShortDate } from './calendarDate';
import { formatCount } from './numberFormat';
import type { CalendarDate, Project, ProjectDeletionImpact } from './types';

/** "15 Feb – 19 Feb", "From 15 Feb", "By 19 Feb", or '' without dates. */
export function describeSchedule(
  { startDate, targetDate }: Pick<Project, 'startDate' | 'targetDate'>,
  today: CalendarDate,
): string {
  const start = startDate && formatShortDate(startDate, today);
  const target = targetDate && formatShortDate(targetDate, today);
  if (start && target) {
    return start === target ? start : `${start} – ${target}`;
  }
  if (start) {
    return `From ${start}`;
  }
  return target ? `By ${target}` : '';
}

/** "2 areas, 1 task and 3 orders", leaving out each count of 0. */
function listCounts(
  counts: [count: number, singular: string, plural?: string][],
): string {
  const phrases = counts
    .filter(([count]) => count > 0)
    .map(entry => formatCount(...entry));
  const last = phrases.pop() ?? '';
  return phrases.length > 0 ? `${phrases.join(', ')} and ${last}` : last;
}

export function describeProjectDeletion(impact: ProjectDeletionImpact): string {
  const deleted = listCounts([
    [impact.areaCount, 'area'],
    [impact.layoutCount, 'layout'],
    [impact.materialCount, 'material'],
    [impact.taskCount, 'task'],
    [impact.orderCount, 'order'],
  ]);
  const kept = listCounts([
    [impact.quoteCount, 'quote'],
    [impact.calculationCount, 'estimate'],
    [impact.inquiryCount, 'inquiry', 'inquiries'],
  ]);
  return [
    deleted && `Its ${deleted} will be deleted too.`,
    kept && `Its ${kept} will stay, without a project.`,
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}
