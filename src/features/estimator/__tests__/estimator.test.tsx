import { screen } from '@testing-library/react-native';
import {
  buildCalculation,
  buildEstimateInput,
  buildProject,
} from '../../../../test/records';
import { buildReferenceRooms } from '../../../../test/referenceRooms';
import { createPhone, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../../../../test/userActions';
import { toEstimateArea } from '../../../domain/estimateAreas';
import { GROUT_NOTICE } from '../../../domain/estimateText';

async function fillTypedRoom(fields = {}) {
  const phone = await createPhone({ currencyCode: 'EUR' });
  await openScreen(phone, 'Estimator');
  await selectOption('600 × 300');
  await fillFields({ Length: '4', Width: '3', ...fields });
  return phone;
}

async function createPhoneWithProject() {
  const phone = await createPhone({ currencyCode: 'EUR' });
  const project = buildProject();
  const { rooms, areas } = buildReferenceRooms(project.id);
  await phone.repository.projects.save(project);
  for (const room of rooms) {
    await phone.repository.rooms.save(
      room,
      areas.filter(area => area.roomId === room.id),
    );
  }
  return { phone, projectId: project.id, areas };
}

/** The first Save opens the sheet, and the second confirms it. */
async function calculateAndSave() {
  await pressButton('Calculate');
  await pressButton('Save');
  await pressButton('Save');
}

const listHistory = async phone =>
  (await phone.repository.calculations.list()).rows;

describe('typed sizes', () => {
  test('give the quantities with the grout notice', async () => {
    await fillTypedRoom();
    await pressButton('Calculate');
    for (const figure of ['10 boxes', '74 tiles', '12.00 m² net']) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
    expect(screen.getByText('2.3 kg')).toBeOnTheScreen();
    expect(screen.getByText(GROUT_NOTICE)).toBeOnTheScreen();
  });

  test('show an error beside a field that is out of range', async () => {
    await fillTypedRoom({ Waste: '60' });
    await pressButton('Calculate');
    expect(
      screen.getByText('Enter a waste allowance from 0 to 50%'),
    ).toBeOnTheScreen();
  });

  test('take the waste from a shortcut', async () => {
    await fillTypedRoom();
    await selectOption('Herringbone 20%');
    await pressButton('Calculate');
    expect(screen.getByLabelText('80 tiles')).toBeOnTheScreen();
  });

  test('include adhesive once it is filled in', async () => {
    await fillTypedRoom();
    await toggleCheckbox('Include adhesive');
    await fillFields({ 'Adhesive use': '4' });
    await pressButton('Calculate');
    expect(screen.getByText('3 bags of 20 kg')).toBeOnTheScreen();
  });

  test('are saved as edited, not as first calculated', async () => {
    const phone = await fillTypedRoom();
    await pressButton('Calculate');
    await pressButton('Edit');
    await fillFields({ Length: '3' });
    await calculateAndSave();
    expect(await listHistory(phone)).toMatchObject([
      { results: { tileCount: 55 } },
    ]);
  });

  test('are not discarded without a question', async () => {
    await fillTypedRoom();
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('opens History with the new entry', async () => {
    await fillTypedRoom();
    await calculateAndSave();
    expect(
      screen.getByRole('button', { name: /^Room 4.00 × 3.00 m/ }),
    ).toBeOnTheScreen();
  });

  test('removes the form, so that Back leads to the tabs', async () => {
    await fillTypedRoom();
    await calculateAndSave();
    await pressButton('Back');
    expect(screen.getByLabelText('Toolkit')).toBeOnTheScreen();
  });

  test('keeps the label when the write fails', async () => {
    const phone = await fillTypedRoom();
    await pressButton('Calculate');
    await pressButton('Save');
    await fillFields({ Label: 'Bath' });
    phone.connection.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Bath');
  });

  test('links the project that is chosen in the sheet', async () => {
    const phone = await fillTypedRoom();
    const project = buildProject();
    await phone.repository.projects.save(project);
    await pressButton('Calculate');
    await pressButton('Save');
    await pressButton('Project, None');
    await selectOption(/^Harbour Lettings/);
    await pressButton('Save');
    expect(await listHistory(phone)).toMatchObject([{ projectId: project.id }]);
  });
});

describe('a project', () => {
  test('is estimated one surface at a time, with no value typed twice', async () => {
    const { phone, projectId } = await createPhoneWithProject();
    await openScreen(phone, 'Estimator', { projectId });
    await selectOption('600 × 600');
    await fillFields({
      'Box price': '43.20',
      'Grout bag price': '12',
      'Labor rate': '35',
    });
    await calculateAndSave();
    await pressButton('Estimate walls');
    await selectOption('600 × 300');
    await fillFields({ 'Box price': '36', 'Labor rate': '45' });
    await calculateAndSave();
    expect(await listHistory(phone)).toMatchObject([
      {
        label: 'Bathroom walls',
        projectId,
        results: {
          tileCount: 111,
          boxCount: 14,
          groutKg: 3.5,
          materialCostMinor: 51_600,
          laborCostMinor: 81_360,
        },
      },
      {
        label: 'Bathroom and Kitchen floors',
        projectId,
        results: {
          tileCount: 49,
          boxCount: 13,
          groutKg: 2,
          materialCostMinor: 57_360,
          laborCostMinor: 55_650,
        },
      },
    ]);
  });

  test('has a running total that follows the selection', async () => {
    const { phone, projectId } = await createPhoneWithProject();
    await openScreen(phone, 'Estimator', { projectId });
    await selectOption('All walls');
    await toggleCheckbox(/^Wall A/);
    expect(screen.getByLabelText('3 walls, 12.32 m²')).toBeOnTheScreen();
  });

  test('can be chosen in the form', async () => {
    const { phone } = await createPhoneWithProject();
    await openScreen(phone, 'Estimator');
    await selectOption('From a project');
    await pressButton('Project, None');
    await selectOption(/^Harbour Lettings/);
    expect(screen.getByLabelText('2 floors, 15.90 m²')).toBeOnTheScreen();
  });
});

describe('a history entry', () => {
  test('is offered as a recent tile', async () => {
    const phone = await createPhone({ currencyCode: 'EUR' });
    await phone.repository.calculations.save(
      buildCalculation({ inputs: buildEstimateInput({ tileName: 'Slate' }) }),
    );
    await openScreen(phone, 'Estimator');
    await selectOption('Slate · €36.00');
    expect(screen.getByLabelText('Box price')).toHaveDisplayValue('36.00');
  });

  test('is recalculated as a new one, at the current measurements', async () => {
    const { phone, projectId, areas } = await createPhoneWithProject();
    const [floor] = areas;
    const original = buildCalculation({
      projectId,
      inputs: buildEstimateInput({ areas: [toEstimateArea(floor)] }),
    });
    await phone.repository.calculations.save(original);
    await phone.repository.areas.save({ ...floor, widthMm: 2000 });
    await openScreen(phone, 'Estimator', { calculationId: original.id });
    await calculateAndSave();
    expect(await listHistory(phone)).toMatchObject([
      { label: 'Bath', results: { netAreaM2: 4.8 } },
      { label: 'Bath', results: { netAreaM2: 4.56 } },
    ]);
  });

  test('is recalculated at its saved measurements after its project was deleted', async () => {
    const phone = await createPhone();
    const { areas } = buildReferenceRooms('deleted');
    const original = buildCalculation({
      inputs: buildEstimateInput({
        areas: areas.map(area => toEstimateArea(area)),
      }),
    });
    await phone.repository.calculations.save(original);
    await openScreen(phone, 'Estimator', { calculationId: original.id });
    await pressButton('Calculate');
    expect(screen.getByLabelText('33.98 m² net')).toBeOnTheScreen();
  });
});
