import type { ReactElement } from 'react';
import {
  COMMON_TILE_SIZES,
  formatTileSize,
  type CommonTileSize,
} from '../../domain/tileSizes';
import type { FieldProps } from '../../hooks/useForm';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldRow } from './FieldRow';
import { NumberField } from './NumberField';

const SIZE_OPTIONS = COMMON_TILE_SIZES.map(size => ({
  value: formatTileSize(size),
  label: formatTileSize(size),
  size,
}));

interface TileSizeFieldsProps {
  lengthField: FieldProps<string>;
  widthField: FieldProps<string>;
  /** Must set both fields. The form decides what else a new size changes. */
  onSelectSize: (size: CommonTileSize) => void;
}

/** The common sizes as chips, above the tile's length and width. */
export function TileSizeFields({
  lengthField,
  widthField,
  onSelectSize,
}: TileSizeFieldsProps): ReactElement {
  const selected = SIZE_OPTIONS.find(
    ({ size }) =>
      String(size.tileLengthMm) === lengthField.value &&
      String(size.tileWidthMm) === widthField.value,
  );

  function selectSize(value: string): void {
    const option = SIZE_OPTIONS.find(other => other.value === value);
    if (option) {
      onSelectSize(option.size);
    }
  }

  return (
    <>
      <ChipGroup
        label="Common sizes"
        options={SIZE_OPTIONS}
        value={selected?.value ?? null}
        onChange={selectSize}
      />
      <FieldRow>
        <NumberField label="Tile length" unit="mm" {...lengthField} />
        <NumberField label="Tile width" unit="mm" {...widthField} />
      </FieldRow>
    </>
  );
}
