import type { ReactElement } from 'react';
import { ValueRow } from '../../../components/ui/ValueRow';
import { sumNetAreaMm2 } from '../../../domain/area';
import type { AreaDraft } from '../../../domain/cutout';
import { formatArea } from '../../../domain/numberFormat';

/** `areas` is null while the form cannot be saved. */
export function NetAreaSummary({
  areas,
}: {
  areas: readonly AreaDraft[] | null;
}): ReactElement {
  return (
    <ValueRow
      variant="total"
      label="Net area"
      value={areas ? formatArea(sumNetAreaMm2(areas)) : '– m²'}
    />
  );
}
