import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { TileSizeFields } from '../../../components/form/TileSizeFields';
import { toOptions } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SURFACE_LABELS, WIDTH_LABELS } from '../../../domain/areaText';
import type { LayoutFormValues } from '../../../domain/forms/layoutForm';
import { SURFACES } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';

const SURFACE_OPTIONS = toOptions(SURFACES, SURFACE_LABELS);

interface FieldsProps {
  form: Form<LayoutFormValues>;
}

/** A deduction cannot be drawn, so its field appears only where an estimate brought one. */
export function SurfaceFields({
  form,
  hasDeduction,
}: FieldsProps & { hasDeduction?: boolean }): ReactElement {
  const { value, onChange } = form.getFieldProps('surface');
  return (
    <>
      <SegmentedControl
        label="Surface"
        options={SURFACE_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <FieldRow>
        <NumberField
          label="Length"
          unit="m"
          {...form.getFieldProps('length')}
        />
        <NumberField
          label={WIDTH_LABELS[value]}
          unit="m"
          {...form.getFieldProps('width')}
        />
        {hasDeduction && (
          <NumberField
            label="Deduction"
            unit="m²"
            {...form.getFieldProps('deduction')}
          />
        )}
      </FieldRow>
    </>
  );
}

export function TileFields({ form }: FieldsProps): ReactElement {
  return (
    <TileSizeFields
      lengthField={form.getFieldProps('tileLengthMm')}
      widthField={form.getFieldProps('tileWidthMm')}
      onSelectSize={size =>
        form.setValues({
          tileLengthMm: String(size.tileLengthMm),
          tileWidthMm: String(size.tileWidthMm),
        })
      }
    />
  );
}

export function SpacingFields({ form }: FieldsProps): ReactElement {
  return (
    <FieldRow>
      <NumberField
        label="Joint width"
        unit="mm"
        {...form.getFieldProps('jointWidthMm')}
      />
      <NumberField
        label="Perimeter gap"
        unit="mm"
        {...form.getFieldProps('perimeterGapMm')}
      />
      <NumberField
        label="Saw kerf"
        unit="mm"
        {...form.getFieldProps('kerfMm')}
      />
    </FieldRow>
  );
}
