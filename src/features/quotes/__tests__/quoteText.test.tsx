import { screen } from '@testing-library/react-native';
import { buildQuoteLine } from '../../../../test/records';
import { createPhone } from '../../../../test/renderApp';
import { fillFields, pressButton } from '../../../../test/userActions';
import { addLine, openQuote, openQuoteList } from './quoteActions';

async function shareQuote(phone) {
  await pressButton('Share');
  await pressButton('Share text');
  return phone.shareText.mock.calls[0][0].message;
}

describe.each([
  ['quotation marks', `O'Brien’s "best" tile'); --`],
  ['percent signs', '100% of %s_%20'],
  ['emoji', '👷🏽‍♀️ Bath 🛁'],
  ['right-to-left script', 'حمام 2 אריחים'],
  ['the length limit', '🛁x'.repeat(60)],
])('a client name and a line with %s', (_kind, text) => {
  let phone;

  beforeEach(async () => {
    phone = await createPhone();
    await openQuoteList(phone);
    await pressButton('New quote');
    await fillFields({ 'Client name': text });
    await addLine(text, '380');
    await pressButton('Save');
    await pressButton(/Q-2027-001/);
  });

  test('are displayed as typed', () => {
    expect(screen.getAllByText(text)).toHaveLength(2);
  });

  test('are shared as typed', async () => {
    expect((await shareQuote(phone)).split(text)).toHaveLength(3);
  });
});

test.each([
  [
    'description',
    { lines: [buildQuoteLine({ description: 'פירוק' })] },
    '• \u2068פירוק\u2069: €380.00',
  ],
  [
    'unit',
    { lines: [buildQuoteLine({ quantity: 2, unit: 'متر' })] },
    '2 \u2068متر\u2069 × €380.00 = €760.00',
  ],
  [
    'tax label',
    { taxLabel: 'ضريبة', taxPct: 10 },
    '\u2068ضريبة\u2069 10%: €50.00',
  ],
])(
  'a right-to-left %s is isolated from the figures on its line',
  async (_field, overrides, expected) => {
    const { phone } = await openQuote(overrides);
    expect(await shareQuote(phone)).toContain(expected);
  },
);
