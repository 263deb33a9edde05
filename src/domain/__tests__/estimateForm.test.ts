import {
  buildCalculation,
  buildEstimateInput,
  buildProject,
} from '../../../test/records';
import { parseEstimateForm } from '../forms/estimateForm';
import {
  createEstimateFormValues,
  toEstimateFormValues,
} from '../forms/estimateFormValues';
import {
  applyCommonSize,
  describeCopiedValues,
} from '../forms/estimateTileFields';
import { COMMON_TILE_SIZES } from '../tileSizes';

const SETTINGS = { currencyCode: 'EUR', defaultWastePct: 12 };
const ADHESIVE = { kgPerM2: 4, bagKg: 20, bagPriceMinor: 1800 };
const [WALL_SIZE, FLOOR_SIZE] = COMMON_TILE_SIZES;

function buildEntry(inputs = {}, currencyCode = 'EUR') {
  return buildCalculation({ inputs: buildEstimateInput(inputs), currencyCode });
}

function buildValues(changes = {}, inputs = {}) {
  return {
    ...toEstimateFormValues(SETTINGS, null, buildEntry(inputs)),
    ...changes,
  };
}

describe('parseEstimateForm', () => {
  test('restores the inputs of a history entry', () => {
    const inputs = {
      tileName: 'Slate',
      adhesive: ADHESIVE,
      areas: [{ lengthM: 2.405, widthM: 3, deductionM2: 1.125 }],
    };
    expect(parseEstimateForm(buildValues({}, inputs))).toEqual({
      ok: true,
      value: buildEstimateInput(inputs),
    });
  });

  test.each([
    ['length', '0'],
    ['width', '100.001'],
    ['deduction', '12'],
    ['tileLengthMm', '9.9'],
    ['tileWidthMm', '2001'],
    ['jointWidthMm', '0.4'],
    ['jointWidthMm', '20.1'],
    ['jointDepthMm', '0.9'],
    ['jointDepthMm', '51'],
    ['wastePct', '50.001'],
    ['boxCoverageM2', '0'],
    ['boxPriceMinor', '1,250'],
    ['groutBagKg', '0'],
    ['laborRateMinor', '10000000'],
    ['dailyOutputM2', '0'],
    ['tileName', 'x'.repeat(121)],
  ])('refuses %s of %s', (name, text) => {
    expect(parseEstimateForm(buildValues({ [name]: text })).errors).toEqual({
      [name]: expect.any(String),
    });
  });

  test('refuses a deduction that equals the area', () => {
    const values = buildValues({
      length: '1.1',
      width: '1.1',
      deduction: '1.21',
    });
    expect(parseEstimateForm(values).errors).toHaveProperty('deduction');
  });

  test('reads a blank price as not entered', () => {
    expect(
      parseEstimateForm(buildValues({ boxPriceMinor: ' ' })).value
        .boxPriceMinor,
    ).toBeNull();
  });

  test('asks for an area when none of a project is selected', () => {
    const values = buildValues({
      areaSource: 'project',
      project: buildProject(),
    });
    expect(parseEstimateForm(values, []).errors).toEqual({
      areaIds: 'Tick at least one area',
    });
  });

  test('omits adhesive that is shown but blank', () => {
    expect(
      parseEstimateForm(buildValues({ hasAdhesive: true })).value.adhesive,
    ).toBeUndefined();
  });

  test('omits adhesive that is filled in but hidden', () => {
    const values = buildValues({ hasAdhesive: false }, { adhesive: ADHESIVE });
    expect(parseEstimateForm(values).value.adhesive).toBeUndefined();
  });

  test('asks for the adhesive use when only its price is entered', () => {
    const values = buildValues({
      hasAdhesive: true,
      adhesiveBagPriceMinor: '18',
    });
    expect(parseEstimateForm(values).errors).toEqual({
      adhesiveKgPerM2: 'Enter the adhesive use',
    });
  });

  test('refuses a box count beyond the quantity limit', () => {
    const values = buildValues({
      length: '100',
      width: '100',
      boxCoverageM2: '0.001',
    });
    expect(parseEstimateForm(values).errors.boxCoverageM2).toMatch(
      '1,000,000 boxes',
    );
  });

  test('refuses a cost beyond the safe integer range', () => {
    const values = buildValues({
      length: '100',
      width: '100',
      boxCoverageM2: '0.001',
      boxPriceMinor: '9999999',
    });
    expect(parseEstimateForm(values).errors.boxPriceMinor).toMatch('too large');
  });
});

describe('the initial values', () => {
  test('take the waste from the settings', () => {
    expect(
      createEstimateFormValues(SETTINGS, null, buildEntry()).wastePct,
    ).toBe('12');
  });

  test('reuse the last rates', () => {
    expect(
      createEstimateFormValues(
        SETTINGS,
        null,
        buildEntry({ dailyOutputM2: 6 }),
      ),
    ).toMatchObject({
      groutBagPriceMinor: '12.00',
      laborRateMinor: '35.00',
      dailyOutputM2: '6',
    });
  });

  test('do not reuse the last tile', () => {
    expect(
      createEstimateFormValues(
        SETTINGS,
        null,
        buildEntry({ tileName: 'Slate' }),
      ),
    ).toMatchObject({
      tileName: '',
      boxPriceMinor: '',
    });
  });

  test('omit the prices of an entry in another currency', () => {
    expect(
      toEstimateFormValues(
        SETTINGS,
        null,
        buildEntry({ adhesive: ADHESIVE }, 'JPY'),
      ),
    ).toMatchObject({
      boxPriceMinor: '',
      groutBagPriceMinor: '',
      adhesiveBagPriceMinor: '',
      laborRateMinor: '',
    });
  });
});

describe('changing the tile', () => {
  test('to another common size clears the price and name', () => {
    expect(
      applyCommonSize(buildValues({ tileName: 'Slate' }), FLOOR_SIZE),
    ).toMatchObject({
      tileWidthMm: '600',
      boxPriceMinor: '',
      tileName: '',
    });
  });

  test('to the same size keeps the box', () => {
    expect(
      applyCommonSize(buildValues({ boxCoverageM2: '1.08' }), WALL_SIZE),
    ).toMatchObject({
      boxCoverageM2: '1.08',
      boxPriceMinor: '36.00',
    });
  });

  test('keeps a price that was typed before the first size', () => {
    const values = {
      ...createEstimateFormValues(SETTINGS, null, null),
      boxPriceMinor: '20',
    };
    expect(applyCommonSize(values, FLOOR_SIZE).boxPriceMinor).toBe('20');
  });

  test('by typing warns about the copied price and name', () => {
    expect(
      describeCopiedValues(
        buildValues({ tileWidthMm: '600' }, { tileName: 'Slate' }),
      ),
    ).toBe('Check the box price and name: copied from the 600 × 300 tile.');
  });

  test('does not warn once the price is replaced', () => {
    expect(
      describeCopiedValues(
        buildValues({ tileWidthMm: '600', boxPriceMinor: '40' }),
      ),
    ).toBeNull();
  });
});
