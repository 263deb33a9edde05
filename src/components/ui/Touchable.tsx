import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { size } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

// iOS has no tab trait, and would read a tab as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TouchableProps {
  /** The accessible name. It replaces the text of `children` for a screen reader. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  /** The selected state of a tab, or the checked state of a radio or checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a name, press feedback and a 48-point target. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isSelected,
  isDisabled,
  style,
  children,
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const selection =
    role === 'tab'
      ? { 'aria-selected': isSelected }
      : { 'aria-checked': isSelected };
  return (
    <TouchableRipple
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      background={{ color: colors.pressed, foreground: true }}
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      {...selection}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
