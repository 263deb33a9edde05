import { formatArea, formatCount, formatNumber } from '../numberFormat';
import {
  divideCeiling,
  FRACTION_DIGITS,
  toScaledBigInt,
} from '../scaledInteger';
import type { OriginMode } from '../types';
import type { AreaLayout } from './areaLayout';
import { formatCutMm } from './cutText';
import { toUnits } from './geometry';
import type { LayoutInput, LayoutPlan } from './types';

const MAX_HALF_OFFSET_TILE_MM = 380;
/** 0.001 m² in squares of 0.1 mm. */
const SQUARE_UNITS_PER_COVERAGE_STEP = 100_000n;

export interface LayoutAdvice {
  kind: 'small_cut' | 'long_tile_offset' | 'undrawn_deduction' | 'box_shortage';
  message: string;
}

interface EstimateBoxes {
  boxCount: number;
  boxCoverageM2: number;
  tileLengthMm: number;
  tileWidthMm: number;
}

function checkSmallCut(
  { worstCut }: LayoutPlan,
  originMode: OriginMode,
): LayoutAdvice | null {
  if (!worstCut || 2 * worstCut.sizeMm >= worstCut.tileSideMm) {
    return null;
  }
  // After a search for the best cuts, shifting the grid is unlikely to help.
  const remedy =
    originMode === 'balanced_cuts'
      ? 'Try another pattern or row direction'
      : 'Shift the grid';
  return {
    kind: 'small_cut',
    message: `A ${formatCutMm(worstCut.sizeMm)} mm cut is under half of the tile's ${formatNumber(worstCut.tileSideMm)} mm side. ${remedy}, or keep the cut where it won't be seen.`,
  };
}

function checkOffset(input: LayoutInput): LayoutAdvice | null {
  if (
    input.pattern !== 'half_offset' ||
    input.tileLengthMm <= MAX_HALF_OFFSET_TILE_MM
  ) {
    return null;
  }
  return {
    kind: 'long_tile_offset',
    message: `A half offset risks lippage on tiles longer than ${MAX_HALF_OFFSET_TILE_MM} mm. A third is the usual limit.`,
  };
}

function checkDeduction(deductionMm2: number): LayoutAdvice | null {
  if (deductionMm2 === 0) {
    return null;
  }
  return {
    kind: 'undrawn_deduction',
    message: `The ${formatArea(deductionMm2)} deduction has no position, so it isn't drawn and its tiles are counted. Add it as a cutout to plan around it.`,
  };
}

/** `deductionMm2` is the area's typed deduction, without its cutouts. */
export function listLayoutAdvice(
  { input, plan }: AreaLayout,
  deductionMm2: number,
  originMode: OriginMode,
): LayoutAdvice[] {
  return [
    checkSmallCut(plan, originMode),
    checkOffset(input),
    checkDeduction(deductionMm2),
  ].filter(advice => advice !== null);
}

/** Warns when the boxes hold fewer tiles than the layouts of the estimate's areas need together. */
export function checkBoxShortage(
  boxes: EstimateBoxes,
  requiredTileCounts: readonly number[],
): LayoutAdvice | null {
  const boxCoverage =
    toScaledBigInt(boxes.boxCoverageM2, FRACTION_DIGITS.typedArea) *
    SQUARE_UNITS_PER_COVERAGE_STEP;
  const tileArea = BigInt(
    toUnits(boxes.tileLengthMm) * toUnits(boxes.tileWidthMm),
  );
  const boxedCount = Number((BigInt(boxes.boxCount) * boxCoverage) / tileArea);
  const requiredCount = requiredTileCounts.reduce(
    (sum, count) => sum + count,
    0,
  );
  if (requiredCount <= boxedCount) {
    return null;
  }
  const extraBoxCount =
    Number(divideCeiling(BigInt(requiredCount) * tileArea, boxCoverage)) -
    boxes.boxCount;
  const subject =
    requiredTileCounts.length === 1 ? 'The layout needs' : 'The layouts need';
  return {
    kind: 'box_shortage',
    message: `${subject} ${formatCount(requiredCount, 'tile')}, but you have ${formatNumber(boxedCount)} in ${formatCount(boxes.boxCount, 'box', 'boxes')}. Order at least ${formatCount(extraBoxCount, 'more box', 'more boxes')}, or raise the waste allowance.`,
  };
}
