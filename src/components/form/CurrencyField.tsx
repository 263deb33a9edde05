import { useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { CURRENCY_CODES, getCurrencyName } from '../../domain/currency';
import { normalizeSearchText } from '../../domain/searchText';
import type { CurrencyCode } from '../../domain/types';
import { SearchSheetFrame } from '../modals/SearchSheetFrame';
import { PickerField } from './PickerField';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

interface CurrencyFieldProps {
  value: CurrencyCode;
  hint?: string;
  onChange: (currencyCode: CurrencyCode) => void;
}

function describeCurrency(currencyCode: CurrencyCode): string {
  return `${currencyCode} · ${getCurrencyName(currencyCode)}`;
}

function CurrencyPicker({
  value,
  onChange,
  onClose,
}: CurrencyFieldProps & { onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const searchText = normalizeSearchText(search);
  const options = [...new Set([value, ...COMMON_CODES, ...CURRENCY_CODES])]
    .map(code => ({ value: code, label: describeCurrency(code) }))
    .filter(({ label }) => normalizeSearchText(label).includes(searchText));
  return (
    <SearchSheetFrame
      title="Currency"
      search={{
        label: 'Search code or name',
        value: search,
        onChange: setSearch,
      }}
      query={{ status: 'ready', data: options }}
      emptyMessage="No currency matches this search."
      value={value}
      onChange={option => onChange(option.value)}
      onClose={onClose}
    />
  );
}

export function CurrencyField({
  value,
  hint,
  onChange,
}: CurrencyFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Currency"
        text={describeCurrency(value)}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Portal>
          <CurrencyPicker
            value={value}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </Portal>
      )}
    </>
  );
}
