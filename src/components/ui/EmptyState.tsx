import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ToneVariant } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RunningBond } from './RunningBond';
import { Text } from './Text';

const COMPACT_WINDOW_HEIGHT = 660;

export interface EmptyStateProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  /** Replaces the tile drawing. */
  icon?: IconName;
  tone?: ToneVariant;
  /** Below other content. In a short window it omits the drawing and puts the actions before the message. */
  isInline?: boolean;
  /** A second action, below the main one. */
  children?: ReactNode;
}

function getTileOpacity(rowIndex: number, columnIndex: number): number {
  return rowIndex === 1 && columnIndex === 2 ? 1 : 0.14;
}

function TileDrawing(): ReactElement {
  return (
    <View style={styles.drawing}>
      <RunningBond
        rowCount={4}
        columnCount={3}
        tileLength={40}
        tileWidth={19}
        color="primary"
        getOpacity={getTileOpacity}
      />
    </View>
  );
}

export function EmptyState({
  title,
  message,
  actionLabel,
  onAction,
  icon,
  tone,
  isInline,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const heading = (
    <Text role="heading" variant="heading" align="center">
      {title}
    </Text>
  );
  const description = (
    <Text color="muted" align="center">
      {message}
    </Text>
  );
  const actions = (
    <View style={styles.actions}>
      <Button label={actionLabel} onPress={onAction} />
      {children}
    </View>
  );
  return (
    <View style={styles.container}>
      {isInline && height < COMPACT_WINDOW_HEIGHT ? (
        <Card style={styles.compactCard}>
          {heading}
          {actions}
          {description}
        </Card>
      ) : (
        <Card style={styles.card}>
          {icon ? <IconTile icon={icon} tone={tone} /> : <TileDrawing />}
          <View style={styles.texts}>
            {heading}
            {description}
          </View>
          {actions}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.l },
  card: { alignItems: 'center', gap: spacing.l, padding: spacing.xl },
  compactCard: { alignItems: 'center', gap: spacing.m, padding: spacing.l },
  drawing: {
    width: 128,
    height: 88,
    overflow: 'hidden',
    borderRadius: radius.smallCard,
  },
  texts: { gap: spacing.xs, maxWidth: 280 },
  actions: { minWidth: 180, maxWidth: '100%', gap: spacing.s },
});
