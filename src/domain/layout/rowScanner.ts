import {
  calculateArea,
  clipRectangles,
  findBoundingBox,
  floorModulo,
  getElement,
  measureOverlap,
  type Rectangle,
} from './geometry';
import type { Grid } from './grid';
import { listRowGroups, listRuns, type RowGroup, type Run } from './runs';

/** The strips under a tile. Tiles that overlap the same bands have the same footprint. */
export interface Footprint {
  kind: 'full' | 'rectangle' | 'irregular';
  xStrips: Rectangle[];
  yStrips: Rectangle[];
  box: Rectangle;
}

export interface CutRun {
  run: Run;
  footprint: Footprint;
  /** The extent along x of what remains of each tile. */
  length: number;
}

/** The contents of one row. They hold for every row that overlaps the same bands. */
export interface RowProfile {
  fullCount: number;
  /** Notched, holed and split positions. */
  irregularCount: number;
  rectangleCount: number;
  /** Rectangular pieces over half the tile length. */
  longRectangleCount: number;
  /** The tile length when no piece is cut along x. */
  smallestLength: number;
  /** The strips that determine the widths of the row's pieces. */
  yStrips: Rectangle[];
  cutRuns: CutRun[];
  /** The elements of `cutRuns` that leave one rectangular piece. */
  rectangleRuns: CutRun[];
  /** The elements of `rectangleRuns` that are too long for two to fit in one tile. */
  longRectangleRuns: CutRun[];
}

export interface Row extends RowGroup {
  getProfile: (originX: number) => RowProfile;
}

/** Lists the rows for an origin's y. Calls share their caches. */
type RowScanner = (originY: number) => Row[];

export function getTileRectangle(grid: Grid, x: number, y: number): Rectangle {
  return {
    minX: x,
    minY: y,
    maxX: x + grid.x.tileSize,
    maxY: y + grid.y.tileSize,
  };
}

function findFootprint(grid: Grid, tile: Rectangle): Footprint | null {
  const overlapsTile = (strip: Rectangle): boolean =>
    strip.minX < tile.maxX &&
    strip.maxX > tile.minX &&
    strip.minY < tile.maxY &&
    strip.maxY > tile.minY;
  const xStrips = grid.xStrips.filter(overlapsTile);
  if (xStrips.length === 0) {
    return null;
  }
  const parts = clipRectangles(xStrips, tile);
  const area = parts.reduce((sum, part) => sum + calculateArea(part), 0);
  const isRectangle = area === calculateArea(findBoundingBox(parts));
  const cutKind = isRectangle ? 'rectangle' : 'irregular';
  return {
    kind: area === calculateArea(tile) ? 'full' : cutKind,
    xStrips,
    yStrips: grid.yStrips.filter(overlapsTile),
    box: findBoundingBox(xStrips),
  };
}

function addCutRun(
  profile: RowProfile,
  run: Run,
  footprint: Footprint,
  grid: Grid,
): void {
  const tileLength = grid.x.tileSize;
  for (const { minX, maxX } of footprint.xStrips) {
    const legLength = measureOverlap(minX, maxX, run.start, tileLength);
    profile.smallestLength = Math.min(profile.smallestLength, legLength);
  }
  for (const strip of footprint.yStrips) {
    if (!profile.yStrips.includes(strip)) {
      profile.yStrips.push(strip);
    }
  }
  const { minX, maxX } = footprint.box;
  const length = measureOverlap(minX, maxX, run.start, tileLength);
  const cutRun = { run, footprint, length };
  profile.cutRuns.push(cutRun);
  if (footprint.kind === 'rectangle') {
    profile.rectangleRuns.push(cutRun);
    profile.rectangleCount += run.count;
    if (2 * length + grid.kerf > tileLength) {
      profile.longRectangleRuns.push(cutRun);
      profile.longRectangleCount += run.count;
    }
  } else {
    profile.irregularCount += run.count;
  }
}

function createProfile(
  grid: Grid,
  runs: readonly Run[],
  getFootprint: (run: Run) => Footprint | null,
): RowProfile {
  const profile: RowProfile = {
    fullCount: 0,
    irregularCount: 0,
    rectangleCount: 0,
    longRectangleCount: 0,
    smallestLength: grid.x.tileSize,
    yStrips: [],
    cutRuns: [],
    rectangleRuns: [],
    longRectangleRuns: [],
  };
  for (const run of runs) {
    const footprint = getFootprint(run);
    if (footprint?.kind === 'full') {
      profile.fullCount += run.count;
    } else if (footprint) {
      addCutRun(profile, run, footprint, grid);
    }
  }
  return profile;
}

function memoize<Argument, Value>(
  compute: (argument: Argument) => Value,
  getKey: (argument: Argument) => number,
): (argument: Argument) => Value {
  const cache = new Map<number, Value>();
  return argument => {
    const key = getKey(argument);
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(argument);
      cache.set(key, value);
    }
    return value;
  };
}

/**
 * A search asks for the same rows many times, so there are three caches: the
 * runs for each x, and for each kind of row its footprints and its profile for each x.
 */
export function createRowScanner(grid: Grid): RowScanner {
  const getBandKey = (run: Run): number => run.bandKey;
  const wrapX = (x: number): number => floorModulo(x, grid.x.pitch);
  const getRuns = memoize((x: number) => listRuns(grid.x, x), wrapX);

  const getProfileLookups = memoize((row: RowGroup) => {
    const getFootprint = memoize(
      (run: Run) =>
        findFootprint(grid, getTileRectangle(grid, run.start, row.start)),
      getBandKey,
    );
    const getProfile = memoize(
      (x: number) => createProfile(grid, getRuns(x), getFootprint),
      wrapX,
    );
    return grid.rowOffsets.map(
      offset => (originX: number) => getProfile(originX + offset),
    );
  }, getBandKey);

  return originY =>
    listRowGroups(grid, originY).map(row => ({
      ...row,
      getProfile: getElement(getProfileLookups(row), row.phase),
    }));
}
