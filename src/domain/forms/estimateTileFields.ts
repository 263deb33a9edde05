import { formatMoneyInput } from '../numberFormat';
import {
  COMMON_TILE_SIZES,
  formatTileSize,
  type CommonTileSize,
} from '../tileSizes';
import type { CurrencyCode, RecentTile } from '../types';

export interface TileFields {
  tileLengthMm: string;
  tileWidthMm: string;
  boxCoverageM2: string;
  boxPriceMinor: string;
  tileName: string;
}

export interface TileValues extends TileFields {
  /** The fields as a recent tile or a history entry filled them. */
  copiedTile: TileFields | null;
}

export const BLANK_TILE_VALUES: TileValues = {
  tileLengthMm: '',
  tileWidthMm: '',
  boxCoverageM2: '',
  boxPriceMinor: '',
  tileName: '',
  copiedTile: null,
};

/** A tile that is turned by 90° is the same tile. */
function isSameSize(first: TileFields, second: TileFields): boolean {
  const toKey = (tile: TileFields): string =>
    [tile.tileLengthMm, tile.tileWidthMm].sort().join();
  return toKey(first) === toKey(second);
}

export function toTileValues(
  tile: RecentTile,
  currencyCode: CurrencyCode,
): TileValues {
  const fields = {
    tileLengthMm: String(tile.tileLengthMm),
    tileWidthMm: String(tile.tileWidthMm),
    boxCoverageM2: String(tile.boxCoverageM2),
    boxPriceMinor: formatMoneyInput(tile.boxPriceMinor, currencyCode),
    tileName: tile.tileName ?? '',
  };
  return { ...fields, copiedTile: fields };
}

export function isTileSelected(
  values: TileFields,
  tile: RecentTile,
  currencyCode: CurrencyCode,
): boolean {
  const fields = toTileValues(tile, currencyCode);
  return (
    isSameSize(values, fields) &&
    values.tileName === fields.tileName &&
    values.boxPriceMinor === fields.boxPriceMinor
  );
}

export function findCommonSize(values: TileFields): CommonTileSize | undefined {
  return COMMON_TILE_SIZES.find(
    size =>
      String(size.tileLengthMm) === values.tileLengthMm &&
      String(size.tileWidthMm) === values.tileWidthMm,
  );
}

/** A different size is a different tile, so the previous tile's box and name do not carry over. */
export function applyCommonSize(
  values: TileValues,
  size: CommonTileSize,
): TileValues {
  const sizeFields = {
    tileLengthMm: String(size.tileLengthMm),
    tileWidthMm: String(size.tileWidthMm),
  };
  const hasNoSize = values.tileLengthMm === '' || values.tileWidthMm === '';
  const isSameTile =
    (hasNoSize && !values.copiedTile) ||
    isSameSize(values, { ...values, ...sizeFields });
  const { boxCoverageM2, boxPriceMinor, tileName, copiedTile } = isSameTile
    ? values
    : BLANK_TILE_VALUES;
  return {
    ...sizeFields,
    boxCoverageM2: boxCoverageM2 || String(size.usualBoxCoverageM2),
    boxPriceMinor,
    tileName,
    copiedTile,
  };
}

/** Names the copied values that remain after the size was typed over. */
export function describeCopiedValues(values: TileValues): string | null {
  const { copiedTile } = values;
  if (!copiedTile || isSameSize(values, copiedTile)) {
    return null;
  }
  const isCopied = (name: keyof TileFields): boolean =>
    values[name] !== '' && values[name] === copiedTile[name];
  const names = [
    isCopied('boxPriceMinor') && 'box price',
    isCopied('tileName') && 'name',
  ].filter(Boolean);
  const size = formatTileSize({
    tileLengthMm: Number(copiedTile.tileLengthMm),
    tileWidthMm: Number(copiedTile.tileWidthMm),
  });
  return names.length === 0
    ? null
    : `Check the ${names.join(' and ')}: copied from the ${size} tile.`;
}
