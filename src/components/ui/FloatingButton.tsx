import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { floatingShadow, radius, size, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon name="plus" color="onPrimary" />
        <Text variant="button" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  anchor: {
    position: 'absolute',
    right: spacing.l,
    bottom: spacing.l,
    borderRadius: radius.pill,
    boxShadow: floatingShadow,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: size.control,
    paddingLeft: spacing.l,
    paddingRight: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
