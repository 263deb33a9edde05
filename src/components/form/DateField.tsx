import { useState, type ReactElement } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useToday } from '../../contexts/TodayContext';
import { formatDate } from '../../domain/calendarDate';
import type { CalendarDate } from '../../domain/types';
import type { FieldProps } from '../../hooks/useForm';
import { PickerField } from './PickerField';

interface DateFieldProps extends Pick<
  FieldProps<CalendarDate>,
  'onChange' | 'error' | 'handleRef'
> {
  label: string;
  value: CalendarDate | null;
  /** Where the picker opens while `value` is null. Defaults to today. */
  suggestedDate?: CalendarDate | null;
  isDisabled?: boolean;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  value,
  suggestedDate,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDependencies();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={value && formatDate(value)}
        placeholder="No date"
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={field.label}
          initialDate={value ?? suggestedDate ?? today}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
