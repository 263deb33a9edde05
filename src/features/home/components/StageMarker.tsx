import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components/ui/Text';
import type { ToneVariant } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';

const SIZE = 32;
const MAX_FONT_SCALE = 1.5;
const MAX_COUNT = 99;

interface StageMarkerProps {
  count: number;
  tone: ToneVariant;
}

/** A tile on its corner that holds a count. It is an outline when the count is 0. */
export function StageMarker({ count, tone }: StageMarkerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const size = SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isEmpty = count === 0;
  return (
    <View style={styles.marker}>
      <Svg width={size} height={size} viewBox="-16 -16 32 32">
        <Rect
          x={-12}
          y={-12}
          width={24}
          height={24}
          rx={6}
          transform="rotate(45)"
          fill={isEmpty ? background : foreground}
          stroke={foreground}
        />
      </Svg>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.count, { color: isEmpty ? foreground : background }]}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});
