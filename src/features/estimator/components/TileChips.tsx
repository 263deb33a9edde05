import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { OptionGroupProps } from '../../../components/ui/option';
import { Text } from '../../../components/ui/Text';
import {
  applyCommonSize,
  findCommonSize,
  isTileSelected,
  toTileValues,
} from '../../../domain/forms/estimateTileFields';
import { formatMoney, formatNumber } from '../../../domain/numberFormat';
import { COMMON_TILE_SIZES, formatTileSize } from '../../../domain/tileSizes';
import type { CurrencyCode, RecentTile } from '../../../domain/types';
import { useStableCallback } from '../hooks/useStableCallback';
import type { SectionProps } from './memoizeSection';

const SIZE_OPTIONS = COMMON_TILE_SIZES.map(size => ({
  value: formatTileSize(size),
  label: formatTileSize(size),
}));

export interface RecentTileProps extends SectionProps {
  recentTiles: readonly RecentTile[];
}

/** Memoized, so that a keystroke renders the chips only when it changes the selected one. */
const CaptionedChips = memo(function UnmemoizedChips(
  props: OptionGroupProps<string>,
) {
  return (
    <View>
      <Text aria-hidden variant="caption" color="muted">
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </View>
  );
});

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
    <CaptionedChips
      label="Recent tiles"
      options={options}
      value={selectedIndex < 0 ? null : String(selectedIndex)}
      onChange={selectTile}
    />
  );
}

export function CommonSizeChips({ form }: SectionProps): ReactElement {
  const selectedSize = findCommonSize(form.values);
  const selectSize = useStableCallback((label: string) => {
    const size = COMMON_TILE_SIZES.find(
      candidate => formatTileSize(candidate) === label,
    );
    if (size) {
      form.setValues(applyCommonSize(form.values, size));
    }
  });
  return (
    <CaptionedChips
      label="Common sizes"
      options={SIZE_OPTIONS}
      value={selectedSize ? formatTileSize(selectedSize) : null}
      onChange={selectSize}
    />
  );
}
