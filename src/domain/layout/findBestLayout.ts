import type { LayoutObjective } from '../types';
import { listXCandidates, listYCandidates } from './candidates';
import { getElement } from './geometry';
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

interface Balance {
  cutScore: number;
  asymmetry: number;
}

interface TileEstimate {
  candidate: Candidate;
  positionCount: number;
  lowerBound: number;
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

/** The smallest cut as a fraction of its tile side, times the tile's area to stay an integer. */
function scoreSmallestCut(grid: Grid, { rows, x }: Candidate): number {
  const { length, width } = findSmallestCuts(grid, rows, x);
  return Math.min(length * grid.y.tileSize, width * grid.x.tileSize);
}

function measureBalance(grid: Grid, candidate: Candidate): Balance {
  return {
    cutScore: scoreSmallestCut(grid, candidate),
    asymmetry: candidate.asymmetry,
  };
}

/** Negative when `first` is the better balanced. */
function compareBalance(first: Balance, second: Balance): number {
  return second.cutScore - first.cutScore || first.asymmetry - second.asymmetry;
}

function keepBestBalanced(
  grid: Grid,
  candidates: readonly Candidate[],
): Candidate[] {
  const balances = candidates.map(candidate => measureBalance(grid, candidate));
  const best = balances.reduce((first, second) =>
    compareBalance(first, second) <= 0 ? first : second,
  );
  return candidates.filter(
    (_, index) => compareBalance(getElement(balances, index), best) === 0,
  );
}

function estimateTileCount(grid: Grid, candidate: Candidate): TileEstimate {
  const { fullCount, irregularCount, rectangleCount, largeRectangleCount } =
    countPositions(grid, candidate.rows, candidate.x);
  const unsharedCount = fullCount + irregularCount;
  return {
    candidate,
    positionCount: unsharedCount + rectangleCount,
    lowerBound:
      unsharedCount +
      Math.max(largeRectangleCount, Math.ceil(rectangleCount / 2)),
  };
}

/** Exact up to `maxTileCount`. Otherwise it returns some larger count. */
function countRequiredTiles(
  grid: Grid,
  { candidate, positionCount, lowerBound }: TileEstimate,
  maxTileCount: number,
): number {
  if (lowerBound > maxTileCount) {
    return lowerBound;
  }
  const groups = listRectangleGroups(grid, candidate.rows, candidate.x);
  const minimumPairCount = Math.max(1, positionCount - maxTileCount);
  return positionCount - countPairs(pairPieces(grid, groups, minimumPairCount));
}

/** Balance breaks ties. Pairing is the costly step, so it runs only where a lower bound leaves a chance. */
function findFewestTiles(
  grid: Grid,
  candidates: readonly Candidate[],
): Candidate {
  const estimates = candidates
    .map(candidate => estimateTileCount(grid, candidate))
    .sort((first, second) => first.lowerBound - second.lowerBound);
  let best = getElement(estimates, 0).candidate;
  let bestBalance = measureBalance(grid, best);
  let bestTileCount = Infinity;
  for (const estimate of estimates) {
    if (estimate.lowerBound > bestTileCount) {
      break;
    }
    const balance = measureBalance(grid, estimate.candidate);
    const winsTie = compareBalance(balance, bestBalance) < 0;
    const maxTileCount = winsTie ? bestTileCount : bestTileCount - 1;
    const tileCount = countRequiredTiles(grid, estimate, maxTileCount);
    if (tileCount <= maxTileCount) {
      best = estimate.candidate;
      bestBalance = balance;
      bestTileCount = tileCount;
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
  const best = findFewestTiles(
    grid,
    objective === 'balanced_cuts'
      ? keepBestBalanced(grid, candidates)
      : candidates,
  );
  return planLayout({ ...input, ...toSurfaceOrigin(grid, best) });
}
