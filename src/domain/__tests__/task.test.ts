import { buildTask, RECORD_DATE } from '../../../test/records';
import { parseTaskForm, toTaskFormValues } from '../forms/taskForm';
import { isTaskOverdue, listMissingStandardTitles } from '../task';

test.each([
  ['2027-01-11', false, true],
  ['2027-01-11', true, false],
  [RECORD_DATE, false, false],
  [null, false, false],
])(
  'dueDate %s with isDone %s gives overdue %s',
  (dueDate, isDone, expected) => {
    expect(isTaskOverdue(buildTask({ dueDate, isDone }), RECORD_DATE)).toBe(
      expected,
    );
  },
);

test('a standard title matches an existing task regardless of case and spacing', () => {
  expect(
    listMissingStandardTitles([buildTask({ title: 'lay  the TILE' })]),
  ).toEqual(
    listMissingStandardTitles([]).filter(title => title !== 'Lay the tile'),
  );
});

test('the task form requires only a title', () => {
  expect(parseTaskForm(toTaskFormValues(undefined)).errors).toEqual({
    title: 'Enter a task title',
  });
});
