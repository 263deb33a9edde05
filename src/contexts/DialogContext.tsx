import {
  createContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { Dialog, type DialogContent } from '../components/modals/Dialog';
import { ModalBackground } from '../components/modals/ModalBackground';
import { useRequiredContext } from './useRequiredContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes Cancel the filled button. */
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with the index of the pressed button, or null when dismissed. */
  showDialog: (content: DialogContent) => Promise<number | null>;
  showMessage: (title: string, message: string) => Promise<void>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}

interface QueuedDialog {
  id: number;
  content: DialogContent;
  resolve: (buttonIndex: number | null) => void;
}

const DialogContext = createContext<Dialogs | null>(null);

function createDialogs(enqueueDialog: (dialog: QueuedDialog) => void): Dialogs {
  let nextId = 0;
  const showDialog: Dialogs['showDialog'] = content =>
    new Promise(resolve => {
      Keyboard.dismiss();
      enqueueDialog({ id: nextId++, content, resolve });
    });
  return {
    showDialog,
    async showMessage(title, message) {
      await showDialog({
        title,
        message,
        buttons: [{ label: 'OK', variant: 'primary' }],
      });
    },
    async confirm({
      title,
      message,
      confirmLabel,
      cancelLabel = 'Cancel',
      isDestructive,
    }) {
      const buttonIndex = await showDialog({
        title,
        message,
        buttons: [
          {
            label: cancelLabel,
            variant: isDestructive ? 'primary' : 'secondary',
          },
          {
            label: confirmLabel,
            variant: isDestructive ? 'danger' : 'primary',
          },
        ],
      });
      return buttonIndex === 1;
    },
  };
}

/** Shows one dialog at a time, in the order requested. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const dialogs = useMemo(
    () => createDialogs(dialog => setQueue(current => [...current, dialog])),
    [],
  );
  const [activeDialog] = queue;

  function closeDialog(dialog: QueuedDialog, buttonIndex: number | null): void {
    setQueue(current => current.filter(queued => queued !== dialog));
    dialog.resolve(buttonIndex);
  }

  return (
    <DialogContext value={dialogs}>
      <ModalBackground isCovered={activeDialog !== undefined}>
        {children}
      </ModalBackground>
      {activeDialog && (
        <Dialog
          key={activeDialog.id}
          {...activeDialog.content}
          onClose={buttonIndex => closeDialog(activeDialog, buttonIndex)}
        />
      )}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
