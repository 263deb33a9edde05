// Decides which of a project's estimates a quote bills, so that no area is billed twice.
import { calculateNetAreaMm2, sumNetAreaMm2 } from './area';
import { calculateEstimateAreaMm2 } from './estimate';
import { roundAreaToM2 } from './numberFormat';
import type { ProjectReference } from './project';
import type {
  Area,
  Calculation,
  CurrencyCode,
  EstimateArea,
  QuoteLine,
} from './types';

export interface QuoteProject extends ProjectReference {
  areas: readonly Area[];
  /** Oldest first. */
  estimates: readonly Calculation[];
}

function hasAreaPair(
  first: Calculation,
  second: Calculation,
  isMatch: (area: EstimateArea, otherArea: EstimateArea) => boolean,
): boolean {
  return first.inputs.areas.some(area =>
    second.inputs.areas.some(otherArea => isMatch(area, otherArea)),
  );
}

export function hasSharedArea(
  first: Calculation,
  second: Calculation,
): boolean {
  return hasAreaPair(
    first,
    second,
    (area, otherArea) =>
      area.areaId !== undefined && area.areaId === otherArea.areaId,
  );
}

/** A typed area has no id, so an equal size or label is the only evidence of a recalculation. */
function isLikelyRecalculation(
  first: Calculation,
  second: Calculation,
): boolean {
  return hasAreaPair(first, second, (area, otherArea) =>
    area.areaId && otherArea.areaId
      ? area.areaId === otherArea.areaId
      : first.label === second.label ||
        (area.lengthM === otherArea.lengthM &&
          area.widthM === otherArea.widthM),
  );
}

export function hasPricesIn(
  { inputs, currencyCode }: Calculation,
  quoteCurrencyCode: CurrencyCode,
): boolean {
  return (
    currencyCode === quoteCurrencyCode &&
    (inputs.laborRateMinor !== null || inputs.boxPriceMinor !== null)
  );
}

/** The newest estimate of each area, unless it holds only quantities. */
export function selectDefaultEstimates(
  estimates: readonly Calculation[],
  currencyCode: CurrencyCode,
): Calculation[] {
  return estimates
    .reduceRight<Calculation[]>(
      (newer, estimate) =>
        newer.some(other => isLikelyRecalculation(estimate, other))
          ? newer
          : [estimate, ...newer],
      [],
    )
    .filter(estimate => hasPricesIn(estimate, currencyCode));
}

export function listBilledEstimates(
  project: QuoteProject | null,
  lines: readonly QuoteLine[],
): Calculation[] {
  const sourceIds = new Set(lines.map(line => line.sourceCalculationId));
  return project?.estimates.filter(({ id }) => sourceIds.has(id)) ?? [];
}

/** The measured area that no estimate in `lines` covers. */
export function calculateUnbilledAreaM2(
  project: QuoteProject,
  lines: readonly QuoteLine[],
): number {
  const billedAreas = listBilledEstimates(project, lines).flatMap(
    estimate => estimate.inputs.areas,
  );
  const otherAreas = project.areas.filter(
    ({ id }) => !billedAreas.some(({ areaId }) => areaId === id),
  );
  // A typed or since deleted area may stand for any measured area, so its size is deducted.
  const unmatchedAreas = billedAreas.filter(
    ({ areaId }) => !project.areas.some(({ id }) => id === areaId),
  );
  return roundAreaToM2(
    Math.max(
      0,
      sumNetAreaMm2(otherAreas) - calculateEstimateAreaMm2(unmatchedAreas),
    ),
  );
}

/** The largest area that the rates may price, or null when `lines` bill no estimate. */
export function calculateAreaLimitM2(
  project: QuoteProject | null,
  lines: readonly QuoteLine[],
): number | null {
  return project && listBilledEstimates(project, lines).length > 0
    ? calculateUnbilledAreaM2(project, lines)
    : null;
}

/** Whether one of the estimate's areas was resized after the estimate was saved. */
export function isEstimateOutdated(
  estimate: Calculation,
  areas: readonly Area[],
): boolean {
  return estimate.inputs.areas.some(snapshot =>
    areas.some(
      area =>
        area.id === snapshot.areaId &&
        calculateNetAreaMm2(area) !== calculateEstimateAreaMm2([snapshot]),
    ),
  );
}
