import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { RunningBond } from '../../../components/ui/RunningBond';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { ToneVariant } from '../../../theme/colors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

const MIN_CARD_WIDTH = 128;

export interface ToolCardsProps {
  onOpenEstimator: () => void;
  onOpenLayoutPlanner: () => void;
  onOpenHistory: () => void;
}

interface ToolCardProps {
  title: string;
  description: string;
  onPress: () => void;
}

/** Fades out towards the text on the left. */
function getTileOpacity(rowIndex: number, columnIndex: number): number {
  return Math.max(0, columnIndex - 1 - (rowIndex % 2) / 2) * 0.045;
}

function MainToolCard({
  title,
  description,
  onPress,
}: ToolCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={`${title}, ${description}`}
      onPress={onPress}
      style={styles.mainCard}
    >
      <View style={styles.motif}>
        <RunningBond
          rowCount={5}
          columnCount={6}
          tileLength={60}
          tileWidth={28}
          color="onBrand"
          getOpacity={getTileOpacity}
        />
      </View>
      <View style={styles.mainContent}>
        <Icon name="calculator-variant-outline" size={32} color="onBrand" />
        <View style={styles.mainRow}>
          <View style={styles.mainTexts}>
            <Text variant="title" color="onBrand">
              {title}
            </Text>
            <Text color="onBrand">{description}</Text>
          </View>
          <Icon name="arrow-right" size={24} color="onBrand" />
        </View>
      </View>
    </Touchable>
  );
}

function ToolCard({
  title,
  description,
  icon,
  tone,
  onPress,
}: ToolCardProps & { icon: IconName; tone: ToneVariant }): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      label={`${title}, ${description}`}
      onPress={onPress}
      style={[styles.card, { flexBasis }]}
    >
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="meta" color="muted">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

export function ToolCards({
  onOpenEstimator,
  onOpenLayoutPlanner,
  onOpenHistory,
}: ToolCardsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      <MainToolCard
        title="Estimator"
        description="Tiles, boxes, grout, cost and days"
        onPress={onOpenEstimator}
      />
      <View style={styles.row}>
        <ToolCard
          title="Layout planner"
          description="Avoid slivers and get a cut list"
          icon="wall"
          tone="teal"
          onPress={onOpenLayoutPlanner}
        />
        <ToolCard
          title="History"
          description="Find and reuse a saved estimate"
          icon="history"
          tone="violet"
          onPress={onOpenHistory}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cards: { gap: spacing.s, padding: spacing.l },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  mainCard: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  motif: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  mainContent: { gap: spacing.l, padding: spacing.l },
  mainRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.m },
  mainTexts: { flex: 1 },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    gap: spacing.m,
    padding: spacing.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
