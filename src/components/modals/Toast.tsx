import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { floatingShadow, radius, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Clears the floating button above the tab bar, and a form's pinned total. */
const BOTTOM_OFFSET = 132;

export interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
}

export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <View style={[styles.toast, { bottom }]}>
      <Icon
        name={
          tone === 'success' ? 'check-circle-outline' : 'alert-circle-outline'
        }
        color={tone}
      />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  toast: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.l,
    borderRadius: radius.control,
    backgroundColor: isDark ? colors.inset : colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
