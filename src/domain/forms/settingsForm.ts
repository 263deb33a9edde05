import { formatNumber } from '../numberFormat';
import type { CurrencyCode, Settings } from '../types';
import { parseTaxPct, parseWastePct } from './numberParsers';
import { parseFields, type FormResult } from './parseFields';

type EditableSettings = Omit<Settings, 'firstLaunchDone'>;

export interface SettingsFormValues {
  currencyCode: CurrencyCode;
  defaultTaxPct: string;
  defaultWastePct: string;
}

export function toSettingsFormValues(
  settings: EditableSettings,
): SettingsFormValues {
  return {
    currencyCode: settings.currencyCode,
    defaultTaxPct: formatNumber(settings.defaultTaxPct),
    defaultWastePct: formatNumber(settings.defaultWastePct),
  };
}

export function parseSettingsForm(
  values: SettingsFormValues,
): FormResult<EditableSettings, SettingsFormValues> {
  return parseFields(values, {
    defaultTaxPct: parseTaxPct,
    defaultWastePct: parseWastePct,
  });
}
