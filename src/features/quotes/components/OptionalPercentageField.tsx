import { useCallback, useState, type ReactElement } from 'react';
import { NumberField } from '../../../components/form/NumberField';
import { Button } from '../../../components/ui/Button';
import type { FieldHandle, FieldProps } from '../../../hooks/useForm';

interface OptionalPercentageFieldProps extends FieldProps<string> {
  label: string;
  isDisabled: boolean;
}

/** A button until it is pressed or has a value. The press also focuses the field. */
export function OptionalPercentageField({
  handleRef,
  ...field
}: OptionalPercentageFieldProps): ReactElement {
  const [hasInitialValue] = useState(field.value !== '');
  const [isRequested, setIsRequested] = useState(false);
  const registerHandle = useCallback(
    (handle: FieldHandle | null) => {
      handleRef?.(handle);
      if (isRequested) {
        handle?.focus();
      }
    },
    [handleRef, isRequested],
  );
  return hasInitialValue || isRequested ? (
    <NumberField {...field} unit="%" handleRef={registerHandle} />
  ) : (
    <Button
      variant="secondary"
      label={`Add ${field.label.toLowerCase()}`}
      isDisabled={field.isDisabled}
      onPress={() => setIsRequested(true)}
    />
  );
}
