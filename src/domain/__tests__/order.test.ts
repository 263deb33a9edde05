import {
  buildBusinessProfile,
  buildMaterialSummary,
  buildOrder,
  RECORD_DATE,
} from '../../../test/records';
import {
  changeOrderMaterial,
  createOrderFormValues,
  parseOrderForm,
  toOrderFormValues,
} from '../forms/orderForm';
import { isOrderLate, listSuppliers } from '../order';
import { createOrderMessage } from '../orderText';

test.each([
  ['ordered', '2027-01-11', true],
  ['ordered', RECORD_DATE, false],
  ['ordered', null, false],
  ['planned', '2027-01-11', false],
  ['delivered', '2027-01-11', false],
])(
  'status %s with expectedDate %s gives late %s',
  (status, expectedDate, expected) => {
    expect(isOrderLate(buildOrder({ status, expectedDate }), RECORD_DATE)).toBe(
      expected,
    );
  },
);

test('suppliers that differ in case, accents or spacing are one supplier', () => {
  const orders = ['Céramica Sur', 'Northside', 'ceramica  sur'].map(supplier =>
    buildOrder({ supplier }),
  );
  expect(listSuppliers(orders)).toEqual(['Céramica Sur', 'Northside']);
});

describe('the order form', () => {
  const tile = buildMaterialSummary({ quantityOrdered: 4 });
  const grout = buildMaterialSummary({ name: 'Grout', quantityNeeded: 2 });
  const values = createOrderFormValues(tile, 'Northside', RECORD_DATE);

  test('replaces an untouched quantity when the material changes', () => {
    expect(changeOrderMaterial(values, [tile, grout], grout.id).quantity).toBe(
      '2',
    );
  });

  test('keeps a typed quantity when the material changes', () => {
    expect(
      changeOrderMaterial(
        { ...values, quantity: '7' },
        [tile, grout],
        grout.id,
      ),
    ).not.toHaveProperty('quantity');
  });

  test('keeps the name and unit that were ordered', () => {
    const order = buildOrder({
      materialId: grout.id,
      materialName: 'Old grout',
      unit: 'tub',
    });
    expect(toOrderFormValues(order)).toMatchObject({
      materialName: 'Old grout',
      unit: 'tub',
    });
  });

  test('accepts an expected date equal to the order date', () => {
    expect(parseOrderForm({ ...values, expectedDate: RECORD_DATE }).ok).toBe(
      true,
    );
  });

  test('rejects an expected date before the order date', () => {
    expect(
      parseOrderForm({ ...values, expectedDate: '2027-01-11' }).errors,
    ).toEqual({
      expectedDate: 'Choose an expected date on or after the order date',
    });
  });
});

describe('createOrderMessage', () => {
  const sampleProfile = buildBusinessProfile({ isSample: true });
  const createText = (overrides, profile) =>
    createOrderMessage(
      {
        supplier: 'Northside',
        orders: overrides.map(fields => ({
          ...buildOrder(fields),
          projectName: 'Bath',
        })),
      },
      profile,
    ).text;

  const placedGrout = {
    materialName: 'Grout',
    unit: 'bag',
    quantity: 1,
    status: 'ordered',
  };

  test('requests the planned orders, above the signature', () => {
    expect(
      createText([{ expectedDate: '2027-01-20' }], buildBusinessProfile()),
    ).toBe(
      [
        'Order for Northside',
        'Please supply:\n- Floor tile 600 × 300: 10 boxes\n  For Bath, by 20 Jan 2027',
        'True Line Tiling\n+1 202 555 0100\noffice@example.com',
      ].join('\n\n'),
    );
  });

  test('omits a placed order beside a planned one', () => {
    expect(createText([placedGrout, {}], null)).not.toContain('Grout');
  });

  test('is a delivery check when every order is placed', () => {
    expect(createText([placedGrout], null)).toBe(
      'Delivery check for Northside\n\nThis is not a new order. Please confirm delivery of:\n- Grout: 1 bag\n  For Bath',
    );
  });

  test("omits a sample profile from the user's order", () => {
    expect(createText([{}], sampleProfile)).not.toContain(sampleProfile.name);
  });

  test('prints a sample profile on sample orders', () => {
    expect(createText([{ isSample: true }], sampleProfile)).toContain(
      sampleProfile.name,
    );
  });

  test("omits sample orders beside the user's orders", () => {
    expect(
      createText([{}, { materialName: 'Grout', isSample: true }], null),
    ).not.toContain('Grout');
  });
});

test('a right-to-left name is isolated from its quantity', () => {
  const order = {
    ...buildOrder({ materialName: 'אריח', quantity: 6, unit: 'box' }),
    projectName: 'Hall',
  };
  expect(
    createOrderMessage({ supplier: 'Northside', orders: [order] }, null).text,
  ).toContain('- \u2068אריח\u2069: 6 boxes');
});
