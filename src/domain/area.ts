import type { Area } from './types';

type Measurements = Pick<
  Area,
  'lengthMm' | 'widthMm' | 'deductionMm2' | 'cutouts'
>;

/** The typed deduction plus the cutouts. */
export function calculateDeductionMm2(area: Measurements): number {
  return area.cutouts.reduce(
    (sum, cutout) => sum + cutout.lengthMm * cutout.widthMm,
    area.deductionMm2,
  );
}

export function calculateNetAreaMm2(area: Measurements): number {
  return area.lengthMm * area.widthMm - calculateDeductionMm2(area);
}

export function sumNetAreaMm2(areas: readonly Measurements[]): number {
  return areas.reduce((sum, area) => sum + calculateNetAreaMm2(area), 0);
}
