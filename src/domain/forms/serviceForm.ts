import { formatMoneyInput } from '../numberFormat';
import type { CurrencyCode, RecordInput, Service } from '../types';
import { allowBlank, createMoneyParser } from './numberParsers';
import { parseFields, type FormResult } from './parseFields';
import { createNameParser, parseLongText } from './textParsers';

export interface ServiceFormValues {
  name: string;
  description: string;
  laborRateMinor: string;
  materialRateMinor: string;
  isActive: boolean;
  currencyCode: CurrencyCode;
}

/** An existing service keeps its own currency. */
export function toServiceFormValues(
  service: Service | undefined,
  defaultCurrencyCode: CurrencyCode,
): ServiceFormValues {
  const currencyCode = service?.currencyCode ?? defaultCurrencyCode;
  return {
    name: service?.name ?? '',
    description: service?.description ?? '',
    laborRateMinor: formatMoneyInput(
      service?.laborRateMinor ?? null,
      currencyCode,
    ),
    materialRateMinor: formatMoneyInput(
      service?.materialRateMinor ?? null,
      currencyCode,
    ),
    isActive: service?.isActive ?? true,
    currencyCode,
  };
}

export function parseServiceForm(
  values: ServiceFormValues,
): FormResult<Omit<RecordInput<Service>, 'id'>, ServiceFormValues> {
  return parseFields(values, {
    name: createNameParser('a service name'),
    description: parseLongText,
    laborRateMinor: allowBlank(
      createMoneyParser('a labor rate', values.currencyCode),
      null,
    ),
    materialRateMinor: allowBlank(
      createMoneyParser('a material rate', values.currencyCode),
      null,
    ),
  });
}
