import { anchorCorners, getCutoutsError, type AreaDraft } from '../cutout';
import type { Cutout } from '../types';
import { allowBlank, createLengthParser } from './numberParsers';
import { parseFields, type FormResult } from './parseFields';
import { createNameParser, parseShortText } from './textParsers';

const FLOOR_NAME = 'Floor';

/** In order around the room, each with the side that it runs along. */
export const WALLS = [
  { name: 'Wall A', side: 'length' },
  { name: 'Wall B', side: 'width' },
  { name: 'Wall C', side: 'length' },
  { name: 'Wall D', side: 'width' },
] as const;

export const DIMENSION_PARSERS = {
  length: createLengthParser('a length'),
  width: createLengthParser('a width'),
  height: createLengthParser('a wall height'),
};

export type RoomDimension = keyof typeof DIMENSION_PARSERS;

export interface RoomFormValues {
  name: string;
  length: string;
  width: string;
  /** Blank for a room without walls. */
  height: string;
  selectedAreaNames: string[];
  /** By area name. An unselected area keeps its cutouts here, and they are not saved. */
  cutouts: Record<string, Cutout[]>;
}

interface RoomDraft {
  name: string;
  /** The floor, then the four walls when there is a height. */
  availableAreas: AreaDraft[];
  areas: AreaDraft[];
}

type RoomResult = FormResult<RoomDraft, RoomFormValues>;

export const EMPTY_ROOM_FORM_VALUES: RoomFormValues = {
  name: '',
  length: '',
  width: '',
  height: '',
  selectedAreaNames: [FLOOR_NAME, ...WALLS.map(wall => wall.name)],
  cutouts: {},
};

/** Leaves the selection and the cutouts unchecked, so that both can be shown and corrected. */
export function parseRoomDraft(values: RoomFormValues): RoomResult {
  const result = parseFields(values, {
    name: parseShortText,
    ...DIMENSION_PARSERS,
    height: allowBlank(DIMENSION_PARSERS.height, null),
  });
  if (!result.ok) {
    return result;
  }
  const { name, length, width, height, selectedAreaNames, cutouts } =
    result.value;
  const floor = {
    name: FLOOR_NAME,
    surface: 'floor' as const,
    lengthMm: length,
    widthMm: width,
  };
  const walls =
    height === null
      ? []
      : WALLS.map(wall => ({
          name: wall.name,
          surface: 'wall' as const,
          lengthMm: result.value[wall.side],
          widthMm: height,
        }));
  const availableAreas = [floor, ...walls].map(area => ({
    ...area,
    deductionMm2: 0,
    cutouts: anchorCorners(cutouts[area.name] ?? [], area),
  }));
  const areas = availableAreas.filter(area =>
    selectedAreaNames.includes(area.name),
  );
  return { ok: true, value: { name, availableAreas, areas } };
}

/** A blank name stays blank: its default depends on the project's other rooms. */
export function parseRoomForm(values: RoomFormValues): RoomResult {
  const result = parseRoomDraft(values);
  if (!result.ok) {
    return result;
  }
  if (result.value.areas.length === 0) {
    return {
      ok: false,
      errors: { selectedAreaNames: 'Choose the floor or at least one wall' },
    };
  }
  for (const area of result.value.areas) {
    const message = getCutoutsError(area);
    if (message) {
      return { ok: false, errors: { cutouts: `${area.name}: ${message}` } };
    }
  }
  return result;
}

export function parseRoomName(values: {
  name: string;
}): FormResult<{ name: string }, { name: string }> {
  return parseFields(values, { name: createNameParser('a room name') });
}
