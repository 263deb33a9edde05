// The reference job's estimates and quote, for tests and stories.
import { createEstimateQuoteLines } from '../src/domain/estimateQuoteLines';
import type { Area, Calculation, EstimateInput } from '../src/domain/types';
import {
  buildArea,
  buildCalculation,
  buildEstimateInput,
  buildProject,
  buildQuote,
  buildQuoteLine,
  generateTestId,
} from './records';

export const PROJECT = buildProject({
  id: 'project',
  title: 'Bath and kitchen',
  notes: 'Pays late',
});

export const WALL_AREA = buildArea({
  surface: 'wall',
  lengthMm: 8600,
  widthMm: 2400,
  deductionMm2: 2_560_000,
});

export const FLOOR_AREA = buildArea({ lengthMm: 5300, widthMm: 3000 });

export function buildAreaEstimate(
  label: string,
  area: Area,
  inputs: Partial<EstimateInput> = {},
): Calculation {
  const estimateArea = {
    areaId: area.id,
    surface: area.surface,
    lengthM: area.lengthMm / 1000,
    widthM: area.widthMm / 1000,
    deductionM2: area.deductionMm2 / 1_000_000,
  };
  return buildCalculation({
    label,
    projectId: PROJECT.id,
    inputs: buildEstimateInput({ areas: [estimateArea], ...inputs }),
  });
}

export const WALL_ESTIMATE = buildAreaEstimate('Walls', WALL_AREA, {
  laborRateMinor: 4500,
});

export const FLOOR_ESTIMATE = buildAreaEstimate('Floors', FLOOR_AREA, {
  tileWidthMm: 600,
  boxPriceMinor: 4320,
});

export const QUOTE_PROJECT = {
  ...PROJECT,
  areas: [WALL_AREA, FLOOR_AREA],
  estimates: [WALL_ESTIMATE, FLOOR_ESTIMATE],
};

/** Totals 3,237.25. */
export const REFERENCE_QUOTE = buildQuote({
  projectId: PROJECT.id,
  areaM2: 0,
  laborRateMinor: 0,
  materialRateMinor: 0,
  lines: [
    ...createEstimateQuoteLines(QUOTE_PROJECT.estimates, 'EUR', generateTestId),
    buildQuoteLine(),
  ],
  discountPct: 5,
  taxLabel: 'VAT',
  taxPct: 20,
  depositPct: 30,
});
