import { screen } from '@testing-library/react-native';
import { openRepository } from '../../src/data/repository';
import { launchApp } from '../renderApp';
import { createTestDependencies, TODAY } from '../testDependencies';
import {
  fillFields,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
  toggleCheckbox,
} from '../userActions';

async function installApp(firstChoice = 'Start empty') {
  const phone = await createTestDependencies();
  await launchApp(phone);
  await pressButton(firstChoice);
  return phone;
}

function expectLabel(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

async function createProject(clientName) {
  await pressButton('New project');
  await fillFields({ 'Client name': clientName });
  await pressButton('Save');
}

async function addArea(fields) {
  await pressButton('Add area');
  await fillFields(fields);
  await pressButton('Save');
}

async function addTaskDueToday(title) {
  await selectTab(/^Tasks/);
  await pressButton('Add task');
  await fillFields({ Title: title });
  await pickDate('Due date', TODAY);
  await pressButton('Save');
}

async function calculateRoom() {
  await selectTab('Toolkit');
  await pressButton(/^Estimator/);
  await fillFields({
    Length: '4',
    Width: '3',
    'Tile length': '300',
    'Tile width': '600',
    'Joint width': '3',
    'Joint depth': '8',
    Waste: '10',
    'Box coverage': '1.44',
    'Daily output': '8',
  });
  await pressButton('Calculate');
}

async function fillNewQuote() {
  await selectTab('Quotes');
  await pressButton('New quote');
  await fillFields({
    Area: '10',
    'Labor rate': '30.00',
    'Material rate': '20.00',
    'Tax rate': '10',
  });
}

test('1. a fresh install shows zero counts and the empty state', async () => {
  await installApp();
  [
    'Active projects, 0',
    'Measured, 0.00 m²',
    'Pending quotes, 0',
    'Open orders, 0',
    'Tasks due, 0',
    'New project',
  ].forEach(expectLabel);
  expectText('No projects yet');
});

test('2. a new project counts as active and in its stage column', async () => {
  await installApp();
  await createProject('Kitchen');
  await pressButton('Back');
  expectLabel('Active projects, 1');
  expectLabel('Site review, 1');
});

test('3. the first area sets the measured total and offers the measured stage', async () => {
  await installApp();
  await createProject('Kitchen');
  await addArea({ Length: '4', Width: '3', Deduction: '1' });
  expectText('Move to Measured?');
  await pressButton('Move');
  expectLabel('Measured total, 11.00 m²');
  expectLabel('Stage, Measured');
});

test('4. a length of 0 blocks the save with a field error', async () => {
  await installApp();
  await createProject('Kitchen');
  await addArea({ Length: '0', Width: '3' });
  expectText('Enter a length above 0, up to 100 m');
});

test('5. the estimator shows its results and the grout notice', async () => {
  await installApp();
  await calculateRoom();
  ['12.00 m² net', '74 tiles', '10 boxes'].forEach(expectLabel);
  // 12 m² × 0.005 × 3 mm × 8 mm × 1.6 = 2.304 kg.
  expectText('2.3 kg');
  expectText('2');
  expectText(/^Grout figures are planning estimates/);
});

test('6. a saved result is listed in History until it is deleted', async () => {
  await installApp();
  await calculateRoom();
  await pressButton('Save');
  await fillFields({ Label: 'Bath' });
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  await pressButton(/^Bath, /);
  await pressButton('Delete estimate');
  await pressButton('Delete');
  expect(screen.queryByText('Bath')).toBeNull();
});

test('7. the quote form totals area, rates and tax', async () => {
  await installApp();
  await fillNewQuote();
  expectLabel('Total, €550.00');
});

test('8. a sent quote past its date expires when the app reopens', async () => {
  const phone = await installApp();
  await fillNewQuote();
  await fillFields({ 'Client name': 'Kitchen' });
  await selectOption('Sent');
  await pickDate('Issue date', '2027-01-04');
  await pickDate('Valid until', '2027-01-11');
  await pressButton('Save');
  await selectTab('Home');
  expectLabel(/^Pending quotes, 1/);

  screen.unmount();
  await launchApp(phone);
  expectLabel('Pending quotes, 0');
  await selectTab('Quotes');
  expectText('Expired');
});

test('9. a task due today counts until it is done', async () => {
  await installApp();
  await createProject('Kitchen');
  await addTaskDueToday('Prime the screed');
  await pressButton('Back');
  expectLabel('Tasks due, 1');
  await toggleCheckbox('Prime the screed');
  expectLabel('Tasks due, 0');
});

test('10. deleting a project removes its children and unlinks its quote', async () => {
  const phone = await installApp();
  await createProject('Kitchen');
  await addArea({ Length: '4', Width: '3' });
  await pressButton('Not now');
  await addTaskDueToday('Prime the screed');
  await pressButton('Create quote');
  await fillFields({ 'Labor rate': '30' });
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Delete project');
  await pressButton('Delete');

  expect(
    await phone.connection.execute(
      'SELECT id FROM areas UNION ALL SELECT id FROM tasks',
    ),
  ).toEqual([]);
  await selectTab('Quotes');
  await pressButton(/^Kitchen, Q-2027-001/);
  await pressButton('Edit');
  expectLabel('Project, None');
});

test('11. an inquiry is stored as new, and nothing is sent', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  const phone = await installApp();
  await selectTab('More');
  await pressButton('Inquiry form');
  await fillFields({
    Name: 'Ada Byrne',
    Contact: 'ada@example.com',
    Message: 'Retile a hall',
  });
  await pressButton('Save');
  expectText(/stored on this device/);
  expectText('New');
  [fetch, phone.shareText, phone.openUrl].forEach(send =>
    expect(send).not.toHaveBeenCalled(),
  );
});

test('12. removing samples leaves only the own project', async () => {
  const phone = await installApp('Load sample records');
  await createProject('Kitchen');
  await pressButton('Back');
  await selectTab('More');
  await pressButton(/^Settings/);
  await pressButton(/^Remove sample records/);
  await pressButton('Remove');
  await pressButton('Back');
  await selectTab('Projects');

  expectLabel('All 1');
  expectLabel(/^Kitchen, /);
  const repository = await openRepository(phone);
  expect((await repository.quotes.list()).rows).toEqual([]);
});
