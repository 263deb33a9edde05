import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMoney, formatNumber } from '../../../domain/numberFormat';
import type { Dashboard } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';
import { BrandCard } from './BrandCard';
import { FigureCard } from './FigureCard';

const QUOTE_CARD_WIDTH = 122;
const CARD_WIDTH = 102;
const GAPS_WIDTH = 2 * spacing.l + 2 * spacing.s;
/** The characters of a total that fit a card in a row of three. */
const MAX_NARROW_TOTAL_LENGTH = 13;

interface FiguresProps {
  dashboard: Dashboard;
  onOpenActiveProjects: () => void;
  onOpenPendingQuotes: () => void;
  onOpenOrders: () => void;
  onOpenDueTasks: () => void;
}

function describeCount(count: number, adjective: string): string[] {
  return count > 0 ? [`${formatNumber(count)} ${adjective}`] : [];
}

export function Figures({
  dashboard,
  onOpenActiveProjects,
  onOpenPendingQuotes,
  onOpenOrders,
  onOpenDueTasks,
}: FiguresProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const totals = dashboard.pendingQuoteTotals.map(total =>
    formatMoney(total.amountMinor, total.currencyCode),
  );
  const fitsOneRow =
    (QUOTE_CARD_WIDTH + 2 * CARD_WIDTH) * fontScale + GAPS_WIDTH <= width &&
    totals.every(total => total.length <= MAX_NARROW_TOTAL_LENGTH);
  const fitsTwoCards = 2 * CARD_WIDTH * fontScale + GAPS_WIDTH <= width;
  return (
    <View style={styles.figures}>
      <BrandCard dashboard={dashboard} onOpenProjects={onOpenActiveProjects} />
      <View style={styles.cards}>
        <FigureCard
          label="Pending quotes"
          count={dashboard.pendingQuoteCount}
          icon="file-document-outline"
          details={totals}
          detailColor="muted"
          minWidth={QUOTE_CARD_WIDTH}
          isWide={!fitsOneRow}
          onPress={onOpenPendingQuotes}
        />
        <FigureCard
          label="Open orders"
          count={dashboard.openOrderCount}
          icon="truck-outline"
          details={describeCount(dashboard.lateOrderCount, 'late')}
          detailColor="danger"
          minWidth={CARD_WIDTH}
          isWide={!fitsTwoCards}
          onPress={onOpenOrders}
        />
        <FigureCard
          label="Tasks due"
          count={dashboard.dueTaskCount}
          icon="checkbox-marked-circle-outline"
          details={describeCount(dashboard.overdueTaskCount, 'overdue')}
          detailColor="warning"
          minWidth={CARD_WIDTH}
          isWide={!fitsTwoCards}
          onPress={onOpenDueTasks}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.l,
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
