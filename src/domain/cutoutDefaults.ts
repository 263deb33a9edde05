import {
  CORNERS,
  CUTOUT_KINDS_BY_SURFACE,
  findOverlappingCutout,
  getCornerPosition,
  isInsideArea,
  type AreaDraft,
  type Corner,
  type Position,
  type Size,
} from './cutout';
import type { CutoutKind } from './types';

const USUAL_SIZES: Record<CutoutKind, Size> = {
  door: { lengthMm: 800, widthMm: 2000 },
  window: { lengthMm: 1200, widthMm: 800 },
  fixture: { lengthMm: 600, widthMm: 600 },
  corner: { lengthMm: 1000, widthMm: 1000 },
};
const DOOR_OFFSET_MM = 200;
const SILL_HEIGHT_MM = 1100;
/** Tried in order: a strip of tile between two cutouts, then none. */
const CLEARANCES_MM = [100, 0];

export function listAreasAccepting(
  kind: CutoutKind,
  areas: readonly AreaDraft[],
): AreaDraft[] {
  return areas.filter(area =>
    CUTOUT_KINDS_BY_SURFACE[area.surface].includes(kind),
  );
}

/** Prefers an area without cutouts: the shortest wall that takes a door, otherwise the longest. */
export function findDefaultArea(
  kind: CutoutKind,
  areas: readonly AreaDraft[],
): AreaDraft | undefined {
  const isTooShort = (area: AreaDraft): number =>
    Number(area.lengthMm <= USUAL_SIZES[kind].lengthMm);
  const lengthOrder = kind === 'door' ? 1 : -1;
  return listAreasAccepting(kind, areas).sort(
    (a, b) =>
      isTooShort(a) - isTooShort(b) ||
      a.cutouts.length - b.cutouts.length ||
      lengthOrder * (a.lengthMm - b.lengthMm),
  )[0];
}

function fitSide(usualMm: number, availableMm: number): number {
  return usualMm < availableMm ? usualMm : Math.ceil(availableMm / 2);
}

/** The usual size, reduced for a small area. A door runs through the whole of a half-tiled wall. */
export function getDefaultSize(kind: CutoutKind, area: Size): Size {
  const { lengthMm, widthMm } = USUAL_SIZES[kind];
  return {
    lengthMm: fitSide(lengthMm, area.lengthMm),
    widthMm:
      kind === 'door'
        ? Math.min(widthMm, area.widthMm)
        : fitSide(widthMm, area.widthMm),
  };
}

function isFree(
  position: Position,
  size: Size,
  area: AreaDraft,
  clearanceMm: number = 0,
): boolean {
  const withClearance = {
    xMm: position.xMm - clearanceMm,
    yMm: position.yMm - clearanceMm,
    lengthMm: size.lengthMm + 2 * clearanceMm,
    widthMm: size.widthMm + 2 * clearanceMm,
  };
  return (
    isInsideArea({ ...size, ...position }, area) &&
    !findOverlappingCutout(withClearance, area.cutouts)
  );
}

export function findDefaultCorner(size: Size, area: AreaDraft): Corner {
  return (
    CORNERS.find(corner =>
      isFree(getCornerPosition(corner, size, area), size, area),
    ) ?? CORNERS[0]
  );
}

function getUsualPosition(kind: CutoutKind, size: Size, area: Size): Position {
  const spareLengthMm = Math.max(0, area.lengthMm - size.lengthMm);
  const spareWidthMm = Math.max(0, area.widthMm - size.widthMm);
  const centeredXMm = Math.floor(spareLengthMm / 2);
  return {
    xMm: kind === 'door' ? Math.min(DOOR_OFFSET_MM, centeredXMm) : centeredXMm,
    yMm: kind === 'window' ? Math.min(SILL_HEIGHT_MM, spareWidthMm) : 0,
  };
}

/** The usual position, and those beside each cutout, nearest first. A door stays on the floor. */
function listCandidates(
  kind: CutoutKind,
  size: Size,
  area: AreaDraft,
  clearanceMm: number,
): Position[] {
  const usual = getUsualPosition(kind, size, area);
  const besideXMm = area.cutouts.flatMap(cutout => [
    cutout.xMm + cutout.lengthMm + clearanceMm,
    cutout.xMm - size.lengthMm - clearanceMm,
  ]);
  const besideYMm = area.cutouts.flatMap(cutout => [
    cutout.yMm + cutout.widthMm + clearanceMm,
    cutout.yMm - size.widthMm - clearanceMm,
  ]);
  return [usual.yMm, ...(kind === 'door' ? [] : besideYMm)]
    .flatMap(yMm => [usual.xMm, ...besideXMm].map(xMm => ({ xMm, yMm })))
    .sort(
      (a, b) =>
        Math.abs(a.yMm - usual.yMm) - Math.abs(b.yMm - usual.yMm) ||
        Math.abs(a.xMm - usual.xMm) - Math.abs(b.xMm - usual.xMm),
    );
}

/** A free position near the usual one, or the usual one when none is free. */
export function findDefaultPosition(
  kind: CutoutKind,
  size: Size,
  area: AreaDraft,
): Position {
  for (const clearanceMm of CLEARANCES_MM) {
    const position = listCandidates(kind, size, area, clearanceMm).find(
      candidate => isFree(candidate, size, area, clearanceMm),
    );
    if (position) {
      return position;
    }
  }
  return getUsualPosition(kind, size, area);
}
