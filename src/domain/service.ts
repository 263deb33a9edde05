import { formatMoney, NO_PRICE_LABEL } from './numberFormat';
import type { Service } from './types';

export function describeServiceRates({
  laborRateMinor,
  materialRateMinor,
  currencyCode,
}: Service): string {
  const rates = [
    laborRateMinor !== null &&
      `Labor ${formatMoney(laborRateMinor, currencyCode)}/m²`,
    materialRateMinor !== null &&
      `Material ${formatMoney(materialRateMinor, currencyCode)}/m²`,
  ];
  return rates.filter(Boolean).join(' · ') || NO_PRICE_LABEL;
}
