import { calculateEstimate } from '../estimate';
import { FRACTION_DIGITS, toScaledInteger } from '../scaledInteger';
import type { TileSize } from '../tileSizes';
import type {
  Area,
  Calculation,
  EstimateArea,
  EstimateInput,
  LayoutSettings,
  SavedLayout,
} from '../types';
import { checkBoxShortage, type LayoutAdvice } from './advice';
import { DEFAULT_LAYOUT_SETTINGS } from './areaLayout';

/** A project's area, or a typed one that is not saved yet. */
export type PlannedArea = Pick<
  Area,
  'name' | 'surface' | 'lengthMm' | 'widthMm' | 'deductionMm2' | 'cutouts'
>;

export interface StoredArea {
  area: Area;
  /** Tells apart the areas of different rooms. */
  title: string;
  savedLayout: SavedLayout | null;
}

export interface PlannedDraft {
  area: PlannedArea;
  settings: LayoutSettings;
}

/** The planner asks for whatever is null. */
export interface LayoutDraft {
  area: PlannedArea | null;
  settings: LayoutSettings | null;
  stored: StoredArea | null;
}

export const EMPTY_DRAFT: LayoutDraft = {
  area: null,
  settings: null,
  stored: null,
};

const SETTING_NAMES = Object.keys(
  DEFAULT_LAYOUT_SETTINGS,
) as (keyof LayoutSettings)[];

/** The origin counts only in manual mode, because the other modes derive it. */
export function isSameSettings(
  first: LayoutSettings,
  second: LayoutSettings,
): boolean {
  const isOriginDerived = first.originMode !== 'manual';
  return SETTING_NAMES.every(
    name =>
      first[name] === second[name] ||
      (isOriginDerived && (name === 'originXMm' || name === 'originYMm')),
  );
}

/** True when leaving would lose `edited`, which started as `initial`. */
export function isDraftChanged(
  edited: PlannedDraft,
  { area, settings, stored }: LayoutDraft,
): boolean {
  const keptSettings = [settings, stored?.savedLayout];
  const hasKeptSettings = keptSettings.some(
    kept => kept && isSameSettings(edited.settings, kept),
  );
  const hasKeptArea =
    stored !== null ||
    (edited.area.surface === area?.surface &&
      edited.area.lengthMm === area.lengthMm &&
      edited.area.widthMm === area.widthMm);
  return !hasKeptSettings || !hasKeptArea;
}

/** A tile turned by 90° comes out of the same box. */
export function isSameTile(first: TileSize, second: TileSize): boolean {
  return (
    (first.tileLengthMm === second.tileLengthMm &&
      first.tileWidthMm === second.tileWidthMm) ||
    (first.tileLengthMm === second.tileWidthMm &&
      first.tileWidthMm === second.tileLengthMm)
  );
}

function toSavedSettings({
  id,
  isSample,
  areaId,
  ...settings
}: SavedLayout): LayoutSettings {
  return settings;
}

function toEstimateSettings({
  tileLengthMm,
  tileWidthMm,
  jointWidthMm,
}: EstimateInput): LayoutSettings {
  return {
    ...DEFAULT_LAYOUT_SETTINGS,
    tileLengthMm,
    tileWidthMm,
    jointWidthMm,
  };
}

function toPlannedArea(area: EstimateArea): PlannedArea {
  return {
    name: area.name ?? '',
    surface: area.surface ?? 'floor',
    lengthMm: toScaledInteger(area.lengthM, FRACTION_DIGITS.metres),
    widthMm: toScaledInteger(area.widthM, FRACTION_DIGITS.metres),
    deductionMm2: toScaledInteger(area.deductionM2, FRACTION_DIGITS.exactArea),
    cutouts: [],
  };
}

/** `calculations` is oldest first. */
export function findLatestEstimate(
  calculations: readonly Calculation[],
  areaId: string,
): EstimateInput | null {
  const covering = calculations.filter(({ inputs }) =>
    inputs.areas.some(area => area.areaId === areaId),
  );
  return covering[covering.length - 1]?.inputs ?? null;
}

/** Starts from the saved layout, or else from the tile of `estimate`. */
export function toStoredDraft(
  stored: StoredArea,
  estimate: EstimateInput | null,
): LayoutDraft {
  const settings = stored.savedLayout
    ? toSavedSettings(stored.savedLayout)
    : estimate && toEstimateSettings(estimate);
  return { area: stored.area, settings, stored };
}

/** Starts from the saved layout only if that uses the tile of `estimate`. */
export function createEstimateDraft(
  estimate: EstimateInput,
  area: EstimateArea,
  stored: StoredArea | null,
): LayoutDraft & PlannedDraft {
  const savedLayout = stored?.savedLayout;
  return {
    area: stored?.area ?? toPlannedArea(area),
    settings:
      savedLayout && isSameTile(savedLayout, estimate)
        ? toSavedSettings(savedLayout)
        : toEstimateSettings(estimate),
    stored,
  };
}

/** A layout with another tile takes nothing from the estimate's boxes. */
export function checkEstimateBoxes(
  estimate: EstimateInput,
  layouts: readonly (TileSize & { requiredTileCount: number })[],
): LayoutAdvice | null {
  return checkBoxShortage(
    { ...estimate, boxCount: calculateEstimate(estimate).boxCount },
    layouts
      .filter(layout => isSameTile(layout, estimate))
      .map(layout => layout.requiredTileCount),
  );
}
