import type { Repository } from '../../data/repository';
import {
  createEstimateDraft,
  EMPTY_DRAFT,
  findLatestEstimate,
  toStoredDraft,
  type LayoutDraft,
  type PlannedDraft,
  type StoredArea,
} from '../../domain/layout';
import type { Area, EstimateInput } from '../../domain/types';
import type { LayoutParams } from '../../navigation/params/layout';

export type PlannerRequest = NonNullable<LayoutParams['LayoutPlanner']>;

export interface PlannerData {
  /** What the user can switch between. There is at least one. */
  drafts: LayoutDraft[];
  /** The estimate whose boxes supply the tiles. */
  estimate: EstimateInput | null;
  /** The areas of `estimate` that are not among `drafts`. */
  otherDrafts: PlannedDraft[];
}

export async function readStoredAreas(
  { areas, rooms, layouts }: Repository,
  projectId: string,
): Promise<StoredArea[]> {
  const [projectAreas, projectRooms, savedLayouts] = await Promise.all([
    areas.listByProject(projectId),
    rooms.listByProject(projectId),
    layouts.listByProject(projectId),
  ]);
  return projectAreas.map(area => {
    const room = projectRooms.find(({ id }) => id === area.roomId);
    return {
      area,
      title: room ? `${room.name} · ${area.name}` : area.name,
      savedLayout:
        savedLayouts.find(({ areaId }) => areaId === area.id) ?? null,
    };
  });
}

function listEstimateDrafts(
  estimate: EstimateInput,
  storedAreas: readonly StoredArea[],
): (LayoutDraft & PlannedDraft)[] {
  return estimate.areas.map(area =>
    createEstimateDraft(
      estimate,
      area,
      storedAreas.find(stored => stored.area.id === area.areaId) ?? null,
    ),
  );
}

/** Reads each project once. An area that was deleted keeps the estimate's measurements. */
async function readEstimateData(
  repository: Repository,
  estimate: EstimateInput,
): Promise<PlannerData> {
  const storedAreas: StoredArea[] = [];
  for (const { areaId } of estimate.areas) {
    const isUnread =
      areaId !== undefined &&
      !storedAreas.some(stored => stored.area.id === areaId);
    const area = isUnread ? await repository.areas.get(areaId) : null;
    if (area) {
      storedAreas.push(...(await readStoredAreas(repository, area.projectId)));
    }
  }
  return {
    drafts: listEstimateDrafts(estimate, storedAreas),
    estimate,
    otherDrafts: [],
  };
}

async function readAreaData(
  repository: Repository,
  { id, projectId }: Area,
): Promise<PlannerData | null> {
  const [storedAreas, calculations] = await Promise.all([
    readStoredAreas(repository, projectId),
    repository.calculations.listByProject(projectId),
  ]);
  const stored = storedAreas.find(({ area }) => area.id === id);
  if (!stored) {
    return null;
  }
  const estimate = findLatestEstimate(calculations, id);
  const estimateDrafts = estimate
    ? listEstimateDrafts(estimate, storedAreas)
    : [];
  return {
    drafts: [toStoredDraft(stored, estimate)],
    estimate,
    otherDrafts: estimateDrafts.filter(draft => draft.stored !== stored),
  };
}

/** Null when the requested area was deleted. */
export async function readPlannerData(
  repository: Repository,
  { areaId, estimate }: PlannerRequest,
): Promise<PlannerData | null> {
  if (estimate) {
    return readEstimateData(repository, estimate);
  }
  if (areaId === undefined) {
    return { drafts: [EMPTY_DRAFT], estimate: null, otherDrafts: [] };
  }
  const area = await repository.areas.get(areaId);
  return area && readAreaData(repository, area);
}
