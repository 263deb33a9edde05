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
  /** Takes a whole row, with the label beside the count. */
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
  const texts = (
    <View style={isWide && styles.wideTexts}>
      <Text variant="metaStrong">{label}</Text>
      {details.map(detail => (
        <Text key={detail} variant="meta" color={detailColor}>
          {detail}
        </Text>
      ))}
    </View>
  );
  return (
    <Card style={[styles.card, { flexBasis }]}>
      <Touchable
        label={[label, value, ...details].join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <View style={[styles.line, isWide && styles.wideLine]}>
          <Text variant="title">{value}</Text>
          {isWide && texts}
          <Icon name={icon} size={20} color="primary" />
        </View>
        {!isWide && texts}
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
  wideLine: { gap: spacing.m },
  wideTexts: { flex: 1 },
});
