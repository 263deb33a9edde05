import { screen } from '@testing-library/react-native';
import {
  buildMaterial,
  buildOrder,
  buildProject,
} from '../../../../../test/records';
import { openScreen } from '../../../../../test/renderApp';
import { createPhoneWithProject } from '../../../../../test/seedProject';
import {
  fillFields,
  pickDate,
  pressButton,
  selectOption,
} from '../../../../../test/userActions';
import { openPanel } from './openPanel';

const slate = buildOrder({ materialName: 'Slate', supplier: 'Northside' });

/** Slate is on order for the project under test, and Grout for another project. */
async function createPhoneWithTwoProjects(otherSupplier) {
  const phone = await createPhoneWithProject({ orders: [slate] });
  const other = buildProject();
  await phone.repository.projects.save(other);
  await phone.repository.orders.save(
    buildOrder({
      projectId: other.id,
      materialName: 'Grout',
      supplier: otherSupplier,
    }),
  );
  return phone;
}

async function shareText(phone) {
  await pressButton('Share text');
  return phone.shareText.mock.calls[0][0].message;
}

describe("a project's orders", () => {
  test('choosing a material fills its name, unit and shortfall', async () => {
    await openPanel('orders', {
      materials: [buildMaterial({ name: 'Slate' })],
    });
    await pressButton('Add order');
    await pressButton(/^Material, /);
    await selectOption(/^Slate/);
    await fillFields({ Supplier: 'Northside' });
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: /^Slate, 10 boxes/ }),
    ).toBeOnTheScreen();
  });

  test('an order needs no linked material', async () => {
    await openPanel('orders');
    await pressButton('Add order');
    await fillFields({
      Item: 'Spacers',
      Quantity: '500',
      Supplier: 'Northside',
    });
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: /^Spacers, 500/ }),
    ).toBeOnTheScreen();
  });

  test("another project's supplier is suggested", async () => {
    const phone = await createPhoneWithTwoProjects('Canal Street');
    await openScreen(phone, 'OrderForm', { projectId: phone.projectId });
    await selectOption('Canal Street');
    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue(
      'Canal Street',
    );
  });

  test("an earlier order date clears the expected date's error", async () => {
    await openPanel('orders', { orders: [slate] });
    await pressButton(/^Slate/);
    await pickDate('Expected date', '2027-01-08');
    await pressButton('Save');
    await pickDate('Order date', '2027-01-04');
    expect(screen.queryByText(/^Choose an expected date/)).toBeNull();
  });

  test('an order can be deleted', async () => {
    await openPanel('orders', { orders: [slate] });
    await pressButton(/^Slate/);
    await pressButton('Delete order');
    await pressButton('Delete');
    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  });

  test("the shared text omits other projects' orders", async () => {
    const phone = await createPhoneWithTwoProjects('Northside');
    await openScreen(phone, 'ProjectDetail', {
      projectId: phone.projectId,
      tab: 'orders',
    });
    await pressButton('Share orders for Northside');
    expect(await shareText(phone)).toBe(
      'Order for Northside\n\nPlease supply:\n- Slate: 10 boxes\n  For Kitchen',
    );
  });
});

describe('after sharing', () => {
  async function shareProjectOrders(phone) {
    await openScreen(phone, 'ProjectDetail', {
      projectId: phone.projectId,
      tab: 'orders',
    });
    await pressButton('Share orders for Northside');
    await pressButton('Share text');
  }

  async function listStatuses({ repository }) {
    const orders = await repository.orders.listOpenBySupplier('Northside');
    return orders.map(order => [order.materialName, order.status]);
  }

  test('only the shared orders are marked as ordered', async () => {
    const phone = await createPhoneWithTwoProjects('Northside');
    await shareProjectOrders(phone);
    await pressButton('Mark ordered');
    expect(await listStatuses(phone)).toEqual([
      ['Slate', 'ordered'],
      ['Grout', 'planned'],
    ]);
  });

  test('"Not now" leaves the orders planned', async () => {
    const phone = await createPhoneWithProject({ orders: [slate] });
    await shareProjectOrders(phone);
    await pressButton('Not now');
    expect(await listStatuses(phone)).toEqual([['Slate', 'planned']]);
  });

  test('a delivery check makes no offer', async () => {
    await shareProjectOrders(
      await createPhoneWithProject({
        orders: [{ ...slate, status: 'ordered' }],
      }),
    );
    expect(screen.queryByText('Mark as ordered?')).toBeNull();
  });
});

describe('the open order list', () => {
  async function openOrders(...orders) {
    await openScreen(await createPhoneWithProject({ orders }), 'OpenOrderList');
  }

  test('marks a late order', async () => {
    await openOrders({
      ...slate,
      status: 'ordered',
      orderDate: '2027-01-04',
      expectedDate: '2027-01-11',
    });
    expect(screen.getByText('Late')).toBeOnTheScreen();
  });

  test('removes an order that is marked as delivered', async () => {
    await openOrders(slate);
    await pressButton('Status of Slate, Planned');
    await selectOption('Delivered');
    expect(screen.getByText('No open orders')).toBeOnTheScreen();
  });

  test("shares one supplier's orders across projects", async () => {
    const phone = await createPhoneWithTwoProjects('northside');
    await openScreen(phone, 'OpenOrderList');
    await pressButton('Share');
    expect(await shareText(phone)).toMatch(/Slate[^]*Grout/);
  });

  test('asks which supplier to share with when there are several', async () => {
    const phone = await createPhoneWithTwoProjects('Canal Street');
    await openScreen(phone, 'OpenOrderList');
    await pressButton('Share');
    await selectOption('Canal Street');
    expect(await shareText(phone)).toMatch(/^Order for Canal Street/);
  });
});
