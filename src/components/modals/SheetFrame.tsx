import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { durationMs, radius, size, spacing } from '../../theme/tokens';
import { KeyboardAvoider } from '../screen/KeyboardAvoider';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useSheetRegistration } from './OverlayHost';
import { Scrim } from './Scrim';
import { useModalTransition } from './useModalTransition';

export interface SheetProps {
  title: string;
  /** Called after the exit animation. The owner then unmounts the sheet. */
  onClose: () => void;
  /** Resolves false to keep the sheet open. */
  confirmClose?: () => Promise<boolean>;
  /** Keeps the height constant while the content changes. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Belongs inside a Portal, together with the state of any text field in it:
 * a Portal forwards props one render late, which moves the cursor on a phone.
 */
export function SheetFrame({
  title,
  onClose,
  confirmClose,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { progress, animateTo } = useModalTransition(durationMs.sheetIn);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  useSheetRegistration();
  // A layout effect, so that a FormSheet can focus its own field afterwards.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  async function dismissSheet(): Promise<void> {
    if (!confirmClose || (await confirmClose())) {
      await animateTo(0, durationMs.sheetOut);
      onClose();
    }
  }

  return (
    <View style={styles.overlay}>
      <Scrim opacity={progress} onDismiss={dismissSheet} />
      <KeyboardAvoider
        bottomInset={insets.bottom}
        style={[styles.anchor, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            {
              paddingBottom: insets.bottom + spacing.s,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              variant="muted"
              onPress={dismissSheet}
            />
          </View>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  anchor: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.modal,
    borderTopRightRadius: radius.modal,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.bar,
    paddingTop: spacing.xs,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.s },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xs,
  },
}));
