import { calculateNetAreaMm2 } from './area';
import { formatDimensions } from './numberFormat';
import type { Area, Cutout, CutoutKind, Surface } from './types';

/** An area as a form describes it, before it has an id or a project. */
export type AreaDraft = Pick<
  Area,
  'name' | 'surface' | 'lengthMm' | 'widthMm' | 'deductionMm2' | 'cutouts'
>;

export type Size = Pick<Cutout, 'lengthMm' | 'widthMm'>;
export type Position = Pick<Cutout, 'xMm' | 'yMm'>;
type Rectangle = Size & Position;

export const CUTOUT_KIND_LABELS: Record<CutoutKind, string> = {
  door: 'Door',
  window: 'Window',
  fixture: 'Fixture',
  corner: 'Corner',
};

export const CUTOUT_KINDS_BY_SURFACE: Record<Surface, readonly CutoutKind[]> = {
  floor: ['corner', 'fixture'],
  wall: ['door', 'window', 'fixture'],
};

/** In order of preference. The near edge is at y = 0. */
export const CORNERS = [
  'far_right',
  'far_left',
  'near_right',
  'near_left',
] as const;
export type Corner = (typeof CORNERS)[number];

/** A floor is drawn with y = 0 at the top, and a wall with y = 0 at the bottom. */
export function getCornerLabel(corner: Corner, surface: Surface): string {
  const isTop = corner.startsWith(surface === 'floor' ? 'near' : 'far');
  return `${isTop ? 'Top' : 'Bottom'} ${corner.endsWith('left') ? 'left' : 'right'}`;
}

export function getCorner({ xMm, yMm }: Position): Corner {
  return `${yMm === 0 ? 'near' : 'far'}_${xMm === 0 ? 'left' : 'right'}`;
}

export function getCornerPosition(
  corner: Corner,
  size: Size,
  area: Size,
): Position {
  return {
    xMm: corner.endsWith('left') ? 0 : area.lengthMm - size.lengthMm,
    yMm: corner.startsWith('near') ? 0 : area.widthMm - size.widthMm,
  };
}

/** Keeps the corner of an L-shaped room in its corner when the area is resized. */
export function anchorCorners(
  cutouts: readonly Cutout[],
  area: Size,
): Cutout[] {
  return cutouts.map(cutout =>
    cutout.kind === 'corner'
      ? { ...cutout, ...getCornerPosition(getCorner(cutout), cutout, area) }
      : cutout,
  );
}

export function isInsideArea(rectangle: Rectangle, area: Size): boolean {
  return (
    rectangle.xMm >= 0 &&
    rectangle.yMm >= 0 &&
    rectangle.xMm + rectangle.lengthMm <= area.lengthMm &&
    rectangle.yMm + rectangle.widthMm <= area.widthMm
  );
}

/** Cutouts that only share an edge do not overlap. */
export function findOverlappingCutout(
  rectangle: Rectangle,
  cutouts: readonly Cutout[],
): Cutout | undefined {
  return cutouts.find(
    other =>
      rectangle.xMm < other.xMm + other.lengthMm &&
      other.xMm < rectangle.xMm + rectangle.lengthMm &&
      rectangle.yMm < other.yMm + other.widthMm &&
      other.yMm < rectangle.yMm + rectangle.widthMm,
  );
}

/** Returns a message for the first cutout that breaks a rule, or undefined. */
export function getCutoutsError(area: AreaDraft): string | undefined {
  for (const [index, cutout] of area.cutouts.entries()) {
    if (!isInsideArea(cutout, area)) {
      return `The ${cutout.kind} no longer fits inside ${formatDimensions(area.lengthMm, area.widthMm)}. Move, resize or remove it`;
    }
    const other = findOverlappingCutout(cutout, area.cutouts.slice(0, index));
    if (other) {
      return `The ${cutout.kind} overlaps the ${other.kind}. Move, resize or remove one`;
    }
  }
  return calculateNetAreaMm2(area) > 0
    ? undefined
    : 'The cutouts and the deduction leave nothing to tile';
}

export function omitCutout(
  areas: readonly AreaDraft[],
  cutoutId: string,
): AreaDraft[] {
  return areas.map(area => ({
    ...area,
    cutouts: area.cutouts.filter(cutout => cutout.id !== cutoutId),
  }));
}
