import type { ReactElement } from 'react';
import { SaveBar } from '../../../components/form/SaveBar';
import { Notice } from '../../../components/ui/Notice';
import {
  isSameSettings,
  isSameTile,
  type LayoutDraft,
  type PlannedDraft,
} from '../../../domain/layout';
import type { SaveStatus } from '../../../hooks/useSave';

interface LayoutSaveBarProps {
  draft: LayoutDraft & PlannedDraft;
  saveStatus: SaveStatus;
  onSave: () => void;
}

function getSaveLabel({
  stored,
  settings,
}: LayoutDraft & PlannedDraft): string {
  if (!stored) {
    return 'Save to project';
  }
  return stored.savedLayout && !isSameTile(stored.savedLayout, settings)
    ? 'Replace saved layout'
    : 'Save';
}

export function LayoutSaveBar({
  draft,
  saveStatus,
  onSave,
}: LayoutSaveBarProps): ReactElement {
  const savedLayout = draft.stored?.savedLayout;
  return savedLayout && isSameSettings(draft.settings, savedLayout) ? (
    <Notice tone="success" icon="check" message="Saved with this area" />
  ) : (
    <SaveBar label={getSaveLabel(draft)} status={saveStatus} onSave={onSave} />
  );
}
