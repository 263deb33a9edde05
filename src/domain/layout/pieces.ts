import {
  clipRectangles,
  findBoundingBox,
  subtractRectangles,
  translateRectangle,
  type Rectangle,
} from './geometry';
import type { Grid } from './grid';
import type { PieceGroup } from './pairing';
import { getTileRectangle, type CutRun, type Row } from './rowScanner';

/** One piece from each position of a block. */
export interface Piece extends PieceGroup {
  /** Where the piece lies in the first position of its block. */
  parts: Rectangle[];
  /** Relative to the corner of the piece's bounding box. */
  notches: Rectangle[];
}

/** The positions of one row group and one run. They are all cut alike. */
export interface CutBlock {
  row: Row;
  cutRun: CutRun;
  /** More than one where a cutout splits the position. */
  pieces: Piece[];
}

/** Strips are maximal along x, so they can only meet along y. */
function areAdjacent(first: Rectangle, second: Rectangle): boolean {
  return (
    (first.maxY === second.minY || second.maxY === first.minY) &&
    first.minX < second.maxX &&
    second.minX < first.maxX
  );
}

function groupConnectedParts(parts: readonly Rectangle[]): Rectangle[][] {
  return parts.reduce<Rectangle[][]>((groups, part) => {
    const connected = groups.filter(group =>
      group.some(other => areAdjacent(part, other)),
    );
    const separate = groups.filter(group => !connected.includes(group));
    return [...separate, [...connected.flat(), part]];
  }, []);
}

function createPiece(parts: Rectangle[], count: number): Piece {
  const box = findBoundingBox(parts);
  const notches = parts.length > 1 ? subtractRectangles(box, parts) : [];
  return {
    parts: notches.length === 0 ? [box] : parts,
    count,
    length: box.maxX - box.minX,
    width: box.maxY - box.minY,
    notches: notches.map(notch =>
      translateRectangle(notch, -box.minX, -box.minY),
    ),
  };
}

export function listCutBlocks(
  grid: Grid,
  rows: readonly Row[],
  originX: number,
): CutBlock[] {
  return rows.flatMap(row =>
    row.getProfile(originX).cutRuns.map(cutRun => {
      const tile = getTileRectangle(grid, cutRun.run.start, row.start);
      const parts = clipRectangles(cutRun.footprint.xStrips, tile);
      return {
        row,
        cutRun,
        pieces: groupConnectedParts(parts).map(group =>
          createPiece(group, row.count * cutRun.run.count),
        ),
      };
    }),
  );
}
