import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet, open while it is mounted. Text fields belong in a FormSheet. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Portal>
      <SheetFrame {...props} />
    </Portal>
  );
}
