import {
  Children,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { SaveStatus } from '../../hooks/useSave';
import { Screen } from '../screen/Screen';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { FormScrollView } from './FormScrollView';
import { SaveBar } from './SaveBar';

const INITIAL_SECTION_COUNT = 2;

interface FormScreenProps {
  title: string;
  onBack: () => void;
  onSave: () => void;
  saveLabel?: string;
  saveStatus?: SaveStatus;
  /** Pinned above the save button, such as a live total. */
  summary?: ReactNode;
  /** The last row of the form, shown when `onDelete` is given. */
  deleteLabel?: string;
  onDelete?: () => void;
  /** Sections of fields. */
  children: ReactNode;
}

export function FormScreen({
  title,
  onBack,
  onSave,
  saveLabel,
  saveStatus,
  summary,
  deleteLabel = 'Delete',
  onDelete,
  children,
}: FormScreenProps): ReactElement {
  // A long form appears sooner when the sections below the first screenful follow a frame later.
  const isComplete = useDeferredValue(true, false);
  const sections = Children.toArray(children);
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          {summary}
          <SaveBar label={saveLabel} status={saveStatus} onSave={onSave} />
        </>
      }
    >
      <FormScrollView>
        {isComplete ? sections : sections.slice(0, INITIAL_SECTION_COUNT)}
        {isComplete && onDelete && (
          <Section isList>
            <MenuRow
              variant="danger"
              icon="delete-outline"
              label={deleteLabel}
              onPress={onDelete}
            />
          </Section>
        )}
      </FormScrollView>
    </Screen>
  );
}
