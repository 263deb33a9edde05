import { getCurrencyForLocale, getMinorUnitDigits } from '../currency';

test.each([
  ['en-GB', 'GBP'],
  ['de-DE', 'EUR'],
  ['de-CH', 'CHF'],
  ['en_AU', 'AUD'],
  ['zh-Hant-TW', 'TWD'],
  ['fr-SN', 'XOF'],
  ['ja-JP-u-ca-japanese', 'JPY'],
  ['es-EC', 'USD'],
  ['en', 'USD'],
])('the locale %s presets %s', (locale, expected) => {
  expect(getCurrencyForLocale(locale)).toBe(expected);
});

test.each([
  ['JPY', 0],
  ['EUR', 2],
  ['HUF', 2],
  ['KWD', 3],
])('%s has %i minor-unit digits', (currencyCode, expected) => {
  expect(getMinorUnitDigits(currencyCode)).toBe(expected);
});
