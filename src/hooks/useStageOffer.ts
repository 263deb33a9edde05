import { useDialogs } from '../contexts/DialogContext';
import { useRepository } from '../contexts/RepositoryContext';
import {
  getProjectName,
  isStageBefore,
  PROJECT_STAGE_LABELS,
} from '../domain/project';
import type { ProjectStage } from '../domain/types';
import { useAction } from './useAction';

/** Offers to move a project forward to `stage`. The offer outlives the screen that made it. */
export function useStageOffer(): (
  projectId: string | null,
  stage: ProjectStage,
) => Promise<void> {
  const repository = useRepository();
  const { confirm } = useDialogs();
  const runAction = useAction();

  return async (projectId, stage) => {
    // The offer is optional, so a failed read skips it.
    const project =
      projectId && (await repository.projects.get(projectId).catch(() => null));
    if (!project || !isStageBefore(project.stage, stage)) {
      return;
    }
    const isAccepted = await confirm({
      title: `Move to ${PROJECT_STAGE_LABELS[stage]}?`,
      message: `${getProjectName(project)} is still in ${PROJECT_STAGE_LABELS[project.stage]}.`,
      cancelLabel: 'Not now',
      confirmLabel: 'Move',
    });
    if (isAccepted) {
      await runAction(({ projects }) => projects.setStage(project.id, stage));
    }
  };
}
