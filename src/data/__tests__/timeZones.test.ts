/** @jest-environment <rootDir>/test/timeZoneEnvironment.js */
import * as records from '../../../test/records';
import {
  addDays,
  formatRelativeDate,
  formatWeekdayDate,
  getMillisecondsUntilMidnight,
  toCalendarDate,
  toLocalNoon,
} from '../../domain/calendarDate';
import { openRepository } from '../repository';
import { openTestRepository, openWithProject } from './openTestRepository';

const HOUR_MS = 3_600_000;

/** Hours ahead of UTC on 1 January 2027. */
const UTC_OFFSETS = {
  'Pacific/Pago_Pago': -11,
  'America/Los_Angeles': -8,
  'America/Havana': -5,
  'America/St_Johns': -3.5,
  'America/Santiago': -3,
  'Europe/Dublin': 0,
  'Asia/Kathmandu': 5.75,
  'Australia/Lord_Howe': 11,
  'Pacific/Auckland': 13,
  'Pacific/Kiritimati': 14,
};

/** Every date from 31 December 2026 to 1 January 2029, which includes a leap day. */
const DATES = Array.from({ length: 733 }, (_, index) =>
  new Date(Date.UTC(2026, 11, 31 + index)).toISOString().slice(0, 10),
);

function getNewYearInstant(timeZone: string) {
  return new Date(Date.UTC(2027, 0, 1) - UTC_OFFSETS[timeZone] * HOUR_MS);
}

function moveToTimeZone(timeZone: string) {
  globalThis.setTimeZone(timeZone);
  expect(new Date(2027, 0, 1)).toEqual(getNewYearInstant(timeZone));
}

describe.each(Object.keys(UTC_OFFSETS))('in %s', timeZone => {
  const newYear = getNewYearInstant(timeZone);
  const endOfOldYear = new Date(newYear.getTime() - 1);

  beforeEach(() => moveToTimeZone(timeZone));

  test('the date changes at local midnight', () => {
    expect([endOfOldYear, newYear].map(toCalendarDate)).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  test('every date survives the conversion for the date picker', () => {
    expect(DATES.map(date => toCalendarDate(toLocalNoon(date)))).toEqual(DATES);
  });

  test.each([1, 30])(
    'adding %d to a date skips and repeats no day',
    dayCount => {
      expect(
        DATES.slice(0, -dayCount).map(date => addDays(date, dayCount)),
      ).toEqual(DATES.slice(dayCount));
    },
  );

  test('the midnight timeout ends exactly when the date changes', () => {
    const dates = DATES.slice(0, -1).map(date => {
      const noon = toLocalNoon(date);
      const midnightMs = noon.getTime() + getMillisecondsUntilMidnight(noon);
      return [midnightMs - 1, midnightMs].map(time =>
        toCalendarDate(new Date(time)),
      );
    });
    expect(dates).toEqual(
      DATES.slice(1).map((date, index) => [DATES[index], date]),
    );
  });

  test('a date is displayed as stored', () => {
    expect(formatWeekdayDate('2027-01-01')).toBe('Fri 1 Jan');
    expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
  });

  test('quote numbers restart at local New Year', async () => {
    const numbers = [];
    let now;
    const { quotes } = await openTestRepository(() => now);
    for (now of [endOfOldYear, endOfOldYear, newYear]) {
      numbers.push(
        await quotes.save(
          records.buildQuote({ issueDate: toCalendarDate(now) }),
        ),
      );
    }
    expect(numbers).toEqual(['Q-2026-001', 'Q-2026-002', 'Q-2027-001']);
  });

  test.each([
    ['sent', endOfOldYear],
    ['expired', newYear],
  ])('a quote valid until 31 December is %s at %p', async (status, now) => {
    const { quotes } = await openTestRepository();
    const quote = records.buildQuote({
      status: 'sent',
      issueDate: '2026-12-01',
      validUntil: '2026-12-31',
    });
    await quotes.save(quote);
    await quotes.expireSentQuotes(toCalendarDate(now));
    expect(await quotes.get(quote.id)).toMatchObject({ status });
  });
});

test.each([
  ['Europe/Dublin', '2027-03-28', 23],
  ['Europe/Dublin', '2027-10-31', 25],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
  ['America/Santiago', '2027-04-03', 25],
  ['America/Havana', '2027-11-07', 25],
])('in %s, %s lasts %d hours', (timeZone, date, hourCount) => {
  moveToTimeZone(timeZone);
  const startOfDay = new Date(`${date}T00:00:00`);
  expect(getMillisecondsUntilMidnight(startOfDay)).toBe(hourCount * HOUR_MS);
});

test.each([
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-03-14'],
])('in %s, %s begins at 01:00', (timeZone, date) => {
  moveToTimeZone(timeZone);
  const evening = new Date(`${addDays(date, -1)}T23:30:00`);
  const startOfDay = new Date(
    evening.getTime() + getMillisecondsUntilMidnight(evening),
  );
  expect([toCalendarDate(startOfDay), startOfDay.getHours()]).toEqual([
    date,
    1,
  ]);
});

test.each([
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ['Europe/Dublin', 'America/Santiago'],
])(
  'dates saved in %s are unchanged by saving again in %s',
  async (firstZone, secondZone) => {
    const [earlier, later] = ['2026-12-31', '2027-09-05'];
    moveToTimeZone(firstZone);
    const { repository, projectId } = await openWithProject();
    const recordsByEntity = Object.entries({
      projects: records.buildProject({ startDate: earlier, targetDate: later }),
      tasks: records.buildTask({ projectId, dueDate: later }),
      orders: records.buildOrder({
        projectId,
        orderDate: earlier,
        expectedDate: later,
      }),
      quotes: records.buildQuote({
        number: 'Q-2026-001',
        issueDate: earlier,
        validUntil: later,
      }),
    });
    for (const [entity, record] of recordsByEntity) {
      await repository[entity].save(record);
    }

    moveToTimeZone(secondZone);
    const reopened = await openRepository({
      connection: repository.connection,
      getNow: () => new Date(records.RECORD_TIMESTAMP),
      generateId: records.generateTestId,
    });

    for (const [entity, record] of recordsByEntity) {
      await reopened[entity].save(await reopened[entity].get(record.id));
      expect(await reopened[entity].get(record.id)).toEqual(record);
    }
  },
);
