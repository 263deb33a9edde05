// Decides which of a project's estimates a quote bills, so that no area is billed twice.
import { calculateNetAreaMm2, sumNetAreaMm2 } from './area';
import { calculateEstimateAreaMm2 } from './estimate';
import { roundAreaToM2 } from './numberFormat';
import type { ProjectReference } from './project';
import {
  isLikelySameWork,
  isMeasuredArea,
  listSourceEstimates,
  toSourceEstimate,
} from './sourceEstimate';
import type { Area, Calculation, CurrencyCode, QuoteLine } from './types';

export interface QuoteProject extends ProjectReference {
  areas: readonly Area[];
  /** Oldest first. */
  estimates: readonly Calculation[];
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

/** The newest estimate of each area, unless it holds only quantities or its measurements are outdated. */
export function selectDefaultEstimates(
  { estimates, areas }: QuoteProject,
  currencyCode: CurrencyCode,
): Calculation[] {
  return estimates
    .reduceRight<Calculation[]>(
      (newer, estimate) =>
        newer.some(other =>
          isLikelySameWork(
            toSourceEstimate(estimate),
            toSourceEstimate(other),
            areas,
          ),
        )
          ? newer
          : [estimate, ...newer],
      [],
    )
    .filter(
      estimate =>
        hasPricesIn(estimate, currencyCode) &&
        !isEstimateOutdated(estimate, areas),
    );
}

/** The measured area that no estimate in `lines` covers. */
export function calculateUnbilledAreaM2(
  project: QuoteProject,
  lines: readonly QuoteLine[],
): number {
  const billedAreas = listSourceEstimates(lines).flatMap(({ areas }) => areas);
  const otherAreas = project.areas.filter(
    ({ id }) => !billedAreas.some(({ areaId }) => areaId === id),
  );
  // A typed or since deleted area may stand for any measured area, so its size is deducted.
  const unmatchedAreas = billedAreas.filter(
    area => !isMeasuredArea(area, project.areas),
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
  return project && lines.some(line => line.sourceEstimate)
    ? calculateUnbilledAreaM2(project, lines)
    : null;
}

/** Whether one of the estimate's areas was resized or deleted after the estimate was saved. */
export function isEstimateOutdated(
  estimate: Calculation,
  areas: readonly Area[],
): boolean {
  return estimate.inputs.areas.some(
    snapshot =>
      snapshot.areaId !== undefined &&
      !areas.some(
        area =>
          area.id === snapshot.areaId &&
          calculateNetAreaMm2(area) === calculateEstimateAreaMm2([snapshot]),
      ),
  );
}
