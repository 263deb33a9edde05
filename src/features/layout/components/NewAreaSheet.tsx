import type { ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { ProjectField } from '../../../components/records/ProjectField';
import { Button } from '../../../components/ui/Button';
import {
  parseNewAreaForm,
  type NewAreaTarget,
  type NewAreaValues,
} from '../../../domain/forms/layoutForm';
import { useRecordId } from '../../../hooks/useRecordId';
import type { SaveStatus } from '../../../hooks/useSave';

interface NewAreaSheetProps {
  name: string;
  saveStatus: SaveStatus;
  onSave: (areaId: string, target: NewAreaTarget) => void;
  onCreateProject: () => void;
  onClose: () => void;
}

/** Asks where a typed surface and its layout are to be kept. */
export function NewAreaSheet({
  name,
  saveStatus,
  onSave,
  onCreateProject,
  onClose,
}: NewAreaSheetProps): ReactElement {
  const areaId = useRecordId();
  return (
    <FormSheet<NewAreaValues, NewAreaTarget>
      title="Save as a new area"
      initialValues={{ project: null, name }}
      parse={parseNewAreaForm}
      submitLabel="Save"
      saveStatus={saveStatus}
      onSubmit={target => onSave(areaId, target)}
      onClose={onClose}
      secondaryButton={
        <Button
          variant="secondary"
          label="New project"
          onPress={onCreateProject}
        />
      }
      renderFields={form => (
        <>
          <ProjectField {...form.getFieldProps('project')} />
          <TextField
            label="Area name"
            placeholder="Optional"
            {...form.getFieldProps('name')}
          />
        </>
      )}
    />
  );
}
