import { buildArea, buildCutout } from '../../../test/records';
import { describeArea, getDefaultName } from '../areaText';

test.each([
  [{}, '4.00 × 3.00 m'],
  [{ cutouts: [buildCutout()] }, '4.00 × 3.00 m · door 1.60 m²'],
  [
    { cutouts: [buildCutout()], deductionMm2: 1_000_000 },
    '4.00 × 3.00 m · less 2.60 m²',
  ],
])('area %# reads as its size and deductions', (fields, expected) => {
  expect(describeArea(buildArea(fields))).toBe(expected);
});

test('a default name takes the lowest free number', () => {
  expect(
    getDefaultName('Room', [
      { name: 'Room 1' },
      { name: 'Hall' },
      { name: 'Room 3' },
    ]),
  ).toBe('Room 2');
});
