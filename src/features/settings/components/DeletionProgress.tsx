import type { ReactElement } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { useSheetRegistration } from '../../../components/modals/OverlayHost';
import { Scrim } from '../../../components/modals/Scrim';
import { useModalTransition } from '../../../components/modals/useModalTransition';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { durationMs, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

function ignoreDismissal(): void {}

/** Blocks touches and Android's back button. It belongs inside a Portal. */
export function DeletionProgress(): ReactElement {
  const { colors } = useTheme();
  const { progress } = useModalTransition(durationMs.dialog);
  useSheetRegistration();
  return (
    <View style={styles.overlay}>
      <Scrim opacity={progress} onDismiss={ignoreDismissal} />
      <Animated.View
        aria-modal
        role="dialog"
        aria-label="Deleting"
        style={{ opacity: progress }}
      >
        <Card style={styles.card}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text role="heading" variant="heading" align="center">
            Deleting your data
          </Text>
          <Text color="muted" align="center">
            This can take a few seconds.
          </Text>
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  card: { gap: spacing.s, padding: spacing.xxl },
});
