import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { DocumentSummary } from '../../../domain/quoteDocument';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

interface QuoteSummaryRowsProps {
  summary: DocumentSummary;
}

export function QuoteSummaryRows({
  summary,
}: QuoteSummaryRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {summary.steps.map(row => (
        <ValueRow key={row.label} {...row} />
      ))}
      <View style={styles.panel}>
        <View
          accessible
          role="group"
          aria-label={`Total, ${summary.total}`}
          style={styles.total}
        >
          <Text variant="heading">Total</Text>
          <Text
            variant="figure"
            color="primary"
            align="right"
            maxFontSizeMultiplier={1.5}
            style={styles.figure}
          >
            {summary.total}
          </Text>
        </View>
        {summary.payments.map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rows: { gap: spacing.s },
  panel: {
    gap: spacing.xs,
    padding: spacing.m,
    borderRadius: radius.smallCard,
    backgroundColor: colors.tint,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
}));
