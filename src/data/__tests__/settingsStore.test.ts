import { createInMemoryKeyValueStore } from '../../../test/inMemoryKeyValueStore';
import {
  clearSettings,
  createDefaultSettings,
  readSettings,
  writeSettings,
} from '../settingsStore';

const DEFAULTS = createDefaultSettings('de-DE');
const SETTINGS = {
  currencyCode: 'JPY',
  defaultTaxPct: 8.875,
  defaultWastePct: 15,
  firstLaunchDone: true,
};

async function createStoreWithSettings(settings = SETTINGS) {
  const store = createInMemoryKeyValueStore();
  await writeSettings(store, settings);
  return store;
}

test('presets the currency from the locale', () => {
  expect(DEFAULTS).toEqual({
    currencyCode: 'EUR',
    defaultTaxPct: 0,
    defaultWastePct: 10,
    firstLaunchDone: false,
  });
});

test('reads back stored settings', async () => {
  expect(await readSettings(await createStoreWithSettings(), DEFAULTS)).toEqual(
    { settings: SETTINGS, status: 'stored' },
  );
});

test('reports cleared settings as missing', async () => {
  const store = await createStoreWithSettings();
  await clearSettings(store);
  expect(await readSettings(store, DEFAULTS)).toEqual({
    settings: DEFAULTS,
    status: 'missing',
  });
});

test('replaces only the invalid fields', async () => {
  const store = await createStoreWithSettings({
    ...SETTINGS,
    currencyCode: 'ZZZ',
    defaultWastePct: 51,
  });
  expect(await readSettings(store, DEFAULTS)).toEqual({
    settings: { ...SETTINGS, currencyCode: 'EUR', defaultWastePct: 10 },
    status: 'unreadable',
  });
});

test.each(['{', 'null', '7', '[]'])(
  'uses the defaults for the stored text %s',
  async json => {
    const store = {
      ...createInMemoryKeyValueStore(),
      getItem: async () => json,
    };
    expect(await readSettings(store, DEFAULTS)).toEqual({
      settings: DEFAULTS,
      status: 'unreadable',
    });
  },
);

test('does not write the defaults back after a failed read', async () => {
  const store = await createStoreWithSettings();
  store.failNextRead();
  expect((await readSettings(store, DEFAULTS)).status).toBe('unreadable');
  expect((await readSettings(store, DEFAULTS)).settings).toEqual(SETTINGS);
});
