import { parseDecimal } from '../decimal';

test.each([
  ['12,5', 1250],
  ['12.5', 1250],
  ['123,00', 12300],
  [' 12 ', 1200],
  ['.5', 50],
  ['5.', 500],
  ['007', 700],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234,50', 123450],
  ['1\u202f234,50', 123450],
  ["1'234.50", 123450],
  ['1 234', 123400],
  ['1,234,567', 123456700],
  ['1,23,456.50', 12345650],
  ['１２．５', 1250],
  ['١٢٫٥', 1250],
  ['۱۲٫۵', 1250],
  ['\u200f12', 1200],
])('parses %j as %i hundredths', (text, scaledValue) => {
  expect(parseDecimal(text, 2)).toEqual({ ok: true, scaledValue });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['1,250', 'too_many_decimals'],
  ['1.000', 'too_many_decimals'],
  ['-5', 'signed'],
  ['+5', 'signed'],
  ['−5', 'signed'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['12²', 'not_a_number'],
  ['4 m', 'not_a_number'],
  ['.', 'not_a_number'],
  ['1 2', 'not_a_number'],
  ['1,2,3', 'not_a_number'],
  ['1,234,56', 'not_a_number'],
  ['1.234.5', 'not_a_number'],
  ['9'.repeat(400), 'too_large'],
])('refuses %j as %s', (text, reason) => {
  expect(parseDecimal(text, 2)).toEqual({ ok: false, reason });
});

test('reads three decimals where the field allows them', () => {
  expect(parseDecimal('1,250', 3)).toEqual({ ok: true, scaledValue: 1250 });
});
