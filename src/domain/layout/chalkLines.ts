import {
  floorModulo,
  getElement,
  toMillimetres,
  transposeRectangle,
  type Rectangle,
} from './geometry';
import {
  createGrid,
  findFirstTileStart,
  getRowPhase,
  toGridOrigin,
  type Axis,
} from './grid';
import type { LayoutInput } from './types';

/** A line on the leading edge of a tile, across the whole surface. */
export interface ChalkLine {
  /** The surface coordinate that is constant along the line. */
  axis: 'x' | 'y';
  /** The distance from the wall at coordinate 0. */
  distanceMm: number;
  /**
   * Null for the line that rows follow, and for every line of a straight
   * pattern. Otherwise the row that it sets out, counting from 1 at that line.
   */
  rowNumber: number | null;
}

/** The length of a line of constant x that lies over `strips`. */
function measureTiledLength(strips: readonly Rectangle[], x: number): number {
  return strips
    .filter(strip => strip.minX <= x && x < strip.maxX)
    .reduce((sum, strip) => sum + strip.maxY - strip.minY, 0);
}

/**
 * The first tile edge that has a tile between it and the wall and is not mostly
 * inside a cutout. `strips` must be oriented so that `axis` is their x.
 */
function findLinePosition(
  axis: Axis,
  origin: number,
  strips: readonly Rectangle[],
): number | undefined {
  const firstStart =
    findFirstTileStart(axis, origin, axis.extent.start) + axis.pitch;
  const positions = axis.edges
    .map(edge =>
      Math.max(firstStart, edge + floorModulo(origin - edge, axis.pitch)),
    )
    .filter(position => position < axis.extent.end);
  const lengths = positions.map(position =>
    measureTiledLength(strips, position),
  );
  const longest = Math.max(...lengths);
  return positions.find(
    (_, index) => 2 * getElement(lengths, index) >= longest,
  );
}

/** One line for the rows and one for each row phase, x lines first. A line off the surface is omitted. */
export function listChalkLines(input: LayoutInput): ChalkLine[] {
  const grid = createGrid(input);
  const origin = toGridOrigin(grid, input);
  const phaseCount = grid.rowOffsets.length;
  const rowY = findLinePosition(
    grid.y,
    origin.y,
    grid.xStrips.map(transposeRectangle),
  );
  const rowLines: ChalkLine[] = [];
  const jointLines: ChalkLine[] = [];
  if (rowY !== undefined) {
    rowLines.push({
      axis: grid.isTransposed ? 'x' : 'y',
      distanceMm: toMillimetres(rowY),
      rowNumber: null,
    });
  }
  const firstRowY =
    rowY ?? findFirstTileStart(grid.y, origin.y, grid.y.extent.start);
  for (let index = 0; index < phaseCount; index += 1) {
    const y = firstRowY + index * grid.y.pitch;
    const offset = getElement(grid.rowOffsets, getRowPhase(grid, origin.y, y));
    const x = findLinePosition(grid.x, origin.x + offset, grid.xStrips);
    if (x !== undefined && y < grid.y.extent.end) {
      jointLines.push({
        axis: grid.isTransposed ? 'y' : 'x',
        distanceMm: toMillimetres(x),
        rowNumber: phaseCount > 1 ? index + 1 : null,
      });
    }
  }
  return grid.isTransposed
    ? [...rowLines, ...jointLines]
    : [...jointLines, ...rowLines];
}
