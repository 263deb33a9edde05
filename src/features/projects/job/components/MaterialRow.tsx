import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import {
  calculateMaterialCostMinor,
  calculateShortfall,
  MATERIAL_TYPE_LABELS,
  type MaterialSupply,
} from '../../../../domain/material';
import { formatQuantity } from '../../../../domain/materialUnit';
import {
  formatMoney,
  formatNumber,
  formatPrice,
} from '../../../../domain/numberFormat';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { size, spacing } from '../../../../theme/tokens';
import { SupplyBar } from './SupplyBar';

const MIN_TEXT_WIDTH = 130;

interface MaterialRowProps {
  material: MaterialSupply;
  onOpen: (materialId: string) => void;
  onOrderShortfall: (materialId: string) => void;
}

function describeTypeAndPrice(material: MaterialSupply): string {
  const { type, unit, unitPriceMinor, currencyCode } = material;
  const price = formatPrice(unitPriceMinor, currencyCode);
  const perUnit = unitPriceMinor !== null && unit !== '' ? `/${unit}` : '';
  return `${MATERIAL_TYPE_LABELS[type]} · ${price}${perUnit}`;
}

export function MaterialRow({
  material,
  onOpen,
  onOrderShortfall,
}: MaterialRowProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const { id, name, unit } = material;
  const subtitle = describeTypeAndPrice(material);
  const costMinor = calculateMaterialCostMinor(material);
  const cost =
    costMinor !== null && formatMoney(costMinor, material.currencyCode);
  const shortfall = calculateShortfall(material);
  const orderLabel = `Order ${formatQuantity(shortfall, unit)}`;
  const figures = [
    { label: 'Needed', value: formatQuantity(material.quantityNeeded, unit) },
    ...(material.quantityPlanned > 0
      ? [{ label: 'Planned', value: formatNumber(material.quantityPlanned) }]
      : []),
    { label: 'Ordered', value: formatNumber(material.quantityPlaced) },
    { label: 'Delivered', value: formatNumber(material.quantityDelivered) },
  ];
  return (
    <View style={styles.row}>
      <Touchable
        label={[name, subtitle, cost].filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        style={styles.content}
      >
        <View style={styles.line}>
          <View style={[styles.texts, { flexBasis }]}>
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="meta" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          {cost !== false && (
            <Text
              variant="rowTitle"
              align="right"
              isTabular
              style={styles.shrink}
            >
              {cost}
            </Text>
          )}
        </View>
        <SupplyBar material={material} />
      </Touchable>
      <View style={[styles.line, styles.supply]}>
        <View
          accessible
          role="group"
          aria-label={figures
            .map(({ label, value }) => `${label} ${value}`)
            .join(', ')}
          style={styles.figures}
        >
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="label" numberOfLines={2} isTabular>
                {value}
              </Text>
            </View>
          ))}
        </View>
        {shortfall > 0 && (
          <View style={styles.shrink}>
            <Button
              variant="text"
              label={orderLabel}
              accessibleLabel={`${orderLabel} of ${name}`}
              onPress={() => onOrderShortfall(id)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xs,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  supply: {
    alignItems: 'center',
    alignContent: 'center',
    minHeight: size.control,
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
    paddingBottom: spacing.xs,
  },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.m,
    paddingVertical: spacing.xs,
  },
  figure: { flexShrink: 1, minWidth: 62 },
  shrink: { flexShrink: 1 },
}));
