import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { OptionGroupProps } from '../ui/option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<
  Value extends string,
> extends OptionGroupProps<Value> {
  onClose: () => void;
  footer?: ReactNode;
}

/** A short list of choices. A choice closes the sheet. */
export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose} footer={footer}>
      <ScrollView bounces={false}>
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
