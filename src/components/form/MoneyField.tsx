import type { ReactElement } from 'react';
import { getCurrencySymbol } from '../../domain/currency';
import type { CurrencyCode } from '../../domain/types';
import { TextField, type TextFieldProps } from './TextField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'kind' | 'unit'> {
  currencyCode: CurrencyCode;
  /** Makes the amount a rate, such as "€/m²". */
  perUnit?: string;
}

export function MoneyField({
  currencyCode,
  perUnit,
  ...props
}: MoneyFieldProps): ReactElement {
  const unit = [getCurrencySymbol(currencyCode), perUnit]
    .filter(Boolean)
    .join('/');
  return <TextField {...props} kind="number" unit={unit} />;
}
