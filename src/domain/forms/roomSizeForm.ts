import { anchorCorners, getCutoutsError } from '../cutout';
import { formatMetres } from '../numberFormat';
import type { Area } from '../types';
import { parseFields, type FormResult } from './parseFields';
import { DIMENSION_PARSERS, WALLS, type RoomDimension } from './roomForm';

export type RoomSizeValues = Record<RoomDimension, string>;

/** In millimetres. A dimension that none of the room's areas has is null. */
type RoomSize = Record<RoomDimension, number | null>;

/** The room's dimensions that an area's length and width follow. */
type AreaDimensions = [
  length: RoomDimension | undefined,
  width: RoomDimension | undefined,
];

/** A room's own floor is created first. A later floor is an addition, such as a shower tray. */
function findRoomFloor([firstArea]: readonly Area[]): Area | undefined {
  return firstArea?.surface === 'floor' ? firstArea : undefined;
}

function getSideByName(wall: Area): RoomDimension | undefined {
  return WALLS.find(({ name }) => name === wall.name)?.side;
}

/** A room stores no size, so it is that of its floor, or else its walls, and its tallest wall. */
function getRoomSize(areas: readonly Area[]): RoomSize {
  const floor = findRoomFloor(areas);
  const walls = areas.filter(area => area.surface === 'wall');
  const getWallLength = (side: RoomDimension): number | null =>
    walls.find(wall => getSideByName(wall) === side)?.lengthMm ?? null;
  return {
    length: floor?.lengthMm ?? getWallLength('length'),
    width: floor?.widthMm ?? getWallLength('width'),
    height:
      walls.length > 0 ? Math.max(...walls.map(wall => wall.widthMm)) : null,
  };
}

/** A wall follows only the dimensions that it equals, so a half-height wall stays as measured. */
function findWallDimensions(wall: Area, size: RoomSize): AreaDimensions {
  const namedSide = getSideByName(wall);
  const sides: RoomDimension[] = namedSide ? [namedSide] : ['length', 'width'];
  const equalSides = sides.filter(side => size[side] === wall.lengthMm);
  return [
    equalSides.length === 1 ? equalSides[0] : undefined,
    size.height === wall.widthMm ? 'height' : undefined,
  ];
}

function findDimensions(area: Area, areas: readonly Area[]): AreaDimensions {
  if (area.surface === 'wall') {
    return findWallDimensions(area, getRoomSize(areas));
  }
  return area === findRoomFloor(areas)
    ? ['length', 'width']
    : [undefined, undefined];
}

function resizeArea(
  area: Area,
  [length, width]: AreaDimensions,
  size: RoomSize,
): Area {
  const areaSize = {
    lengthMm: (length && size[length]) ?? area.lengthMm,
    widthMm: (width && size[width]) ?? area.widthMm,
  };
  return {
    ...area,
    ...areaSize,
    cutouts: anchorCorners(area.cutouts, areaSize),
  };
}

/** A dimension that the room lacks is blank, and has no field. */
export function toRoomSizeValues(areas: readonly Area[]): RoomSizeValues {
  const { length, width, height } = getRoomSize(areas);
  return {
    length: length === null ? '' : formatMetres(length),
    width: width === null ? '' : formatMetres(width),
    height: height === null ? '' : formatMetres(height),
  };
}

function parseRoomSize(
  values: RoomSizeValues,
  oldSize: RoomSize,
): FormResult<RoomSize, RoomSizeValues> {
  const parseAbsent = () => ({ ok: true, value: null }) as const;
  return parseFields(values, {
    length: oldSize.length === null ? parseAbsent : DIMENSION_PARSERS.length,
    width: oldSize.width === null ? parseAbsent : DIMENSION_PARSERS.width,
    height: oldSize.height === null ? parseAbsent : DIMENSION_PARSERS.height,
  });
}

/** Returns the room's `areas` at the new size, with their ids, cutouts and deductions. */
export function parseRoomSizeForm(
  values: RoomSizeValues,
  areas: readonly Area[],
): FormResult<Area[], RoomSizeValues> {
  const size = parseRoomSize(values, getRoomSize(areas));
  if (!size.ok) {
    return size;
  }
  const resizedAreas: Area[] = [];
  for (const area of areas) {
    const [length, width] = findDimensions(area, areas);
    const resizedArea = resizeArea(area, [length, width], size.value);
    const message = getCutoutsError(resizedArea);
    if (message) {
      const isLengthInvalid = getCutoutsError(
        resizeArea(area, [length, undefined], size.value),
      );
      const field = (isLengthInvalid ? length : width) ?? 'length';
      return { ok: false, errors: { [field]: `${area.name}: ${message}` } };
    }
    resizedAreas.push(resizedArea);
  }
  return { ok: true, value: resizedAreas };
}
