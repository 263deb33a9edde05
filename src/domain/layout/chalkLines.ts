import { floorModulo, getElement, toMillimetres } from './geometry';
import { createGrid, getRowPhase, toGridOrigin, type Axis } from './grid';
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

/** The first tile edge that is clear of the wall, where there is room to snap a line. */
function findFirstInnerStart(axis: Axis, origin: number): number {
  const earliestStart = axis.extent.start + 1;
  return earliestStart + floorModulo(origin - earliestStart, axis.pitch);
}

/** One line for the rows and one for each row phase, x lines first. A line off the surface is omitted. */
export function listChalkLines(input: LayoutInput): ChalkLine[] {
  const grid = createGrid(input);
  const origin = toGridOrigin(grid, input);
  const phaseCount = grid.rowOffsets.length;
  const rowY = findFirstInnerStart(grid.y, origin.y);
  const rowLines: ChalkLine[] = [];
  const jointLines: ChalkLine[] = [];
  if (rowY < grid.y.extent.end) {
    rowLines.push({
      axis: grid.isTransposed ? 'x' : 'y',
      distanceMm: toMillimetres(rowY),
      rowNumber: null,
    });
  }
  const firstRowY = rowLines.length > 0 ? rowY : rowY - grid.y.pitch;
  for (let index = 0; index < phaseCount; index += 1) {
    const y = firstRowY + index * grid.y.pitch;
    const offset = getElement(grid.rowOffsets, getRowPhase(grid, origin.y, y));
    const x = findFirstInnerStart(grid.x, origin.x + offset);
    if (x < grid.x.extent.end && y < grid.y.extent.end) {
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
