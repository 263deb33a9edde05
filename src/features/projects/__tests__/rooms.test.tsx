import { screen } from '@testing-library/react-native';
import {
  buildArea,
  buildCutout,
  buildLayout,
  buildRoom,
} from '../../../../test/records';
import {
  fillFields,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../../../../test/userActions';
import { openProject } from './openProject';

async function fillBathroom() {
  const phone = await openProject();
  await pressButton('Add room');
  await selectOption('Bathroom');
  await fillFields({ Length: '2.4', Width: '1.9', 'Wall height': '2.4' });
  return phone;
}

async function openRoomMenu() {
  await openProject(({ rooms }, projectId) =>
    rooms.save(buildRoom({ projectId }), [buildArea({ name: 'Floor' })]),
  );
  await pressButton('Options for Bathroom');
}

describe('a new room', () => {
  test('takes a door and a window with nothing more typed', async () => {
    await fillBathroom();
    await pressButton('Add door');
    await pressButton('Add');
    await pressButton('Add window');
    await pressButton('Add');
    await pressButton('Save');
    await pressButton('Not now');
    expect(screen.getByLabelText('Walls, 18.08 m²')).toBeOnTheScreen();
  });

  test('can be L-shaped', async () => {
    await openProject();
    await pressButton('Add room');
    await fillFields({ Length: '3.6', Width: '3.9' });
    await pressButton('Add corner');
    await fillFields({ Length: '1.8', Width: '1.5' });
    await pressButton('Add');
    await pressButton('Save');
    await pressButton('Not now');
    expect(screen.getByText('Room 1 · 11.34 m²')).toBeOnTheScreen();
  });

  test('moves a cutout to another wall', async () => {
    await fillBathroom();
    await pressButton('Add door');
    await pressButton('Add');
    await pressButton(/^Door, Wall B/);
    await selectOption('Wall D');
    await pressButton('Done');
    expect(
      screen.getByRole('button', { name: /^Door, / }),
    ).toHaveAccessibleName(/Wall D/);
  });

  test('leaves out an unselected wall', async () => {
    const { repository, projectId } = await fillBathroom();
    await toggleCheckbox(/^Wall C/);
    await pressButton('Save');
    const areas = await repository.areas.listByProject(projectId);
    expect(areas.map(area => area.name)).toEqual([
      'Floor',
      'Wall A',
      'Wall B',
      'Wall D',
    ]);
  });
});

describe("a room's size", () => {
  async function openSizeSheet() {
    const phone = await openProject(async ({ rooms, layouts }, projectId) => {
      await rooms.save(buildRoom({ projectId }), [
        buildArea({ name: 'Floor' }),
        buildArea({
          id: 'wall',
          name: 'Wall A',
          surface: 'wall',
          widthMm: 2400,
          cutouts: [buildCutout()],
        }),
      ]);
      await layouts.save(buildLayout({ areaId: 'wall' }));
    });
    await pressButton('Options for Bathroom');
    await pressButton('Change room size');
    return phone;
  }

  test('changes a wall and keeps its door and layout', async () => {
    await openSizeSheet();
    await fillFields({ Length: '5' });
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: /^Wall A/ }),
    ).toHaveAccessibleName(
      'Wall A, 5.00 × 2.40 m · door 1.60 m², 10.40 m², Layout',
    );
  });

  test('is refused when a cutout no longer fits', async () => {
    await openSizeSheet();
    await fillFields({ 'Wall height': '1.2' });
    await pressButton('Save');
    expect(
      screen.getByText(/^Wall A: The door no longer fits/),
    ).toBeOnTheScreen();
  });

  test('stays as typed when the save fails', async () => {
    const { connection } = await openSizeSheet();
    await fillFields({ Length: '5' });
    connection.failNextWrite();
    await pressButton('Save');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('5');
  });
});

describe('an existing room', () => {
  test('can be renamed', async () => {
    await openRoomMenu();
    await pressButton('Rename room');
    await fillFields({ Name: 'En suite' });
    await pressButton('Save');
    expect(screen.getByText('En suite · 12.00 m²')).toBeOnTheScreen();
  });

  test('takes another area', async () => {
    await openRoomMenu();
    await pressButton('Add area to this room');
    await fillFields({ Length: '1', Width: '0.5' });
    await pressButton('Save');
    expect(screen.getByText('Bathroom · 12.50 m²')).toBeOnTheScreen();
  });

  test('is deleted with its areas', async () => {
    await openRoomMenu();
    await pressButton('Delete room');
    await pressButton('Delete');
    expect(screen.getByText('No areas yet')).toBeOnTheScreen();
  });
});
