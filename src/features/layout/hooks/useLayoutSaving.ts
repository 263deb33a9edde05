import { useState } from 'react';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useToast } from '../../../contexts/ToastContext';
import type { Repository } from '../../../data/repository';
import { getDefaultName } from '../../../domain/areaText';
import type { NewAreaTarget } from '../../../domain/forms/layoutForm';
import type { PlannedArea, PlannedDraft } from '../../../domain/layout';
import type {
  LayoutSettings,
  RecordInput,
  SavedLayout,
} from '../../../domain/types';
import { useSave, type SaveStatus } from '../../../hooks/useSave';
import { useStageOffer } from '../../../hooks/useStageOffer';

interface LayoutSaving {
  status: SaveStatus;
  saveLayout: (areaId: string, settings: LayoutSettings) => void;
  saveNewArea: (
    draftIndex: number,
    draft: PlannedDraft,
    target: NewAreaTarget,
    onSaved: (areaId: string) => void,
  ) => void;
}

/** Resolves with true when the area is the first of its project. */
async function writeAreaWithLayout(
  { areas, rooms, layouts }: Repository,
  layout: RecordInput<SavedLayout>,
  area: PlannedArea,
  { projectId, name }: NewAreaTarget,
): Promise<boolean> {
  const id = layout.areaId;
  const otherAreas = (await areas.listByProject(projectId)).filter(
    other => other.id !== id,
  );
  const defaultName = getDefaultName('Room', [
    ...(await rooms.listByProject(projectId)),
    ...otherAreas,
  ]);
  await layouts.save(layout, {
    ...area,
    id,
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
  // A retry reuses the area's id, so it cannot add the area twice.
  const [newAreaIds] = useState(() => new Map<number, string>());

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
    saveNewArea(draftIndex, { area, settings }, target, onSaved) {
      const areaId = newAreaIds.get(draftIndex) ?? generateId();
      newAreaIds.set(draftIndex, areaId);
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
          onSaved(areaId);
          void offerStage(isFirstArea ? target.projectId : null, 'measured');
        },
      );
    },
  };
}
