import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildProject } from '../../../../test/records';
import { createPhone, launchApp } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
  settleApp,
} from '../../../../test/userActions';
import { DEFAULT_PAGE_SIZE } from '../../../data/paging';

const PROJECTS = [
  buildProject({
    clientName: 'Café Nord',
    siteAddress: '3 Market Square',
    stage: 'quoted',
  }),
  buildProject({
    clientName: 'Elm Cottage',
    siteAddress: '5 Elm Walk',
    stage: 'completed',
  }),
];

async function openProjects(projects = PROJECTS) {
  const phone = await createPhone();
  for (const project of projects) {
    await phone.repository.projects.save(project);
  }
  await launchApp(phone);
  await selectTab('Projects');
}

function listClientNames() {
  return screen
    .queryAllByText(/^(Café Nord|Elm Cottage)$/)
    .map(text => text.props.children);
}

test('a search finds a project by its site', async () => {
  await openProjects();
  await fillFields({ 'Search client or site': 'market' });
  expect(listClientNames()).toEqual(['Café Nord']);
});

test.each([
  ['Active 1', 'Café Nord'],
  ['Completed 1', 'Elm Cottage'],
])('the chip "%s" lists only %s', async (chip, clientName) => {
  await openProjects();
  await selectOption(chip);
  expect(listClientNames()).toEqual([clientName]);
});

test('a chip keeps the search', async () => {
  await openProjects();
  await fillFields({ 'Search client or site': 'market' });
  await selectOption('Completed 1');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('Clear removes the search and the filter', async () => {
  await openProjects();
  await selectOption('Completed 1');
  await fillFields({ 'Search client or site': 'market' });
  await pressButton('Clear');
  expect(listClientNames()).toEqual(['Elm Cottage', 'Café Nord']);
});

test('the figure on Home opens the active projects without an earlier search', async () => {
  await openProjects();
  await fillFields({ 'Search client or site': 'elm' });
  await selectTab('Home');
  await pressButton(/^Active projects/);
  expect(listClientNames()).toEqual(['Café Nord']);
});

test('the end of the list loads the next page', async () => {
  await openProjects(
    Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, () => buildProject()),
  );
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  fireEvent(list, 'endReached');
  await settleApp();
  expect(list.props.data).toHaveLength(DEFAULT_PAGE_SIZE + 1);
});
