import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface KeyboardAvoiderProps {
  /** The inset that the content already pads for, which the keyboard covers. */
  bottomInset?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pads on both platforms, since Android 15 no longer resizes the window. It must start at the window's top. */
export function KeyboardAvoider({
  bottomInset = 0,
  style,
  children,
}: KeyboardAvoiderProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
