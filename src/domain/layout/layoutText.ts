import { SURFACE_LABELS } from '../areaText';
import { CUTOUT_KIND_LABELS } from '../cutout';
import {
  formatCount,
  formatDimensions,
  formatMetres,
  formatNumber,
} from '../numberFormat';
import type { Area, Cutout, LayoutPattern, Surface } from '../types';
import type { AreaLayout } from './areaLayout';
import { listChalkLines, type ChalkLine } from './chalkLines';
import {
  describeNotches,
  describeSharedTile,
  formatCutMm,
  formatCutSize,
} from './cutText';
import type { LayoutInput, LayoutPlan } from './types';

const PATTERN_NAMES: Record<LayoutPattern, string> = {
  straight: 'Straight',
  half_offset: 'Half offset',
  third_offset: 'Third offset',
};

/** Where each axis is measured from, and which way it runs. */
const AXIS_WORDS = {
  floor: {
    x: { reference: 'from the left wall', edge: 'left', side: 'right of' },
    y: { reference: 'from the top wall', edge: 'top', side: 'below' },
  },
  wall: {
    x: { reference: 'from the left corner', edge: 'left', side: 'right of' },
    y: { reference: 'up from the floor', edge: 'bottom', side: 'above' },
  },
} as const;

/** The distance to the nearest millimetre, without a unit. */
export function formatChalkDistance(line: ChalkLine): string {
  return formatNumber(Math.round(line.distanceMm));
}

/** "494 mm from the left wall". */
export function describeChalkLine(line: ChalkLine, surface: Surface): string {
  const row = line.rowNumber === null ? '' : `, for row ${line.rowNumber}`;
  return `${formatChalkDistance(line)} mm ${AXIS_WORDS[surface][line.axis].reference}${row}`;
}

/** Which side of a line its tile goes, and where an offset pattern's rows are counted from. */
export function describeChalkUse(
  lines: readonly ChalkLine[],
  surface: Surface,
): string {
  const words = AXIS_WORDS[surface];
  const edges = `Each line marks the ${words.x.edge} or ${words.y.edge} edge of a tile.`;
  const rowLine = lines.find(line => line.rowNumber === null);
  const hasRowNumbers = lines.some(line => line.rowNumber !== null);
  return rowLine && hasRowNumbers
    ? `${edges} Row 1 is just ${words[rowLine.axis].side} the ${formatChalkDistance(rowLine)} mm line.`
    : edges;
}

function describeCutout(cutout: Cutout, surface: Surface): string {
  const { x, y } = AXIS_WORDS[surface];
  return [
    `${CUTOUT_KIND_LABELS[cutout.kind]} ${formatDimensions(cutout.lengthMm, cutout.widthMm)}`,
    `${formatNumber(cutout.xMm)} mm ${x.reference}`,
    `${formatNumber(cutout.yMm)} mm ${y.reference}`,
  ].join(', ');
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

/** The text travels without the drawing, so it has to say which wall of a floor is the top one. */
function listChalkInstructions(input: LayoutInput, surface: Surface): string[] {
  const lines = listChalkLines(input);
  if (lines.length === 0) {
    return [];
  }
  const orientation = `Face a ${formatMetres(input.surfaceLengthMm)} m side of the room. That is the top wall.`;
  return [
    ...(surface === 'floor' ? [orientation] : []),
    ...lines.map(line => describeChalkLine(line, surface)),
    describeChalkUse(lines, surface),
  ];
}

/** The setting-out and the cut list as plain text for sharing. */
export function formatLayoutText(
  title: string,
  { input, plan }: AreaLayout,
  { surface, cutouts }: Pick<Area, 'surface' | 'cutouts'>,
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
  return [
    ...formatSection(title, describeSetup(input, surface)),
    ...formatSection(
      'Cutouts',
      cutouts.map(cutout => describeCutout(cutout, surface)),
    ),
    ...formatSection('Tiles', totals),
    ...formatSection('Chalk lines', listChalkInstructions(input, surface)),
    ...formatSection('Cut list', cuts),
    ...formatSection('Offcuts', plan.sharedTiles.map(describeSharedTile)),
  ].join('\n\n');
}
