import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { MaterialSupply } from '../../../../domain/material';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radius } from '../../../../theme/tokens';

function toWidth(quantity: number, quantityNeeded: number): DimensionValue {
  return `${quantity >= quantityNeeded ? 100 : (100 * quantity) / quantityNeeded}%`;
}

/** Decorative: the ordered and delivered shares of what a material needs. */
export function SupplyBar({
  material: { quantityNeeded, quantityPlaced, quantityDelivered },
}: {
  material: MaterialSupply;
}): ReactElement {
  const styles = useStyles();
  const orderedWidth = toWidth(quantityPlaced, quantityNeeded);
  const deliveredWidth = toWidth(quantityDelivered, quantityNeeded);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, styles.ordered, { width: orderedWidth }]} />
      <View
        style={[styles.fill, styles.delivered, { width: deliveredWidth }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  ordered: { backgroundColor: colors.primary },
  delivered: { backgroundColor: colors.success },
}));
