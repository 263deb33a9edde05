import { getElement } from './geometry';
import { findFirstTileStart, getRowPhase, type Axis, type Grid } from './grid';

/** Consecutive tiles along an axis that the region treats alike. */
export interface Run {
  start: number;
  count: number;
  /** An edge crosses the tile, so `count` is 1. */
  isCrossed: boolean;
  /** Equal for runs that overlap the same bands between the axis's edges. */
  bandKey: number;
}

/** The rows of one run that have the same phase. They are one pattern period apart. */
export interface RowGroup extends Run {
  phase: number;
}

/** Takes time proportional to the number of edges, whatever the number of tiles. */
export function listRuns(axis: Axis, origin: number): Run[] {
  const { edges, extent, pitch, tileSize } = axis;
  const runs: Run[] = [];
  let start = findFirstTileStart(axis, origin, extent.start);
  // Band i lies between edges i - 1 and i.
  let firstBand = 0;
  while (start < extent.end) {
    while (getElement(edges, firstBand) <= start) {
      firstBand += 1;
    }
    let lastBand = firstBand;
    while ((edges[lastBand] ?? Infinity) < start + tileSize) {
      lastBand += 1;
    }
    const isCrossed = lastBand > firstBand;
    const spareLength = getElement(edges, firstBand) - start - tileSize;
    const count = isCrossed ? 1 : Math.floor(spareLength / pitch) + 1;
    const bandKey = firstBand * (edges.length + 1) + lastBand;
    runs.push({ start, count, isCrossed, bandKey });
    start += count * pitch;
  }
  return runs;
}

export function listRowGroups(grid: Grid, originY: number): RowGroup[] {
  const phaseCount = grid.rowOffsets.length;
  return listRuns(grid.y, originY).flatMap(run =>
    Array.from({ length: Math.min(phaseCount, run.count) }, (_, index) => {
      const start = run.start + index * grid.y.pitch;
      return {
        start,
        count: Math.ceil((run.count - index) / phaseCount),
        isCrossed: run.isCrossed,
        bandKey: run.bandKey,
        phase: getRowPhase(grid, originY, start),
      };
    }),
  );
}
