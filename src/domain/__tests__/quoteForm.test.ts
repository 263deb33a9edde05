import { buildQuote, buildQuoteLine } from '../../../test/records';
import { QUOTE_PROJECT, REFERENCE_QUOTE } from '../../../test/referenceQuote';
import { parseQuoteForm, toQuoteFormValues } from '../forms/quoteForm';
import {
  parseQuoteLineForm,
  toQuoteLineFormValues,
} from '../forms/quoteLineForm';

function parseChanges(changes, quote = buildQuote()) {
  return parseQuoteForm({
    ...toQuoteFormValues(quote, QUOTE_PROJECT),
    ...changes,
  });
}

function parseLine(changes) {
  return parseQuoteLineForm({
    ...toQuoteLineFormValues(buildQuoteLine(), 'EUR'),
    ...changes,
  });
}

describe('parseQuoteForm', () => {
  test('returns the fields of an unchanged quote', () => {
    const quote = buildQuote({
      projectId: QUOTE_PROJECT.id,
      lines: [buildQuoteLine()],
      discountPct: 2.125,
    });
    const { id, number, isSample, createdAt, ...fields } = quote;
    expect(parseChanges({}, quote)).toEqual({ ok: true, value: fields });
  });

  test('refuses an area without a rate beside a line', () => {
    const changes = {
      laborRateMinor: '',
      materialRateMinor: '',
      lines: [buildQuoteLine()],
    };
    expect(parseChanges(changes).errors).toEqual({
      laborRateMinor: 'Enter a rate, or clear the area',
    });
  });

  test('accepts a saved area that exceeds the current measurements', () => {
    expect(parseChanges({}, { ...REFERENCE_QUOTE, areaM2: 4 }).ok).toBe(true);
  });

  test('refuses a saved area once an added estimate covers it', () => {
    const quote = { ...REFERENCE_QUOTE, areaM2: 4, lines: [] };
    expect(
      parseChanges({ lines: REFERENCE_QUOTE.lines }, quote).errors,
    ).toHaveProperty('areaM2');
  });

  test('replaces a blank tax label with the default', () => {
    expect(parseChanges({ taxLabel: ' ' }).value.taxLabel).toBe('Tax');
  });

  const hugeLine = buildQuoteLine({
    quantity: 1_000_000,
    unitPriceMinor: 999_999_999,
  });
  const credit = buildQuoteLine({ unitPriceMinor: -50_001 });

  test.each([
    ['a blank client', { clientName: ' ' }, 'clientName'],
    ['no area and no line', { areaM2: '0' }, 'areaM2'],
    [
      'no rate and no line',
      { laborRateMinor: '', materialRateMinor: '' },
      'laborRateMinor',
    ],
    ['tax above 100%', { taxPct: '100.1' }, 'taxPct'],
    [
      'validity before the issue date',
      { validUntil: '2027-01-11' },
      'validUntil',
    ],
    ['a negative subtotal', { lines: [credit] }, 'lines'],
    [
      'a negative sum under a full discount',
      { lines: [credit], discountPct: '100' },
      'lines',
    ],
    [
      'a total beyond the safe range',
      { lines: Array(10).fill(hugeLine) },
      'lines',
    ],
    ['201 lines', { lines: Array(201).fill(buildQuoteLine()) }, 'lines'],
    [
      'an area that estimates already bill',
      { lines: REFERENCE_QUOTE.lines },
      'areaM2',
    ],
  ])('rejects %s', (_title, changes, fieldName) => {
    expect(Object.keys(parseChanges(changes).errors)).toEqual([fieldName]);
  });

  test('accepts a locked area that exceeds the unbilled area', () => {
    const quote = buildQuote({
      status: 'accepted',
      lines: REFERENCE_QUOTE.lines,
    });
    expect(parseChanges({}, quote).ok).toBe(true);
  });
});

describe('parseQuoteLineForm', () => {
  test.each([
    ['50', -5000],
    ['0', 0],
  ])('parses a credit of %s as %i', (priceMinor, expected) => {
    expect(parseLine({ kind: 'credit', priceMinor }).value.unitPriceMinor).toBe(
      expected,
    );
  });

  test('keeps the sign of an unchanged credit', () => {
    const line = buildQuoteLine({ unitPriceMinor: -5000 });
    expect(
      parseLine(toQuoteLineFormValues(line, 'EUR')).value.unitPriceMinor,
    ).toBe(-5000);
  });

  test('rejects a quantity of 0', () => {
    expect(parseLine({ quantity: '0' }).errors).toHaveProperty('quantity');
  });
});
