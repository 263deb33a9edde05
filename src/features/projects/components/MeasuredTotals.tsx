import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { sumNetAreaMm2 } from '../../../domain/area';
import { formatArea, formatAreaValue } from '../../../domain/numberFormat';
import type { Area, Surface } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

interface FigureProps {
  label: string;
  areas: readonly Area[];
  isMain?: boolean;
}

function Figure({ label, areas, isMain }: FigureProps): ReactElement {
  const areaMm2 = sumNetAreaMm2(areas);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatArea(areaMm2)}`}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={isMain ? 'title' : 'rowTitle'} isTabular>
        {isMain ? formatArea(areaMm2) : formatAreaValue(areaMm2)}
      </Text>
    </View>
  );
}

export function MeasuredTotals({
  areas,
}: {
  areas: readonly Area[];
}): ReactElement {
  const styles = useStyles();
  const filterBySurface = (surface: Surface): Area[] =>
    areas.filter(area => area.surface === surface);
  return (
    <View style={styles.panel}>
      <Figure isMain label="Measured total" areas={areas} />
      <View style={styles.surfaces}>
        <Figure label="Floors" areas={filterBySurface('floor')} />
        <Figure label="Walls" areas={filterBySurface('wall')} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.l,
    rowGap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  surfaces: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.l,
  },
}));
