import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneVariant } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: ToneVariant;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="captionStrong" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
