import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/tokens';
import { Badge, type BadgeProps } from './Badge';
import { SAMPLE_LABEL, SampleBadge } from './SampleBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 120;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A figure at the end of the row. */
  value?: string;
  badge?: BadgeProps;
  isSample?: boolean;
  /** An icon tile or a drawing. */
  leading?: ReactNode;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  badge,
  isSample,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_TEXT_WIDTH * fontScale;
  const maxLineCount = Math.max(2, Math.ceil(2 * fontScale));
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant="rowTitle" numberOfLines={maxLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" color="muted" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          <View style={styles.badges}>
            {isSample && <SampleBadge />}
            {badge && <Badge {...badge} />}
          </View>
          {Boolean(value) && (
            <Text variant="rowTitle" align="right" isTabular>
              {value}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  const label = [title, subtitle, value, badge?.label, isSample && SAMPLE_LABEL]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 64,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  // The figures move below the texts when both do not fit.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.m,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: { flexShrink: 1, alignItems: 'flex-end', rowGap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  trailing: { marginLeft: -spacing.m, paddingRight: spacing.s },
}));
