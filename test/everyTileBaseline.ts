// A slow, direct planner that visits every tile. It shares no code with the
// engine, so that tests and benchmarks can compare the two. Sizes are in 0.1 mm.
import type { LayoutInput } from '../src/domain/layout';

type Span = [start: number, end: number];
type Box = { x: Span; y: Span };

export interface BaselinePiece {
  length: number;
  width: number;
  area: number;
}

interface BaselinePlan {
  fullTileCount: number;
  /** The pieces of each position that needs a cut. */
  cutPositions: BaselinePiece[][];
  /** The shortest piece or leg along each tile axis, or the tile size. */
  smallestLength: number;
  smallestWidth: number;
}

const PHASE_COUNTS = { straight: 1, half_offset: 2, third_offset: 3 };

export const toTenths = (valueMm: number): number => Math.round(valueMm * 10);

const measureSpan = ([start, end]: Span): number => end - start;
const spansOverlap = (first: Span, second: Span): boolean =>
  first[0] < second[1] && second[0] < first[1];
const spanContains = (outer: Span, inner: Span): boolean =>
  outer[0] <= inner[0] && inner[1] <= outer[1];

/** Turns the surface so that rows run along x, and applies the gap. */
export function createBaselineSurface(input: LayoutInput): {
  bounds: Box;
  obstacles: Box[];
} {
  const gap = toTenths(input.perimeterGapMm);
  const createSpan = (
    startMm: number,
    sizeMm: number,
    margin: number,
  ): Span => [
    toTenths(startMm) - margin,
    toTenths(startMm) + toTenths(sizeMm) + margin,
  ];
  const createBox = (x: Span, y: Span): Box =>
    input.rowDirection === 'along_width' ? { x: y, y: x } : { x, y };
  return {
    bounds: createBox(
      createSpan(0, input.surfaceLengthMm, -gap),
      createSpan(0, input.surfaceWidthMm, -gap),
    ),
    obstacles: input.cutouts.map(cutout =>
      createBox(
        createSpan(cutout.xMm, cutout.lengthMm, gap),
        createSpan(cutout.yMm, cutout.widthMm, gap),
      ),
    ),
  };
}

function divideSpan(span: Span, dividers: Span[]): Span[] {
  const inner = dividers
    .flat()
    .filter(edge => edge > span[0] && edge < span[1]);
  const starts = [span[0], ...new Set(inner)].sort(
    (first, second) => first - second,
  );
  return starts.map((start, index) => [start, starts[index + 1] ?? span[1]]);
}

function coversBox(bounds: Box, obstacles: Box[], box: Box): boolean {
  return (
    spanContains(bounds.x, box.x) &&
    spanContains(bounds.y, box.y) &&
    !obstacles.some(
      ({ x, y }) => spansOverlap(x, box.x) && spansOverlap(y, box.y),
    )
  );
}

/** Divides `box` at every edge and keeps the cells that are tiled. */
export function listTiledCells(bounds: Box, obstacles: Box[], box: Box): Box[] {
  const boxes = [bounds, ...obstacles];
  const columns = divideSpan(
    box.x,
    boxes.map(({ x }) => x),
  );
  const rows = divideSpan(
    box.y,
    boxes.map(({ y }) => y),
  );
  return rows
    .flatMap(y => columns.map(x => ({ x, y })))
    .filter(cell => coversBox(bounds, obstacles, cell));
}

function touchAlong(axis: keyof Box, first: Box, second: Box): boolean {
  const otherAxis = axis === 'x' ? 'y' : 'x';
  return (
    first[otherAxis][0] === second[otherAxis][0] &&
    (first[axis][1] === second[axis][0] || second[axis][1] === first[axis][0])
  );
}

/** Flood fill that moves only along `axes`. */
function groupCells(cells: Box[], axes: (keyof Box)[]): Box[][] {
  const unvisited = new Set(cells);
  const groups: Box[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const group = [seed];
    for (const cell of group) {
      for (const other of unvisited) {
        if (axes.some(axis => touchAlong(axis, cell, other))) {
          unvisited.delete(other);
          group.push(other);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}

function measureExtent(cells: Box[], axis: keyof Box): number {
  const edges = cells.flatMap(cell => cell[axis]);
  return Math.max(...edges) - Math.min(...edges);
}

function findShortestLeg(cells: Box[], axis: keyof Box): number {
  return Math.min(
    ...groupCells(cells, [axis]).map(leg => measureExtent(leg, axis)),
  );
}

function addCutPosition(plan: BaselinePlan, cells: Box[]): void {
  plan.smallestLength = Math.min(
    plan.smallestLength,
    findShortestLeg(cells, 'x'),
  );
  plan.smallestWidth = Math.min(
    plan.smallestWidth,
    findShortestLeg(cells, 'y'),
  );
  plan.cutPositions.push(
    groupCells(cells, ['x', 'y']).map(piece => ({
      length: measureExtent(piece, 'x'),
      width: measureExtent(piece, 'y'),
      area: piece.reduce(
        (sum, { x, y }) => sum + measureSpan(x) * measureSpan(y),
        0,
      ),
    })),
  );
}

export function planEveryTile(input: LayoutInput): BaselinePlan {
  const { bounds, obstacles } = createBaselineSurface(input);
  const isTurned = input.rowDirection === 'along_width';
  const originX = toTenths(isTurned ? input.originYMm : input.originXMm);
  const originY = toTenths(isTurned ? input.originXMm : input.originYMm);
  const length = toTenths(input.tileLengthMm);
  const width = toTenths(input.tileWidthMm);
  const pitchX = length + toTenths(input.jointWidthMm);
  const pitchY = width + toTenths(input.jointWidthMm);
  const phaseCount = PHASE_COUNTS[input.pattern];
  const plan: BaselinePlan = {
    fullTileCount: 0,
    cutPositions: [],
    smallestLength: length,
    smallestWidth: width,
  };
  const firstRow = Math.floor(-originY / pitchY);
  for (let row = firstRow; originY + row * pitchY < bounds.y[1]; row += 1) {
    const y = originY + row * pitchY;
    const phase = ((row % phaseCount) + phaseCount) % phaseCount;
    const rowX = originX + Math.round((phase * pitchX) / phaseCount);
    const firstX = rowX + Math.floor(-rowX / pitchX) * pitchX;
    for (let x = firstX; x < bounds.x[1]; x += pitchX) {
      const tile: Box = { x: [x, x + length], y: [y, y + width] };
      if (coversBox(bounds, obstacles, tile)) {
        plan.fullTileCount += 1;
        continue;
      }
      const cells = listTiledCells(bounds, obstacles, tile);
      if (cells.length > 0) {
        addCutPosition(plan, cells);
      }
    }
  }
  return plan;
}
