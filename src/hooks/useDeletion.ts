import { useDialogs } from '../contexts/DialogContext';
import { useToast } from '../contexts/ToastContext';
import { useAction } from './useAction';
import { useLock } from './useLock';
import type { Write } from './useSave';

export interface Deletion {
  /** In lower case, such as "quote". */
  noun: string;
  /** States what is deleted and what stays. */
  message: string;
  write: Write<unknown>;
  onDeleted?: () => void;
}

/** Confirms a deletion, performs it and reports it. */
export function useDeletion(): (deletion: Deletion) => Promise<void> {
  const { confirm } = useDialogs();
  const showToast = useToast();
  const runAction = useAction();
  const runLocked = useLock();

  return ({ noun, message, write, onDeleted }) =>
    runLocked(async () => {
      if (
        await confirm({
          title: `Delete this ${noun}?`,
          message,
          confirmLabel: 'Delete',
          isDestructive: true,
        })
      ) {
        await runAction(write, () => {
          showToast(`${noun.charAt(0).toUpperCase()}${noun.slice(1)} deleted`);
          onDeleted?.();
        });
      }
    });
}
