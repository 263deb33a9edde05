import { useDialogs } from '../contexts/DialogContext';
import { useRepository } from '../contexts/RepositoryContext';
import { useToast } from '../contexts/ToastContext';
import { useAction } from './useAction';
import { useLock } from './useLock';
import { SAVE_FAILED_MESSAGE } from './useSave';

/** Adds an estimate's materials to a project. A second time, it offers to update them. */
export function useAddEstimateMaterials(): (
  calculationId: string,
  projectId: string,
  onSaved?: () => void,
) => Promise<void> {
  const { materials } = useRepository();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const runAction = useAction();
  const runLocked = useLock();

  const confirmUpdate = (): Promise<boolean> =>
    confirm({
      title: 'Update the materials?',
      message:
        'This estimate is already in the project’s materials. Updating sets their names, quantities and prices back to the estimate’s.',
      confirmLabel: 'Update',
    });

  return (calculationId, projectId, onSaved) =>
    runLocked(async () => {
      const isAdded = await materials
        .isCalculationAdded(calculationId, projectId)
        .catch(() => null);
      if (isAdded === null) {
        showToast(SAVE_FAILED_MESSAGE, 'danger');
      } else if (!isAdded || (await confirmUpdate())) {
        await runAction(
          () => materials.saveFromCalculation(calculationId, projectId),
          () => {
            showToast(isAdded ? 'Materials updated' : 'Materials added');
            onSaved?.();
          },
        );
      }
    });
}
