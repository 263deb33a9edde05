import type { ReactElement } from 'react';
import { SaveBar } from '../../../components/form/SaveBar';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import {
  isSameSettings,
  type LayoutDraft,
  type PlannedDraft,
} from '../../../domain/layout';
import type { SaveStatus } from '../../../hooks/useSave';
import { NudgePad } from './NudgePad';

interface PlannerFooterProps {
  draft: LayoutDraft & PlannedDraft;
  isMoving: boolean;
  saveStatus: SaveStatus;
  onNudge: (deltaXMm: number, deltaYMm: number) => void;
  onSave: () => void;
}

export function PlannerFooter({
  draft: { area, settings, stored },
  isMoving,
  saveStatus,
  onNudge,
  onSave,
}: PlannerFooterProps): ReactElement {
  const savedLayout = stored?.savedLayout;
  return (
    <>
      {isMoving && (
        <>
          <Text variant="meta" color="muted" align="center">
            Drag the drawing, or nudge the grid.
          </Text>
          <NudgePad surface={area.surface} onNudge={onNudge} />
        </>
      )}
      {savedLayout && isSameSettings(settings, savedLayout) ? (
        <Button
          variant="secondary"
          icon="check"
          label="Saved"
          isDisabled
          onPress={onSave}
        />
      ) : (
        <SaveBar
          label={stored ? 'Save' : 'Save to project'}
          status={saveStatus}
          onSave={onSave}
        />
      )}
    </>
  );
}
