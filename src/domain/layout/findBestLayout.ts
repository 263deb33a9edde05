import type { LayoutObjective } from '../types';
import { listXCandidates, listYCandidates } from './candidates';
import { createGrid, toSurfaceOrigin, type Grid, type Point } from './grid';
import { countPairs, pairPieces } from './pairing';
import { planLayout } from './planLayout';
import { createRowScanner, type Row } from './rowScanner';
import { countPositions, findSmallestCuts, listRectangleGroups } from './tally';
import type { LayoutInputWithoutOrigin, LayoutPlan } from './types';

interface Candidate extends Point {
  rows: Row[];
  asymmetry: number;
}

function listCandidates(grid: Grid): Candidate[] {
  const scanRows = createRowScanner(grid);
  const xCandidates = listXCandidates(grid);
  return listYCandidates(grid).flatMap(y => {
    const rows = scanRows(y.origin);
    return xCandidates.map(x => ({
      x: x.origin,
      y: y.origin,
      rows,
      asymmetry: x.asymmetry + y.asymmetry,
    }));
  });
}

function keepLowest(
  candidates: readonly Candidate[],
  getCost: (candidate: Candidate) => number,
): Candidate[] {
  const costs = candidates.map(getCost);
  const lowestCost = costs.reduce((lowest, cost) => Math.min(lowest, cost));
  return candidates.filter((_, index) => costs[index] === lowestCost);
}

/** The smallest cut as a fraction of its tile side, times the tile's area to stay an integer. */
function scoreSmallestCut(grid: Grid, { rows, x }: Candidate): number {
  const { length, width } = findSmallestCuts(grid, rows, x);
  return Math.min(length * grid.y.tileSize, width * grid.x.tileSize);
}

function keepBestBalanced(
  grid: Grid,
  candidates: readonly Candidate[],
): Candidate[] {
  return keepLowest(
    keepLowest(candidates, candidate => -scoreSmallestCut(grid, candidate)),
    candidate => candidate.asymmetry,
  );
}

/** Pairing is the costly step, so it runs only where a lower bound leaves a chance. */
function keepFewestTiles(
  grid: Grid,
  candidates: readonly Candidate[],
): Candidate[] {
  const estimates = candidates.map(candidate => {
    const counts = countPositions(grid, candidate.rows, candidate.x);
    const unsharedCount = counts.fullCount + counts.irregularCount;
    return {
      candidate,
      positionCount: unsharedCount + counts.rectangleCount,
      lowerBound:
        unsharedCount +
        Math.max(
          counts.largeRectangleCount,
          Math.ceil(counts.rectangleCount / 2),
        ),
    };
  });
  estimates.sort((first, second) => first.lowerBound - second.lowerBound);

  let fewestCount = Infinity;
  let best: Candidate[] = [];
  for (const { candidate, positionCount, lowerBound } of estimates) {
    if (lowerBound > fewestCount) {
      break;
    }
    const groups = listRectangleGroups(grid, candidate.rows, candidate.x);
    const minimumPairCount = Math.max(1, positionCount - fewestCount);
    const tileCount =
      positionCount - countPairs(pairPieces(grid, groups, minimumPairCount));
    if (tileCount < fewestCount) {
      fewestCount = tileCount;
      best = [candidate];
    } else if (tileCount === fewestCount) {
      best.push(candidate);
    }
  }
  return best;
}

/** Throws a RangeError for input that `validateLayoutInput` rejects. */
export function findBestLayout(
  input: LayoutInputWithoutOrigin,
  objective: LayoutObjective,
): LayoutPlan {
  const grid = createGrid(input);
  const candidates = listCandidates(grid);
  const finalists =
    objective === 'balanced_cuts'
      ? keepFewestTiles(grid, keepBestBalanced(grid, candidates))
      : keepBestBalanced(grid, keepFewestTiles(grid, candidates));
  const nearestToCorner = finalists.reduce((best, candidate) =>
    candidate.x + candidate.y < best.x + best.y ? candidate : best,
  );
  return planLayout({ ...input, ...toSurfaceOrigin(grid, nearestToCorner) });
}
