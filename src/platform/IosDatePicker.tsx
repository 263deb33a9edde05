import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../components/modals/Sheet';
import { Button } from '../components/ui/Button';
import { toCalendarDate, toLocalNoon } from '../domain/calendarDate';
import { useTheme } from '../theme/useTheme';
import type { DatePickerProps } from './AppDependencies';

/** UIDatePicker reports only changes, so accepting initialDate needs a Done button. */
export function IosDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="inline"
        value={toLocalNoon(selectedDate)}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
