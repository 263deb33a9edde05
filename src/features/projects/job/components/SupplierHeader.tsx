import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { size, spacing } from '../../../../theme/tokens';

interface SupplierHeaderProps {
  supplier: string;
  /** Given while the supplier has an open order. */
  onShare?: () => void;
}

export function SupplierHeader({
  supplier,
  onShare,
}: SupplierHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Icon name="storefront-outline" size={20} />
      <Text
        role="heading"
        variant="label"
        color="muted"
        numberOfLines={2}
        style={styles.name}
      >
        {supplier}
      </Text>
      {onShare && (
        <Button
          variant="text"
          icon="share-variant-outline"
          label="Share"
          accessibleLabel={`Share orders for ${supplier}`}
          onPress={onShare}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: size.touchTarget,
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1, minWidth: 0, marginVertical: spacing.s },
}));
