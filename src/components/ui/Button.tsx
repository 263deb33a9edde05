import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A longer name for a screen reader, where several buttons share a label. */
  accessibleLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleLabel = label,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      label={accessibleLabel}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isText ? 18 : 20} color={color} />
      )}
      <Text
        variant={isText ? 'label' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: size.control,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  danger: { borderWidth: 1, borderColor: colors.danger },
  text: {
    minHeight: size.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
