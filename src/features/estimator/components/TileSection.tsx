import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldRow } from '../../../components/form/FieldRow';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import {
  applyCommonSize,
  describeCopiedValues,
  findCommonSize,
  isTileSelected,
  toTileValues,
} from '../../../domain/forms/estimateTileFields';
import { formatMoney, formatNumber } from '../../../domain/numberFormat';
import { COMMON_TILE_SIZES, formatTileSize } from '../../../domain/tileSizes';
import type { CurrencyCode, RecentTile } from '../../../domain/types';
import { memoizeSection, type SectionProps } from './memoizeSection';

const SIZE_OPTIONS = COMMON_TILE_SIZES.map(size => ({
  value: formatTileSize(size),
  label: formatTileSize(size),
}));

const WASTE_OPTIONS = [
  { value: '10', label: 'Straight 10%' },
  { value: '15', label: 'Diagonal 15%' },
  { value: '20', label: 'Herringbone 20%' },
];

export interface TileSectionProps extends SectionProps {
  recentTiles: readonly RecentTile[];
}

function describeRecentTile(
  tile: RecentTile,
  currencyCode: CurrencyCode,
): string {
  const box =
    tile.boxPriceMinor === null
      ? `${formatNumber(tile.boxCoverageM2)} m² box`
      : formatMoney(tile.boxPriceMinor, currencyCode);
  return `${tile.tileName || formatTileSize(tile)} · ${box}`;
}

function RecentTileChips({
  form,
  recentTiles,
}: TileSectionProps): ReactElement {
  const { currencyCode } = form.values;
  function selectTile(index: string): void {
    const tile = recentTiles[Number(index)];
    if (tile) {
      form.setValues(toTileValues(tile, currencyCode));
    }
  }
  return (
    <View>
      <Text aria-hidden variant="caption" color="muted">
        Recent tiles
      </Text>
      <ChipGroup
        label="Recent tiles"
        options={recentTiles.map((tile, index) => ({
          value: String(index),
          label: describeRecentTile(tile, currencyCode),
        }))}
        value={String(
          recentTiles.findIndex(tile =>
            isTileSelected(form.values, tile, currencyCode),
          ),
        )}
        onChange={selectTile}
      />
    </View>
  );
}

function CommonSizeChips({ form }: SectionProps): ReactElement {
  const selectedSize = findCommonSize(form.values);
  function selectSize(label: string): void {
    const size = COMMON_TILE_SIZES.find(
      candidate => formatTileSize(candidate) === label,
    );
    if (size) {
      form.setValues(applyCommonSize(form.values, size));
    }
  }
  return (
    <View>
      <Text aria-hidden variant="caption" color="muted">
        Common sizes
      </Text>
      <ChipGroup
        label="Common sizes"
        options={SIZE_OPTIONS}
        value={selectedSize ? formatTileSize(selectedSize) : null}
        onChange={selectSize}
      />
    </View>
  );
}

const WasteFields = memoizeSection(
  ['wastePct'],
  function WasteFields({ form }: SectionProps) {
    const waste = form.getFieldProps('wastePct');
    return (
      <>
        <NumberField label="Waste" unit="%" {...waste} />
        <ChipGroup
          label="Waste by pattern"
          options={WASTE_OPTIONS}
          value={waste.value}
          onChange={waste.onChange}
        />
      </>
    );
  },
);

const TileFields = memoizeSection(
  [
    'tileLengthMm',
    'tileWidthMm',
    'boxCoverageM2',
    'boxPriceMinor',
    'tileName',
    'copiedTile',
    'currencyCode',
  ],
  function TileFields({ form, recentTiles }: TileSectionProps) {
    const { values } = form;
    const copyWarning = describeCopiedValues(values);
    const isUsualBox =
      !values.copiedTile &&
      values.boxCoverageM2 ===
        findCommonSize(values)?.usualBoxCoverageM2.toString();
    return (
      <>
        {recentTiles.length > 0 && (
          <RecentTileChips form={form} recentTiles={recentTiles} />
        )}
        <CommonSizeChips form={form} />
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
        <FieldRow>
          <NumberField
            label="Box coverage"
            unit="m²"
            {...form.getFieldProps('boxCoverageM2')}
          />
          <MoneyField
            label="Box price"
            placeholder="Optional"
            currencyCode={values.currencyCode}
            {...form.getFieldProps('boxPriceMinor')}
          />
        </FieldRow>
        {isUsualBox && (
          <Text variant="meta" color="muted">
            A usual coverage for this size. Check your box.
          </Text>
        )}
        <TextField
          label="Tile name"
          placeholder="Optional"
          {...form.getFieldProps('tileName')}
        />
        {copyWarning !== null && (
          <Notice tone="warning" message={copyWarning} />
        )}
      </>
    );
  },
);

export function TileSection({
  form,
  recentTiles,
}: TileSectionProps): ReactElement {
  return (
    <Section step={2} title="Tile">
      <TileFields form={form} recentTiles={recentTiles} />
      <WasteFields form={form} />
    </Section>
  );
}
