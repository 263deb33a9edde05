import { screen } from '@testing-library/react-native';
import { buildProject, buildQuote, buildTask } from '../../../../test/records';
import { createPhone, launchApp, openScreen } from '../../../../test/renderApp';
import { TODAY } from '../../../../test/testDependencies';
import {
  fillFields,
  pressBackButton,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/userActions';

async function openSettings(seedRecords = async () => {}) {
  const phone = await createPhone();
  await seedRecords(phone.repository);
  await launchApp(phone);
  await selectTab('More');
  await pressButton(/^Settings/);
  return phone;
}

async function readStoredSettings({ keyValueStore }) {
  return JSON.parse(await keyValueStore.getItem('settings'));
}

async function listProjects({ projects }) {
  return (await projects.list()).rows;
}

describe('the settings form', () => {
  test('stores the default tax and waste', async () => {
    const phone = await openSettings();
    await fillFields({ 'Default tax': '13,5', 'Default waste': '15' });
    await pressButton('Save');
    expect(await readStoredSettings(phone)).toMatchObject({
      defaultTaxPct: 13.5,
      defaultWastePct: 15,
      firstLaunchDone: true,
    });
  });

  test('shows a changed currency in the menu', async () => {
    await openSettings();
    await pressButton(/^Currency/);
    await selectOption(/^GBP/);
    await pressButton('Save');
    expect(screen.getByText('GBP · metric')).toBeOnTheScreen();
  });

  test('keeps the values after a failed write', async () => {
    const phone = await openSettings();
    await fillFields({ 'Default tax': '20' });
    phone.keyValueStore.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Default tax')).toHaveDisplayValue('20');
  });
});

describe('after a failed settings read at launch', () => {
  async function createPhoneWithSettings() {
    const phone = await createPhone({ currencyCode: 'GBP', defaultTaxPct: 20 });
    await phone.repository.projects.save(buildProject());
    return phone;
  }

  test('saving one field keeps the other stored values', async () => {
    const phone = await createPhoneWithSettings();
    phone.keyValueStore.failNextRead();
    await openScreen(phone, 'Settings');
    await fillFields({ 'Default waste': '15' });
    await pressButton('Save');
    expect(await readStoredSettings(phone)).toMatchObject({
      currencyCode: 'GBP',
      defaultTaxPct: 20,
    });
  });

  test('the form warns while the settings remain unreadable', async () => {
    const phone = await createPhoneWithSettings();
    await phone.keyValueStore.setItem('settings', '{"currencyCo');
    await openScreen(phone, 'Settings');
    expect(
      screen.getByText(/^Your saved settings could not be read/),
    ).toBeOnTheScreen();
  });
});

describe('sample removal', () => {
  const loadSamples = repository =>
    repository.loadSamples({ today: TODAY, currencyCode: 'EUR' });

  async function addOwnTaskToSample(repository) {
    await loadSamples(repository);
    const [project] = await listProjects(repository);
    await repository.tasks.save(buildTask({ projectId: project.id }));
  }

  async function requestRemoval(seedRecords) {
    const phone = await openSettings(seedRecords);
    await pressButton('Remove sample records');
    return phone;
  }

  test('states the counts', async () => {
    const { repository } = await requestRemoval(loadSamples);
    const { recordCount, projectCount, quoteCount } =
      await repository.countSamples();
    expect(
      screen.getByText(
        `This removes ${recordCount} sample records, including ${projectCount} projects and ${quoteCount} quotes. A sample that you edited is removed too. Your own records stay.`,
      ),
    ).toBeOnTheScreen();
  });

  test('keeps a project that the user created', async () => {
    const { repository } = await requestRemoval(async seeded => {
      await loadSamples(seeded);
      await seeded.projects.save(buildProject({ clientName: 'Ines' }));
    });
    await pressButton('Remove');
    expect(await listProjects(repository)).toMatchObject([
      { clientName: 'Ines' },
    ]);
  });

  test('is no longer offered once the samples are gone', async () => {
    await requestRemoval(loadSamples);
    await pressButton('Remove');
    expect(screen.queryByText('Remove sample records')).toBeNull();
  });

  test('Cancel removes nothing', async () => {
    const { repository } = await requestRemoval(loadSamples);
    const expectedCounts = await repository.countSamples();
    await pressButton('Cancel');
    expect(await repository.countSamples()).toEqual(expectedCounts);
  });

  test.each([
    ['Remove, keep that project', [{ isSample: false }]],
    ['Remove that project too', []],
  ])(
    '"%s" applies to a sample project with a user record',
    async (buttonName, expectedProjects) => {
      const { repository } = await requestRemoval(addOwnTaskToSample);
      await pressButton(buttonName);
      expect(await listProjects(repository)).toMatchObject(expectedProjects);
    },
  );

  test('reports a failed write', async () => {
    const phone = await requestRemoval(loadSamples);
    phone.connection.failNextWrite();
    await pressButton('Remove');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });
});

describe('deleting all data', () => {
  async function requestDeletion() {
    const phone = await openSettings(({ quotes }) => quotes.save(buildQuote()));
    await pressButton('Delete all data');
    return phone;
  }

  async function openFinalConfirmation() {
    const phone = await requestDeletion();
    await pressButton('Continue');
    return phone;
  }

  test.each([
    ['first', requestDeletion],
    ['second', openFinalConfirmation],
  ])(
    'cancelling the %s confirmation keeps the records',
    async (_, openConfirmation) => {
      const { repository } = await openConfirmation();
      await pressButton('Cancel');
      expect(await repository.hasRecords()).toBe(true);
    },
  );

  test('clears the records and settings', async () => {
    const phone = await openFinalConfirmation();
    await pressButton('Delete everything');
    expect(await phone.repository.hasRecords()).toBe(false);
    expect(await readStoredSettings(phone)).toBeNull();
  });

  async function startPendingDeletion() {
    const phone = await openFinalConfirmation();
    jest
      .spyOn(phone.connection, 'execute')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Delete everything');
    return phone;
  }

  test('shows its progress', async () => {
    await startPendingDeletion();
    expect(screen.getByText('Deleting your data')).toBeOnTheScreen();
  });

  test('cannot be left with the back button while in progress', async () => {
    await pressBackButton(await startPendingDeletion());
    expect(screen.getByText('Deleting your data')).toBeOnTheScreen();
  });

  test('leaves no toast above the first-launch prompt', async () => {
    await openSettings(repository =>
      repository.loadSamples({ today: TODAY, currencyCode: 'EUR' }),
    );
    await pressButton('Remove sample records');
    await pressButton('Remove');
    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Delete everything');
    expect(screen.queryByText('Sample records removed')).toBeNull();
  });

  test('restarts the quote numbers', async () => {
    const { repository } = await openFinalConfirmation();
    await pressButton('Delete everything');
    const quote = buildQuote();
    await repository.quotes.save(quote);
    expect(await repository.quotes.get(quote.id)).toMatchObject({
      number: 'Q-2027-001',
    });
  });

  test('shows the first-launch prompt, even with unsaved edits', async () => {
    await openSettings();
    await fillFields({ 'Default tax': '20' });
    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Delete everything');
    expect(
      screen.getByRole('button', { name: 'Start empty' }),
    ).toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the settings', async () => {
    const phone = await openFinalConfirmation();
    phone.connection.failNextWrite();
    await pressButton('Delete everything');
    expect(screen.getByText('Could not delete your data')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(await readStoredSettings(phone)).not.toBeNull();
  });

  test('a failed settings reset says that the records were deleted', async () => {
    const phone = await openFinalConfirmation();
    phone.keyValueStore.failNextWrite();
    await pressButton('Delete everything');
    expect(
      screen.getByText(/^Your records were deleted, but/),
    ).toBeOnTheScreen();
  });

  test.each(['connection', 'keyValueStore'])(
    'Retry finishes after a failure of the %s',
    async store => {
      const phone = await openFinalConfirmation();
      phone[store].failNextWrite();
      await pressButton('Delete everything');
      await pressButton('Retry');
      expect(
        screen.getByRole('button', { name: 'Start empty' }),
      ).toBeOnTheScreen();
    },
  );
});
