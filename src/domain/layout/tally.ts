import { measureOverlap } from './geometry';
import type { Grid } from './grid';
import type { PieceGroup } from './pairing';
import type { CutRun, Row, RowProfile } from './rowScanner';

/** The smallest piece or leg along each axis. It is the tile size where nothing is cut. */
export interface SmallestCuts {
  length: number;
  width: number;
}

const NO_FLOOR: SmallestCuts = { length: 0, width: 0 };

interface PositionCounts {
  fullCount: number;
  irregularCount: number;
  rectangleCount: number;
  /** Rectangular pieces over half a tile along both axes. No two of them share a tile. */
  largeRectangleCount: number;
}

/** Stops at the first row that takes a cut below `floor`, and then returns the cuts so far. */
export function findSmallestCuts(
  grid: Grid,
  rows: readonly Row[],
  originX: number,
  floor: SmallestCuts = NO_FLOOR,
): SmallestCuts {
  const tileWidth = grid.y.tileSize;
  let length = grid.x.tileSize;
  let width = tileWidth;
  for (const row of rows) {
    const profile = row.getProfile(originX);
    length = Math.min(length, profile.smallestLength);
    if (row.isCrossed) {
      for (const { minY, maxY } of profile.yStrips) {
        width = Math.min(
          width,
          measureOverlap(minY, maxY, row.start, tileWidth),
        );
      }
    }
    if (length < floor.length || width < floor.width) {
      break;
    }
  }
  return { length, width };
}

function measurePieceWidth(grid: Grid, row: Row, cutRun: CutRun): number {
  const { minY, maxY } = cutRun.footprint.box;
  return measureOverlap(minY, maxY, row.start, grid.y.tileSize);
}

function countLargeRectangles(
  grid: Grid,
  row: Row,
  profile: RowProfile,
): number {
  const halfWidth = (grid.y.tileSize - grid.kerf) / 2;
  // A piece is over half a tile wide unless its box is too thin or overlaps too little of the row.
  const latestMinY = row.start + grid.y.tileSize - halfWidth;
  const earliestMaxY = row.start + halfWidth;
  let count = 0;
  for (const { footprint, run } of profile.longRectangleRuns) {
    const { minY, maxY } = footprint.box;
    if (minY < latestMinY && maxY > earliestMaxY && maxY - minY > halfWidth) {
      count += run.count;
    }
  }
  return count;
}

export function countPositions(
  grid: Grid,
  rows: readonly Row[],
  originX: number,
): PositionCounts {
  let fullCount = 0;
  let irregularCount = 0;
  let rectangleCount = 0;
  let largeRectangleCount = 0;
  for (const row of rows) {
    const profile = row.getProfile(originX);
    fullCount += row.count * profile.fullCount;
    irregularCount += row.count * profile.irregularCount;
    rectangleCount += row.count * profile.rectangleCount;
    largeRectangleCount += row.isCrossed
      ? countLargeRectangles(grid, row, profile)
      : row.count * profile.longRectangleCount;
  }
  return { fullCount, irregularCount, rectangleCount, largeRectangleCount };
}

export function listRectangleGroups(
  grid: Grid,
  rows: readonly Row[],
  originX: number,
): PieceGroup[] {
  const groups: PieceGroup[] = [];
  for (const row of rows) {
    for (const cutRun of row.getProfile(originX).rectangleRuns) {
      groups.push({
        length: cutRun.length,
        width: measurePieceWidth(grid, row, cutRun),
        count: row.count * cutRun.run.count,
      });
    }
  }
  return groups;
}
