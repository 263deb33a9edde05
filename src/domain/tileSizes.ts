export interface TileSize {
  tileLengthMm: number;
  tileWidthMm: number;
}

export interface CommonTileSize extends TileSize {
  /** A starting value: the coverage varies by manufacturer. */
  usualBoxCoverageM2: number;
}

/** Most used first. */
export const COMMON_TILE_SIZES: readonly CommonTileSize[] = [
  { tileLengthMm: 600, tileWidthMm: 300, usualBoxCoverageM2: 1.44 },
  { tileLengthMm: 600, tileWidthMm: 600, usualBoxCoverageM2: 1.44 },
  { tileLengthMm: 200, tileWidthMm: 100, usualBoxCoverageM2: 1 },
  { tileLengthMm: 1200, tileWidthMm: 600, usualBoxCoverageM2: 1.44 },
  { tileLengthMm: 300, tileWidthMm: 300, usualBoxCoverageM2: 0.99 },
  { tileLengthMm: 1200, tileWidthMm: 200, usualBoxCoverageM2: 1.2 },
  { tileLengthMm: 800, tileWidthMm: 800, usualBoxCoverageM2: 1.28 },
  { tileLengthMm: 450, tileWidthMm: 450, usualBoxCoverageM2: 1.215 },
  { tileLengthMm: 150, tileWidthMm: 75, usualBoxCoverageM2: 0.99 },
];

/** "600 × 300". */
export function formatTileSize(size: TileSize): string {
  return `${size.tileLengthMm} × ${size.tileWidthMm}`;
}
