import { screen } from '@testing-library/react-native';
import {
  buildCalculation,
  buildEstimateInput,
  buildOrder,
  buildProject,
} from '../../../../test/records';
import { createPhone, launchApp, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/userActions';

const project = buildProject();

async function createPhoneWith(...calculations) {
  const phone = await createPhone();
  await phone.repository.projects.save(project);
  for (const calculation of calculations) {
    await phone.repository.calculations.save(calculation);
  }
  return phone;
}

async function openEntry(fields = {}) {
  const phone = await createPhoneWith(buildCalculation(fields));
  await openScreen(phone, 'CalculationList');
  await pressButton(/^Bath/);
  return phone;
}

const listMaterials = phone =>
  phone.repository.materials.listByProject(project.id);

test('the toolkit opens a recent estimate', async () => {
  await launchApp(await createPhoneWith(buildCalculation()));
  await selectTab('Toolkit');
  await pressButton(/^Bath/);
  expect(screen.getByLabelText('74 tiles')).toBeOnTheScreen();
});

test('a search narrows the history', async () => {
  const phone = await createPhoneWith(
    buildCalculation(),
    buildCalculation({ label: 'Café' }),
  );
  await openScreen(phone, 'CalculationList');
  await fillFields({ 'Search label or tile name': 'cafe' });
  expect(screen.getByText('Café')).toBeOnTheScreen();
  expect(screen.queryByText('Bath')).toBeNull();
});

test('History leads to a quote for the project that was estimated', async () => {
  const phone = await createPhoneWith(
    buildCalculation({ projectId: project.id }),
  );
  await openScreen(phone, 'CalculationList', { projectId: project.id });
  await pressButton('Create quote');
  expect(screen.getByRole('heading', { name: 'New quote' })).toBeOnTheScreen();
});

test('History gives the date only in the group header', async () => {
  await openScreen(
    await createPhoneWith(buildCalculation()),
    'CalculationList',
  );
  expect(screen.getByText('12.00 m² · 600 × 300')).toBeOnTheScreen();
});

test('opening the project returns to the one that the entry was opened from', async () => {
  const phone = await createPhoneWith(
    buildCalculation({ projectId: project.id }),
  );
  await openScreen(phone, 'ProjectDetail', {
    projectId: project.id,
    tab: 'quotes',
  });
  await pressButton(/^Bath/);
  await pressButton(/^Project, /);
  await pressButton('Back');
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});

describe('an entry', () => {
  test('shows its inputs', async () => {
    await openEntry();
    expect(screen.getByLabelText('Joint width, 3 mm')).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    await openEntry();
    await pressButton('Edit');
    await fillFields({ Label: 'Shower' });
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Shower' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openEntry();
    await pressButton('Delete estimate');
    await pressButton('Delete');
    expect(screen.getByText('No estimates yet')).toBeOnTheScreen();
  });
});

describe('adding to project materials', () => {
  test('asks for a project when the entry has none', async () => {
    const phone = await openEntry();
    await pressButton('Add to project materials');
    await selectOption(/^Harbour Lettings/);
    expect(await listMaterials(phone)).toMatchObject([
      { type: 'tile', quantityNeeded: 10 },
      { type: 'grout', quantityNeeded: 1 },
    ]);
  });

  test('updates the same rows a second time', async () => {
    const phone = await openEntry({ projectId: project.id });
    await pressButton('Add to project materials');
    const [tile] = await listMaterials(phone);
    await phone.repository.materials.save({ ...tile, quantityNeeded: 3 });
    await pressButton('Update materials');
    await pressButton('Update');
    expect(await listMaterials(phone)).toMatchObject([
      { id: tile.id, quantityNeeded: 10 },
      { type: 'grout' },
    ]);
  });

  test('then leads to the materials', async () => {
    await openEntry({ projectId: project.id });
    await pressButton('Add to project materials');
    await pressButton('See materials');
    expect(screen.getByText('Tile 600 × 300')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const phone = await openEntry({ projectId: project.id });
    phone.connection.failNextWrite();
    await pressButton('Add to project materials');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });
});

describe('adding a recalculated entry to project materials', () => {
  const older = buildCalculation({ projectId: project.id });
  const newer = {
    ...buildCalculation({ inputs: buildEstimateInput({ wastePct: 25 }) }),
    projectId: project.id,
  };
  let phone;

  async function addNewerEntry(answer: string) {
    await openScreen(phone, 'CalculationDetail', { calculationId: newer.id });
    await pressButton('Add to project materials');
    await pressButton(answer);
  }

  beforeEach(async () => {
    phone = await createPhoneWith(older, newer);
    await phone.repository.materials.saveFromCalculation(older.id, project.id);
  });

  test('replaces the older rows and keeps their orders', async () => {
    const [tile] = await listMaterials(phone);
    await phone.repository.orders.save(
      buildOrder({ projectId: project.id, materialId: tile.id }),
    );
    await addNewerEntry('Replace');
    expect(await listMaterials(phone)).toMatchObject([
      { id: tile.id, quantityNeeded: 11, quantityOrdered: 10 },
      { type: 'grout' },
    ]);
  });

  test('replaces the rows of an entry that was deleted', async () => {
    await phone.repository.calculations.remove(older.id);
    await addNewerEntry('Replace');
    expect(await listMaterials(phone)).toHaveLength(2);
  });

  test('can keep both sets of rows', async () => {
    await addNewerEntry('Keep both');
    expect(await listMaterials(phone)).toHaveLength(4);
  });

  test('changes nothing when cancelled', async () => {
    const expected = await listMaterials(phone);
    await addNewerEntry('Cancel');
    expect(await listMaterials(phone)).toEqual(expected);
  });
});
