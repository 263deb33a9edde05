import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../hooks/useForm';
import { OptionSheet } from '../modals/OptionSheet';
import type { Option } from '../ui/option';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value extends string> extends Pick<
  FieldProps<Value>,
  'onChange' | 'error' | 'handleRef'
> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  placeholder?: string;
  hint?: string;
  isDisabled?: boolean;
  onClear?: () => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find(option => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
