import type { CalendarDate, Timestamp } from './types';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function toCalendarDate(instant: Date): CalendarDate {
  return [
    padNumber(instant.getFullYear(), 4),
    padNumber(instant.getMonth() + 1, 2),
    padNumber(instant.getDate(), 2),
  ].join('-');
}

/** The local day on which `timestamp` falls. */
export function getTimestampDate(timestamp: Timestamp): CalendarDate {
  return toCalendarDate(new Date(timestamp));
}

/** Noon, because a daylight saving change can skip midnight. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(
    getYear(date),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    12,
  );
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const noon = toLocalNoon(date);
  noon.setDate(noon.getDate() + dayCount);
  return toCalendarDate(noon);
}

export function getMillisecondsUntilMidnight(now: Date): number {
  const midnight = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + 1,
  );
  return midnight.getTime() - now.getTime();
}

function formatDayAndMonth(date: CalendarDate): string {
  const noon = toLocalNoon(date);
  return `${noon.getDate()} ${MONTH_NAMES[noon.getMonth()]}`;
}

/** "11 Feb 2027". */
export function formatDate(date: CalendarDate): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}

/** "11 Feb", with the year when it is not the year of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return getYear(date) === getYear(today)
    ? formatDayAndMonth(date)
    : formatDate(date);
}

/** "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const labels = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  return labels[date] ?? formatShortDate(date, today);
}

/** "Tue 12 Jan". */
export function formatWeekdayDate(date: CalendarDate): string {
  return `${WEEKDAY_NAMES[toLocalNoon(date).getDay()]} ${formatDayAndMonth(date)}`;
}
