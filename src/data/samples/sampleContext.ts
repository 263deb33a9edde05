import { addDays, toLocalNoon } from '../../domain/calendarDate';
import { getMinorUnitDigits } from '../../domain/currency';
import { toScaledInteger } from '../../domain/scaledInteger';
import type {
  CalendarDate,
  CurrencyCode,
  StoredRecord,
  Timestamp,
} from '../../domain/types';

export interface SampleOptions {
  today: CalendarDate;
  currencyCode: CurrencyCode;
}

export interface SampleContext extends SampleOptions {
  generateId(): string;
  createIdentity(): StoredRecord;
  getDate(dayOffset: number): CalendarDate;
  getTimestamp(dayOffset: number): Timestamp;
  /** A plausible price in the chosen currency for something that costs `euros`. */
  getPriceMinor(euros: number): number;
}

/** Orders of magnitude against the euro, not exchange rates. */
const CURRENCY_CODES_BY_PRICE_SCALE = new Map([
  [10, 'BRL CNY CZK DKK EGP HKD MAD MXN NOK SEK THB TRY TWD UAH ZAR'],
  [100, 'BDT DZD HUF INR KES LKR NPR PHP PKR RSD RUB'],
  [1000, 'ARS BIF CLP COP IQD KRW NGN RWF TZS UGX'],
  [10_000, 'GNF IDR PYG UZS VND'],
]);

function getPriceScale(currencyCode: CurrencyCode): number {
  const [scale] =
    [...CURRENCY_CODES_BY_PRICE_SCALE].find(([, codes]) =>
      codes.includes(currencyCode),
    ) ?? [];
  return scale ?? (getMinorUnitDigits(currencyCode) === 0 ? 100 : 1);
}

export function createSampleContext(
  { today, currencyCode }: SampleOptions,
  generateId: () => string,
): SampleContext {
  return {
    today,
    currencyCode,
    generateId,
    createIdentity: () => ({ id: generateId(), isSample: true }),
    getDate: dayOffset => addDays(today, dayOffset),
    getTimestamp: dayOffset =>
      toLocalNoon(addDays(today, dayOffset)).toISOString(),
    getPriceMinor: euros =>
      toScaledInteger(
        euros * getPriceScale(currencyCode),
        getMinorUnitDigits(currencyCode),
      ),
  };
}
