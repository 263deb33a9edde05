import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildArea,
  buildCalculation,
  buildCutout,
  buildEstimateInput,
  buildLayout,
  buildProject,
} from '../../../../test/records';
import { createPhone, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
  settleApp,
} from '../../../../test/userActions';
import { toEstimateArea } from '../../../domain/estimateAreas';

const project = buildProject({
  title: '',
  clientName: 'Harbour',
  stage: 'measured',
});
const kitchen = buildArea({ projectId: project.id, name: 'Kitchen' });
const wall = buildArea({
  projectId: project.id,
  name: 'Shower wall',
  surface: 'wall',
  widthMm: 2400,
  cutouts: [
    buildCutout(),
    buildCutout({
      kind: 'window',
      xMm: 2000,
      yMm: 1000,
      lengthMm: 1200,
      widthMm: 800,
    }),
  ],
});
const CORNER = { originMode: 'from_corner', perimeterGapMm: 0 } as const;

const buildEstimate = (overrides = {}) =>
  buildEstimateInput({
    areas: [kitchen, wall].map(area => toEstimateArea(area)),
    ...overrides,
  });

const getFigure = name => screen.getByRole('group', { name });
const getDrawing = () => screen.getByRole('img', { name: /^Layout drawing/ });

async function createProjectPhone(...layouts) {
  const phone = await createPhone();
  await phone.repository.projects.save(project);
  await phone.repository.areas.save(kitchen);
  await phone.repository.areas.save(wall);
  for (const layout of layouts) {
    await phone.repository.layouts.save(
      buildLayout({ areaId: kitchen.id, ...layout }),
    );
  }
  return phone;
}

async function openPlanner(params?, ...layouts) {
  const phone = await createProjectPhone(...layouts);
  await openScreen(phone, 'LayoutPlanner', params);
  return phone;
}

const openSavedLayout = (layout = {}) =>
  openPlanner({ areaId: kitchen.id }, { ...CORNER, ...layout });

async function planTypedRoom(fields = {}) {
  const phone = await openPlanner();
  await selectOption('600 × 300');
  await fillFields({
    Length: '4',
    Width: '3',
    'Perimeter gap': '0',
    ...fields,
  });
  await pressButton('Plan layout');
  return phone;
}

async function chooseNewAreaProject() {
  await pressButton('Save to project');
  await pressButton(/^Project, /);
  await selectOption(/^Harbour/);
}

function createTouchEvent(previousX, currentX, timeStamp) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timeStamp,
    currentPageX: currentX,
    previousPageX: previousX,
    currentPageY: 0,
    previousPageY: 0,
  };
  return {
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeStamp,
      touchBank: [touch],
    },
  };
}

function startDrag(distance) {
  const { onResponderGrant, onResponderMove } = getDrawing().props;
  act(() => void onResponderGrant(createTouchEvent(0, 0, 1)));
  act(() => onResponderMove(createTouchEvent(0, distance, 2)));
}

function releaseDrag() {
  act(() => getDrawing().props.onResponderRelease(createTouchEvent(0, 0, 3)));
}

