import { calculateDeductionMm2 } from '../../domain/area';
import { calculateEstimate } from '../../domain/estimate';
import { FRACTION_DIGITS, fromScaledInteger } from '../../domain/scaledInteger';
import type {
  Area,
  Calculation,
  EstimateArea,
  EstimateInput,
  Project,
  Surface,
} from '../../domain/types';
import type { SampleContext } from './sampleContext';
import type { SampleProjects } from './sampleProjects';

export type SampleCalculations = Record<
  'clinicFloor' | 'harbourWalls' | 'harbourFloors',
  Calculation
>;

function toEstimateArea(area: Area): EstimateArea {
  return {
    areaId: area.id,
    name: area.name,
    surface: area.surface,
    lengthM: fromScaledInteger(area.lengthMm, FRACTION_DIGITS.metres),
    widthM: fromScaledInteger(area.widthMm, FRACTION_DIGITS.metres),
    deductionM2: fromScaledInteger(
      calculateDeductionMm2(area),
      FRACTION_DIGITS.exactArea,
    ),
  };
}

export function createSampleCalculations(
  { createIdentity, currencyCode, getPriceMinor }: SampleContext,
  { clinic, harbour }: SampleProjects,
  areas: readonly Area[],
): SampleCalculations {
  function createCalculation(
    label: string,
    project: Project,
    surface: Surface,
    fields: Partial<EstimateInput> = {},
  ): Calculation {
    const inputs = {
      areas: areas
        .filter(
          area => area.projectId === project.id && area.surface === surface,
        )
        .map(toEstimateArea),
      tileLengthMm: 600,
      tileWidthMm: 600,
      jointWidthMm: 3,
      jointDepthMm: 8,
      wastePct: 10,
      boxCoverageM2: 1.44,
      boxPriceMinor: getPriceMinor(43.2),
      groutBagKg: 5,
      groutBagPriceMinor: getPriceMinor(12),
      laborRateMinor: getPriceMinor(35),
      dailyOutputM2: 8,
      ...fields,
    };
    return {
      ...createIdentity(),
      label,
      projectId: project.id,
      currencyCode,
      inputs,
      results: calculateEstimate(inputs),
      createdAt: project.createdAt,
    };
  }

  return {
    clinicFloor: createCalculation('Reception and corridor', clinic, 'floor', {
      tileName: 'Grey porcelain 1200 × 600',
      tileLengthMm: 1200,
      boxPriceMinor: getPriceMinor(52),
      adhesive: { kgPerM2: 5, bagKg: 20, bagPriceMinor: getPriceMinor(18) },
    }),
    harbourWalls: createCalculation('Bathroom walls', harbour, 'wall', {
      tileWidthMm: 300,
      boxPriceMinor: getPriceMinor(36),
      laborRateMinor: getPriceMinor(45),
    }),
    harbourFloors: createCalculation(
      'Bath and kitchen floors',
      harbour,
      'floor',
    ),
  };
}
