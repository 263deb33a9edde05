import { formatCount, formatNumber } from '../numberFormat';
import type { Surface } from '../types';
import {
  toMillimetres,
  toRectangle,
  transposeRectangle,
  type Rectangle,
} from './geometry';
import type {
  CutListEntry,
  LayoutInput,
  RectangleMm,
  SharedTile,
} from './types';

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
  const size = `${formatOpening(notch.minX, notch.maxX, atRight)} mm wide × ${formatOpening(notch.minY, notch.maxY, atHigh)} mm high`;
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