describe('from Toolkit', () => {
  test('plans a typed room with balanced cuts', async () => {
    await planTypedRoom();
    expect(getFigure('Smallest cut, 286 mm')).toBeOnTheScreen();
    expect(getFigure('A, 491 × 300 mm, 16 pieces')).toBeOnTheScreen();
  });

  test('refuses a gap that leaves nothing to tile', async () => {
    await planTypedRoom({ Width: '0.08', 'Perimeter gap': '50' });
    expect(screen.getByText(/^This gap leaves nothing/)).toBeOnTheScreen();
  });

  test("draws the cutouts of a project's area", async () => {
    await openPlanner();
    await pressButton('From a project');
    await selectOption(/^Harbour/);
    await selectOption(/^Shower wall/);
    await selectOption('600 × 300');
    await pressButton('Plan layout');
    expect(getDrawing()).toHaveAccessibleName(/2 cutouts/);
  });

  test('saves a typed room as a new area with its layout', async () => {
    const { repository } = await planTypedRoom();
    await chooseNewAreaProject();
    await pressButton('Save');
    const area = (await repository.areas.listByProject(project.id)).at(-1);
    expect(area).toMatchObject({
      name: 'Room 1',
      lengthMm: 4000,
      widthMm: 3000,
    });
    expect(await repository.layouts.getByArea(area.id)).toMatchObject({
      tileLengthMm: 600,
      perimeterGapMm: 0,
    });
  });

  test('saves a typed room to a project created on the way', async () => {
    const { repository } = await planTypedRoom();
    await pressButton('Save to project');
    await pressButton('New project');
    await fillFields({ 'Client name': 'Ann' });
    await pressButton('Save');
    await pressButton('Save');
    const { rows } = await repository.projects.list({ search: 'Ann' });
    expect(await repository.layouts.listByProject(rows[0].id)).toHaveLength(1);
  });

  test('adds no area when its layout cannot be written', async () => {
    const { repository, connection } = await planTypedRoom();
    await chooseNewAreaProject();
    const { execute } = connection;
    connection.execute = (sql, parameters) =>
      sql.startsWith('INSERT INTO layouts')
        ? Promise.reject(new Error('disk full'))
        : execute(sql, parameters);
    await pressButton('Save');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(await repository.areas.listByProject(project.id)).toHaveLength(2);
  });

  test('asks before an unsaved room is discarded', async () => {
    await planTypedRoom();
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('from an area', () => {
  test('asks for the tile when nothing names one', async () => {
    await openPlanner({ areaId: kitchen.id });
    expect(screen.getByLabelText('Tile length')).toHaveDisplayValue('');
  });

  test('uses the tile of the latest estimate that covers the area', async () => {
    const phone = await createProjectPhone();
    const estimates = [
      buildEstimate(),
      buildEstimate({ tileWidthMm: 600 }),
      buildEstimate({ tileWidthMm: 100, areas: [toEstimateArea(wall)] }),
    ];
    for (const inputs of estimates) {
      await phone.repository.calculations.save(
        buildCalculation({ projectId: project.id, inputs }),
      );
    }
    await openScreen(phone, 'LayoutPlanner', { areaId: kitchen.id });
    expect(screen.getByText(/^600 × 600 mm tile/)).toBeOnTheScreen();
  });

  test('reopens a changed layout after saving', async () => {
    const phone = await openSavedLayout();
    await selectOption('½ offset');
    await pressButton('Save');
    screen.unmount();
    await openScreen(phone, 'LayoutPlanner', { areaId: kitchen.id });
    expect(getFigure('Tiles used, 68')).toBeOnTheScreen();
  });

  test('leaves without a prompt after saving', async () => {
    await openSavedLayout();
    await selectOption('Best cuts');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  test('keeps unsaved changes while following a new length', async () => {
    await openSavedLayout();
    await selectOption('⅓ offset');
    await pressButton('Edit area and cutouts');
    await fillFields({ Length: '5' });
    await pressButton('Save');
    expect(getDrawing()).toHaveAccessibleName(/5\.00 × 3\.00 m.*Third offset/);
  });

  test('shows the new length after the area form returns to the planner', async () => {
    await openSavedLayout();
    await pressButton('Edit area and cutouts');
    await fillFields({ Length: '5' });
    await pressButton(/layout/i);
    expect(getDrawing()).toHaveAccessibleName(/5\.00 × 3\.00 m/);
  });

  test('shows the error when the area became too small for its gap', async () => {
    const phone = await createProjectPhone({ perimeterGapMm: 50 });
    await phone.repository.areas.save({ ...kitchen, widthMm: 80 });
    await openScreen(phone, 'LayoutPlanner', { areaId: kitchen.id });
    expect(screen.getByText(/^This gap leaves nothing/)).toBeOnTheScreen();
  });

  test('deletes the layout and keeps the area', async () => {
    const { repository } = await openSavedLayout();
    await pressButton('Delete layout');
    await pressButton('Delete');
    expect(await repository.layouts.getByArea(kitchen.id)).toBeNull();
    expect(await repository.areas.get(kitchen.id)).not.toBeNull();
  });

  test('applies edited sizes', async () => {
    await openSavedLayout();
    await pressButton('Edit sizes');
    await fillFields({ 'Perimeter gap': '10' });
    await pressButton('Apply');
    expect(getFigure('A, 362 × 300 mm, 9 pieces')).toBeOnTheScreen();
  });

  test('turns the rows', async () => {
    await openSavedLayout();
    await pressButton(/^Turn rows/);
    expect(getDrawing()).toHaveAccessibleName(/rows along the width/);
  });

  test('shares the cut list', async () => {
    const { shareText } = await openSavedLayout();
    await pressButton('Share');
    await pressButton('Share text');
    expect(shareText.mock.calls[0][0].message).toContain(
      'A: 382 × 300 mm, 9 pieces',
    );
  });
});

describe('moving the grid', () => {
  test('a nudge moves the chalk line by the step', async () => {
    await openSavedLayout();
    await pressButton('Move grid');
    await pressButton(/^Step 10 mm/);
    await pressButton('Move left 50 mm');
    expect(screen.getByText('553 mm from the left wall')).toBeOnTheScreen();
  });

  test('a nudge down on a wall moves towards the floor', async () => {
    await openPlanner({ areaId: wall.id }, { ...CORNER, areaId: wall.id });
    await pressButton('Move grid');
    await pressButton('Move down 10 mm');
    expect(screen.getByText('293 mm up from the floor')).toBeOnTheScreen();
  });

  test('the figures follow a drag before it ends', async () => {
    await openSavedLayout();
    await pressButton('Move grid');
    startDrag(20);
    expect(getFigure('Cut, 26')).toBeOnTheScreen();
  });

  test('the cut list waits for the end of a drag', async () => {
    await openSavedLayout();
    await pressButton('Move grid');
    startDrag(20);
    expect(getFigure('A, 382 × 300 mm, 9 pieces')).toBeOnTheScreen();
  });

  test('saves the grid where a drag left it', async () => {
    const { repository } = await openSavedLayout();
    await pressButton('Move grid');
    startDrag(20);
    releaseDrag();
    await pressButton('Done');
    await pressButton('Save');
    expect(await repository.layouts.getByArea(kitchen.id)).toMatchObject({
      originMode: 'manual',
      originXMm: 190,
    });
  });

  test('a touch without movement keeps the starting point', async () => {
    await openSavedLayout();
    await pressButton('Move grid');
    startDrag(0);
    releaseDrag();
    expect(screen.getByRole('radio', { name: 'From corner' })).toBeChecked();
  });

  test('the drawing leaves touches to the page until asked', async () => {
    await openSavedLayout();
    expect(getDrawing().props.onStartShouldSetResponder).toBeUndefined();
  });
});

describe('from an estimate', () => {
  test('keeps the changes of an area while another is shown', async () => {
    await openPlanner({ estimate: buildEstimate() });
    await selectOption('⅓ offset');
    await selectTab('Shower wall');
    await selectTab('Kitchen');
    expect(screen.getByRole('radio', { name: '⅓ offset' })).toBeChecked();
  });

  test('says that it is searching before a slow search', async () => {
    await openPlanner({ estimate: buildEstimate() });
    await selectTab('Shower wall');
    fireEvent.press(screen.getByRole('radio', { name: 'Fewest tiles' }));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await settleApp();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('compares the boxes with all layouts together', async () => {
    await openPlanner({
      estimate: buildEstimate({ wastePct: 0, boxCoverageM2: 0.72 }),
    });
    expect(
      screen.getByText(
        /^The layouts need \d+ tiles, but you have 108 in 27 boxes/,
      ),
    ).toBeOnTheScreen();
  });

  test('offers to replace a saved layout of another tile', async () => {
    await openPlanner({ estimate: buildEstimate() }, { tileWidthMm: 600 });
    expect(
      screen.getByRole('button', { name: 'Replace saved layout' }),
    ).toBeOnTheScreen();
  });

  test("plans a deleted area from the estimate's measurements", async () => {
    const areas = [{ ...toEstimateArea(kitchen), areaId: 'deleted' }];
    await openPlanner({ estimate: buildEstimate({ areas }) });
    expect(getDrawing()).toHaveAccessibleName(/Floor 4\.00 × 3\.00 m/);
  });

  test('says that a typed deduction is not drawn', async () => {
    const areas = [{ lengthM: 4, widthM: 3, deductionM2: 0.5 }];
    await openPlanner({ estimate: buildEstimate({ areas }) });
    expect(screen.getByText(/^The 0\.50 m² deduction/)).toBeOnTheScreen();
  });
});
