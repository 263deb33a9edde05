import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  variant?: 'detail' | 'total';
}

/** A label and its value on one line, which a screen reader reads together. */
export function ValueRow({
  label,
  value,
  variant = 'detail',
}: ValueRowProps): ReactElement {
  const isTotal = variant === 'total';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={styles.row}
    >
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'title' : 'body'}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
