import { useDialogs } from '../contexts/DialogContext';
import { useRepository } from '../contexts/RepositoryContext';
import { useToast } from '../contexts/ToastContext';
import { formatEstimateLabels } from '../domain/sourceEstimate';
import type { SourceEstimate } from '../domain/types';
import { useAction } from './useAction';
import { useLock } from './useLock';
import { useReplacementPrompt } from './useReplacementPrompt';
import { SAVE_FAILED_MESSAGE } from './useSave';

/** Adds an estimate's materials to a project. Where the work is already listed, it offers to update or replace those rows. */
export function useAddEstimateMaterials(): (
  calculationId: string,
  projectId: string,
) => Promise<void> {
  const { materials } = useRepository();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const runAction = useAction();
  const runLocked = useLock();
  const promptReplacement = useReplacementPrompt();

  const confirmUpdate = (): Promise<boolean> =>
    confirm({
      title: 'Update the materials?',
      message:
        'This estimate is already in the project’s materials. Updating sets their names, quantities and prices back to the estimate’s.',
      confirmLabel: 'Update',
    });

  const chooseReplaced = (
    overlapping: SourceEstimate[],
  ): Promise<SourceEstimate[] | null> =>
    promptReplacement(overlapping, {
      title: 'Replace the earlier materials?',
      message: `The project has materials from ${formatEstimateLabels(overlapping)}, which looks like the same work. Replacing them keeps their orders, so nothing is ordered twice. If the tile has changed, check those orders.`,
      canKeepBoth: true,
    });

  async function addMaterials(
    calculationId: string,
    projectId: string,
  ): Promise<void> {
    const isAdded = await materials.isCalculationAdded(
      calculationId,
      projectId,
    );
    if (isAdded && !(await confirmUpdate())) {
      return;
    }
    const replaced = isAdded
      ? []
      : await chooseReplaced(
          await materials.listOverlappingEstimates(calculationId, projectId),
        );
    if (replaced) {
      const isUpdate = isAdded || replaced.length > 0;
      await runAction(
        () => materials.saveFromCalculation(calculationId, projectId, replaced),
        () => showToast(isUpdate ? 'Materials updated' : 'Materials added'),
      );
    }
  }

  return (calculationId, projectId) =>
    runLocked(() =>
      addMaterials(calculationId, projectId).catch(() =>
        showToast(SAVE_FAILED_MESSAGE, 'danger'),
      ),
    );
}
