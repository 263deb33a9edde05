import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneVariant } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone: ToneVariant;
  icon?: IconName;
}

export function Notice({
  message,
  tone,
  icon = 'information-outline',
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="meta" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.smallCard,
  },
  message: { flex: 1 },
});
