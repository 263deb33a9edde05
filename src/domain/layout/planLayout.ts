import { createCutList, listSharedTiles } from './cutList';
import { toMillimetres } from './geometry';
import { createGrid, toGridOrigin, type Grid } from './grid';
import { countPairs, pairPieces } from './pairing';
import { listCutBlocks } from './pieces';
import { createRowScanner } from './rowScanner';
import { countPositions, findSmallestCuts, type SmallestCuts } from './tally';
import type { LayoutInput, LayoutPlan } from './types';

function summarizeCuts(
  grid: Grid,
  smallest: SmallestCuts,
): Pick<LayoutPlan, 'smallestCutMm' | 'worstCut'> {
  const cuts = [
    { size: smallest.length, side: grid.x.tileSize },
    { size: smallest.width, side: grid.y.tileSize },
  ].filter(cut => cut.size < cut.side);
  const [worst] = cuts.sort(
    (first, second) => first.size * second.side - second.size * first.side,
  );
  if (!worst) {
    return { smallestCutMm: null, worstCut: null };
  }
  return {
    smallestCutMm: toMillimetres(Math.min(...cuts.map(cut => cut.size))),
    worstCut: {
      sizeMm: toMillimetres(worst.size),
      tileSideMm: toMillimetres(worst.side),
    },
  };
}

/** Throws a RangeError for input that `validateLayoutInput` rejects. */
export function planLayout(input: LayoutInput): LayoutPlan {
  const grid = createGrid(input);
  const origin = toGridOrigin(grid, input);
  const rows = createRowScanner(grid)(origin.y);
  const counts = countPositions(grid, rows, origin.x);
  const cutTileCount = counts.rectangleCount + counts.irregularCount;
  const blocks = listCutBlocks(grid, rows, origin.x);
  const rectangles = blocks
    .filter(block => block.cutRun.footprint.kind === 'rectangle')
    .flatMap(block => block.pieces);
  const pairs = pairPieces(grid, rectangles);
  const cutList = createCutList(grid, blocks);
  return {
    originXMm: input.originXMm,
    originYMm: input.originYMm,
    fullTileCount: counts.fullCount,
    cutTileCount,
    requiredTileCount: counts.fullCount + cutTileCount - countPairs(pairs),
    ...summarizeCuts(grid, findSmallestCuts(grid, rows, origin.x)),
    cutList: cutList.entries,
    sharedTiles: listSharedTiles(cutList, blocks, pairs),
  };
}
