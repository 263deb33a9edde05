import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Section } from '../../../components/ui/Section';
import { PageTabs } from '../../../components/ui/PageTabs';
import {
  describeCounts,
  listLayoutAdvice,
  moveOrigin,
  type AreaLayout,
  type AreaLayoutResult,
  type LayoutAdvice,
  type LayoutDraft,
  type LayoutErrors,
  type LayoutOrigin,
  type PlannedDraft,
} from '../../../domain/layout';
import type { LayoutSettings } from '../../../domain/types';
import type { SaveStatus } from '../../../hooks/useSave';
import { getSurfaceIcon } from '../areaLabels';
import { LayoutCanvas } from '../components/LayoutCanvas';
import { LayoutDetails } from '../components/LayoutDetails';
import { LayoutSaveBar } from '../components/LayoutSaveBar';
import { NudgePad } from '../components/NudgePad';
import { PlanSection } from '../components/PlanSection';
import { SummaryRow } from '../components/SummaryRow';

export interface LayoutPlannerViewProps {
  draft: LayoutDraft & PlannedDraft;
  /** While `isSearching`, a provisional plan. */
  result: AreaLayoutResult;
  isSearching: boolean;
  boxShortage: LayoutAdvice | null;
  areaTitles: readonly string[];
  selectedIndex: number;
  isMoving: boolean;
  saveStatus: SaveStatus;
  onSelectIndex: (index: number) => void;
  onChange: (changes: Partial<LayoutSettings>) => void;
  onMovingChange: (isMoving: boolean) => void;
  onEditSizes: () => void;
  onEditArea: () => void;
  onShare: () => void;
  onSave: () => void;
  onRemove: () => void;
  onBack: () => void;
}

function listAdvice(
  layout: AreaLayout,
  { draft: { area, settings }, boxShortage }: LayoutPlannerViewProps,
): LayoutAdvice[] {
  const advice = listLayoutAdvice(
    layout,
    area.deductionMm2,
    settings.originMode,
  );
  return boxShortage ? [...advice, boxShortage] : advice;
}

function PlanError({
  errors,
  onEditArea,
  onEditSizes,
}: { errors: LayoutErrors } & LayoutPlannerViewProps): ReactElement {
  const isAreaAtFault = errors.cutouts !== undefined;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This layout does not fit"
      message={`${Object.values(errors).join('. ')}.`}
      actionLabel={isAreaAtFault ? 'Edit area' : 'Edit sizes'}
      onAction={isAreaAtFault ? onEditArea : onEditSizes}
    />
  );
}

function AreaActions({
  draft: { stored },
  onEditArea,
  onRemove,
}: LayoutPlannerViewProps): ReactElement | null {
  return (
    stored && (
      <Section isList>
        <MenuRow
          icon={getSurfaceIcon(stored.area)}
          label="Edit area and cutouts"
          onPress={onEditArea}
        />
        {stored.savedLayout && (
          <MenuRow
            variant="danger"
            icon="delete-outline"
            label="Delete layout"
            onPress={onRemove}
          />
        )}
      </Section>
    )
  );
}

export function LayoutPlannerView(props: LayoutPlannerViewProps): ReactElement {
  const { draft, result, isSearching, areaTitles, isMoving, onChange } = props;
  const { area, settings } = draft;
  const [isDragging, setIsDragging] = useState(false);
  const layout = result.ok ? result.value : null;
  const setOrigin = (origin: LayoutOrigin): void =>
    onChange({ ...origin, originMode: 'manual' });

  const announcement =
    isMoving && layout && !isSearching ? describeCounts(layout.plan) : null;
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return (
    <Screen
      title="Layout"
      onBack={props.onBack}
      headerAction={
        layout && !isSearching
          ? { label: 'Share', onPress: props.onShare }
          : undefined
      }
      footer={
        layout &&
        (isMoving ? (
          <NudgePad
            surface={area.surface}
            onNudge={(deltaXMm, deltaYMm) =>
              setOrigin(moveOrigin(layout.input, deltaXMm, deltaYMm))
            }
            onDone={() => props.onMovingChange(false)}
          />
        ) : (
          <LayoutSaveBar
            draft={draft}
            saveStatus={props.saveStatus}
            onSave={props.onSave}
          />
        ))
      }
    >
      {areaTitles.length > 1 && (
        <PageTabs
          label="Areas"
          options={areaTitles.map((label, index) => ({
            value: String(index),
            label,
          }))}
          value={String(props.selectedIndex)}
          onChange={index => props.onSelectIndex(Number(index))}
        />
      )}
      <ScrollView
        // The area is edited from the end of the page. A new key returns to its new drawing.
        key={JSON.stringify([area.lengthMm, area.widthMm, area.cutouts])}
        scrollEnabled={!isDragging}
      >
        <SummaryRow draft={draft} onEditSizes={props.onEditSizes} />
        {layout && (
          <>
            <PlanSection
              settings={settings}
              advice={isSearching ? [] : listAdvice(layout, props)}
              isMoving={isMoving}
              onChange={onChange}
              onStartMoving={() => props.onMovingChange(true)}
            >
              <LayoutCanvas
                area={area}
                layout={layout}
                isSearching={isSearching}
                isMoving={isMoving}
                onMove={setOrigin}
                onDraggingChange={setIsDragging}
              />
            </PlanSection>
            {!isSearching && (
              <LayoutDetails layout={layout} surface={area.surface} />
            )}
          </>
        )}
        {!result.ok && <PlanError {...props} errors={result.errors} />}
        <AreaActions {...props} />
      </ScrollView>
    </Screen>
  );
}
