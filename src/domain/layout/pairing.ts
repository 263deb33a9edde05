import { getElement } from './geometry';
import type { Grid } from './grid';
import type { TileAxis } from './types';

/** Identical rectangular pieces. A group that is cut along both axes has a `count` of 1. */
export interface PieceGroup {
  length: number;
  width: number;
  count: number;
}

/** `count` tiles that yield a piece from each end of `axis`. */
export interface Pair<Group> {
  larger: Group;
  smaller: Group;
  count: number;
  axis: TileAxis;
}

/** Enough to try both axes for each of ten corner pieces. */
const MAX_SEARCH_STEPS = 2048;

export function countPairs(pairs: readonly Pair<PieceGroup>[]): number {
  return pairs.reduce((sum, pair) => sum + pair.count, 0);
}

/** Pairs the largest piece with the smallest where they fit, which gives the most pairs on one axis. */
function pairAlongAxis<Group extends PieceGroup>(
  ascendingGroups: readonly Group[],
  axis: TileAxis,
  usableSize: number,
): Pair<Group>[] {
  const pairs: Pair<Group>[] = [];
  let smallerIndex = 0;
  let smallerUsedCount = 0;
  let largerIndex = ascendingGroups.length - 1;
  let largerUsedCount = 0;
  while (smallerIndex <= largerIndex) {
    const smaller = getElement(ascendingGroups, smallerIndex);
    const larger = getElement(ascendingGroups, largerIndex);
    const fits = smaller[axis] + larger[axis] <= usableSize;
    const isLastGroup = smallerIndex === largerIndex;
    const count = isLastGroup
      ? Math.floor((smaller.count - smallerUsedCount - largerUsedCount) / 2)
      : Math.min(
          smaller.count - smallerUsedCount,
          larger.count - largerUsedCount,
        );
    if (fits && count > 0) {
      pairs.push({ larger, smaller, count, axis });
      smallerUsedCount += count;
      largerUsedCount += count;
    }
    if (smallerUsedCount === smaller.count) {
      smallerIndex += 1;
      smallerUsedCount = 0;
    }
    if (!fits || isLastGroup || largerUsedCount === larger.count) {
      largerIndex -= 1;
      largerUsedCount = 0;
    }
  }
  return pairs;
}

function findGroupInBoth<Group>(
  lengthPairs: readonly Pair<Group>[],
  widthPairs: readonly Pair<Group>[],
): Group | undefined {
  const usedGroups = new Set<Group>();
  for (const pair of lengthPairs) {
    usedGroups.add(pair.larger).add(pair.smaller);
  }
  for (const { larger, smaller } of widthPairs) {
    if (usedGroups.has(smaller)) {
      return smaller;
    }
    if (usedGroups.has(larger)) {
      return larger;
    }
  }
  return undefined;
}

/**
 * Finds the most pairs of pieces that can share a tile, by branch and bound: a
 * corner piece is offered to both axes, and if both use it, each is tried alone.
 * Returns no pairs when fewer than `minimumPairCount` are possible.
 */
export function pairPieces<Group extends PieceGroup>(
  grid: Grid,
  groups: readonly Group[],
  minimumPairCount: number = 1,
): Pair<Group>[] {
  const usableLength = grid.x.tileSize - grid.kerf;
  const usableWidth = grid.y.tileSize - grid.kerf;
  const pieceCount = groups.reduce((sum, group) => sum + group.count, 0);
  let bestPairs: Pair<Group>[] = [];
  let targetCount = minimumPairCount;
  let stepCount = 0;

  function searchPairs(byLength: Group[], byWidth: Group[]): void {
    if (stepCount >= MAX_SEARCH_STEPS || 2 * targetCount > pieceCount) {
      return;
    }
    stepCount += 1;
    const lengthPairs = pairAlongAxis(byLength, 'length', usableLength);
    const widthPairs = pairAlongAxis(byWidth, 'width', usableWidth);
    const upperBound = countPairs(lengthPairs) + countPairs(widthPairs);
    if (upperBound < targetCount) {
      return;
    }
    const corner = findGroupInBoth(lengthPairs, widthPairs);
    if (corner) {
      const isOtherGroup = (group: Group): boolean => group !== corner;
      searchPairs(byLength, byWidth.filter(isOtherGroup));
      searchPairs(byLength.filter(isOtherGroup), byWidth);
    } else {
      bestPairs = [...lengthPairs, ...widthPairs];
      targetCount = upperBound + 1;
    }
  }

  searchPairs(
    groups
      .filter(group => group.length < usableLength)
      .sort((first, second) => first.length - second.length),
    groups
      .filter(group => group.width < usableWidth)
      .sort((first, second) => first.width - second.width),
  );
  return bestPairs;
}
