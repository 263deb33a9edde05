import { allowBlank, createMillimetreParser } from '../forms/numberParsers';
import type { FieldErrors } from '../forms/parseFields';
import { LIMITS } from '../limits';
import { formatNumber } from '../numberFormat';
import {
  expandRectangle,
  hasArea,
  subtractRectangles,
  toRectangle,
  toUnits,
  type Rectangle,
} from './geometry';
import type { LayoutInputWithoutOrigin, RectangleMm } from './types';

export type LayoutErrors = FieldErrors<LayoutInputWithoutOrigin>;

const MAX_SIZE_MM = LIMITS.roomLengthM * 1000;

const MEASUREMENT_RULES = [
  { field: 'surfaceLengthMm', noun: 'a length', minMm: 1 },
  { field: 'surfaceWidthMm', noun: 'a width', minMm: 1 },
  { field: 'tileLengthMm', noun: 'a tile length', minMm: 1 },
  { field: 'tileWidthMm', noun: 'a tile width', minMm: 1 },
  { field: 'jointWidthMm', noun: 'a joint width', minMm: 0 },
  { field: 'perimeterGapMm', noun: 'a perimeter gap', minMm: 0 },
  { field: 'kerfMm', noun: 'a saw kerf', minMm: 0 },
] as const;

export const parsePerimeterGapMm = allowBlank(
  createMillimetreParser('a perimeter gap', 0, 50),
  0,
);
export const parseKerfMm = allowBlank(
  createMillimetreParser('a saw kerf', 0, 10),
  0,
);

/** The surface inside the gap, and the cutouts with the gap around them. */
export function applyPerimeterGap(input: LayoutInputWithoutOrigin): {
  bounds: Rectangle;
  obstacles: Rectangle[];
} {
  const gap = toUnits(input.perimeterGapMm);
  const surface = {
    minX: 0,
    minY: 0,
    maxX: toUnits(input.surfaceLengthMm),
    maxY: toUnits(input.surfaceWidthMm),
  };
  return {
    bounds: expandRectangle(surface, -gap),
    obstacles: input.cutouts.map(cutout =>
      expandRectangle(toRectangle(cutout), gap),
    ),
  };
}

function isValidCutout(cutout: RectangleMm): boolean {
  const rectangle = toRectangle(cutout);
  return Object.values(rectangle).every(Number.isFinite) && hasArea(rectangle);
}

function hasAreaToTile(input: LayoutInputWithoutOrigin): boolean {
  const { bounds, obstacles } = applyPerimeterGap(input);
  return subtractRectangles(bounds, obstacles).length > 0;
}

function validateMeasurements(input: LayoutInputWithoutOrigin): LayoutErrors {
  const errors: LayoutErrors = {};
  for (const { field, noun, minMm } of MEASUREMENT_RULES) {
    const isInRange = input[field] >= minMm && input[field] <= MAX_SIZE_MM;
    if (!isInRange) {
      errors[field] =
        `Enter ${noun} from ${minMm} to ${formatNumber(MAX_SIZE_MM)} mm`;
    }
  }
  if (!input.cutouts.every(isValidCutout)) {
    errors.cutouts = 'Give each cutout a position, a length and a width';
  }
  return errors;
}

/** Returns messages by field, or null when `input` can be planned. */
export function validateLayoutInput(
  input: LayoutInputWithoutOrigin,
): LayoutErrors | null {
  const errors = validateMeasurements(input);
  if (Object.keys(errors).length > 0) {
    return errors;
  }
  if (hasAreaToTile(input)) {
    return null;
  }
  return hasAreaToTile({ ...input, perimeterGapMm: 0 })
    ? { perimeterGapMm: 'This gap leaves nothing to tile. Enter a smaller gap' }
    : { cutouts: 'The cutouts leave nothing to tile' };
}
