import {
  memo,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { TileSizeFields } from '../../../components/form/TileSizeFields';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import {
  applyCommonSize,
  isTileSelected,
  toTileValues,
} from '../../../domain/forms/estimateTileFields';
import { formatMoney, formatNumber } from '../../../domain/numberFormat';
import { formatTileSize, type CommonTileSize } from '../../../domain/tileSizes';
import type { CurrencyCode, RecentTile } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { memoizeSection } from '../../../components/form/memoizeSection';
import type { SectionProps } from './SectionProps';

export interface RecentTileProps extends SectionProps {
  recentTiles: readonly RecentTile[];
}

interface SizeFieldsProps extends SectionProps {
  onSelectSize: (size: CommonTileSize) => void;
}

function CaptionedGroup({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="caption" color="muted">
        {caption}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

// Memoized, so that typing a box price or a name renders no chip.
const MemoizedChipGroup = memo(ChipGroup<string>);

const MemoizedSizeFields = memoizeSection(
  ['tileLengthMm', 'tileWidthMm'],
  function UnmemoizedSizeFields({ form, onSelectSize }: SizeFieldsProps) {
    return (
      <TileSizeFields
        lengthField={form.getFieldProps('tileLengthMm')}
        widthField={form.getFieldProps('tileWidthMm')}
        onSelectSize={onSelectSize}
      />
    );
  },
);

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

export function RecentTileChips({
  form,
  recentTiles,
}: RecentTileProps): ReactElement {
  const { currencyCode } = form.values;
  const options = useMemo(
    () =>
      recentTiles.map((tile, index) => ({
        value: String(index),
        label: describeRecentTile(tile, currencyCode),
      })),
    [recentTiles, currencyCode],
  );
  const selectedIndex = recentTiles.findIndex(tile =>
    isTileSelected(form.values, tile, currencyCode),
  );
  const selectTile = useStableCallback((index: string) => {
    const tile = recentTiles[Number(index)];
    if (tile) {
      form.setValues(toTileValues(tile, currencyCode));
    }
  });
  return (
    <CaptionedGroup caption="Recent tiles">
      <MemoizedChipGroup
        label="Recent tiles"
        options={options}
        value={selectedIndex < 0 ? null : String(selectedIndex)}
        onChange={selectTile}
      />
    </CaptionedGroup>
  );
}

export function CommonSizeFields({ form }: SectionProps): ReactElement {
  const selectSize = useStableCallback((size: CommonTileSize) =>
    form.setValues(applyCommonSize(form.values, size)),
  );
  return (
    <CaptionedGroup caption="Common sizes">
      <MemoizedSizeFields form={form} onSelectSize={selectSize} />
    </CaptionedGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.m } });
