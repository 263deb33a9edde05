import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../contexts/DialogContext';
import { useLock } from './useLock';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { confirm } = useDialogs();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
}

/**
 * Asks before any back action removes a screen with edits.
 * The returned function turns the prompt off, for use after a save or deletion.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const runLocked = useLock();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) =>
    runLocked(async () => {
      if (isLeavingAllowed.current || (await confirmDiscard())) {
        navigation.dispatch(data.action);
      }
    }),
  );

  return () => {
    isLeavingAllowed.current = true;
  };
}
