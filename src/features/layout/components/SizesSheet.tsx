import type { ReactElement } from 'react';
import { FormSheet } from '../../../components/modals/FormSheet';
import {
  parseLayoutForm,
  toLayoutFormValues,
} from '../../../domain/forms/layoutForm';
import type { LayoutDraft, PlannedDraft } from '../../../domain/layout';
import { SpacingFields, SurfaceFields, TileFields } from './LayoutFields';

interface SizesSheetProps {
  draft: LayoutDraft;
  onApply: (draft: PlannedDraft) => void;
  onClose: () => void;
}

export function SizesSheet({
  draft,
  onApply,
  onClose,
}: SizesSheetProps): ReactElement {
  return (
    <FormSheet
      title="Sizes"
      initialValues={toLayoutFormValues(draft)}
      parse={values => parseLayoutForm(values, draft)}
      submitLabel="Apply"
      onSubmit={value => {
        onClose();
        onApply(value);
      }}
      onClose={onClose}
      renderFields={form => (
        <>
          {!draft.stored && (
            <SurfaceFields
              form={form}
              hasDeduction={Boolean(draft.area?.deductionMm2)}
            />
          )}
          <TileFields form={form} />
          <SpacingFields form={form} />
        </>
      )}
    />
  );
}
