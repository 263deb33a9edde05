import { screen } from '@testing-library/react-native';
import { buildArea, buildCutout, buildLayout } from '../../../../test/records';
import { fillFields, pressButton } from '../../../../test/userActions';
import { openProject } from './openProject';

const seedWall = ({ areas }, projectId) =>
  areas.save(
    buildArea({
      id: 'wall',
      projectId,
      name: 'Shower wall',
      surface: 'wall',
      cutouts: [buildCutout()],
    }),
  );

async function fillNewArea(fields, seedRecords?) {
  await openProject(seedRecords);
  await pressButton('Add area');
  await fillFields({ Length: '4', Width: '3', ...fields });
}

async function openWall() {
  const phone = await openProject(seedWall);
  await pressButton(/^Shower wall/);
  return phone;
}

describe('a new area', () => {
  test('shows its net area while it is typed', async () => {
    await fillNewArea({ Deduction: '1' });
    expect(screen.getByLabelText('Net area, 11.00 m²')).toBeOnTheScreen();
  });

  test('takes a default name', async () => {
    await fillNewArea({}, seedWall);
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: 'Room 1, 4.00 × 3.00 m, 12.00 m²' }),
    ).toBeOnTheScreen();
  });

  test('offers the move to Measured when it is the first', async () => {
    await fillNewArea({});
    await pressButton('Save');
    await pressButton('Move');
    expect(
      screen.getByRole('button', { name: 'Stage, Measured' }),
    ).toBeOnTheScreen();
  });

  test('makes no offer when it is the second', async () => {
    await fillNewArea({}, seedWall);
    await pressButton('Save');
    expect(screen.queryByText('Move to Measured?')).toBeNull();
  });

  test('is refused when the deduction equals it', async () => {
    await fillNewArea({ Length: '1.1', Width: '1.1', Deduction: '1.21' });
    await pressButton('Save');
    expect(screen.getByText(/^Enter a deduction below/)).toBeOnTheScreen();
  });
});

describe('an existing area', () => {
  test('saves a moved cutout', async () => {
    const { repository } = await openWall();
    await pressButton(/^Door/);
    await fillFields({ 'From left': '0.5' });
    await pressButton('Done');
    await pressButton('Save');
    expect((await repository.areas.get('wall')).cutouts).toMatchObject([
      { xMm: 500 },
    ]);
  });

  test('regains the area of a removed cutout', async () => {
    await openWall();
    await pressButton(/^Door/);
    await pressButton('Remove');
    expect(screen.getByLabelText('Net area, 12.00 m²')).toBeOnTheScreen();
  });

  test('is not saved while a cutout lies outside it', async () => {
    await openWall();
    await fillFields({ Height: '1.2' });
    await pressButton('Save');
    expect(screen.getByText(/^The door no longer fits/)).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openWall();
    await pressButton('Delete area');
    await pressButton('Delete');
    expect(screen.getByText('No areas yet')).toBeOnTheScreen();
  });
});

describe('the layout of an area', () => {
  test('is marked on its row', async () => {
    await openProject(async (repository, projectId) => {
      await seedWall(repository, projectId);
      await repository.layouts.save(buildLayout({ areaId: 'wall' }));
    });
    expect(
      screen.getByRole('button', { name: /^Shower wall.*Layout$/ }),
    ).toBeOnTheScreen();
  });

  test('is planned after the edits are saved', async () => {
    const { repository } = await openWall();
    await fillFields({ Length: '5' });
    await pressButton('Save and plan layout');
    expect((await repository.areas.get('wall')).lengthMm).toBe(5000);
    expect(screen.getByRole('heading', { name: /^Layout/ })).toBeOnTheScreen();
  });

  test('returns to the planner that opened the form', async () => {
    await openProject(async (repository, projectId) => {
      await seedWall(repository, projectId);
      await repository.layouts.save(buildLayout({ areaId: 'wall' }));
    });
    await pressButton(/^Shower wall/);
    await pressButton('Plan layout');
    await pressButton('Edit area and cutouts');
    await pressButton('Plan layout');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Project' })).toBeOnTheScreen();
  });

  test('is not planned when the save fails', async () => {
    const { connection } = await openWall();
    await fillFields({ Length: '5' });
    connection.failNextWrite();
    await pressButton('Save and plan layout');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });
});
