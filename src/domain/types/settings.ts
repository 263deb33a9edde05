import type { CurrencyCode } from './common';

export interface Settings {
  currencyCode: CurrencyCode;
  defaultTaxPct: number;
  defaultWastePct: number;
  firstLaunchDone: boolean;
}
