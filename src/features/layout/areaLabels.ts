import type { IconName } from '../../components/ui/Icon';
import type { LayoutDraft, PlannedArea } from '../../domain/layout';

/** Empty for a typed surface without a name. */
export function getDraftTitle({ stored, area }: LayoutDraft): string {
  return stored?.title ?? area?.name ?? '';
}

export function getSurfaceIcon({ surface }: PlannedArea): IconName {
  return surface === 'wall' ? 'wall' : 'floor-plan';
}
