import type { LayoutPattern } from '../types';
import {
  findBoundingBox,
  floorModulo,
  sortUnique,
  subtractRectangles,
  toMillimetres,
  toUnits,
  transposeRectangle,
  type Interval,
  type Rectangle,
} from './geometry';
import type { LayoutInputWithoutOrigin, LayoutOrigin } from './types';
import { applyPerimeterGap, validateLayoutInput } from './validation';

export const PHASE_COUNTS: Record<LayoutPattern, number> = {
  straight: 1,
  half_offset: 2,
  third_offset: 3,
};

export interface Point {
  x: number;
  y: number;
}

export interface Axis {
  tileSize: number;
  /** The tile size plus one joint. */
  pitch: number;
  /** From the first tiled coordinate to the last. */
  extent: Interval;
  /** The coordinates at which the tiled region starts or ends, in ascending order. */
  edges: number[];
}

/** A layout without its origin, transposed where necessary so that rows run along x. */
export interface Grid {
  x: Axis;
  y: Axis;
  kerf: number;
  /** The shift along x of each row phase. */
  rowOffsets: number[];
  /** The tiled region as rectangles that are maximal along x. */
  xStrips: Rectangle[];
  /** The same region as rectangles that are maximal along y. */
  yStrips: Rectangle[];
  isTransposed: boolean;
}

function createAxis(
  tileSizeMm: number,
  jointWidthMm: number,
  extent: Interval,
  edges: number[],
): Axis {
  const tileSize = toUnits(tileSizeMm);
  const pitch = tileSize + toUnits(jointWidthMm);
  return { tileSize, pitch, extent, edges: sortUnique(edges) };
}

/** Throws a RangeError for input that `validateLayoutInput` rejects. */
export function createGrid(input: LayoutInputWithoutOrigin): Grid {
  const errors = validateLayoutInput(input);
  if (errors) {
    throw new RangeError(`invalid layout input: ${JSON.stringify(errors)}`);
  }
  const { bounds, obstacles } = applyPerimeterGap(input);
  const direct = subtractRectangles(bounds, obstacles);
  const transposed = subtractRectangles(
    transposeRectangle(bounds),
    obstacles.map(transposeRectangle),
  );
  const isTransposed = input.rowDirection === 'along_width';
  const xStrips = isTransposed ? transposed : direct;
  const yStrips = (isTransposed ? direct : transposed).map(transposeRectangle);
  const box = findBoundingBox(xStrips);
  const x = createAxis(
    input.tileLengthMm,
    input.jointWidthMm,
    { start: box.minX, end: box.maxX },
    xStrips.flatMap(strip => [strip.minX, strip.maxX]),
  );
  const y = createAxis(
    input.tileWidthMm,
    input.jointWidthMm,
    { start: box.minY, end: box.maxY },
    yStrips.flatMap(strip => [strip.minY, strip.maxY]),
  );
  const phaseCount = PHASE_COUNTS[input.pattern];
  const rowOffsets = Array.from({ length: phaseCount }, (_, phase) =>
    Math.round((phase * x.pitch) / phaseCount),
  );
  const kerf = toUnits(input.kerfMm);
  return { x, y, kerf, rowOffsets, xStrips, yStrips, isTransposed };
}

/** Converts `origin` to grid coordinates, within the first period of the pattern. */
export function toGridOrigin(grid: Grid, origin: LayoutOrigin): Point {
  const x = toUnits(origin.originXMm);
  const y = toUnits(origin.originYMm);
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    throw new RangeError(
      `origin (${origin.originXMm}, ${origin.originYMm}) is not finite`,
    );
  }
  return {
    x: floorModulo(grid.isTransposed ? y : x, grid.x.pitch),
    y: floorModulo(
      grid.isTransposed ? x : y,
      grid.y.pitch * grid.rowOffsets.length,
    ),
  };
}

export function toSurfaceOrigin(grid: Grid, { x, y }: Point): LayoutOrigin {
  return {
    originXMm: toMillimetres(grid.isTransposed ? y : x),
    originYMm: toMillimetres(grid.isTransposed ? x : y),
  };
}

/** The start of the first tile that ends after `coordinate`. */
export function findFirstTileStart(
  axis: Axis,
  origin: number,
  coordinate: number,
): number {
  const earliestStart = coordinate - axis.tileSize + 1;
  return earliestStart + floorModulo(origin - earliestStart, axis.pitch);
}

export function getRowPhase(grid: Grid, originY: number, rowY: number): number {
  return floorModulo((rowY - originY) / grid.y.pitch, grid.rowOffsets.length);
}
