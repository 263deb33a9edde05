import { createCutList } from './cutList';
import {
  calculateArea,
  listIndexes,
  clipRectangles,
  toRectangleMm,
  translateRectangle,
  transposeRectangle,
  type Rectangle,
} from './geometry';
import { createGrid, toGridOrigin, type Grid } from './grid';
import { listCutBlocks, type CutBlock } from './pieces';
import { createRowScanner, getTileRectangle } from './rowScanner';
import type { LayoutInput, RectangleMm } from './types';

/** With more rows than this, the stagger of an offset pattern is about a pixel on a phone. */
const MAX_STAGGERED_ROW_COUNT = 300;
const MAX_LABEL_COUNT = 160;

interface CutLabel {
  letter: string;
  /** The largest strip of the piece. The letter belongs at its centre. */
  box: RectangleMm;
}

/** Everything is in surface coordinates. No array grows with the number of tiles beyond a fixed limit. */
interface LayoutDrawing {
  /** The surface without its cutouts and gaps. */
  tiledRegions: RectangleMm[];
  /** The parts of `tiledRegions` that hold cut tiles, with the joints between them. */
  cutRegions: RectangleMm[];
  /** Empty when the pieces are too many to read. */
  labels: CutLabel[];
}

function getPeriodY(grid: Grid): number {
  return grid.y.pitch * grid.rowOffsets.length;
}

function listBlockRectangles(
  grid: Grid,
  { row, cutRun }: CutBlock,
): Rectangle[] {
  const tile = getTileRectangle(grid, cutRun.run.start, row.start);
  const firstRow = {
    ...tile,
    maxX: tile.maxX + (cutRun.run.count - 1) * grid.x.pitch,
  };
  const periodY = getPeriodY(grid);
  const rowCount = (grid.y.extent.end - grid.y.extent.start) / grid.y.pitch;
  if (grid.rowOffsets.length === 1 || rowCount > MAX_STAGGERED_ROW_COUNT) {
    return [{ ...firstRow, maxY: firstRow.maxY + (row.count - 1) * periodY }];
  }
  return listIndexes(row.count).map(index =>
    translateRectangle(firstRow, 0, index * periodY),
  );
}

function listCutRegions(grid: Grid, block: CutBlock): Rectangle[] {
  const { kind, box, xStrips } = block.cutRun.footprint;
  return listBlockRectangles(grid, block).flatMap(rectangle =>
    clipRectangles(kind === 'rectangle' ? [box] : xStrips, rectangle),
  );
}

function listLabels(
  grid: Grid,
  blocks: readonly CutBlock[],
): { letter: string; box: Rectangle }[] {
  const pieceCount = blocks
    .flatMap(block => block.pieces)
    .reduce((sum, piece) => sum + piece.count, 0);
  if (pieceCount > MAX_LABEL_COUNT) {
    return [];
  }
  const { getLetter } = createCutList(grid, blocks);
  return blocks.flatMap(({ cutRun: { run }, pieces }) =>
    pieces.flatMap(piece => {
      const largestPart = piece.parts.reduce((largest, part) =>
        calculateArea(part) > calculateArea(largest) ? part : largest,
      );
      return listIndexes(piece.count).map(index => ({
        letter: getLetter(piece),
        box: translateRectangle(
          largestPart,
          (index % run.count) * grid.x.pitch,
          Math.floor(index / run.count) * getPeriodY(grid),
        ),
      }));
    }),
  );
}

export function createLayoutDrawing(input: LayoutInput): LayoutDrawing {
  const grid = createGrid(input);
  const origin = toGridOrigin(grid, input);
  const blocks = listCutBlocks(
    grid,
    createRowScanner(grid)(origin.y),
    origin.x,
  );
  const toSurface = (rectangle: Rectangle): RectangleMm =>
    toRectangleMm(
      grid.isTransposed ? transposeRectangle(rectangle) : rectangle,
    );
  return {
    tiledRegions: grid.xStrips.map(toSurface),
    cutRegions: blocks
      .flatMap(block => listCutRegions(grid, block))
      .map(toSurface),
    labels: listLabels(grid, blocks).map(({ letter, box }) => ({
      letter,
      box: toSurface(box),
    })),
  };
}
