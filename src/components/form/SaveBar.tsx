import type { ReactElement, ReactNode } from 'react';
import { SAVE_FAILED_MESSAGE, type SaveStatus } from '../../hooks/useSave';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';

interface SaveBarProps {
  label?: string;
  status?: SaveStatus;
  secondaryButton?: ReactNode;
  onSave: () => void;
}

/** The content of a form's footer. */
export function SaveBar({
  label = 'Save',
  status,
  secondaryButton,
  onSave,
}: SaveBarProps): ReactElement {
  return (
    <>
      {status === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={SAVE_FAILED_MESSAGE}
        />
      )}
      <ButtonRow>
        {secondaryButton}
        <Button label={label} onPress={onSave} isBusy={status === 'saving'} />
      </ButtonRow>
    </>
  );
}
