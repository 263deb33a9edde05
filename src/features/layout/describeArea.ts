import type { IconName } from '../../components/ui/Icon';
import type { LayoutDraft, PlannedArea } from '../../domain/layout';
import { formatCount, formatDimensions } from '../../domain/numberFormat';

/** "2.40 × 1.90 m · 2 cutouts". */
export function describeArea({
  lengthMm,
  widthMm,
  cutouts,
}: PlannedArea): string {
  const dimensions = formatDimensions(lengthMm, widthMm);
  return cutouts.length === 0
    ? dimensions
    : `${dimensions} · ${formatCount(cutouts.length, 'cutout')}`;
}

/** Empty for a typed surface without a name. */
export function getDraftTitle({ stored, area }: LayoutDraft): string {
  return stored?.title ?? area?.name ?? '';
}

export function getSurfaceIcon({ surface }: PlannedArea): IconName {
  return surface === 'wall' ? 'wall' : 'floor-plan';
}
