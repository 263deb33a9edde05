import { screen } from '@testing-library/react-native';
import {
  buildArea,
  buildCalculation,
  buildQuote,
} from '../../../../test/records';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/userActions';
import { openProject } from './openProject';

async function seedQuotedJob({ areas, quotes, calculations }, projectId) {
  await areas.save(buildArea({ projectId }));
  await quotes.save(buildQuote({ projectId }));
  await calculations.save(buildCalculation({ projectId }));
}

test('the stage selector changes the stage', async () => {
  await openProject();
  await pressButton('Stage, Site review');
  await selectOption('In progress');
  expect(
    screen.getByRole('button', { name: 'Stage, In progress' }),
  ).toBeOnTheScreen();
});

test('a failed stage change is reported', async () => {
  const { connection } = await openProject();
  await pressButton('Stage, Site review');
  connection.failNextWrite();
  await selectOption('In progress');
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
});

test('an edit appears on return', async () => {
  await openProject();
  await pressButton('Edit');
  await fillFields({ Title: 'Terrace' });
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Terrace' })).toBeOnTheScreen();
});

test('the Quotes tab lists quotes and saved estimates', async () => {
  await openProject(seedQuotedJob);
  await selectTab('Quotes 1');
  expect(screen.getByRole('button', { name: /Q-2027-001/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Bath, / })).toBeOnTheScreen();
});

test('the delete confirmation states what is deleted and what stays', async () => {
  await openProject(seedQuotedJob);
  await pressButton('Delete project');
  expect(
    screen.getByText(
      /^Its 1 area will be deleted too. Its 1 quote and 1 estimate will stay/,
    ),
  ).toBeOnTheScreen();
});

test('a confirmed deletion removes the project', async () => {
  const { repository, projectId } = await openProject(seedQuotedJob);
  await pressButton('Delete project');
  await pressButton('Delete');
  expect(await repository.projects.get(projectId)).toBeNull();
});
