import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

/** Stands where the drawing and the cutouts appear once the measurements are valid. */
export function DrawingPlaceholder(): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Icon name="ruler-square" size={28} />
      <Text variant="meta" color="muted" align="center">
        Enter the measurements to see a drawing and take out doors, windows and
        corners.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
});
