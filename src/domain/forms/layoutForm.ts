import { WIDTH_LABELS } from '../areaText';
import {
  DEFAULT_LAYOUT_SETTINGS,
  parseKerfMm,
  parsePerimeterGapMm,
  toLayoutInput,
  validateLayoutInput,
  type LayoutDraft,
  type PlannedArea,
  type PlannedDraft,
} from '../layout';
import { formatMetres } from '../numberFormat';
import type { ProjectReference } from '../project';
import { FRACTION_DIGITS, fromScaledInteger } from '../scaledInteger';
import type { Surface } from '../types';
import { parseAreaSize, type AreaSizeValues } from './areaForm';
import {
  parseJointWidthMm,
  parseTileLengthMm,
  parseTileWidthMm,
} from './numberParsers';
import { parseFields, type FormResult } from './parseFields';
import { parseShortText } from './textParsers';

export interface LayoutFormValues extends AreaSizeValues {
  surface: Surface;
  tileLengthMm: string;
  tileWidthMm: string;
  jointWidthMm: string;
  perimeterGapMm: string;
  kerfMm: string;
}

export interface NewAreaValues {
  project: ProjectReference | null;
  name: string;
}

export interface NewAreaTarget {
  projectId: string;
  /** Blank for a default name. */
  name: string;
}

export function toLayoutFormValues({
  area,
  settings,
}: LayoutDraft): LayoutFormValues {
  const { jointWidthMm, perimeterGapMm, kerfMm } =
    settings ?? DEFAULT_LAYOUT_SETTINGS;
  return {
    surface: area?.surface ?? 'floor',
    length: area ? formatMetres(area.lengthMm) : '',
    width: area ? formatMetres(area.widthMm) : '',
    deduction: area?.deductionMm2
      ? String(fromScaledInteger(area.deductionMm2, FRACTION_DIGITS.exactArea))
      : '',
    tileLengthMm: String(settings?.tileLengthMm ?? ''),
    tileWidthMm: String(settings?.tileWidthMm ?? ''),
    jointWidthMm: String(jointWidthMm),
    perimeterGapMm: String(perimeterGapMm),
    kerfMm: String(kerfMm),
  };
}

/** A project's area keeps its own measurements. */
function parseArea(
  values: LayoutFormValues,
  { area, stored }: LayoutDraft,
): FormResult<PlannedArea, AreaSizeValues> {
  if (stored) {
    return { ok: true, value: stored.area };
  }
  const { surface } = values;
  const size = parseAreaSize(
    values,
    `a ${WIDTH_LABELS[surface].toLowerCase()}`,
  );
  return size.ok
    ? {
        ok: true,
        value: { ...size.value, name: area?.name ?? '', surface, cutouts: [] },
      }
    : size;
}

/** Applies the typed sizes to `draft`, and keeps its pattern and origin. */
export function parseLayoutForm(
  values: LayoutFormValues,
  draft: LayoutDraft,
): FormResult<PlannedDraft, LayoutFormValues> {
  const { tileLengthMm, tileWidthMm, jointWidthMm, perimeterGapMm, kerfMm } =
    values;
  const area = parseArea(values, draft);
  const sizes = parseFields(
    { tileLengthMm, tileWidthMm, jointWidthMm, perimeterGapMm, kerfMm },
    {
      tileLengthMm: parseTileLengthMm,
      tileWidthMm: parseTileWidthMm,
      jointWidthMm: parseJointWidthMm,
      perimeterGapMm: parsePerimeterGapMm,
      kerfMm: parseKerfMm,
    },
  );
  if (!area.ok || !sizes.ok) {
    return {
      ok: false,
      errors: {
        ...(area.ok ? {} : area.errors),
        ...(sizes.ok ? {} : sizes.errors),
      },
    };
  }
  const settings = {
    ...(draft.settings ?? DEFAULT_LAYOUT_SETTINGS),
    ...sizes.value,
  };
  const gapError = validateLayoutInput(
    toLayoutInput(area.value, settings),
  )?.perimeterGapMm;
  return gapError
    ? { ok: false, errors: { perimeterGapMm: gapError } }
    : { ok: true, value: { area: area.value, settings } };
}

export function parseNewAreaForm(
  values: NewAreaValues,
): FormResult<NewAreaTarget, NewAreaValues> {
  const result = parseFields(values, { name: parseShortText });
  if (!values.project) {
    return { ok: false, errors: { project: 'Choose a project' } };
  }
  return result.ok
    ? {
        ok: true,
        value: { projectId: values.project.id, name: result.value.name },
      }
    : result;
}
