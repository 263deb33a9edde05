import type { ReactElement } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { durationMs, radius, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { Scrim } from './Scrim';
import { useModalTransition } from './useModalTransition';

export interface DialogContent {
  title: string;
  message: string;
  buttons: { label: string; variant: 'primary' | 'secondary' | 'danger' }[];
}

interface DialogProps extends DialogContent {
  onClose: (buttonIndex: number | null) => void;
}

export function Dialog({
  title,
  message,
  buttons,
  onClose,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { progress } = useModalTransition(durationMs.dialog);
  const buttonElements = buttons.map((button, index) => (
    <Button key={button.label} {...button} onPress={() => onClose(index)} />
  ));
  return (
    <View style={styles.overlay}>
      <Scrim opacity={progress} onDismiss={() => onClose(null)} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose(null)}
        style={[styles.dialog, { opacity: progress }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.stack}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        {buttons.length > 2 ? (
          <View style={styles.stack}>{buttonElements}</View>
        ) : (
          <ButtonRow>{buttonElements}</ButtonRow>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.l,
    padding: 20,
    borderRadius: radius.modal,
    backgroundColor: colors.surface,
  },
  stack: { gap: spacing.s },
}));
