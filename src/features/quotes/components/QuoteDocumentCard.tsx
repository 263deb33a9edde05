import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QUOTE_STATUS_TONES } from '../../../components/records/tones';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import type {
  DocumentItem,
  QuoteDocument,
} from '../../../domain/quoteDocument';
import { QUOTE_STATUS_LABELS } from '../../../domain/quoteStatus';
import type { Quote } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';
import { QuoteSummaryRows } from './QuoteSummaryRows';

const MIN_TEXT_WIDTH = 140;
const FACT_LABEL_WIDTH = 68;

interface QuoteDocumentCardProps {
  document: QuoteDocument;
  quote: Pick<Quote, 'status' | 'isSample'>;
}

function DocumentHeading({
  document,
  quote,
}: QuoteDocumentCardProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const textStyle = [styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }];
  return (
    <View style={styles.heading}>
      <View style={[styles.row, styles.clientRow]}>
        <Text role="heading" variant="heading" style={textStyle}>
          {document.clientName}
        </Text>
        <View style={styles.badges}>
          {quote.isSample && <SampleBadge />}
          <Badge
            label={QUOTE_STATUS_LABELS[quote.status]}
            tone={QUOTE_STATUS_TONES[quote.status]}
          />
        </View>
      </View>
      {document.facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text
            variant="meta"
            color="muted"
            style={{ minWidth: FACT_LABEL_WIDTH * fontScale }}
          >
            {label}
          </Text>
          <Text variant="meta" style={textStyle}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ItemRow({
  label,
  calculation,
  note,
  value,
}: DocumentItem): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      accessible
      role="group"
      aria-label={[label, calculation, note, value].filter(Boolean).join(', ')}
    >
      <View style={styles.row}>
        <Text variant="rowTitle" style={[styles.texts, { flexBasis }]}>
          {label}
        </Text>
        <Text variant="rowTitle" align="right" isTabular style={styles.amount}>
          {value}
        </Text>
      </View>
      {[calculation, note].filter(Boolean).map(detail => (
        <Text key={detail} variant="meta" color="muted">
          {detail}
        </Text>
      ))}
    </View>
  );
}

export function QuoteDocumentCard(props: QuoteDocumentCardProps): ReactElement {
  const styles = useStyles();
  const { businessName, businessContact, items, summary, terms } =
    props.document;
  return (
    <Card style={styles.card}>
      {Boolean(businessName || businessContact) && (
        <View style={styles.letterhead}>
          {businessName !== '' && (
            <Text variant="rowTitle" color="primary">
              {businessName}
            </Text>
          )}
          {businessContact !== '' && (
            <Text variant="meta" color="muted">
              {businessContact}
            </Text>
          )}
        </View>
      )}
      <View style={styles.body}>
        <DocumentHeading {...props} />
        <View style={styles.items}>
          {items.map((item, index) => (
            <ItemRow key={index} {...item} />
          ))}
        </View>
        <QuoteSummaryRows summary={summary} />
        {terms !== '' && (
          <View>
            <Text role="heading" variant="metaStrong">
              Terms
            </Text>
            <Text variant="meta" color="muted">
              {terms}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { margin: spacing.l },
  letterhead: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    backgroundColor: colors.tint,
  },
  body: { gap: spacing.m, padding: spacing.l },
  heading: { gap: 2 },
  clientRow: { paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: spacing.m,
  },
  texts: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  amount: { flexShrink: 1 },
  badges: { flexDirection: 'row', gap: spacing.xs },
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
  items: {
    gap: spacing.m,
    paddingVertical: spacing.m,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
