import { calculateNetAreaMm2 } from '../area';
import { WIDTH_LABELS } from '../areaText';
import {
  findOverlappingCutout,
  getCorner,
  getCornerPosition,
  type AreaDraft,
  type Corner,
} from '../cutout';
import {
  findDefaultCorner,
  findDefaultPosition,
  getDefaultSize,
} from '../cutoutDefaults';
import { LIMITS } from '../limits';
import { formatMetres } from '../numberFormat';
import type { Cutout, CutoutKind } from '../types';
import { allowBlank, createLengthParser } from './numberParsers';
import { parseFields, type FieldErrors, type FormResult } from './parseFields';

export interface CutoutFormValues {
  id: string;
  kind: CutoutKind;
  /** Holds the other cutouts only. */
  area: AreaDraft;
  length: string;
  width: string;
  /** Positions a corner cutout. Every other kind uses `x` and `y`. */
  corner: Corner;
  /** Blank for the default position. */
  x: string;
  y: string;
}

type CutoutResult = FormResult<Cutout, CutoutFormValues>;

const parseDistance = allowBlank(createLengthParser('a distance', 0), null);

export function createCutoutFormValues(
  id: string,
  kind: CutoutKind,
  area: AreaDraft,
): CutoutFormValues {
  const size = getDefaultSize(kind, area);
  return {
    id,
    kind,
    area,
    length: formatMetres(size.lengthMm),
    width: formatMetres(size.widthMm),
    corner: findDefaultCorner(size, area),
    x: '',
    y: '',
  };
}

export function toCutoutFormValues(
  cutout: Cutout,
  area: AreaDraft,
): CutoutFormValues {
  const isCorner = cutout.kind === 'corner';
  return {
    id: cutout.id,
    kind: cutout.kind,
    area,
    length: formatMetres(cutout.lengthMm),
    width: formatMetres(cutout.widthMm),
    corner: getCorner(cutout),
    x: isCorner ? '' : formatMetres(cutout.xMm),
    y: isCorner ? '' : formatMetres(cutout.yMm),
  };
}

/** An opening in a wall is measured as width by height. */
export function getCutoutSizeLabels({ surface }: AreaDraft): {
  length: string;
  width: string;
} {
  return {
    length: surface === 'wall' ? 'Width' : 'Length',
    width: WIDTH_LABELS[surface],
  };
}

/** Leaves the fit unchecked, so that a misplaced cutout can be drawn. */
export function parseCutoutDraft(values: CutoutFormValues): CutoutResult {
  const labels = getCutoutSizeLabels(values.area);
  const result = parseFields(values, {
    length: createLengthParser(`a ${labels.length.toLowerCase()}`),
    width: createLengthParser(`a ${labels.width.toLowerCase()}`),
    x: parseDistance,
    y: parseDistance,
  });
  if (!result.ok) {
    return result;
  }
  const { id, kind, area, length, width, corner, x, y } = result.value;
  const size = { lengthMm: length, widthMm: width };
  const { xMm, yMm } =
    kind === 'corner'
      ? getCornerPosition(corner, size, area)
      : findDefaultPosition(kind, size, area);
  return {
    ok: true,
    value: { id, kind, ...size, xMm: x ?? xMm, yMm: y ?? yMm },
  };
}

function getBoundsErrors(
  cutout: Cutout,
  area: AreaDraft,
): FieldErrors<CutoutFormValues> {
  const labels = getCutoutSizeLabels(area);
  const axes = [
    {
      sizeField: 'length',
      positionField: 'x',
      side: 'lengthMm',
      offsetMm: cutout.xMm,
    },
    {
      sizeField: 'width',
      positionField: 'y',
      side: 'widthMm',
      offsetMm: cutout.yMm,
    },
  ] as const;
  const errors: FieldErrors<CutoutFormValues> = {};
  for (const { sizeField, positionField, side, offsetMm } of axes) {
    const spareMm = area[side] - cutout[side];
    if (spareMm < 0) {
      errors[sizeField] =
        `Enter a ${labels[sizeField].toLowerCase()} up to ${formatMetres(area[side])} m to fit this ${area.surface}`;
    } else if (offsetMm > spareMm) {
      errors[positionField] =
        `Enter a distance up to ${formatMetres(spareMm)} m to keep the ${cutout.kind} inside the ${area.surface}`;
    }
  }
  return errors;
}

function getFitErrors(
  cutout: Cutout,
  area: AreaDraft,
): FieldErrors<CutoutFormValues> {
  if (area.cutouts.length >= LIMITS.cutoutCount) {
    return {
      length: `An area takes at most ${LIMITS.cutoutCount} cutouts. Add the rest to its deduction, or split the area`,
    };
  }
  const boundsErrors = getBoundsErrors(cutout, area);
  if (Object.keys(boundsErrors).length > 0) {
    return boundsErrors;
  }
  const other = findOverlappingCutout(cutout, area.cutouts);
  if (other) {
    const positionField = cutout.kind === 'corner' ? 'corner' : 'x';
    return {
      [positionField]: `This overlaps the ${other.kind}. Move it or make it smaller`,
    };
  }
  return calculateNetAreaMm2(area) > cutout.lengthMm * cutout.widthMm
    ? {}
    : { length: 'This leaves nothing to tile. Make it smaller' };
}

export function parseCutoutForm(values: CutoutFormValues): CutoutResult {
  const result = parseCutoutDraft(values);
  const errors = result.ok
    ? getFitErrors(result.value, values.area)
    : result.errors;
  return Object.keys(errors).length > 0 ? { ok: false, errors } : result;
}
