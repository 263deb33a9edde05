export interface TileSize {
  tileLengthMm: number;
  tileWidthMm: number;
}

/** Most used first. */
export const COMMON_TILE_SIZES: readonly TileSize[] = [
  { tileLengthMm: 600, tileWidthMm: 300 },
  { tileLengthMm: 600, tileWidthMm: 600 },
  { tileLengthMm: 200, tileWidthMm: 100 },
  { tileLengthMm: 1200, tileWidthMm: 600 },
  { tileLengthMm: 300, tileWidthMm: 300 },
  { tileLengthMm: 1200, tileWidthMm: 200 },
  { tileLengthMm: 800, tileWidthMm: 800 },
  { tileLengthMm: 450, tileWidthMm: 450 },
  { tileLengthMm: 150, tileWidthMm: 75 },
];

/** "600 × 300". */
export function formatTileSize(size: TileSize): string {
  return `${size.tileLengthMm} × ${size.tileWidthMm}`;
}
