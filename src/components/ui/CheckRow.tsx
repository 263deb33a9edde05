import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (isChecked: boolean) => void;
  /** A figure at the end of the row. */
  figure?: string;
  /** A drawing at the end of the row. */
  trailing?: ReactNode;
}

/** A checkbox whose whole row is the target. It belongs inside the page gutter. */
export function CheckRow({
  label,
  description,
  value,
  onChange,
  figure,
  trailing,
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={[label, description, figure].filter(Boolean).join(', ')}
      isSelected={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primary' : 'border'}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle">{label}</Text>
        {Boolean(description) && (
          <Text variant="meta" color="muted">
            {description}
          </Text>
        )}
      </View>
      {Boolean(figure) && (
        <Text variant="label" isTabular>
          {figure}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  texts: { flex: 1 },
});
