import { calculateDeductionMm2 } from './area';
import type { AreaDraft } from './cutout';
import { formatArea, formatDimensions } from './numberFormat';
import type { Surface } from './types';

export const SURFACE_LABELS: Record<Surface, string> = {
  floor: 'Floor',
  wall: 'Wall',
};

export const WIDTH_LABELS: Record<Surface, string> = {
  floor: 'Width',
  wall: 'Height',
};

/** "1.90 × 2.40 m · door 1.60 m²". Anything but a single cutout reads "less 2.56 m²". */
export function describeArea(area: AreaDraft): string {
  const dimensions = formatDimensions(area.lengthMm, area.widthMm);
  const deductionMm2 = calculateDeductionMm2(area);
  if (deductionMm2 === 0) {
    return dimensions;
  }
  const [cutout, secondCutout] = area.cutouts;
  const cause =
    cutout && !secondCutout && area.deductionMm2 === 0 ? cutout.kind : 'less';
  return `${dimensions} · ${cause} ${formatArea(deductionMm2)}`;
}

/** "Room 1", "Room 2" and so on: the lowest number that `records` leave free. */
export function getDefaultName(
  prefix: string,
  records: readonly { name: string }[],
): string {
  const names = new Set(records.map(record => record.name));
  let number = 1;
  while (names.has(`${prefix} ${number}`)) {
    number += 1;
  }
  return `${prefix} ${number}`;
}
