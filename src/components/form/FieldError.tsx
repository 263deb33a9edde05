import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text variant="meta" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingTop: spacing.xs + 2 },
  message: { flex: 1 },
});
