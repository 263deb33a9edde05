import {
  buildArea,
  buildProject,
  buildService,
  generateTestId,
  RECORD_DATE,
} from '../../../test/records';
import {
  QUOTE_PROJECT,
  REFERENCE_QUOTE,
  WALL_ESTIMATE,
} from '../../../test/referenceQuote';
import { createQuoteFormValues, toQuoteFormValues } from '../forms/quoteForm';
import {
  addEstimate,
  changeIssueDate,
  planProjectPrefill,
  planServicePrefill,
} from '../forms/quotePrefill';

const BLANK = createQuoteFormValues(
  { currencyCode: 'EUR', defaultTaxPct: 0 },
  RECORD_DATE,
);
const ESTIMATED = toQuoteFormValues(REFERENCE_QUOTE, QUOTE_PROJECT);

describe('planProjectPrefill', () => {
  test('fills the area instead of estimates when rates are entered', () => {
    const values = { ...BLANK, laborRateMinor: '30' };
    expect(
      planProjectPrefill(values, QUOTE_PROJECT, generateTestId).changes,
    ).toMatchObject({ areaM2: '33.98', lines: [] });
  });

  test('adds no line when the same project is chosen again', () => {
    expect(
      planProjectPrefill(ESTIMATED, QUOTE_PROJECT, generateTestId).changes
        .lines,
    ).toEqual(ESTIMATED.lines);
  });

  test("keeps a deleted estimate's lines when its project is linked again", () => {
    const values = { ...ESTIMATED, project: null };
    const project = { ...QUOTE_PROJECT, estimates: [] };
    expect(planProjectPrefill(values, project, generateTestId)).toEqual({
      changes: expect.objectContaining({ areaM2: '', lines: values.lines }),
      overwrites: {},
    });
  });

  test("deducts another project's estimate lines from the area while they stay", () => {
    const areas = [buildArea({ lengthMm: 10_000, widthMm: 4000 })];
    const project = { ...buildProject(), areas, estimates: [] };
    expect(
      planProjectPrefill(ESTIMATED, project, generateTestId),
    ).toMatchObject({
      changes: { areaM2: '6.02' },
      overwrites: { areaM2: '40.00' },
    });
  });

  test("removes another project's estimate lines only with consent", () => {
    const project = { ...buildProject(), areas: [], estimates: [] };
    expect(
      planProjectPrefill(ESTIMATED, project, generateTestId).overwrites,
    ).toEqual({ lines: ESTIMATED.lines.slice(-1) });
  });
});

describe('planServicePrefill', () => {
  test("replaces the previous service's rates without consent", () => {
    const previous = buildService();
    const values = { ...BLANK, ...planServicePrefill(BLANK, previous).changes };
    const service = buildService({
      laborRateMinor: 4500,
      materialRateMinor: null,
    });
    expect(planServicePrefill(values, service, previous).changes).toMatchObject(
      { laborRateMinor: '45.00', materialRateMinor: '' },
    );
  });

  test('copies no rate from another currency', () => {
    expect(
      planServicePrefill(BLANK, buildService({ currencyCode: 'JPY' })).changes,
    ).toMatchObject({ serviceName: 'Floor tiling', laborRateMinor: '' });
  });
});

describe('addEstimate', () => {
  test('never lists an estimate twice', () => {
    expect(
      addEstimate(ESTIMATED, WALL_ESTIMATE, [], generateTestId).lines,
    ).toHaveLength(ESTIMATED.lines.length);
  });

  test.each([
    ['10', '10'],
    ['30', '15.90'],
  ])('changes a typed area of %s to %s', (areaM2, expected) => {
    const values = { ...BLANK, project: QUOTE_PROJECT, areaM2 };
    expect(addEstimate(values, WALL_ESTIMATE, [], generateTestId).areaM2).toBe(
      expected,
    );
  });
});

describe('changeIssueDate', () => {
  test('moves a default valid-until date', () => {
    expect(changeIssueDate(BLANK, '2027-01-02').validUntil).toBe('2027-02-01');
  });

  test('keeps a chosen valid-until date', () => {
    expect(
      changeIssueDate({ ...BLANK, validUntil: '2027-01-11' }, '2027-01-02')
        .validUntil,
    ).toBe('2027-01-11');
  });
});
