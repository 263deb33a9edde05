import type { Repository } from '../../data/repository';
import { createAreaChoices, type AreaChoice } from '../../domain/estimateAreas';

export async function readAreaChoices(
  { areas, rooms, calculations }: Repository,
  projectId: string | undefined,
): Promise<AreaChoice[]> {
  return projectId === undefined
    ? []
    : createAreaChoices(
        await areas.listByProject(projectId),
        await rooms.listByProject(projectId),
        await calculations.listByProject(projectId),
      );
}
