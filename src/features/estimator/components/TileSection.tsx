import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/form/FieldRow';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import {
  describeCopiedValues,
  findCommonSize,
} from '../../../domain/forms/estimateTileFields';
import { memoizeSection } from '../../../components/form/memoizeSection';
import type { SectionProps } from './SectionProps';
import {
  CommonSizeFields,
  RecentTileChips,
  type RecentTileProps,
} from './TileChips';

const WASTE_OPTIONS = [
  { value: '10', label: 'Straight 10%' },
  { value: '15', label: 'Diagonal 15%' },
  { value: '20', label: 'Herringbone 20%' },
];

const WasteFields = memoizeSection(
  ['wastePct'],
  function UnmemoizedWasteFields({ form }: SectionProps) {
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
  function UnmemoizedTileFields({ form, recentTiles }: RecentTileProps) {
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
        <CommonSizeFields form={form} />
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
}: RecentTileProps): ReactElement {
  return (
    <Section step={2} title="Tile">
      <TileFields form={form} recentTiles={recentTiles} />
      <WasteFields form={form} />
    </Section>
  );
}
