import { useState, type ReactElement } from 'react';
import { Sheet } from '../../src/components/modals/Sheet';
import { Button } from '../../src/components/ui/Button';
import type { DatePickerProps } from '../../src/platform/AppDependencies';

const INPUT_STYLE = { margin: 16, padding: 14, fontSize: 16 };

export function BrowserDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!date}
          onPress={() => onConfirm(date)}
        />
      }
    >
      <input
        type="date"
        aria-label="Date"
        max="9999-12-31"
        defaultValue={initialDate}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
