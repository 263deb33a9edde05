import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { useLock } from '../../hooks/useLock';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

interface ShareSheetProps {
  title: string;
  message: string;
  onClose: () => void;
  /** Android reports success even when the user cancels, so this does not prove delivery. */
  onShared?: () => void;
  /** A notice or button above the preview. */
  header?: ReactElement;
}

/** Previews text before it leaves the app through the system's share sheet. */
export function ShareSheet({
  title,
  message,
  onClose,
  onShared,
  header,
}: ShareSheetProps): ReactElement {
  const styles = useStyles();
  const { shareText } = useDependencies();
  const showToast = useToast();
  const runLocked = useLock();

  async function shareMessage(): Promise<void> {
    try {
      await shareText({ title, message });
    } catch {
      showToast('Could not open sharing, try again', 'danger');
      return;
    }
    onClose();
    onShared?.();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="Share text"
          icon="share-variant-outline"
          onPress={() => runLocked(shareMessage)}
        />
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {header}
        <View style={styles.preview}>
          <Text selectable>{message}</Text>
        </View>
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: spacing.m, paddingHorizontal: spacing.l },
  preview: {
    padding: spacing.l,
    borderRadius: radius.smallCard,
    backgroundColor: colors.inset,
  },
}));
