import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { toOptions } from '../../../components/ui/option';
import { Section } from '../../../components/ui/Section';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SURFACE_LABELS, WIDTH_LABELS } from '../../../domain/areaText';
import {
  parseAreaDraft,
  parseAreaForm,
  type AreaFormValues,
} from '../../../domain/forms/areaForm';
import { SURFACES } from '../../../domain/types';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import { AreaDrawing } from '../components/AreaDrawing';
import { CutoutSection } from '../components/CutoutSection';
import { DrawingPlaceholder } from '../components/DrawingPlaceholder';
import { NetAreaSummary } from '../components/NetAreaSummary';

const SURFACE_OPTIONS = toOptions(SURFACES, SURFACE_LABELS);

interface AreaFormViewProps extends FormViewProps<AreaFormValues> {
  defaultName: string;
  roomName?: string;
  hasLayout: boolean;
  /** Saves any edits first. */
  onPlanLayout: () => void;
}

export function AreaFormView({
  form,
  defaultName,
  roomName,
  hasLayout,
  onPlanLayout,
  ...screen
}: AreaFormViewProps): ReactElement {
  const draft = parseAreaDraft(form.values);
  const result = parseAreaForm(form.values);
  return (
    <FormScreen
      {...screen}
      title={screen.onDelete ? 'Edit area' : 'New area'}
      deleteLabel="Delete area"
      summary={<NetAreaSummary areas={result.ok ? [result.value] : null} />}
    >
      <Section title={roomName}>
        <TextField
          label="Name"
          placeholder={defaultName}
          {...form.getFieldProps('name')}
        />
        <SegmentedControl
          label="Surface"
          options={SURFACE_OPTIONS}
          {...form.getFieldProps('surface')}
        />
        <FieldRow>
          <NumberField
            label="Length"
            unit="m"
            {...form.getFieldProps('length')}
          />
          <NumberField
            label={WIDTH_LABELS[form.values.surface]}
            unit="m"
            {...form.getFieldProps('width')}
          />
        </FieldRow>
        <NumberField
          label="Deduction"
          unit="m²"
          placeholder="0"
          {...form.getFieldProps('deduction')}
        />
      </Section>
      {!draft.ok && <DrawingPlaceholder />}
      {draft.ok && (
        <>
          <Section
            title="Drawing"
            action={
              <Button
                variant="text"
                icon="view-grid-outline"
                label={form.isDirty ? 'Save and plan layout' : 'Plan layout'}
                onPress={onPlanLayout}
              />
            }
          >
            <AreaDrawing area={draft.value} />
            {hasLayout && (
              <Notice
                tone="primary"
                message="This area has a saved layout, which follows its measurements."
              />
            )}
          </Section>
          <CutoutSection
            value={[draft.value]}
            onChange={areas =>
              form.setValues({ cutouts: areas.flatMap(area => area.cutouts) })
            }
            error={result.ok ? undefined : result.errors.cutouts}
            handleRef={form.getFieldProps('cutouts').handleRef}
          />
        </>
      )}
    </FormScreen>
  );
}
