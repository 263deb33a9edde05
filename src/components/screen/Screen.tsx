import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { size, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { KeyboardAvoider } from './KeyboardAvoider';

interface ScreenProps {
  title: string;
  onBack: () => void;
  headerAction?: { label: string; onPress: () => void };
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen. It draws its own header, so a story shows the whole screen. */
export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoider bottomInset={insets.bottom} style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.side}>
          <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        </View>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.end]}>
          {headerAction && <Button variant="text" {...headerAction} />}
        </View>
      </View>
      <View style={styles.body}>{children}</View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: 68,
    minHeight: size.bar,
  },
  end: { justifyContent: 'flex-end', paddingRight: spacing.xs },
  title: { flex: 1 },
  body: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerContent: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
}));
