import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardAvoiderProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pads on both platforms, since Android 15 no longer resizes the window. It must start at the window's top. */
export function KeyboardAvoider({
  style,
  children,
}: KeyboardAvoiderProps): ReactElement {
  // The content already pads for the bottom inset, which the keyboard covers.
  const offset = -useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
