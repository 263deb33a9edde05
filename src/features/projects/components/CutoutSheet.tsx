import type { ReactElement } from 'react';
import { FormSheet } from '../../../components/modals/FormSheet';
import { Button } from '../../../components/ui/Button';
import type { AreaDraft } from '../../../domain/cutout';
import {
  parseCutoutForm,
  type CutoutFormValues,
} from '../../../domain/forms/cutoutForm';
import type { FormResult } from '../../../domain/forms/parseFields';
import { CutoutFields } from './CutoutFields';

interface CutoutSheetProps {
  initialValues: CutoutFormValues;
  /** The areas that can take this cutout, without it. */
  areas: readonly AreaDraft[];
  /** Receives the chosen area with the cutout added. */
  onSubmit: (area: AreaDraft) => void;
  /** Given for an existing cutout. */
  onRemove?: () => void;
  onClose: () => void;
}

function parseAreaWithCutout(
  values: CutoutFormValues,
): FormResult<AreaDraft, CutoutFormValues> {
  const { area } = values;
  const result = parseCutoutForm(values);
  return result.ok
    ? { ok: true, value: { ...area, cutouts: [...area.cutouts, result.value] } }
    : result;
}

export function CutoutSheet({
  areas,
  onRemove,
  ...sheet
}: CutoutSheetProps): ReactElement {
  return (
    <FormSheet
      {...sheet}
      title={`${onRemove ? 'Edit' : 'Add'} ${sheet.initialValues.kind}`}
      parse={parseAreaWithCutout}
      submitLabel={onRemove ? 'Done' : 'Add'}
      secondaryButton={
        onRemove && (
          <Button variant="danger" label="Remove" onPress={onRemove} />
        )
      }
      renderFields={form => <CutoutFields form={form} areas={areas} />}
    />
  );
}
