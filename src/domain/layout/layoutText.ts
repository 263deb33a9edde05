import { SURFACE_LABELS } from '../areaText';
import { formatCount, formatDimensions, formatNumber } from '../numberFormat';
import type { LayoutPattern, Surface } from '../types';
import type { AreaLayout } from './areaLayout';
import { listChalkLines, type ChalkLine } from './chalkLines';
import {
  toMillimetres,
  toRectangle,
  transposeRectangle,
  type Rectangle,
} from './geometry';
import type {
  CutListEntry,
  LayoutInput,
  LayoutPlan,
  RectangleMm,
  SharedTile,
} from './types';

const PATTERN_NAMES: Record<LayoutPattern, string> = {
  straight: 'Straight',
  half_offset: 'Half offset',
  third_offset: 'Third offset',
};

const SHARED_TILE_METHODS: Record<SharedTile['kind'], string> = {
  length: 'one from each end',
  width: 'one from each side',
  split: 'split around a cutout',
};

/** Rounds down, so that the piece fits. A cut under 1 mm keeps its decimal and never reads 0. */
export function formatCutMm(sizeMm: number): string {
  return formatNumber(sizeMm < 1 ? sizeMm : Math.floor(sizeMm));
}

/** "491 × 300 mm". An uncut side keeps the tile's exact size. */
export function formatCutSize(entry: CutListEntry, input: LayoutInput): string {
  const formatSide = (sizeMm: number, tileSideMm: number): string =>
    sizeMm === tileSideMm ? formatNumber(sizeMm) : formatCutMm(sizeMm);
  return `${formatSide(entry.lengthMm, input.tileLengthMm)} × ${formatSide(entry.widthMm, input.tileWidthMm)} mm`;
}

/** Rounds both sides of an opening outwards, so that it clears the obstacle. */
function formatOpening(
  start: number,
  end: number,
  isMeasuredFromEnd: boolean,
): string {
  return formatNumber(
    isMeasuredFromEnd
      ? Math.ceil(toMillimetres(end - start))
      : Math.ceil(toMillimetres(end)) - Math.floor(toMillimetres(start)),
  );
}

function describeNotch(
  notch: Rectangle,
  piece: Rectangle,
  surface: Surface,
): string {
  // A floor is drawn with y = 0 at the top, and a wall with y = 0 at the bottom.
  const [lowSide, highSide] =
    surface === 'wall' ? ['bottom', 'top'] : ['top', 'bottom'];
  const atLeft = notch.minX === 0;
  const atRight = notch.maxX === piece.maxX;
  const atLow = notch.minY === 0;
  const atHigh = notch.maxY === piece.maxY;
  const sides = [
    atLow && lowSide,
    atHigh && highSide,
    atLeft && 'left',
    atRight && 'right',
  ].filter(Boolean);
  const formatOffset = (units: number, side: string): string =>
    `${formatCutMm(toMillimetres(units))} mm from the ${side}`;
  const size = `${formatOpening(notch.minX, notch.maxX, atRight)} wide × ${formatOpening(notch.minY, notch.maxY, atHigh)} mm high`;
  const location = `${sides.join(' ')} ${sides.length > 1 ? 'corner' : 'edge'}`;
  return [
    sides.length === 0 ? `Hole ${size}` : `Notch ${size} at the ${location}`,
    !atLeft && !atRight && formatOffset(notch.minX, 'left'),
    !atLow && !atHigh && formatOffset(notch.minY, lowSide),
  ]
    .filter(Boolean)
    .join(', ');
}

/** One sentence for each notch or hole, with the piece turned as in the drawing. */
export function describeNotches(
  entry: CutListEntry,
  input: LayoutInput,
  surface: Surface,
): string[] {
  const toDrawn = (rectangle: RectangleMm): Rectangle =>
    input.rowDirection === 'along_width'
      ? transposeRectangle(toRectangle(rectangle))
      : toRectangle(rectangle);
  const piece = toDrawn({ ...entry, xMm: 0, yMm: 0 });
  return entry.notches.map(notch =>
    describeNotch(toDrawn(notch), piece, surface),
  );
}

