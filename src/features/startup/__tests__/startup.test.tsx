import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildProject } from '../../../../test/records';
import {
  createPhone,
  launchApp,
  renderOnPhone,
} from '../../../../test/renderApp';
import { createTestDependencies } from '../../../../test/testDependencies';
import { pressButton } from '../../../../test/userActions';
import { AppProviders } from '../../../AppProviders';
import { MIGRATIONS } from '../../../data/schema';

const project = buildProject();

async function createPhoneWithProject() {
  const phone = await createPhone();
  await phone.repository.projects.save(project);
  return phone;
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

function expectHome() {
  expect(screen.getByLabelText('Home')).toBeSelected();
}

function setSchemaVersion({ connection }, version) {
  return connection.execute(`PRAGMA user_version = ${version}`);
}

const restoreSchemaVersion = phone =>
  setSchemaVersion(phone, MIGRATIONS.length);

describe.each([
  {
    failure: 'a database that does not open',
    expectedTitle: 'Could not open your records',
    injectFailure: phone =>
      phone.openSqlConnection.mockRejectedValue(new Error('cannot open')),
    removeFailure: phone =>
      phone.openSqlConnection.mockResolvedValue(phone.connection),
  },
  {
    failure: 'a failed migration',
    expectedTitle: 'Could not prepare your records',
    // The first migration fails on tables that already exist.
    injectFailure: phone => setSchemaVersion(phone, 0),
    removeFailure: restoreSchemaVersion,
  },
  {
    failure: 'a newer schema',
    expectedTitle: 'Update Tilewright',
    injectFailure: phone => setSchemaVersion(phone, MIGRATIONS.length + 1),
    removeFailure: restoreSchemaVersion,
  },
])('$failure', ({ expectedTitle, injectFailure, removeFailure }) => {
  async function launchWithFailure() {
    const phone = await createPhoneWithProject();
    await injectFailure(phone);
    await launchApp(phone);
    return phone;
  }

  test('shows its screen', async () => {
    await launchWithFailure();
    expectHeading(expectedTitle);
  });

  test('deletes nothing, even when Retry fails too', async () => {
    const { repository } = await launchWithFailure();
    await pressButton('Retry');
    expectHeading(expectedTitle);
    expect(await repository.projects.get(project.id)).not.toBeNull();
  });

  test('recovers on Retry', async () => {
    await removeFailure(await launchWithFailure());
    await pressButton('Retry');
    expectHome();
  });
});

describe('a database that the system emptied', () => {
  const TITLE = 'Your records are missing';

  async function launchWithEmptiedDatabase() {
    const { keyValueStore } = await createPhone();
    const phone = { ...(await createTestDependencies()), keyValueStore };
    await launchApp(phone);
    return phone;
  }

  async function relaunchApp(phone) {
    screen.unmount();
    await launchApp(phone);
  }

  test('is announced instead of Home', async () => {
    await launchWithEmptiedDatabase();
    expectHeading(TITLE);
    expect(screen.queryByLabelText('Home')).toBeNull();
  });

  test('is announced again until acknowledged', async () => {
    await relaunchApp(await launchWithEmptiedDatabase());
    expectHeading(TITLE);
  });

  test('opens Home once acknowledged', async () => {
    await launchWithEmptiedDatabase();
    await pressButton('Continue with no records');
    expectHome();
  });

  test('is not announced at the launch after the acknowledgement', async () => {
    const phone = await launchWithEmptiedDatabase();
    await pressButton('Continue with no records');
    await relaunchApp(phone);
    expectHome();
  });
});

describe.each([
  ['a failed settings read', keyValueStore => keyValueStore.failNextRead()],
  [
    'corrupt settings',
    keyValueStore => keyValueStore.setItem('settings', '{"currencyCo'),
  ],
])('%s', (_, injectFailure) => {
  async function launchWithUnreadableSettings() {
    const phone = await createPhoneWithProject();
    await injectFailure(phone.keyValueStore);
    jest.spyOn(phone.keyValueStore, 'setItem');
    jest.spyOn(phone.keyValueStore, 'removeItem');
    await launchApp(phone);
    return phone;
  }

  test('skips the first-launch prompt', async () => {
    await launchWithUnreadableSettings();
    expectHome();
  });

  test('loses no records', async () => {
    const { repository } = await launchWithUnreadableSettings();
    expect(await repository.projects.get(project.id)).not.toBeNull();
  });

  test('writes no settings back', async () => {
    const { keyValueStore } = await launchWithUnreadableSettings();
    expect(keyValueStore.setItem).not.toHaveBeenCalled();
    expect(keyValueStore.removeItem).not.toHaveBeenCalled();
  });
});

test('the error boundary renders the app again on Retry', async () => {
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) {
      throw new Error('injected render failure');
    }
    return <Text>Recovered</Text>;
  }
  await renderOnPhone(
    <AppProviders dependencies={await createPhone()}>
      <UnstableScreen />
    </AppProviders>,
  );
  expectHeading('Something went wrong');
  expect(console.error).toHaveBeenCalled();
  console.error.mockClear();

  shouldThrow = false;
  await pressButton('Retry');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
