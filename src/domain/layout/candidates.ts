import {
  floorModulo,
  measureOverlap,
  sortUnique,
  type Interval,
} from './geometry';
import { findFirstTileStart, type Axis, type Grid } from './grid';

/** Two walls and three cutouts. Beyond this, all pairs of edges are too many to search. */
const MAX_EDGE_COUNT_FOR_ALL_PAIRS = 8;

interface AxisCandidate {
  origin: number;
  /** The difference between opposite edge cuts, summed over the row phases. */
  asymmetry: number;
}

function listEdgePairs({ edges, extent }: Axis): Interval[] {
  const partnerCount =
    edges.length > MAX_EDGE_COUNT_FOR_ALL_PAIRS ? 1 : edges.length;
  const pairs = edges.flatMap((start, index) =>
    edges
      .slice(index + 1, index + 1 + partnerCount)
      .map(end => ({ start, end })),
  );
  return [extent, ...pairs];
}

function measureAsymmetry(axis: Axis, origin: number): number {
  const { start, end } = axis.extent;
  const firstStart = findFirstTileStart(axis, origin, start);
  const lastStart = end - 1 - floorModulo(end - 1 - origin, axis.pitch);
  return Math.abs(
    measureOverlap(start, end, firstStart, axis.tileSize) -
      measureOverlap(start, end, lastStart, axis.tileSize),
  );
}

function listAxisCandidates(
  axis: Axis,
  tiledSpans: readonly Interval[],
  offsets: readonly number[],
): AxisCandidate[] {
  const jointWidth = axis.pitch - axis.tileSize;
  const alignedStarts = tiledSpans.flatMap(({ start, end }) => [
    start,
    end - axis.tileSize,
  ]);
  const centredStarts = listEdgePairs(axis).flatMap(({ start, end }) => [
    Math.floor((start + end - axis.tileSize) / 2),
    Math.floor((start + end + jointWidth) / 2),
  ]);
  const origins = [...alignedStarts, ...centredStarts].flatMap(start =>
    offsets.map(offset => floorModulo(start - offset, axis.pitch)),
  );
  return sortUnique(origins).map(origin => ({
    origin,
    asymmetry: offsets.reduce(
      (sum, offset) => sum + measureAsymmetry(axis, origin + offset),
      0,
    ),
  }));
}

export function listXCandidates(grid: Grid): AxisCandidate[] {
  const spans = grid.xStrips.map(({ minX, maxX }) => ({
    start: minX,
    end: maxX,
  }));
  return listAxisCandidates(grid.x, spans, grid.rowOffsets);
}

export function listYCandidates(grid: Grid): AxisCandidate[] {
  const spans = grid.yStrips.map(({ minY, maxY }) => ({
    start: minY,
    end: maxY,
  }));
  return listAxisCandidates(grid.y, spans, [0]);
}
