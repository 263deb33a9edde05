import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={[label, description].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text
          variant="menu"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={2}
        >
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="meta" color="muted" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: size.control,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
  },
  texts: { flex: 1 },
});
