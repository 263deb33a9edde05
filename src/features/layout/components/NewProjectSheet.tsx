import type { ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import {
  parseProjectForm,
  toProjectFormValues,
} from '../../../domain/forms/projectForm';
import type { Project, RecordInput } from '../../../domain/types';
import { useRecordId } from '../../../hooks/useRecordId';
import type { SaveStatus } from '../../../hooks/useSave';

interface NewProjectSheetProps {
  saveStatus: SaveStatus;
  onSave: (project: RecordInput<Project>) => void;
  onClose: () => void;
}

/** Asks only for the client, because the full form would lead away from the unsaved layout. */
export function NewProjectSheet({
  saveStatus,
  onSave,
  onClose,
}: NewProjectSheetProps): ReactElement {
  const id = useRecordId();
  return (
    <FormSheet
      title="New project"
      initialValues={toProjectFormValues()}
      initialFocus="clientName"
      parse={parseProjectForm}
      submitLabel="Save"
      saveStatus={saveStatus}
      onSubmit={fields => onSave({ ...fields, id })}
      onClose={onClose}
      renderFields={form => (
        <TextField
          label="Client name"
          kind="name"
          {...form.getFieldProps('clientName')}
        />
      )}
    />
  );
}