/** "A + C from one tile, one from each end (5 tiles)". */
export function describeSharedTile({
  letters,
  kind,
  tileCount,
}: SharedTile): string {
  return `${letters.join(' + ')} from one tile, ${SHARED_TILE_METHODS[kind]} (${formatCount(tileCount, 'tile')})`;
}

/** The distance to the nearest millimetre, without a unit. */
export function formatChalkDistance(line: ChalkLine): string {
  return formatNumber(Math.round(line.distanceMm));
}

/** "494 mm from the left wall". */
export function describeChalkLine(line: ChalkLine, surface: Surface): string {
  const references =
    surface === 'wall'
      ? { x: 'from the left corner', y: 'up from the floor' }
      : { x: 'from the left wall', y: 'from the top wall' };
  const row = line.rowNumber === null ? '' : `, for row ${line.rowNumber}`;
  return `${formatChalkDistance(line)} mm ${references[line.axis]}${row}`;
}

function describeSetup(input: LayoutInput, surface: Surface): string[] {
  const crossDirection = surface === 'wall' ? 'up the wall' : 'along the width';
  const direction =
    input.rowDirection === 'along_width' ? crossDirection : 'along the length';
  return [
    `${SURFACE_LABELS[surface]} ${formatDimensions(input.surfaceLengthMm, input.surfaceWidthMm)}`,
    `Tile ${formatNumber(input.tileLengthMm)} × ${formatNumber(input.tileWidthMm)} mm, ${formatNumber(input.jointWidthMm)} mm joint`,
    `${PATTERN_NAMES[input.pattern]}, rows ${direction}`,
    `${formatNumber(input.perimeterGapMm)} mm perimeter gap, ${formatNumber(input.kerfMm)} mm saw kerf`,
  ];
}

function describeSmallestCut({ smallestCutMm }: LayoutPlan): string {
  return smallestCutMm === null
    ? 'No cuts'
    : `Smallest cut ${formatCutMm(smallestCutMm)} mm`;
}

export function describeCounts(plan: LayoutPlan): string {
  return `${formatCount(plan.fullTileCount, 'whole tile')} and ${formatCount(plan.cutTileCount, 'cut tile')}. ${describeSmallestCut(plan)}`;
}

/** What the drawing shows, for a screen reader. */
export function describeDrawing(
  { input, plan }: AreaLayout,
  surface: Surface,
): string {
  return [
    'Layout drawing',
    ...describeSetup(input, surface),
    ...(input.cutouts.length > 0
      ? [formatCount(input.cutouts.length, 'cutout')]
      : []),
    describeCounts(plan),
    ...listChalkLines(input).map(
      line => `Chalk line ${describeChalkLine(line, surface)}`,
    ),
  ].join('. ');
}

function formatSection(heading: string, lines: readonly string[]): string[] {
  return lines.length === 0 ? [] : [[heading, ...lines].join('\n')];
}

/** The setting-out and the cut list as plain text for sharing. */
export function formatLayoutText(
  title: string,
  { input, plan }: AreaLayout,
  surface: Surface,
): string {
  const totals = [
    `${formatNumber(plan.fullTileCount)} whole, ${formatNumber(plan.cutTileCount)} cut`,
    `${formatCount(plan.requiredTileCount, 'tile')} used, with no allowance for breakage`,
    describeSmallestCut(plan),
  ];
  const cuts = plan.cutList.flatMap(entry => [
    `${entry.letter}: ${formatCutSize(entry, input)}, ${formatCount(entry.pieceCount, 'piece')}`,
    ...describeNotches(entry, input, surface).map(notch => `   ${notch}`),
  ]);
  const chalkLines = listChalkLines(input).map(line =>
    describeChalkLine(line, surface),
  );
  return [
    ...formatSection(title, describeSetup(input, surface)),
    ...formatSection('Tiles', totals),
    ...formatSection('Chalk lines', chalkLines),
    ...formatSection('Cut list', cuts),
    ...formatSection('Offcuts', plan.sharedTiles.map(describeSharedTile)),
  ].join('\n\n');
}
