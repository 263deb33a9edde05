import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toCalendarDate, toLocalNoon } from '../domain/calendarDate';
import type { DatePickerProps } from './AppDependencies';

/** Opens the system dialog, which has no title. */
export function AndroidDatePicker({
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  // Effect events keep a re-render from resetting the dialog's selection.
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? onConfirm(toCalendarDate(date)) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;
    const handleClose = (date: Date | null): void => {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    };

    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss('date');
      }
    };
  }, [initialDate]);

  return null;
}
