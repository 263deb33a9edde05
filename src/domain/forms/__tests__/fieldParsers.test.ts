import {
  createLengthParser,
  createMoneyParser,
  parseWastePct,
} from '../numberParsers';
import { parseFields } from '../parseFields';
import { createNameParser, parseShortText } from '../textParsers';

const parseLength = createLengthParser('a length');
const parsePrice = createMoneyParser('a price', 'EUR');

test.each([
  [parseLength, '', 'Enter a length'],
  [parseLength, '0', 'Enter a length above 0, up to 100 m'],
  [parseLength, '100.001', 'Enter a length above 0, up to 100 m'],
  [parseLength, '-4', 'Enter a length without a plus or minus sign'],
  [parseLength, '4m', 'Enter a length as a number, without letters or symbols'],
  [parseWastePct, '60', 'Enter a waste allowance from 0 to 50%'],
  [
    parsePrice,
    '1,250',
    'Enter a price with at most 2 decimals and no thousands separator',
  ],
  [parsePrice, '10000000', 'Enter a price up to €9,999,999.99'],
  [
    createMoneyParser('a price', 'JPY'),
    '8.5',
    'Enter a price with no decimals and no thousands separator',
  ],
])('case %#: the message names the cause', (parse, text, message) => {
  expect(parse(text)).toEqual({ ok: false, message });
});

test('a limit itself is accepted', () => {
  expect(parsePrice('9,999,999.99')).toEqual({ ok: true, value: 999_999_999 });
});

test('an emoji counts as one character', () => {
  expect(parseShortText('😀'.repeat(120)).ok).toBe(true);
});

test('parseFields reports every invalid field', () => {
  const result = parseFields(
    { name: ' ', length: '' },
    { name: createNameParser('a name'), length: parseLength },
  );
  expect(result).toEqual({
    ok: false,
    errors: { name: 'Enter a name', length: 'Enter a length' },
  });
});
