import type { Repository } from '../../data/repository';
import type { Area, Room } from '../../domain/types';

export interface Measurements {
  rooms: Room[];
  areas: Area[];
  /** The areas that have a saved layout. */
  plannedAreaIds: string[];
}

export async function readMeasurements(
  repository: Repository,
  projectId: string,
): Promise<Measurements> {
  const [rooms, areas, layouts] = await Promise.all([
    repository.rooms.listByProject(projectId),
    repository.areas.listByProject(projectId),
    repository.layouts.listByProject(projectId),
  ]);
  return { rooms, areas, plannedAreaIds: layouts.map(layout => layout.areaId) };
}
