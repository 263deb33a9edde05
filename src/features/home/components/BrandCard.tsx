import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunningBond } from '../../../components/ui/RunningBond';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatArea, formatNumber } from '../../../domain/numberFormat';
import type { Dashboard } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

const COLUMN_COUNT = 6;
const MAX_TILE_OPACITY = 0.14;

interface BrandCardProps {
  dashboard: Dashboard;
  onOpenProjects: () => void;
}

/** Fades in from the left, with every third tile fainter. */
function getTileOpacity(rowIndex: number, columnIndex: number): number {
  const shade = (rowIndex + columnIndex) % 3 === 0 ? 0.6 : 1;
  return (MAX_TILE_OPACITY * shade * columnIndex) / COLUMN_COUNT;
}

export function BrandCard({
  dashboard,
  onOpenProjects,
}: BrandCardProps): ReactElement {
  const styles = useStyles();

  function renderFigure(label: string, value: string): ReactElement {
    return (
      <Touchable
        label={`${label}, ${value}`}
        onPress={onOpenProjects}
        style={styles.figure}
      >
        <Text variant="metaStrong" color="onBrand">
          {label}
        </Text>
        <Text variant="figure" color="onBrand" maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <RunningBond
          rowCount={3}
          columnCount={COLUMN_COUNT}
          tileLength={58}
          tileWidth={30}
          color="onBrand"
          getOpacity={getTileOpacity}
        />
      </View>
      {renderFigure(
        'Active projects',
        formatNumber(dashboard.activeProjectCount),
      )}
      <View style={styles.cell}>
        <View style={styles.divider} />
        {renderFigure('Measured', formatArea(dashboard.measuredAreaMm2))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radius.modal,
    backgroundColor: colors.brand,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.l,
    borderRadius: radius.card,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
  // Outside its cell, so that the card clips it when the figures stack.
  divider: {
    position: 'absolute',
    top: spacing.l,
    bottom: spacing.l,
    left: -spacing.xs - 1,
    width: 1,
    backgroundColor: colors.onBrand,
    opacity: 0.3,
  },
}));
