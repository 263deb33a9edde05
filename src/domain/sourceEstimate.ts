// Recognizes two estimates of the same work, so that it is neither billed nor ordered twice.
import type { Area, Calculation, EstimateArea, SourceEstimate } from './types';

export function toSourceEstimate({
  id,
  label,
  inputs,
}: Pick<Calculation, 'id' | 'label' | 'inputs'>): SourceEstimate {
  return { id, label, areas: inputs.areas };
}

/** The distinct sources of quote lines or materials. */
export function listSourceEstimates(
  rows: readonly { sourceEstimate: SourceEstimate | null }[],
): SourceEstimate[] {
  const sources = rows.flatMap(row => row.sourceEstimate ?? []);
  return [...new Map(sources.map(source => [source.id, source])).values()];
}

export function isMeasuredArea(
  { areaId }: EstimateArea,
  projectAreas: readonly Area[],
): boolean {
  return projectAreas.some(({ id }) => id === areaId);
}

export function hasSharedArea(
  first: SourceEstimate,
  second: SourceEstimate,
): boolean {
  return first.areas.some(
    ({ areaId }) =>
      areaId !== undefined && second.areas.some(area => area.areaId === areaId),
  );
}

/** For a typed or since deleted area, an equal size or label is the only evidence. */
export function isLikelySameWork(
  first: SourceEstimate,
  second: SourceEstimate,
  projectAreas: readonly Area[],
): boolean {
  function isLikelySameArea(area: EstimateArea, other: EstimateArea): boolean {
    const isKnownToDiffer =
      (area.surface && other.surface && area.surface !== other.surface) ||
      (isMeasuredArea(area, projectAreas) &&
        isMeasuredArea(other, projectAreas));
    const isSameSize =
      area.lengthM === other.lengthM && area.widthM === other.widthM;
    return !isKnownToDiffer && (isSameSize || first.label === second.label);
  }

  return (
    hasSharedArea(first, second) ||
    first.areas.some(area =>
      second.areas.some(other => isLikelySameArea(area, other)),
    )
  );
}

/** The other sources of `rows` that likely cover some of the work of `calculation`. */
export function listOverlappingEstimates(
  calculation: Calculation,
  rows: readonly { sourceEstimate: SourceEstimate | null }[],
  projectAreas: readonly Area[],
): SourceEstimate[] {
  const estimate = toSourceEstimate(calculation);
  return listSourceEstimates(rows).filter(
    other =>
      other.id !== estimate.id &&
      isLikelySameWork(estimate, other, projectAreas),
  );
}

/** For example “Walls” and “Shower”, each in quotation marks. */
export function formatEstimateLabels(
  estimates: readonly SourceEstimate[],
): string {
  return estimates.map(({ label }) => `“${label}”`).join(' and ');
}
