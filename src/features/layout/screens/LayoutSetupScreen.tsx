import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ProjectPickerSheet } from '../../../components/records/ProjectPickerSheet';
import {
  parseLayoutForm,
  toLayoutFormValues,
} from '../../../domain/forms/layoutForm';
import type { LayoutDraft, PlannedDraft } from '../../../domain/layout';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useForm } from '../../../hooks/useForm';
import { AreaPickerSheet } from '../components/AreaPickerSheet';
import { LayoutSetupView } from './LayoutSetupScreen.view';

interface LayoutSetupScreenProps {
  draft: LayoutDraft;
  onSelectArea: (areaId: string) => void;
  onPlan: (draft: PlannedDraft) => void;
}

/** The first step of the planner, while the surface or the tile is unknown. */
export function LayoutSetupScreen({
  draft,
  onSelectArea,
  onPlan,
}: LayoutSetupScreenProps): ReactElement {
  const navigation = useNavigation();
  const form = useForm(toLayoutFormValues(draft));
  const [isPickingProject, setIsPickingProject] = useState(false);
  const [projectId, setProjectId] = useState<string | null>(null);
  useDiscardPrompt(form.isDirty);

  return (
    <>
      <LayoutSetupView
        form={form}
        stored={draft.stored}
        onPickArea={() => setIsPickingProject(true)}
        onPlan={() =>
          form.submit(values => parseLayoutForm(values, draft), onPlan)
        }
        onBack={navigation.goBack}
      />
      {isPickingProject && (
        <ProjectPickerSheet
          selectedId={draft.stored?.area.projectId ?? null}
          onSelect={project => setProjectId(project.id)}
          onClose={() => setIsPickingProject(false)}
        />
      )}
      {projectId !== null && (
        <AreaPickerSheet
          projectId={projectId}
          selectedId={draft.stored?.area.id ?? null}
          onSelect={onSelectArea}
          onClose={() => setProjectId(null)}
        />
      )}
    </>
  );
}
