import type { FormResult } from '../forms/parseFields';
import type { Area, LayoutSettings } from '../types';
import { findBestLayout } from './findBestLayout';
import { createGrid, toGridOrigin, toSurfaceOrigin } from './grid';
import { planLayout } from './planLayout';
import type {
  LayoutInput,
  LayoutInputWithoutOrigin,
  LayoutOrigin,
  LayoutPlan,
} from './types';
import { validateLayoutInput } from './validation';

const MAX_QUICK_CUTOUT_COUNT = 1;

export const DEFAULT_LAYOUT_SETTINGS: LayoutSettings = {
  tileLengthMm: 600,
  tileWidthMm: 300,
  jointWidthMm: 3,
  perimeterGapMm: 5,
  kerfMm: 2,
  pattern: 'straight',
  rowDirection: 'along_length',
  originMode: 'balanced_cuts',
  originXMm: 0,
  originYMm: 0,
};

export interface AreaLayout {
  /** Has the origin that the origin mode resolved to. */
  input: LayoutInput;
  plan: LayoutPlan;
}

export type AreaLayoutResult = FormResult<AreaLayout, LayoutInputWithoutOrigin>;

type AreaShape = Pick<Area, 'lengthMm' | 'widthMm' | 'cutouts'>;

function planForOriginMode(
  input: LayoutInput,
  originMode: LayoutSettings['originMode'],
): LayoutPlan {
  switch (originMode) {
    case 'manual':
      return planLayout(input);
    case 'from_corner':
      return planLayout({
        ...input,
        originXMm: input.perimeterGapMm,
        originYMm: input.perimeterGapMm,
      });
    default:
      return findBestLayout(input, originMode);
  }
}

export function toLayoutInput(
  area: AreaShape,
  settings: LayoutSettings,
): LayoutInput {
  const { originMode, ...tileSettings } = settings;
  return {
    ...tileSettings,
    surfaceLengthMm: area.lengthMm,
    surfaceWidthMm: area.widthMm,
    cutouts: area.cutouts,
  };
}

/** True where planning may take longer than a frame, so the screen should say so first. */
export function isSlowToPlan(
  area: AreaShape,
  { originMode }: LayoutSettings,
): boolean {
  return (
    area.cutouts.length > MAX_QUICK_CUTOUT_COUNT &&
    (originMode === 'balanced_cuts' || originMode === 'fewest_tiles')
  );
}

/** Plans `area` at its current measurements. */
export function planAreaLayout(
  area: AreaShape,
  settings: LayoutSettings,
): AreaLayoutResult {
  const input = toLayoutInput(area, settings);
  const errors = validateLayoutInput(input);
  if (errors) {
    return { ok: false, errors };
  }
  const plan = planForOriginMode(input, settings.originMode);
  const { originXMm, originYMm } = plan;
  return {
    ok: true,
    value: { input: { ...input, originXMm, originYMm }, plan },
  };
}

/** The origin after a drag or nudge, rounded to 0.1 mm and wrapped into one period of the pattern. */
export function moveOrigin(
  input: LayoutInput,
  deltaXMm: number,
  deltaYMm: number,
): LayoutOrigin {
  const grid = createGrid(input);
  const origin = toGridOrigin(grid, {
    originXMm: input.originXMm + deltaXMm,
    originYMm: input.originYMm + deltaYMm,
  });
  return toSurfaceOrigin(grid, origin);
}
