import { addDays } from './calendarDate';
import type { CalendarDate, Quote, QuoteInput } from './types';

const VALIDITY_DAY_COUNT = 30;

export function getDefaultValidUntil(issueDate: CalendarDate): CalendarDate {
  return addDays(issueDate, VALIDITY_DAY_COUNT);
}

/** A draft issued `today`. The repository gives it a number and makes it the user's own. */
export function duplicateQuote(
  { id, number, isSample, createdAt, ...fields }: Quote,
  today: CalendarDate,
  generateId: () => string,
): Omit<QuoteInput, 'id'> {
  return {
    ...fields,
    lines: fields.lines.map(line => ({ ...line, id: generateId() })),
    status: 'draft',
    issueDate: today,
    validUntil: getDefaultValidUntil(today),
  };
}
