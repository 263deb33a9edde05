import {
  buildProject,
  generateTestId,
  RECORD_TIMESTAMP,
} from '../../../../test/records';
import { createInMemoryKeyValueStore } from '../../../../test/inMemoryKeyValueStore';
import { writeSettings } from '../../settingsStore';
import { openStorage } from '../../startup';
import { openTestConnection } from '../openTestRepository';

async function createDevice() {
  const connection = await openTestConnection();
  return {
    openSqlConnection: async () => connection,
    keyValueStore: createInMemoryKeyValueStore(),
    getNow: () => new Date(RECORD_TIMESTAMP),
    generateId: generateTestId,
    getLocale: () => 'en-GB',
  };
}

async function completeFirstLaunch() {
  const device = await createDevice();
  const { repository, settings } = await openStorage(device);
  await repository.markInitialized();
  await writeSettings(device.keyValueStore, {
    ...settings,
    firstLaunchDone: true,
  });
  return { device, repository };
}

async function createDeviceWithResetDatabase() {
  const { device } = await completeFirstLaunch();
  return { ...(await createDevice()), keyValueStore: device.keyValueStore };
}

test('starts a fresh install at the first launch', async () => {
  expect(await openStorage(await createDevice())).toMatchObject({
    settings: { firstLaunchDone: false, currencyCode: 'GBP' },
    wasDatabaseReset: false,
  });
});

test.each([
  ['connection', () => Promise.reject(new Error('cannot open'))],
  [
    'first statement',
    async () => ({
      execute: () => Promise.reject(new Error('file is not a database')),
    }),
  ],
])('reports a failed %s as open_failed', async (_, openSqlConnection) => {
  await expect(
    openStorage({ ...(await createDevice()), openSqlConnection }),
  ).rejects.toMatchObject({ name: 'DatabaseOpenError', reason: 'open_failed' });
});

test('skips the first launch when settings are unreadable and records exist', async () => {
  const { device, repository } = await completeFirstLaunch();
  await repository.projects.save(buildProject());
  device.keyValueStore.failNextRead();
  expect((await openStorage(device)).settings.firstLaunchDone).toBe(true);
});

test('reports no reset after starting empty', async () => {
  const { device } = await completeFirstLaunch();
  expect((await openStorage(device)).wasDatabaseReset).toBe(false);
});

test('reports no reset after deleteAll with the settings left in place', async () => {
  const { device, repository } = await completeFirstLaunch();
  await repository.deleteAll();
  expect((await openStorage(device)).wasDatabaseReset).toBe(false);
});

test('reports a reset at every launch', async () => {
  const device = await createDeviceWithResetDatabase();
  await openStorage(device);
  expect((await openStorage(device)).wasDatabaseReset).toBe(true);
});

test('stops reporting a reset once it is acknowledged', async () => {
  const device = await createDeviceWithResetDatabase();
  await (await openStorage(device)).repository.markInitialized();
  expect((await openStorage(device)).wasDatabaseReset).toBe(false);
});
