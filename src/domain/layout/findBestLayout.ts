import type { LayoutObjective } from '../types';
import { listXCandidates, listYCandidates } from './candidates';
import { floorModulo, getElement } from './geometry';
import { createGrid, toSurfaceOrigin, type Grid, type Point } from './grid';
import { countPairs, pairPieces } from './pairing';
import { planLayout } from './planLayout';
import { createRowScanner, type Row } from './rowScanner';
import { countPositions, findSmallestCuts, listRectangleGroups } from './tally';
import type { LayoutInputWithoutOrigin, LayoutPlan } from './types';

/** Four walls and four free-standing cutouts. */
const MAX_EDGE_COUNT_FOR_EXHAUSTIVE_SEARCH = 20;
const DESCENT_AXES = ['y', 'x', 'y'] as const;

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

/**
 * The smallest cut as a fraction of its tile side, times the tile's area to stay an integer.
 * Exact from `minScore` up. Otherwise it returns some score below `minScore`.
 */
function scoreSmallestCut(
  grid: Grid,
  { rows, x }: Candidate,
  minScore: number,
): number {
  const { length, width } = findSmallestCuts(grid, rows, x, {
    length: minScore / grid.y.tileSize,
    width: minScore / grid.x.tileSize,
  });
  return Math.min(length * grid.y.tileSize, width * grid.x.tileSize);
}

function measureBalance(
  grid: Grid,
  candidate: Candidate,
  minScore: number = 0,
): Balance {
  return {
    cutScore: scoreSmallestCut(grid, candidate, minScore),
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
  let best: Balance = { cutScore: 0, asymmetry: Infinity };
  let kept: Candidate[] = [];
  for (const candidate of candidates) {
    const balance = measureBalance(grid, candidate, best.cutScore);
    const order = compareBalance(balance, best);
    if (order < 0) {
      best = balance;
      kept = [candidate];
    } else if (order === 0) {
      kept.push(candidate);
    }
  }
  return kept;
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
    const balance = measureBalance(
      grid,
      estimate.candidate,
      bestBalance.cutScore,
    );
    const winsTie = compareBalance(balance, bestBalance) < 0;
    const maxTileCount = winsTie ? bestTileCount : bestTileCount - 1;
    const tileCount = countRequiredTiles(grid, estimate, maxTileCount);
    if (tileCount <= maxTileCount) {
      best = estimate.candidate;
      bestBalance = measureBalance(grid, best);
      bestTileCount = tileCount;
    }
  }
  return best;
}

/** Starts from `balanced` or the corner, and improves one axis at a time. It is never worse than either. */
function descendToFewestTiles(
  grid: Grid,
  candidates: readonly Candidate[],
  balanced: Candidate,
): Candidate {
  const cornerX = floorModulo(grid.x.extent.start, grid.x.pitch);
  const cornerY = floorModulo(grid.y.extent.start, grid.y.pitch);
  const corners = candidates.filter(
    ({ x, y }) => x === cornerX && y === cornerY,
  );
  let best = findFewestTiles(grid, [balanced, ...corners]);
  for (const axis of DESCENT_AXES) {
    const fixedAxis = axis === 'x' ? 'y' : 'x';
    const coordinate = best[fixedAxis];
    best = findFewestTiles(
      grid,
      candidates.filter(candidate => candidate[fixedAxis] === coordinate),
    );
  }
  return best;
}

function findBestCandidate(grid: Grid, objective: LayoutObjective): Candidate {
  const candidates = listCandidates(grid);
  const isExhaustive =
    grid.x.edges.length + grid.y.edges.length <=
    MAX_EDGE_COUNT_FOR_EXHAUSTIVE_SEARCH;
  if (objective === 'fewest_tiles' && isExhaustive) {
    return findFewestTiles(grid, candidates);
  }
  const balanced = findFewestTiles(grid, keepBestBalanced(grid, candidates));
  return objective === 'balanced_cuts'
    ? balanced
    : descendToFewestTiles(grid, candidates, balanced);
}

/** Throws a RangeError for input that `validateLayoutInput` rejects. */
export function findBestLayout(
  input: LayoutInputWithoutOrigin,
  objective: LayoutObjective,
): LayoutPlan {
  const grid = createGrid(input);
  const best = findBestCandidate(grid, objective);
  return planLayout({ ...input, ...toSurfaceOrigin(grid, best) });
}
