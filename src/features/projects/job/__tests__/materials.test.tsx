import { act, screen } from '@testing-library/react-native';
import {
  buildCalculation,
  buildMaterial,
  buildOrder,
} from '../../../../../test/records';
import {
  fillFields,
  pressButton,
  selectOption,
} from '../../../../../test/userActions';
import { openPanel } from './openPanel';

const tile = buildMaterial({ name: 'Slate' });

async function addEstimate() {
  await pressButton('Add from estimate');
  await selectOption(/^Bath/);
}

test('a new material appears with its cost', async () => {
  await openPanel('materials');
  await pressButton('Add material');
  await selectOption('Grout');
  await fillFields({
    Name: 'Ivory',
    'Quantity needed': '2,5',
    'Unit price': '12',
  });
  await pressButton('Save');
  expect(
    screen.getByRole('button', { name: 'Ivory, Grout · €12.00/bag, €30.00' }),
  ).toBeOnTheScreen();
});

test('a material shows needed, ordered and delivered quantities', async () => {
  await openPanel('materials', {
    materials: [tile],
    orders: ['delivered', 'ordered', 'cancelled'].map(status =>
      buildOrder({ materialId: tile.id, quantity: 3, status }),
    ),
  });
  expect(
    screen.getByLabelText('Needed 10 boxes, Ordered 6, Delivered 3'),
  ).toBeOnTheScreen();
});

test('the shortfall is ordered without typing', async () => {
  await openPanel('materials', {
    materials: [tile],
    orders: [buildOrder({ materialId: tile.id, quantity: 4 })],
  });
  await pressButton('Order 6 boxes of Slate');
  await pressButton('Save');
  expect(
    screen.getByLabelText(
      'Needed 10 boxes, Planned 10, Ordered 0, Delivered 0',
    ),
  ).toBeOnTheScreen();
});

test('deleting a material keeps its order', async () => {
  const { repository, projectId } = await openPanel('materials', {
    materials: [tile],
    orders: [buildOrder({ materialId: tile.id, materialName: 'Slate' })],
  });
  await pressButton(/^Slate/);
  await pressButton('Delete material');
  await pressButton('Delete');
  expect(await repository.orders.listByProject(projectId)).toMatchObject([
    { materialId: null, materialName: 'Slate' },
  ]);
});

test("the picker lists the project's estimates before newer ones", async () => {
  const { repository } = await openPanel('materials', {
    calculations: [buildCalculation()],
  });
  await act(() =>
    repository.calculations.save(buildCalculation({ label: 'Porch' })),
  );
  await pressButton('Add from estimate');
  const [first, second] = screen.getAllByRole('radio');
  expect(first).toHaveAccessibleName(/^Bath, This project/);
  expect(second).toHaveAccessibleName(/^Porch/);
});

test('an estimate adds its tile and grout', async () => {
  await openPanel('materials', { calculations: [buildCalculation()] });
  await addEstimate();
  expect(screen.getByText('Cost €372.00')).toBeOnTheScreen();
});

test('adding an estimate again updates its materials', async () => {
  const { repository, projectId } = await openPanel('materials', {
    calculations: [buildCalculation()],
  });
  await addEstimate();
  await addEstimate();
  await pressButton('Update');
  expect(await repository.materials.listByProject(projectId)).toHaveLength(2);
});
