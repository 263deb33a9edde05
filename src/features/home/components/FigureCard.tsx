import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatNumber } from '../../../domain/numberFormat';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';

interface FigureCardProps {
  label: string;
  count: number;
  icon: IconName;
  /** One line each, below the label. */
  details: readonly string[];
  detailColor: ColorName;
  /** At the default text size. */
  minWidth: number;
  /** Takes a whole row, with the details beside the label. */
  isWide?: boolean;
  onPress: () => void;
}

export function FigureCard({
  label,
  count,
  icon,
  details,
  detailColor,
  minWidth,
  isWide,
  onPress,
}: FigureCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = isWide ? '100%' : minWidth * fontScale;
  const value = formatNumber(count);
  return (
    <Card style={[styles.card, { flexBasis }]}>
      <Touchable
        label={[label, value, ...details].join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.line}>
          <Text variant="title">{value}</Text>
          <Icon name={icon} size={20} color="primary" />
        </View>
        <View style={isWide && [styles.line, styles.wideTexts]}>
          <Text variant="metaStrong">{label}</Text>
          <View style={isWide && styles.wideDetails}>
            {details.map(detail => (
              <Text key={detail} variant="meta" color={detailColor}>
                {detail}
              </Text>
            ))}
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 2,
    padding: spacing.m,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideTexts: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.m,
  },
  wideDetails: { flexShrink: 1, alignItems: 'flex-end' },
});
