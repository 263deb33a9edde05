import type { ReactElement } from 'react';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { ProjectField } from '../../../components/records/ProjectField';
import { QueryBoundary } from '../../../components/screen/QueryBoundary';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Section';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { calculateNetAreaMm2 } from '../../../domain/area';
import { parseAreaSize } from '../../../domain/forms/areaForm';
import { formatArea } from '../../../domain/numberFormat';
import type { AreaSelection } from '../hooks/useAreaSelection';
import { AreaChecklist } from './AreaChecklist';
import { memoizeSection } from '../../../components/form/memoizeSection';
import type { SectionProps } from './SectionProps';

const SOURCE_OPTIONS = [
  { value: 'typed', label: 'Type sizes' },
  { value: 'project', label: 'From a project' },
] as const;

export interface AreaSectionProps extends SectionProps {
  selection: AreaSelection;
  onAddRoom: (projectId: string) => void;
}

function TypedAreaFields({ form }: SectionProps): ReactElement {
  return (
    <FieldRow>
      <NumberField label="Length" unit="m" {...form.getFieldProps('length')} />
      <NumberField label="Width" unit="m" {...form.getFieldProps('width')} />
      <NumberField
        label="Deduction"
        unit="m²"
        placeholder="0"
        {...form.getFieldProps('deduction')}
      />
    </FieldRow>
  );
}

function ProjectAreaFields({
  form,
  selection,
  onAddRoom,
}: AreaSectionProps): ReactElement {
  const { project } = form.values;
  const { onChange, error, handleRef } = form.getFieldProps('areaIds');
  return (
    <>
      <ProjectField
        {...form.getFieldProps('project')}
        onChange={nextProject =>
          form.setValues({ project: nextProject, areaIds: null })
        }
      />
      <QueryBoundary query={selection.query}>
        {choices =>
          choices.length > 0 ? (
            <FieldFrame error={error} handleRef={handleRef}>
              <AreaChecklist
                choices={choices}
                selected={selection.selected}
                onChange={onChange}
              />
            </FieldFrame>
          ) : (
            project && (
              <FieldFrame
                hint="This project has no measured areas yet."
                error={error && 'Add a room, or choose “Type sizes”'}
                handleRef={handleRef}
              >
                <Button
                  variant="secondary"
                  icon="plus"
                  label="Add room"
                  onPress={() => {
                    onChange(null);
                    onAddRoom(project.id);
                  }}
                />
              </FieldFrame>
            )
          )
        }
      </QueryBoundary>
    </>
  );
}

function UnmemoizedAreaSection(props: AreaSectionProps): ReactElement {
  const { form } = props;
  const isTyped = form.values.areaSource === 'typed';
  const size = parseAreaSize(form.values);
  return (
    <Section
      step={1}
      title="Room"
      accessory={
        isTyped &&
        size.ok && (
          <Text variant="label" color="muted" isTabular>
            {formatArea(calculateNetAreaMm2({ ...size.value, cutouts: [] }))}{' '}
            net
          </Text>
        )
      }
    >
      <SegmentedControl
        label="Measurements"
        options={SOURCE_OPTIONS}
        {...form.getFieldProps('areaSource')}
      />
      {isTyped ? (
        <TypedAreaFields form={form} />
      ) : (
        <ProjectAreaFields {...props} />
      )}
    </Section>
  );
}

export const AreaSection = memoizeSection(
  ['areaSource', 'length', 'width', 'deduction', 'project', 'areaIds'],
  UnmemoizedAreaSection,
);
