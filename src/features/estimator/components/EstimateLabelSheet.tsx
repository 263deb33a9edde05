import type { ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { ProjectField } from '../../../components/records/ProjectField';
import {
  parseEstimateLabelForm,
  type EstimateLabelValues,
} from '../../../domain/forms/estimateForm';
import type { SaveStatus } from '../../../hooks/useSave';

interface EstimateLabelSheetProps {
  title: string;
  initialValues: EstimateLabelValues;
  saveStatus: SaveStatus;
  onSubmit: (values: EstimateLabelValues) => void;
  onClose: () => void;
}

export function EstimateLabelSheet(
  props: EstimateLabelSheetProps,
): ReactElement {
  return (
    <FormSheet
      {...props}
      parse={parseEstimateLabelForm}
      submitLabel="Save"
      renderFields={form => (
        <>
          <TextField label="Label" {...form.getFieldProps('label')} />
          <ProjectField {...form.getFieldProps('project')} />
        </>
      )}
    />
  );
}
