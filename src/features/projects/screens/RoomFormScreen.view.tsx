import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Section } from '../../../components/ui/Section';
import type { AreaDraft } from '../../../domain/cutout';
import {
  parseRoomDraft,
  parseRoomForm,
  type RoomFormValues,
} from '../../../domain/forms/roomForm';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import { CutoutSection } from '../components/CutoutSection';
import { DrawingPlaceholder } from '../components/DrawingPlaceholder';
import { NetAreaSummary } from '../components/NetAreaSummary';
import { RoomAreaSection } from '../components/RoomAreaSection';

const NAME_OPTIONS = [
  'Bathroom',
  'Kitchen',
  'Shower',
  'Hall',
  'Utility room',
  'Terrace',
].map(name => ({ value: name, label: name }));

interface RoomFormViewProps extends FormViewProps<RoomFormValues> {
  defaultName: string;
}

export function RoomFormView({
  form,
  defaultName,
  ...screen
}: RoomFormViewProps): ReactElement {
  const draft = parseRoomDraft(form.values);
  const result = parseRoomForm(form.values);
  // These errors depend on several fields, so they follow the values instead of the last save.
  const errors = result.ok ? {} : result.errors;

  function changeCutouts(areas: AreaDraft[]): void {
    const changes = Object.fromEntries(
      areas.map(area => [area.name, area.cutouts]),
    );
    form.setValues({ cutouts: { ...form.values.cutouts, ...changes } });
  }

  return (
    <FormScreen
      {...screen}
      title="New room"
      summary={<NetAreaSummary areas={result.ok ? result.value.areas : null} />}
    >
      <Section>
        <TextField
          label="Name"
          placeholder={defaultName}
          {...form.getFieldProps('name')}
        />
        <ChipGroup
          label="Common names"
          options={NAME_OPTIONS}
          {...form.getFieldProps('name')}
        />
        <FieldRow>
          <NumberField
            label="Length"
            unit="m"
            {...form.getFieldProps('length')}
          />
          <NumberField
            label="Width"
            unit="m"
            {...form.getFieldProps('width')}
          />
        </FieldRow>
        <NumberField
          label="Wall height"
          unit="m"
          placeholder="Optional"
          hint="The height to be tiled. Leave it blank for a floor only."
          {...form.getFieldProps('height')}
        />
      </Section>
      {!draft.ok && <DrawingPlaceholder />}
      {draft.ok && (
        <RoomAreaSection
          areas={draft.value.availableAreas}
          {...form.getFieldProps('selectedAreaNames')}
          error={errors.selectedAreaNames}
        />
      )}
      {draft.ok && draft.value.areas.length > 0 && (
        <CutoutSection
          value={draft.value.areas}
          onChange={changeCutouts}
          error={errors.cutouts}
          handleRef={form.getFieldProps('cutouts').handleRef}
        />
      )}
    </FormScreen>
  );
}
