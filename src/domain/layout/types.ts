import type { LayoutPattern, RowDirection } from '../types';

export interface RectangleMm {
  xMm: number;
  yMm: number;
  /** The extent along x. */
  lengthMm: number;
  /** The extent along y. */
  widthMm: number;
}

export interface LayoutInputWithoutOrigin {
  surfaceLengthMm: number;
  surfaceWidthMm: number;
  cutouts: readonly RectangleMm[];
  tileLengthMm: number;
  tileWidthMm: number;
  jointWidthMm: number;
  perimeterGapMm: number;
  kerfMm: number;
  pattern: LayoutPattern;
  /** Defaults to `along_length`. */
  rowDirection?: RowDirection;
}

/** A corner of one tile, in surface coordinates for both row directions. */
export interface LayoutOrigin {
  originXMm: number;
  originYMm: number;
}

export type LayoutInput = LayoutInputWithoutOrigin & LayoutOrigin;

export type TileAxis = 'length' | 'width';

/** Pieces that measure the same in whole millimetres. Sizes follow the tile's own axes. */
export interface CutListEntry {
  letter: string;
  lengthMm: number;
  widthMm: number;
  pieceCount: number;
  /** Notches and holes, from the piece's corner. Empty for a rectangular piece. */
  notches: RectangleMm[];
}

/** `tileCount` tiles, each of which yields one piece for each of `letters`. */
export interface SharedTile {
  letters: string[];
  tileCount: number;
  /** The axis whose two ends supply the pieces, or `split` where a cutout divides one position. */
  kind: TileAxis | 'split';
}

export interface LayoutPlan extends LayoutOrigin {
  fullTileCount: number;
  /** Grid positions that need a cut. A split position counts once. */
  cutTileCount: number;
  requiredTileCount: number;
  smallestCutMm: number | null;
  /** The cut that is the smallest fraction of its tile side. */
  worstCut: { sizeMm: number; tileSideMm: number } | null;
  cutList: CutListEntry[];
  sharedTiles: SharedTile[];
}
