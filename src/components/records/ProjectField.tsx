import { useState, type ReactElement } from 'react';
import { getProjectName, type ProjectReference } from '../../domain/project';
import type { FieldProps } from '../../hooks/useForm';
import { PickerField } from '../form/PickerField';
import { ProjectPickerSheet } from './ProjectPickerSheet';

interface ProjectFieldProps extends FieldProps<ProjectReference | null> {
  isDisabled?: boolean;
}

/** An optional link to a project. It reads the repository only while its sheet is open. */
export function ProjectField({
  value,
  onChange,
  error,
  handleRef,
  isDisabled,
}: ProjectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Project"
        text={value && getProjectName(value)}
        error={error}
        handleRef={handleRef}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <ProjectPickerSheet
          selectedId={value?.id ?? null}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
