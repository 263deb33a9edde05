import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDialogs } from '../../../contexts/DialogContext';
import { useRepository } from '../../../contexts/RepositoryContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useLock } from '../../../hooks/useLock';

const FIRST_CONFIRMATION = {
  title: 'Delete all data?',
  message:
    'This deletes every project, quote, estimate, service, inquiry and company page. Your settings and quote numbers start again.',
  confirmLabel: 'Continue',
  isDestructive: true,
};

const FINAL_CONFIRMATION = {
  title: 'This cannot be undone',
  message:
    'This phone holds the only copy. There is no backup to restore from.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

const RECORDS_FAILURE = {
  title: 'Could not delete your data',
  message:
    'The phone did not finish deleting your records. Your settings have not changed.',
  confirmLabel: 'Retry',
};

const SETTINGS_FAILURE = {
  title: 'Could not reset your settings',
  message:
    'Your records were deleted, but your currency, tax and waste settings are still here.',
  cancelLabel: 'Keep settings',
  confirmLabel: 'Retry',
};

interface DataDeletion {
  isDeleting: boolean;
  deleteAllData: () => Promise<void>;
}

/** Confirms twice, then deletes the records and resets the settings, which shows the first-launch prompt. */
export function useDataDeletion(): DataDeletion {
  const repository = useRepository();
  const { resetSettings } = useSettings();
  const { confirm } = useDialogs();
  const runLocked = useLock();
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteRecords(): Promise<void> {
    setIsDeleting(true);
    AccessibilityInfo.announceForAccessibility('Deleting your data');
    return repository.deleteAll().finally(() => setIsDeleting(false));
  }

  /** Resolves false when `step` failed and the user declined to retry it. */
  async function runWithRetry(
    step: () => Promise<void>,
    failure: Parameters<typeof confirm>[0],
  ): Promise<boolean> {
    try {
      await step();
      return true;
    } catch {
      return (await confirm(failure)) && runWithRetry(step, failure);
    }
  }

  const deleteAllData = (): Promise<void> =>
    runLocked(async () => {
      const isConfirmed =
        (await confirm(FIRST_CONFIRMATION)) &&
        (await confirm(FINAL_CONFIRMATION));
      // Records go first: the first-launch prompt must never appear above surviving records.
      if (isConfirmed && (await runWithRetry(deleteRecords, RECORDS_FAILURE))) {
        await runWithRetry(resetSettings, SETTINGS_FAILURE);
      }
    });

  return { isDeleting, deleteAllData };
}
