import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { CHALK_STROKE } from './LayoutSvg';
import { traceBoxes, traceHatching, traceLine } from './paths';

const SWATCH = { left: 0, top: 0, right: 15, bottom: 12 };

function LegendItem({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.item}>
      <Svg width={SWATCH.right} height={SWATCH.bottom}>
        {children}
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

function UnmemoizedLegend(): ReactElement {
  const { colors } = useTheme();
  const middleY = SWATCH.bottom / 2;
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label="Whole tile">
        <Path d={traceBoxes([SWATCH])} fill={colors.fullTile} />
      </LegendItem>
      <LegendItem label="Cut tile">
        <Path d={traceBoxes([SWATCH])} fill={colors.cutTile} />
        <Path
          d={traceHatching([SWATCH])}
          stroke={colors.onCutTile}
          strokeOpacity={0.4}
        />
      </LegendItem>
      <LegendItem label="Chalk line, mm">
        <Path
          {...CHALK_STROKE}
          d={traceLine(0, middleY, SWATCH.right, middleY)}
          stroke={colors.primary}
        />
      </LegendItem>
    </View>
  );
}

export const Legend = memo(UnmemoizedLegend);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.m,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
