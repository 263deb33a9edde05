import { PROJECT_STAGES, type Project, type ProjectStage } from './types';

/** What a form needs to link to a project and name it. */
export type ProjectReference = Pick<Project, 'id' | 'title' | 'clientName'>;

export const PROJECT_STAGE_LABELS: Record<ProjectStage, string> = {
  site_review: 'Site review',
  measured: 'Measured',
  quoted: 'Quoted',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const ACTIVE_PROJECT_STAGES: readonly ProjectStage[] =
  PROJECT_STAGES.filter(
    stage => stage !== 'completed' && stage !== 'cancelled',
  );

export function getProjectName(
  project: Pick<Project, 'title' | 'clientName'>,
): string {
  return project.title || project.clientName;
}

/** The client and site, leaving out a client name that is already the project's name. */
export function getProjectSubtitle(
  project: Pick<Project, 'title' | 'clientName' | 'siteAddress'>,
): string {
  return [project.title && project.clientName, project.siteAddress]
    .filter(Boolean)
    .join(' · ');
}

export function isStageBefore(
  stage: ProjectStage,
  otherStage: ProjectStage,
): boolean {
  return PROJECT_STAGES.indexOf(stage) < PROJECT_STAGES.indexOf(otherStage);
}
