import { CURRENCY_CODES, getCurrencyForLocale } from '../domain/currency';
import type { Settings } from '../domain/types';
import type { KeyValueStore } from './KeyValueStore';

const SETTINGS_KEY = 'settings';

export interface SettingsResult {
  settings: Settings;
  /** `unreadable` when the read failed or any field is invalid. */
  status: 'stored' | 'missing' | 'unreadable';
}

function isPercentage(value: unknown, maximum: number): boolean {
  return typeof value === 'number' && value >= 0 && value <= maximum;
}

const VALIDATORS: Record<keyof Settings, (value: unknown) => boolean> = {
  currencyCode: value => CURRENCY_CODES.some(code => code === value),
  defaultTaxPct: value => isPercentage(value, 100),
  defaultWastePct: value => isPercentage(value, 50),
  firstLaunchDone: value => typeof value === 'boolean',
};

export function createDefaultSettings(locale: string): Settings {
  return {
    currencyCode: getCurrencyForLocale(locale),
    defaultTaxPct: 0,
    defaultWastePct: 10,
    firstLaunchDone: false,
  };
}

function parseSettings(json: string, defaults: Settings): SettingsResult {
  const stored: Record<string, unknown> = { ...JSON.parse(json) };
  const validators = Object.entries(VALIDATORS);
  const validEntries = validators
    .filter(([field, isValid]) => isValid(stored[field]))
    .map(([field]) => [field, stored[field]]);
  return {
    settings: { ...defaults, ...Object.fromEntries(validEntries) },
    status: validEntries.length === validators.length ? 'stored' : 'unreadable',
  };
}

/** Never rejects and never writes. Each invalid field takes its default. */
export async function readSettings(
  keyValueStore: KeyValueStore,
  defaults: Settings,
): Promise<SettingsResult> {
  try {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    return json === null
      ? { settings: defaults, status: 'missing' }
      : parseSettings(json, defaults);
  } catch {
    return { settings: defaults, status: 'unreadable' };
  }
}

export function writeSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export function clearSettings(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeItem(SETTINGS_KEY);
}
