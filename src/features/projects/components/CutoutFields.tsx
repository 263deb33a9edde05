import type { ReactElement } from 'react';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import {
  CORNERS,
  getCornerLabel,
  type AreaDraft,
} from '../../../domain/cutout';
import {
  getCutoutSizeLabels,
  parseCutoutDraft,
  parseCutoutForm,
  type CutoutFormValues,
} from '../../../domain/forms/cutoutForm';
import { formatMetres } from '../../../domain/numberFormat';
import type { Form } from '../../../hooks/useForm';
import { AreaDrawing } from './AreaDrawing';

interface CutoutFieldsProps {
  form: Form<CutoutFormValues>;
  /** The areas that can take this cutout. */
  areas: readonly AreaDraft[];
}

export function CutoutFields({ form, areas }: CutoutFieldsProps): ReactElement {
  const { area, kind, corner } = form.values;
  const labels = getCutoutSizeLabels(area);
  const draft = parseCutoutDraft(form.values);
  const cutout = draft.ok ? draft.value : undefined;
  const cornerField = form.getFieldProps('corner');
  return (
    <>
      {areas.length > 1 && (
        <ChipGroup
          label="Surface"
          options={areas.map(({ name }) => ({ value: name, label: name }))}
          value={area.name}
          onChange={name =>
            form.setValues({
              area: areas.find(other => other.name === name) ?? area,
            })
          }
        />
      )}
      <AreaDrawing
        area={area}
        highlight={
          cutout && { cutout, isValid: parseCutoutForm(form.values).ok }
        }
      />
      <FieldRow>
        <NumberField
          label={labels.length}
          unit="m"
          {...form.getFieldProps('length')}
        />
        <NumberField
          label={labels.width}
          unit="m"
          {...form.getFieldProps('width')}
        />
      </FieldRow>
      {kind === 'corner' ? (
        <FieldFrame error={cornerField.error} handleRef={cornerField.handleRef}>
          <ChipGroup
            label="Corner"
            options={CORNERS.map(value => ({
              value,
              label: getCornerLabel(value, area.surface),
            }))}
            value={corner}
            onChange={cornerField.onChange}
          />
        </FieldFrame>
      ) : (
        <FieldRow>
          <NumberField
            label="From left"
            unit="m"
            placeholder={cutout && formatMetres(cutout.xMm)}
            {...form.getFieldProps('x')}
          />
          <NumberField
            label={area.surface === 'wall' ? 'From floor' : 'From top'}
            unit="m"
            placeholder={cutout && formatMetres(cutout.yMm)}
            {...form.getFieldProps('y')}
          />
        </FieldRow>
      )}
    </>
  );
}
