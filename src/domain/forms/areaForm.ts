import { WIDTH_LABELS } from '../areaText';
import { anchorCorners, getCutoutsError, type AreaDraft } from '../cutout';
import { LIMITS } from '../limits';
import { formatArea, formatMetres } from '../numberFormat';
import {
  FRACTION_DIGITS,
  fromScaledInteger,
  toScaledInteger,
} from '../scaledInteger';
import type { Area, Cutout, Surface } from '../types';
import {
  allowBlank,
  createLengthParser,
  createNumberParser,
} from './numberParsers';
import { parseFields, type FormResult } from './parseFields';
import { parseShortText } from './textParsers';

export interface AreaSizeValues {
  length: string;
  width: string;
  deduction: string;
}

type AreaSize = Pick<Area, 'lengthMm' | 'widthMm' | 'deductionMm2'>;

const parseDeductionM2 = allowBlank(
  createNumberParser({
    noun: 'a deduction',
    fractionDigits: FRACTION_DIGITS.typedArea,
    min: 0,
    max: LIMITS.roomLengthM ** 2,
    unit: ' m²',
  }),
  0,
);

/** `widthNoun` completes "Enter …", for example "a height". */
export function parseAreaSize(
  { length, width, deduction }: AreaSizeValues,
  widthNoun: string = 'a width',
): FormResult<AreaSize, AreaSizeValues> {
  const result = parseFields(
    { length, width, deduction },
    {
      length: createLengthParser('a length'),
      width: createLengthParser(widthNoun),
      deduction: parseDeductionM2,
    },
  );
  if (!result.ok) {
    return result;
  }
  const { length: lengthMm, width: widthMm } = result.value;
  const deductionMm2 = toScaledInteger(
    result.value.deduction,
    FRACTION_DIGITS.exactArea,
  );
  const grossMm2 = lengthMm * widthMm;
  return deductionMm2 < grossMm2
    ? { ok: true, value: { lengthMm, widthMm, deductionMm2 } }
    : {
        ok: false,
        errors: {
          deduction: `Enter a deduction below the whole area of ${formatArea(grossMm2)}`,
        },
      };
}

export interface AreaFormValues extends AreaSizeValues {
  name: string;
  surface: Surface;
  cutouts: Cutout[];
}

export function toAreaFormValues(area: Area | undefined): AreaFormValues {
  return {
    name: area?.name ?? '',
    surface: area?.surface ?? 'floor',
    length: area ? formatMetres(area.lengthMm) : '',
    width: area ? formatMetres(area.widthMm) : '',
    deduction: area?.deductionMm2
      ? String(fromScaledInteger(area.deductionMm2, FRACTION_DIGITS.exactArea))
      : '',
    cutouts: area?.cutouts ?? [],
  };
}

/** Leaves the cutouts unchecked, so that one that no longer fits can be drawn and edited. */
export function parseAreaDraft(
  values: AreaFormValues,
): FormResult<AreaDraft, AreaFormValues> {
  const name = parseFields({ name: values.name }, { name: parseShortText });
  const size = parseAreaSize(
    values,
    `a ${WIDTH_LABELS[values.surface].toLowerCase()}`,
  );
  if (!name.ok || !size.ok) {
    return {
      ok: false,
      errors: { ...(!name.ok && name.errors), ...(!size.ok && size.errors) },
    };
  }
  return {
    ok: true,
    value: {
      ...name.value,
      ...size.value,
      surface: values.surface,
      cutouts: anchorCorners(values.cutouts, size.value),
    },
  };
}

/** A blank name stays blank: its default depends on the project's other areas. */
export function parseAreaForm(
  values: AreaFormValues,
): FormResult<AreaDraft, AreaFormValues> {
  const result = parseAreaDraft(values);
  const cutoutsError = result.ok && getCutoutsError(result.value);
  return cutoutsError
    ? { ok: false, errors: { cutouts: cutoutsError } }
    : result;
}
