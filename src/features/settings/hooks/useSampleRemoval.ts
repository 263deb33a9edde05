import { useDialogs } from '../../../contexts/DialogContext';
import { useToast } from '../../../contexts/ToastContext';
import type { SampleCounts } from '../../../domain/types';
import { useAction } from '../../../hooks/useAction';
import { useLock } from '../../../hooks/useLock';
import {
  createSampleRemovalDialog,
  REMOVE_BUTTON_INDEX,
  REMOVE_WITH_PROJECTS_BUTTON_INDEX,
} from '../sampleRemovalDialog';

/** Confirms the removal of the sample records, performs it and reports it. */
export function useSampleRemoval(): (counts: SampleCounts) => Promise<void> {
  const { showDialog } = useDialogs();
  const showToast = useToast();
  const runAction = useAction();
  const runLocked = useLock();

  return counts =>
    runLocked(async () => {
      const buttonIndex = await showDialog(createSampleRemovalDialog(counts));
      const includeProjectsWithUserRecords =
        buttonIndex === REMOVE_WITH_PROJECTS_BUTTON_INDEX;
      if (
        buttonIndex === REMOVE_BUTTON_INDEX ||
        includeProjectsWithUserRecords
      ) {
        await runAction(
          repository =>
            repository.removeSamples({ includeProjectsWithUserRecords }),
          () => showToast('Sample records removed'),
        );
      }
    });
}
