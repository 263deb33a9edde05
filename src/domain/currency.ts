import currencyNames from './currencyNames.json';
import type { CurrencyCode } from './types';

const DEFAULT_CURRENCY_CODE = 'USD';

// ISO 4217 minor units. Intl is not used because its values vary with the system version.
const ZERO_DIGIT_CODES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DIGIT_CODES = 'BHD IQD JOD KWD LYD OMR TND';

const SYMBOLS: Record<CurrencyCode, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

/** Regions whose currency code does not start with the region code. */
const REGIONS_BY_SHARED_CURRENCY: Record<CurrencyCode, string> = {
  AUD: 'CC CX KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  GBP: 'GG IM JE',
  ILS: 'PS',
  NZD: 'CK NU TK',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

const NAMES: Record<CurrencyCode, string> = currencyNames;

export const CURRENCY_CODES: readonly CurrencyCode[] = Object.keys(NAMES);

export function getCurrencyName(currencyCode: CurrencyCode): string {
  return NAMES[currencyCode] ?? currencyCode;
}

export function getCurrencySymbol(currencyCode: CurrencyCode): string {
  return SYMBOLS[currencyCode] ?? currencyCode;
}

export function getMinorUnitDigits(currencyCode: CurrencyCode): number {
  if (ZERO_DIGIT_CODES.includes(currencyCode)) {
    return 0;
  }
  return THREE_DIGIT_CODES.includes(currencyCode) ? 3 : 2;
}

export function getCurrencyForLocale(locale: string): CurrencyCode {
  const region = /[-_]([A-Z]{2})\b/.exec(locale)?.[1];
  if (!region) {
    return DEFAULT_CURRENCY_CODE;
  }
  return (
    CURRENCY_CODES.find(
      code =>
        code.startsWith(region) ||
        REGIONS_BY_SHARED_CURRENCY[code]?.includes(region),
    ) ?? DEFAULT_CURRENCY_CODE
  );
}
