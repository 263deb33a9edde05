import { screen } from '@testing-library/react-native';
import {
  buildOrder,
  buildProject,
  buildQuote,
  buildTask,
} from '../../../../test/records';
import { createPhone, launchApp } from '../../../../test/renderApp';
import { createPhoneWithProject } from '../../../../test/seedProject';
import { TODAY } from '../../../../test/testDependencies';
import {
  pressButton,
  selectTab,
  toggleCheckbox,
} from '../../../../test/userActions';

const dueTask = buildTask({ title: 'Prime', dueDate: TODAY });

function expectButton(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

async function launchWithStages(...stages) {
  const phone = await createPhone();
  for (const stage of stages) {
    await phone.repository.projects.save(
      buildProject({ stage, clientName: `Client ${stage}` }),
    );
  }
  await launchApp(phone);
}

test('an empty database shows zero figures and the create button', async () => {
  await launchWithStages();
  [
    'Active projects, 0',
    'Measured, 0.00 m²',
    'Pending quotes, 0',
    'Open orders, 0',
    'Tasks due, 0',
    'New project',
  ].forEach(expectButton);
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('the lane counts every stage', async () => {
  await launchWithStages('site_review', 'cancelled');
  [
    'Site review, 1',
    'Measured, 0',
    'Quoted, 0',
    'Scheduled, 0',
    'In progress, 0',
    'Completed, 0',
    'Cancelled, 1',
  ].forEach(expectButton);
  expect(screen.queryByText('No projects yet')).toBeNull();
});

test('a column links to the projects that it does not show', async () => {
  await launchWithStages('quoted', 'quoted', 'quoted', 'quoted', 'measured');
  await pressButton('1 more in Quoted');
  expect(screen.getAllByRole('button', { name: /^Client/ })).toHaveLength(4);
});

test('a project card opens its project', async () => {
  await launchWithStages('quoted');
  await pressButton(/^Client quoted/);
  expectButton('Create quote');
});

test('the active figure opens only active projects', async () => {
  await launchWithStages('quoted', 'completed');
  await pressButton('Active projects, 1');
  expect(screen.getByRole('button', { name: /^Client/ })).toHaveAccessibleName(
    /^Client quoted/,
  );
});

test('pending quotes show one total per currency', async () => {
  await launchApp(
    await createPhoneWithProject({
      quotes: [buildQuote(), buildQuote({ currencyCode: 'JPY' })],
    }),
  );
  expectButton('Pending quotes, 2, €550.00, ¥55,000');
});

test('the order figure opens the open orders', async () => {
  await launchApp(
    await createPhoneWithProject({
      orders: [buildOrder({ materialName: 'Slate' })],
    }),
  );
  await pressButton('Open orders, 1');
  expectButton(/^Slate/);
});

test('the task figure opens the due tasks', async () => {
  await launchApp(await createPhoneWithProject({ tasks: [dueTask] }));
  await pressButton('Tasks due, 1');
  expect(screen.getByRole('heading', { name: 'Tasks due' })).toBeOnTheScreen();
});

test('completing a due task lowers the figure', async () => {
  await launchApp(await createPhoneWithProject({ tasks: [dueTask] }));
  await toggleCheckbox('Prime');
  expectButton('Tasks due, 0');
});

test('a completed task is removed once Home loses focus', async () => {
  await launchApp(await createPhoneWithProject({ tasks: [dueTask] }));
  await toggleCheckbox('Prime');
  await selectTab('More');
  await selectTab('Home');
  expect(screen.queryByRole('checkbox')).toBeNull();
});
