import { describeProjectDeletion, describeSchedule } from '../projectText';

const NO_IMPACT = {
  areaCount: 0,
  layoutCount: 0,
  materialCount: 0,
  taskCount: 0,
  orderCount: 0,
  quoteCount: 0,
  calculationCount: 0,
  inquiryCount: 0,
};

test.each([
  ['2027-02-15', '2028-02-19', '15 Feb – 19 Feb 2028'],
  ['2027-02-15', '2027-02-15', '15 Feb'],
  ['2027-02-15', null, 'From 15 Feb'],
  [null, '2027-02-19', 'By 19 Feb'],
  [null, null, ''],
])('the dates %s and %s read "%s"', (startDate, targetDate, expected) => {
  expect(describeSchedule({ startDate, targetDate }, '2027-01-12')).toBe(
    expected,
  );
});

test('the deletion message lists what is deleted and what stays', () => {
  expect(
    describeProjectDeletion({
      ...NO_IMPACT,
      areaCount: 6,
      taskCount: 1,
      orderCount: 2,
      inquiryCount: 2,
    }),
  ).toBe(
    'Its 6 areas, 1 task and 2 orders will be deleted too. Its 2 inquiries will stay, without a project. This cannot be undone.',
  );
});

test('the deletion message of an empty project lists nothing', () => {
  expect(describeProjectDeletion(NO_IMPACT)).toBe('This cannot be undone.');
});
