import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

const TILES = [
  { x: 0, y: 0, width: 18, opacity: 1 },
  { x: 20, y: 0, width: 8, opacity: 0.4 },
  { x: 0, y: 10, width: 8, opacity: 0.4 },
  { x: 10, y: 10, width: 18, opacity: 1 },
  { x: 0, y: 20, width: 18, opacity: 1 },
  { x: 20, y: 20, width: 8, opacity: 0.4 },
];

export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.logo}>
      <Svg width={26} height={26} viewBox="0 0 28 28">
        {TILES.map(tile => (
          <Rect
            key={`${tile.x},${tile.y}`}
            {...tile}
            height={8}
            rx={2}
            fill={colors.primary}
          />
        ))}
      </Svg>
      <Text
        role="heading"
        variant="title"
        color="primary"
        maxFontSizeMultiplier={1.3}
      >
        Tilewright
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
});
