import { screen } from '@testing-library/react-native';
import { createPhone, launchApp } from '../../../../test/renderApp';
import { createTestDependencies } from '../../../../test/testDependencies';
import { pressButton, selectOption } from '../../../../test/userActions';
import { openRepository } from '../../../data/repository';

async function launchFreshInstall(locale = 'en-IE') {
  const phone = {
    ...(await createTestDependencies()),
    getLocale: () => locale,
  };
  await launchApp(phone);
  return { ...phone, repository: await openRepository(phone) };
}

function expectHome() {
  expect(screen.getByLabelText('Home')).toBeSelected();
}

test.each([
  ['en-IE', 'EUR'],
  ['en-GB', 'GBP'],
  ['ja-JP', 'JPY'],
  ['en', 'USD'],
])('the locale %s presets the currency %s', async (locale, expectedCode) => {
  await launchFreshInstall(locale);
  expect(
    screen.getByRole('button', {
      name: new RegExp(`^Currency, ${expectedCode}`),
    }),
  ).toBeOnTheScreen();
});

test('Start empty opens Home with no records', async () => {
  const { repository } = await launchFreshInstall();
  await pressButton('Start empty');
  expectHome();
  expect(await repository.hasRecords()).toBe(false);
});

test('the prompt does not return at the next launch', async () => {
  const phone = await launchFreshInstall();
  await pressButton('Start empty');
  screen.unmount();
  await launchApp(phone);
  expectHome();
});

test('samples use the chosen currency', async () => {
  const { repository } = await launchFreshInstall();
  await pressButton(/^Currency/);
  await selectOption(/^GBP/);
  await pressButton('Load sample records');
  expect(await repository.services.list()).toContainEqual(
    expect.objectContaining({ currencyCode: 'GBP', isSample: true }),
  );
});

test('the prompt that follows a failed settings read keeps the stored tax', async () => {
  const phone = await createPhone({ defaultTaxPct: 20 });
  phone.keyValueStore.failNextRead();
  await launchApp(phone);
  await pressButton('Start empty');
  expect(
    JSON.parse(await phone.keyValueStore.getItem('settings')),
  ).toMatchObject({ defaultTaxPct: 20 });
});

describe.each(['connection', 'keyValueStore'])(
  'a failed write to the %s',
  store => {
    async function failLoadingSamples() {
      const phone = await launchFreshInstall();
      phone[store].failNextWrite();
      await pressButton('Load sample records');
      return phone;
    }

    test('shows the save error on the prompt', async () => {
      await failLoadingSamples();
      expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    });

    test('loads the samples once on a retry', async () => {
      const { repository } = await failLoadingSamples();
      await pressButton('Load sample records');
      const names = (await repository.services.list()).map(({ name }) => name);
      expect(names).not.toHaveLength(0);
      expect(names).toEqual([...new Set(names)]);
    });

    test('leaves no samples when the user then starts empty', async () => {
      const { repository } = await failLoadingSamples();
      await pressButton('Start empty');
      expect(await repository.hasRecords()).toBe(false);
    });
  },
);
