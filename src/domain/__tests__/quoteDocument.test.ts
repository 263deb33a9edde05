import fc from 'fast-check';
import {
  buildBusinessProfile,
  buildQuote,
  buildQuoteLine,
} from '../../../test/records';
import { PROJECT, REFERENCE_QUOTE } from '../../../test/referenceQuote';
import { createQuoteDocument } from '../quoteDocument';
import { formatQuoteText } from '../quoteText';

function createDocument(quote, profile = null) {
  return createQuoteDocument({
    quote: buildQuote(quote),
    project: null,
    profile,
  });
}

function parseMinor(text: string) {
  return Number(text.replace('−', '-').replace(/[^\d-]/g, ''));
}

function sumRows(rows) {
  return rows.reduce((sum, row) => sum + parseMinor(row.value), 0);
}

test('formats the reference quote as text', () => {
  const document = createQuoteDocument({
    quote: REFERENCE_QUOTE,
    project: PROJECT,
    profile: buildBusinessProfile(),
  });
  expect(formatQuoteText(document)).toBe(`True Line Tiling
+1 202 555 0100 · office@example.com

QUOTE Q-2027-001
For: Harbour Lettings
Job: Bath and kitchen
Site: 12 Harbour Road
Issued: 12 Jan 2027
Valid until: 11 Feb 2027

• Wall tiling
   18.08 m² × €45.00 = €813.60
• Floor tiling
   15.90 m² × €35.00 = €556.50
• Wall tile 600 × 300
   14 boxes × €36.00 = €504.00
• Floor tile 600 × 600
   13 boxes × €43.20 = €561.60
• Wall grout
   1 bag × €12.00 = €12.00
• Floor grout
   1 bag × €12.00 = €12.00
• Remove old tile: €380.00

Before discount: €2,839.70
Discount 5%: −€141.99
Subtotal: €2,697.71
VAT 20%: €539.54
TOTAL: €3,237.25

Deposit 30%: €971.18
Balance: €2,266.07

Terms
The balance is due on completion.`);
});

test('prints both rates as one item', () => {
  expect(createDocument({ serviceName: 'Floor tiling' }).items).toEqual([
    {
      label: 'Floor tiling',
      calculation: '10.00 m² × €50.00',
      note: 'Labor €30.00 + material €20.00 per m²',
      value: '€500.00',
    },
  ]);
});

test('omits an area that has no rate', () => {
  const quote = {
    laborRateMinor: 0,
    materialRateMinor: 0,
    lines: [buildQuoteLine()],
  };
  expect(createDocument(quote).items).toHaveLength(1);
});

test('prints a full discount as a total of 0.00', () => {
  const lines = [buildQuoteLine({ quantity: 2.25, unitPriceMinor: 6422 })];
  expect(
    createDocument({ areaM2: 0, lines, discountPct: 100 }).summary.total,
  ).toBe('€0.00');
});

test.each([
  [false, ''],
  [true, 'True Line Tiling'],
])(
  'a sample profile on a quote with isSample %s prints "%s"',
  (isSample, expected) => {
    const profile = buildBusinessProfile({ isSample: true });
    expect(createDocument({ isSample }, profile).businessName).toBe(expected);
  },
);

test('the printed rows add up to the printed total', () => {
  const quantity = fc
    .integer({ min: 1, max: 99_999 })
    .map(value => value / 100);
  const percentage = fc.nat(100_000).map(value => value / 1000);
  const line = fc
    .record({ quantity, unitPriceMinor: fc.nat(99_999) })
    .map(buildQuoteLine);
  const quotes = fc.record({
    areaM2: quantity,
    laborRateMinor: fc.nat(9999),
    materialRateMinor: fc.nat(9999),
    lines: fc.array(line),
    discountPct: percentage,
    taxPct: percentage,
  });
  fc.assert(
    fc.property(quotes, quote => {
      const { items, summary } = createDocument(quote);
      const adjustments = summary.steps.filter(row => row.label.endsWith('%'));
      return sumRows([...items, ...adjustments]) === parseMinor(summary.total);
    }),
    { seed: 1 },
  );
});
