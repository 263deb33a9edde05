import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { formatCutMm, type LayoutPlan } from '../../../domain/layout';
import { formatNumber } from '../../../domain/numberFormat';
import { spacing } from '../../../theme/tokens';

function Figure({
  label,
  value,
}: {
  label: string;
  value: string | null;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value ?? 'pending'}`}
    >
      <Text variant="title" isTabular>
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

function formatSmallestCut({ smallestCutMm }: LayoutPlan): string {
  return smallestCutMm === null ? 'None' : `${formatCutMm(smallestCutMm)} mm`;
}

export function LayoutFigures({
  plan,
}: {
  plan: LayoutPlan | null;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Figure label="Whole" value={plan && formatNumber(plan.fullTileCount)} />
      <Figure label="Cut" value={plan && formatNumber(plan.cutTileCount)} />
      <Figure
        label="Tiles used"
        value={plan && formatNumber(plan.requiredTileCount)}
      />
      <Figure label="Smallest cut" value={plan && formatSmallestCut(plan)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.m,
    rowGap: spacing.s,
  },
});
