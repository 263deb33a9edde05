import { useDependencies } from '../../../contexts/DependenciesContext';
import { useToast } from '../../../contexts/ToastContext';
import type { Repository } from '../../../data/repository';
import { getDefaultName } from '../../../domain/areaText';
import type { NewAreaTarget } from '../../../domain/forms/layoutForm';
import type { PlannedArea, PlannedDraft } from '../../../domain/layout';
import type {
  LayoutSettings,
  Project,
  RecordInput,
  SavedLayout,
} from '../../../domain/types';
import { useSave, type SaveStatus } from '../../../hooks/useSave';
import { useStageOffer } from '../../../hooks/useStageOffer';

interface LayoutSaving {
  status: SaveStatus;
  saveLayout: (areaId: string, settings: LayoutSettings) => void;
  saveProject: (project: RecordInput<Project>, onSaved: () => void) => void;
  saveNewArea: (
    draft: PlannedDraft,
    areaId: string,
    target: NewAreaTarget,
    onSaved: () => void,
  ) => void;
}

/** Resolves with true when the area is the first of its project. */
async function writeAreaWithLayout(
  { areas, rooms, layouts }: Repository,
  layout: RecordInput<SavedLayout>,
  area: PlannedArea,
  { projectId, name }: NewAreaTarget,
): Promise<boolean> {
  const otherAreas = await areas.listByProject(projectId);
  const defaultName = getDefaultName('Room', [
    ...(await rooms.listByProject(projectId)),
    ...otherAreas,
  ]);
  await layouts.save(layout, {
    ...area,
    id: layout.areaId,
    projectId,
    roomId: null,
    name: name || defaultName,
  });
  return otherAreas.length === 0;
}

export function useLayoutSaving(): LayoutSaving {
  const { generateId } = useDependencies();
  const { status, save } = useSave();
  const showToast = useToast();
  const offerStage = useStageOffer();

  // The repository replaces the area's previous layout, whatever its id.
  const createLayout = (
    areaId: string,
    settings: LayoutSettings,
  ): RecordInput<SavedLayout> => ({ ...settings, id: generateId(), areaId });

  return {
    status,
    saveLayout: (areaId, settings) =>
      void save(
        ({ layouts }) => layouts.save(createLayout(areaId, settings)),
        () => showToast('Layout saved'),
      ),
    saveProject: (project, onSaved) =>
      void save(({ projects }) => projects.save(project), onSaved),
    saveNewArea({ area, settings }, areaId, target, onSaved) {
      void save(
        repository =>
          writeAreaWithLayout(
            repository,
            createLayout(areaId, settings),
            area,
            target,
          ),
        isFirstArea => {
          showToast('Area and layout saved');
          onSaved();
          void offerStage(isFirstArea ? target.projectId : null, 'measured');
        },
      );
    },
  };
}
