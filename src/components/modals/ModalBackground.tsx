import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides its content from screen readers while a sheet or dialog covers it. */
export function ModalBackground({
  isCovered,
  children,
}: ModalBackgroundProps): ReactElement {
  return (
    // If the view were flattened, a change of aria-hidden would remount the native screens.
    <View collapsable={false} aria-hidden={isCovered} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
