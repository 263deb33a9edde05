import {
  buildMaterial,
  buildMaterialSummary,
  buildOrder,
} from '../../../test/records';
import {
  changeMaterialType,
  parseMaterialForm,
  toMaterialFormValues,
} from '../forms/materialForm';
import {
  calculateShortfall,
  calculateSupply,
  describeMaterialCosts,
} from '../material';
import { formatQuantity } from '../materialUnit';

test.each([
  [10, 4, 6],
  [0.3, 0.1, 0.2],
  [10, 12, 0],
])(
  '%d needed and %d ordered is a shortfall of %d',
  (quantityNeeded, quantityOrdered, expected) => {
    expect(
      calculateShortfall(
        buildMaterialSummary({ quantityNeeded, quantityOrdered }),
      ),
    ).toBe(expected);
  },
);

test.each([
  [1, 'box', '1 box'],
  [2, 'box', '2 boxes'],
  [2.5, 'kg', '2.5 kg'],
  [2, 'constructor', '2 constructor'],
  [1200, '', '1,200'],
])('formatQuantity(%d, %j) is %j', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});

describe('calculateSupply', () => {
  const material = buildMaterialSummary();

  test('separates planned from placed quantities', () => {
    const orders = [
      ['planned', 4],
      ['ordered', 0.1],
      ['delivered', 0.2],
      ['cancelled', 9],
    ].map(([status, quantity]) =>
      buildOrder({ materialId: material.id, status, quantity }),
    );
    expect(calculateSupply(material, orders)).toMatchObject({
      quantityPlanned: 4,
      quantityPlaced: 0.3,
    });
  });

  test("ignores another material's orders", () => {
    expect(
      calculateSupply(material, [buildOrder({ materialId: 'other' })])
        .quantityPlanned,
    ).toBe(0);
  });
});

describe('describeMaterialCosts', () => {
  test('sums each currency separately', () => {
    const materials = [
      buildMaterial(),
      buildMaterial({ currencyCode: 'JPY' }),
      buildMaterial(),
    ];
    expect(describeMaterialCosts(materials)).toBe('Cost €720.00 + ¥36,000');
  });

  test('counts the materials without a price', () => {
    const materials = [
      buildMaterial(),
      buildMaterial({ unitPriceMinor: null }),
    ];
    expect(describeMaterialCosts(materials)).toBe(
      'Cost €360.00 · 1 without a price',
    );
  });

  test('does not show missing prices as a cost of 0', () => {
    expect(
      describeMaterialCosts([buildMaterial({ unitPriceMinor: null })]),
    ).toBe('No prices entered');
  });

  test('shows no sum beyond the safe integer range', () => {
    const material = buildMaterial({
      quantityNeeded: 1_000_000,
      unitPriceMinor: 999_999_999,
    });
    expect(describeMaterialCosts(Array(10).fill(material))).toBe(
      'Cost too large to add up',
    );
  });
});

describe('the material form', () => {
  const values = toMaterialFormValues(undefined, 'EUR');

  test('round-trips a material in its own currency', () => {
    const material = buildMaterial({
      quantityNeeded: 1234.5,
      currencyCode: 'JPY',
      sourceCalculationId: 'estimate',
    });
    const { id, isSample, projectId, ...value } = material;
    expect(parseMaterialForm(toMaterialFormValues(material, 'EUR'))).toEqual({
      ok: true,
      value,
    });
  });

  test('requires only a name and a quantity', () => {
    expect(parseMaterialForm({ ...values, unit: '' }).errors).toEqual({
      name: 'Enter a material name',
      quantityNeeded: 'Enter a quantity',
    });
  });

  test('changes the default unit with the type', () => {
    expect(changeMaterialType(values, 'grout').unit).toBe('bag');
  });

  test('keeps a typed unit when the type changes', () => {
    expect(changeMaterialType({ ...values, unit: 'kg' }, 'grout')).toEqual({
      type: 'grout',
    });
  });
});

test('the unit of a material with orders cannot change', () => {
  const material = buildMaterialSummary({ unit: 'box', quantityOrdered: 15 });
  const values = { ...toMaterialFormValues(material, 'EUR'), unit: 'm²' };
  expect(parseMaterialForm(values, material).errors).toEqual({
    unit: 'Its orders count in “box”. Keep that unit, or cancel them first',
  });
});
