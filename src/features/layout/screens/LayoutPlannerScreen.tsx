import { useEffect, useState, type ReactElement } from 'react';
import { ShareSheet } from '../../../components/modals/ShareSheet';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import {
  EMPTY_DRAFT,
  formatLayoutText,
  type LayoutDraft,
  type PlannedDraft,
} from '../../../domain/layout';
import { useDeletion } from '../../../hooks/useDeletion';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import type { StackScreenProps } from '../../../navigation/types';
import { getDraftTitle } from '../areaLabels';
import { NewAreaSheet } from '../components/NewAreaSheet';
import { SizesSheet } from '../components/SizesSheet';
import { useLayoutPlanning } from '../hooks/useLayoutPlanning';
import { useLayoutSaving } from '../hooks/useLayoutSaving';
import {
  usePlannerDrafts,
  type PlannerDrafts,
} from '../hooks/usePlannerDrafts';
import type { PlannerData } from '../readPlannerData';
import { LayoutPlannerView } from './LayoutPlannerScreen.view';
import { LayoutSetupScreen } from './LayoutSetupScreen';

type ScreenProps = StackScreenProps<'LayoutPlanner'>;

interface PlannerProps {
  navigation: ScreenProps['navigation'];
  data: PlannerData;
  draft: LayoutDraft & PlannedDraft;
  planner: PlannerDrafts;
  /** Leaves without the discard prompt. */
  onLeave: () => void;
}

function isPlanned(draft: LayoutDraft): draft is LayoutDraft & PlannedDraft {
  return draft.area !== null && draft.settings !== null;
}

function Planner({
  navigation,
  data,
  draft,
  planner,
  onLeave,
}: PlannerProps): ReactElement {
  const { area, settings, stored } = draft;
  const [sheet, setSheet] = useState<'sizes' | 'share' | 'newArea' | null>(
    null,
  );
  const [isMoving, setIsMoving] = useState(false);
  const saving = useLayoutSaving();
  const deleteRecord = useDeletion();
  const otherDrafts = [
    ...data.drafts.filter(other => other !== draft).filter(isPlanned),
    ...data.otherDrafts,
  ];
  const planning = useLayoutPlanning(draft, otherDrafts, data.estimate);
  const { result } = planning;
  const title = getDraftTitle(draft);
  const closeSheet = (): void => setSheet(null);

  // iOS would read a drag to the right as its back swipe.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isMoving }),
    [navigation, isMoving],
  );

  function removeLayout(areaId: string): void {
    void deleteRecord({
      noun: 'layout',
      message: 'The area and its measurements stay.',
      write: ({ layouts }) => layouts.removeByArea(areaId),
      onDeleted:
        data.drafts.length > 1 ? () => planner.editDraft(undefined) : onLeave,
    });
  }

  return (
    <>
      <LayoutPlannerView
        {...planning}
        draft={draft}
        areaTitles={data.drafts.map(
          (other, index) => getDraftTitle(other) || `Area ${index + 1}`,
        )}
        selectedIndex={planner.selectedIndex}
        isMoving={isMoving}
        saveStatus={sheet === 'newArea' ? 'idle' : saving.status}
        onSelectIndex={planner.selectIndex}
        onChange={changes =>
          planner.editDraft({ area, settings: { ...settings, ...changes } })
        }
        onMovingChange={setIsMoving}
        onEditSizes={() => setSheet('sizes')}
        onEditArea={() =>
          stored &&
          navigation.push('AreaForm', {
            projectId: stored.area.projectId,
            areaId: stored.area.id,
          })
        }
        onShare={() => setSheet('share')}
        onSave={() =>
          stored
            ? saving.saveLayout(stored.area.id, settings)
            : setSheet('newArea')
        }
        onRemove={() => stored && removeLayout(stored.area.id)}
        onBack={navigation.goBack}
      />
      {sheet === 'sizes' && (
        <SizesSheet
          draft={draft}
          onApply={planner.editDraft}
          onClose={closeSheet}
        />
      )}
      {sheet === 'share' && result.ok && (
        <ShareSheet
          title="Setting-out and cut list"
          message={formatLayoutText(
            title ? `Tile layout: ${title}` : 'Tile layout',
            result.value,
            area,
          )}
          onClose={closeSheet}
        />
      )}
      {sheet === 'newArea' && (
        <NewAreaSheet
          name={area.name}
          saveStatus={saving.status}
          onSaveProject={saving.saveProject}
          onSave={(areaId, target) =>
            saving.saveNewArea(draft, areaId, target, () => {
              closeSheet();
              planner.linkArea(areaId);
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function LayoutPlannerScreen({
  navigation,
  route,
}: ScreenProps): ReactElement {
  const planner = usePlannerDrafts(route.params ?? {});
  const allowLeaving = useDiscardPrompt(planner.isDirty);

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <RecordBoundary
      title="Layout"
      onBack={navigation.goBack}
      query={planner.query}
    >
      {data => {
        const draft = data.drafts[planner.selectedIndex] ?? EMPTY_DRAFT;
        return isPlanned(draft) ? (
          <Planner
            navigation={navigation}
            data={data}
            draft={draft}
            planner={planner}
            onLeave={leaveScreen}
          />
        ) : (
          <LayoutSetupScreen
            draft={draft}
            onSelectArea={planner.linkArea}
            onPlan={planner.editDraft}
          />
        );
      }}
    </RecordBoundary>
  );
}
