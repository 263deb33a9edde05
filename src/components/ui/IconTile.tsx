import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneVariant } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneVariant;
}

export function IconTile({
  icon,
  tone = 'primary',
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={20} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.smallCard,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
