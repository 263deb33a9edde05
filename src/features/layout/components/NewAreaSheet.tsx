import { useState, type ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { ProjectField } from '../../../components/records/ProjectField';
import { Button } from '../../../components/ui/Button';
import {
  parseNewAreaForm,
  type NewAreaTarget,
  type NewAreaValues,
} from '../../../domain/forms/layoutForm';
import type { ProjectReference } from '../../../domain/project';
import type { Project, RecordInput } from '../../../domain/types';
import { useRecordId } from '../../../hooks/useRecordId';
import type { SaveStatus } from '../../../hooks/useSave';
import { NewProjectSheet } from './NewProjectSheet';

interface NewAreaSheetProps {
  name: string;
  saveStatus: SaveStatus;
  onSave: (areaId: string, target: NewAreaTarget) => void;
  onSaveProject: (project: RecordInput<Project>, onSaved: () => void) => void;
  onClose: () => void;
}

/** Asks where a typed surface and its layout are to be kept. */
export function NewAreaSheet({
  name,
  saveStatus,
  onSave,
  onSaveProject,
  onClose,
}: NewAreaSheetProps): ReactElement {
  const areaId = useRecordId();
  const [isCreatingProject, setIsCreatingProject] = useState(false);
  const [newProject, setNewProject] = useState<ProjectReference | null>(null);

  if (isCreatingProject) {
    return (
      <NewProjectSheet
        saveStatus={saveStatus}
        onSave={project =>
          onSaveProject(project, () => {
            setNewProject(project);
            setIsCreatingProject(false);
          })
        }
        onClose={() => setIsCreatingProject(false)}
      />
    );
  }
  return (
    <FormSheet<NewAreaValues, NewAreaTarget>
      title="Save as a new area"
      initialValues={{ project: newProject, name }}
      parse={parseNewAreaForm}
      submitLabel="Save"
      saveStatus={saveStatus}
      onSubmit={target => onSave(areaId, target)}
      onClose={onClose}
      secondaryButton={
        <Button
          variant="secondary"
          label="New project"
          onPress={() => setIsCreatingProject(true)}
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
