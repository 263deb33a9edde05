import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius } from '../../theme/tokens';
import { Text } from './Text';

export const SAMPLE_LABEL = 'Sample';

/** Outlined, so that it does not read as a status. */
export function SampleBadge(): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="caption" color="muted">
        {SAMPLE_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
