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

/** A piece group as one axis sees it. */
interface Offer<Group> {
  group: Group;
  size: number;
}

interface AxisPairing<Group> {
  axis: TileAxis;
  /** The tile side less one kerf. */
  usableSize: number;
  /** In ascending order of size. */
  offers: Offer<Group>[];
  pairs: Pair<Group>[];
  pairCount: number;
}

/** Enough to try both axes for each of ten corner pieces. */
const MAX_SEARCH_STEPS = 2048;

export function countPairs(pairs: readonly Pair<PieceGroup>[]): number {
  return pairs.reduce((sum, pair) => sum + pair.count, 0);
}

/** Pairs the largest piece with the smallest where they fit, which gives the most pairs on one axis. */
function pairAlongAxis<Group extends PieceGroup>(
  axis: TileAxis,
  usableSize: number,
  offers: Offer<Group>[],
): AxisPairing<Group> {
  const pairs: Pair<Group>[] = [];
  let pairCount = 0;
  let smallerIndex = 0;
  let smallerUsedCount = 0;
  for (let index = offers.length - 1; index >= smallerIndex; index -= 1) {
    const larger = getElement(offers, index);
    let remainingCount = larger.group.count;
    while (remainingCount > 0 && smallerIndex <= index) {
      const smaller = getElement(offers, smallerIndex);
      if (smaller.size + larger.size > usableSize) {
        break;
      }
      const count =
        smaller === larger
          ? Math.floor((remainingCount - smallerUsedCount) / 2)
          : Math.min(remainingCount, smaller.group.count - smallerUsedCount);
      if (count > 0) {
        pairs.push({
          larger: larger.group,
          smaller: smaller.group,
          count,
          axis,
        });
      }
      pairCount += count;
      remainingCount -= count;
      smallerUsedCount += count;
      if (smaller === larger || smallerUsedCount === smaller.group.count) {
        smallerIndex += 1;
        smallerUsedCount = 0;
      }
    }
  }
  return { axis, usableSize, offers, pairs, pairCount };
}

function createAxisPairing<Group extends PieceGroup>(
  groups: readonly Group[],
  axis: TileAxis,
  usableSize: number,
): AxisPairing<Group> {
  const offers: Offer<Group>[] = [];
  for (const group of groups) {
    const size = axis === 'length' ? group.length : group.width;
    if (size < usableSize) {
      offers.push({ group, size });
    }
  }
  offers.sort((first, second) => first.size - second.size);
  return pairAlongAxis(axis, usableSize, offers);
}

function withdrawGroup<Group extends PieceGroup>(
  { axis, usableSize, offers }: AxisPairing<Group>,
  group: Group,
): AxisPairing<Group> {
  return pairAlongAxis(
    axis,
    usableSize,
    offers.filter(offer => offer.group !== group),
  );
}

/** Prefers the smaller piece of a pair, whose withdrawal is more likely to lower the bound. */
function findGroupInBoth<Group>(
  lengthPairs: readonly Pair<Group>[],
  widthPairs: readonly Pair<Group>[],
): Group | undefined {
  const usedGroups = new Set<Group>();
  for (const pair of lengthPairs) {
    usedGroups.add(pair.larger).add(pair.smaller);
  }
  return (
    widthPairs.find(pair => usedGroups.has(pair.smaller))?.smaller ??
    widthPairs.find(pair => usedGroups.has(pair.larger))?.larger
  );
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
  let bestPairs: Pair<Group>[] = [];
  let targetCount = minimumPairCount;
  let stepCount = 0;

  function searchPairs(
    byLength: AxisPairing<Group>,
    byWidth: AxisPairing<Group>,
  ): void {
    stepCount += 1;
    const upperBound = byLength.pairCount + byWidth.pairCount;
    if (upperBound < targetCount || stepCount > MAX_SEARCH_STEPS) {
      return;
    }
    const corner = findGroupInBoth(byLength.pairs, byWidth.pairs);
    if (!corner) {
      bestPairs = [...byLength.pairs, ...byWidth.pairs];
      targetCount = upperBound + 1;
      return;
    }
    searchPairs(byLength, withdrawGroup(byWidth, corner));
    if (upperBound >= targetCount) {
      searchPairs(withdrawGroup(byLength, corner), byWidth);
    }
  }

  searchPairs(
    createAxisPairing(groups, 'length', grid.x.tileSize - grid.kerf),
    createAxisPairing(groups, 'width', grid.y.tileSize - grid.kerf),
  );
  return bestPairs;
}
