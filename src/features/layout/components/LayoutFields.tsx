import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { toOptions } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SURFACE_LABELS, WIDTH_LABELS } from '../../../domain/areaText';
import type { LayoutFormValues } from '../../../domain/forms/layoutForm';
import { COMMON_TILE_SIZES, formatTileSize } from '../../../domain/tileSizes';
import { SURFACES } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';

const SURFACE_OPTIONS = toOptions(SURFACES, SURFACE_LABELS);

const TILE_OPTIONS = COMMON_TILE_SIZES.map(tile => ({
  value: formatTileSize(tile),
  label: formatTileSize(tile),
  fields: {
    tileLengthMm: String(tile.tileLengthMm),
    tileWidthMm: String(tile.tileWidthMm),
  },
}));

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
  const { tileLengthMm, tileWidthMm } = form.values;
  const selected = TILE_OPTIONS.find(
    ({ fields }) =>
      fields.tileLengthMm === tileLengthMm &&
      fields.tileWidthMm === tileWidthMm,
  );
  return (
    <>
      <ChipGroup
        label="Common tile sizes"
        options={TILE_OPTIONS}
        value={selected?.value ?? null}
        onChange={value =>
          form.setValues(
            TILE_OPTIONS.find(option => option.value === value)?.fields ?? {},
          )
        }
      />
      <FieldRow>
        <NumberField
          label="Tile length"
          unit="mm"
          {...form.getFieldProps('tileLengthMm')}
        />
        <NumberField
          label="Tile width"
          unit="mm"
          {...form.getFieldProps('tileWidthMm')}
        />
      </FieldRow>
    </>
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
