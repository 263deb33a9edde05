import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { SAMPLE_LABEL, SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useToday } from '../../../contexts/TodayContext';
import type { Inquiry } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';
import {
  formatReceivedDate,
  getInquiryPreview,
  INQUIRY_STATUS_BADGES,
} from '../inquiryText';

interface InquiryRowProps {
  inquiry: Inquiry;
  onPress: () => void;
}

/** The badges share the name's line, so that the message has the row's full width. */
export function InquiryRow({
  inquiry,
  onPress,
}: InquiryRowProps): ReactElement {
  const styles = useStyles();
  const { name, status, isSample } = inquiry;
  const badge = INQUIRY_STATUS_BADGES[status];
  const summary = `${formatReceivedDate(inquiry, useToday())} · ${getInquiryPreview(inquiry)}`;
  return (
    <Touchable
      label={[name, summary, badge.label, isSample && SAMPLE_LABEL]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.header}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <View style={styles.badges}>
          {isSample && <SampleBadge />}
          <Badge {...badge} />
        </View>
      </View>
      <Text variant="meta" color="muted" numberOfLines={2}>
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', gap: spacing.xs },
}));
