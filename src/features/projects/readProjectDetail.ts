import type { Repository } from '../../data/repository';
import type {
  Calculation,
  Project,
  ProjectDeletionImpact,
  QuoteSummary,
} from '../../domain/types';
import { readMeasurements, type Measurements } from './readMeasurements';

export interface ProjectDetail {
  project: Project;
  measurements: Measurements;
  quotes: QuoteSummary[];
  calculations: Calculation[];
  /** For the tab labels and the delete confirmation. */
  counts: ProjectDeletionImpact;
}

export async function readProjectDetail(
  repository: Repository,
  projectId: string,
): Promise<ProjectDetail | null> {
  const [project, measurements, quotes, calculations, counts] =
    await Promise.all([
      repository.projects.get(projectId),
      readMeasurements(repository, projectId),
      repository.quotes.listByProject(projectId),
      repository.calculations.listByProject(projectId),
      repository.projects.getDeletionImpact(projectId),
    ]);
  return project && { project, measurements, quotes, calculations, counts };
}
