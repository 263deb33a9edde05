import {
  formatArea,
  formatMetres,
  formatMoney,
  formatMoneyInput,
  formatPrice,
} from '../numberFormat';

test.each([
  [55000, 'EUR', '€550.00'],
  [8, 'JPY', '¥8'],
  [1250, 'KWD', 'KWD\u00a01.250'],
  [-5000, 'USD', '−$50.00'],
  [0, 'GBP', '£0.00'],
  [Number.MAX_SAFE_INTEGER, 'EUR', '€90,071,992,547,409.91'],
])(
  'formats %i minor units of %s as %s',
  (amountMinor, currencyCode, expected) => {
    expect(formatMoney(amountMinor, currencyCode)).toBe(expected);
  },
);

test('a missing price is not shown as zero', () => {
  expect(formatPrice(null, 'EUR')).toBe('No price entered');
});

test('a money field has no grouping', () => {
  expect(formatMoneyInput(125000, 'JPY')).toBe('125000');
});

test('an area rounds half away from zero', () => {
  expect(formatArea(1_005_000)).toBe('1.01 m²');
});

test.each([
  [2400, '2.40'],
  [2405, '2.405'],
])('formats %i mm as %s metres', (lengthMm, expected) => {
  expect(formatMetres(lengthMm)).toBe(expected);
});
