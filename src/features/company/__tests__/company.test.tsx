import { screen } from '@testing-library/react-native';
import {
  buildBusinessProfile,
  buildTeamRole,
  buildTimelineEntry,
} from '../../../../test/records';
import { createPhone, openScreen } from '../../../../test/renderApp';
import { TODAY } from '../../../../test/testDependencies';
import {
  fillFields,
  pressButton,
  selectTab,
} from '../../../../test/userActions';

async function openCompany(seedRecords = async () => {}) {
  const phone = await createPhone();
  await seedRecords(phone.repository);
  await openScreen(phone, 'Company');
  return phone;
}

const loadSamples = repository =>
  repository.loadSamples({ today: TODAY, currencyCode: 'EUR' });

describe('the business profile', () => {
  test('shows the saved details', async () => {
    await openCompany();
    await pressButton('Add business details');
    await fillFields({
      'Business name': 'Ace Tiling',
      'Quote terms': 'Pay in 14 days',
    });
    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'Ace Tiling' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pay in 14 days')).toBeOnTheScreen();
  });

  test('starts blank when the stored profile is a sample', async () => {
    await openCompany(loadSamples);
    await pressButton('Add business details');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
  });

  test('returns to its empty state after deletion', async () => {
    await openCompany(({ company }) =>
      company.saveProfile(buildBusinessProfile()),
    );
    await pressButton('Edit business details');
    await pressButton('Delete business details');
    await pressButton('Delete');
    expect(
      screen.getByRole('heading', { name: 'Your business' }),
    ).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  test('inserts a new entry in year order', async () => {
    await openCompany(({ company }) =>
      company.timeline.save(buildTimelineEntry({ year: 2018 })),
    );
    await pressButton('Add milestone');
    await fillFields({ Year: '2009', Title: 'Apprenticeship' });
    await pressButton('Save');
    const years = screen
      .getAllByText(/^20\d\d$/)
      .map(year => year.props.children);
    expect(years).toEqual(['2009', '2018']);
  });
});

describe.each([
  {
    tab: 'Timeline',
    seedRecords: ({ company }) =>
      company.timeline.save(buildTimelineEntry({ title: 'Original' })),
    field: 'Title',
    addLabel: 'Add milestone',
  },
  {
    tab: 'Team roles',
    seedRecords: ({ company }) =>
      company.roles.save(buildTeamRole({ role: 'Original' })),
    field: 'Role',
    addLabel: 'Add role',
  },
])('the $tab list', ({ tab, seedRecords, field, addLabel }) => {
  async function enterEditMode() {
    await openCompany(seedRecords);
    await selectTab(tab);
    await pressButton('Edit');
  }

  test('adds an entry from the empty state', async () => {
    await openCompany();
    await selectTab(tab);
    await pressButton(addLabel);
    await fillFields({ [field]: 'Added' });
    await pressButton('Save');
    expect(screen.getByText('Added')).toBeOnTheScreen();
  });

  test('updates an entry in edit mode', async () => {
    await enterEditMode();
    await pressButton('Edit Original');
    await fillFields({ [field]: 'Changed' });
    await pressButton('Save');
    expect(screen.getByText('Changed')).toBeOnTheScreen();
    expect(screen.queryByText('Original')).toBeNull();
  });

  test('deletes an entry in edit mode', async () => {
    await enterEditMode();
    await pressButton('Delete Original');
    await pressButton('Delete');
    expect(screen.getByText(/^No (milestones|roles) yet$/)).toBeOnTheScreen();
  });

  test('Done leaves edit mode', async () => {
    await enterEditMode();
    await pressButton('Done');
    expect(
      screen.queryByRole('button', { name: 'Delete Original' }),
    ).toBeNull();
  });
});

describe('the text pages', () => {
  test.each([
    ['Approach', 'approach'],
    ['Service area', 'service_area'],
    ['About', 'about'],
  ])('%s saves its text under %s', async (tab, key) => {
    const phone = await openCompany();
    await selectTab(tab);
    await pressButton(new RegExp(`^Add ${tab.toLowerCase()}`));
    await fillFields({ Text: 'Level first.' });
    await pressButton('Save');
    expect(screen.getByText('Level first.')).toBeOnTheScreen();
    expect(await phone.repository.company.getText(key)).toMatchObject({
      body: 'Level first.',
    });
  });

  test('a deleted text returns to the empty state', async () => {
    await openCompany(({ company }) =>
      company.saveText('about', 'A team of three.'),
    );
    await selectTab('About');
    await pressButton('Edit');
    await pressButton('Delete text');
    await pressButton('Delete');
    expect(screen.getByText('No about text yet')).toBeOnTheScreen();
  });
});
