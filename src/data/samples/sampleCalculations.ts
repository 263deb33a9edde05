import { calculateEstimate } from '../../domain/estimate';
import { toEstimateArea } from '../../domain/estimateAreas';
import type {
  Area,
  Calculation,
  EstimateInput,
  Project,
  Room,
  Surface,
} from '../../domain/types';
import type { SampleContext } from './sampleContext';
import type { SampleProjects } from './sampleProjects';

export type SampleCalculations = Record<
  'clinicFloor' | 'harbourWalls' | 'harbourFloors',
  Calculation
>;

export function createSampleCalculations(
  { createIdentity, currencyCode, getPriceMinor }: SampleContext,
  { clinic, harbour }: SampleProjects,
  rooms: readonly Room[],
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
        .map(area =>
          toEstimateArea(
            area,
            rooms.find(({ id }) => id === area.roomId)?.name,
          ),
        ),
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
