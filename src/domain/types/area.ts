import type { StoredRecord } from './common';

export const SURFACES = ['floor', 'wall'] as const;
export type Surface = (typeof SURFACES)[number];

export const CUTOUT_KINDS = ['door', 'window', 'fixture', 'corner'] as const;
export type CutoutKind = (typeof CUTOUT_KINDS)[number];

/** Integer millimetres from the area's corner. On a wall, y = 0 is the floor. */
export interface Cutout {
  id: string;
  kind: CutoutKind;
  xMm: number;
  yMm: number;
  lengthMm: number;
  widthMm: number;
}

/** Groups a floor and its walls. The measurements belong to the areas. */
export interface Room extends StoredRecord {
  projectId: string;
  name: string;
}

export interface Area extends StoredRecord {
  projectId: string;
  roomId: string | null;
  name: string;
  surface: Surface;
  lengthMm: number;
  /** The height, on a wall. */
  widthMm: number;
  /** The typed deduction, which has no position. Cutouts add to it. */
  deductionMm2: number;
  cutouts: Cutout[];
}

export const LAYOUT_PATTERNS = [
  'straight',
  'half_offset',
  'third_offset',
] as const;
export type LayoutPattern = (typeof LAYOUT_PATTERNS)[number];

export type RowDirection = 'along_length' | 'along_width';

export type LayoutObjective = 'balanced_cuts' | 'fewest_tiles';

/** Every mode but `manual` derives the origin from the current measurements. */
export type OriginMode = LayoutObjective | 'from_corner' | 'manual';

export interface LayoutSettings {
  tileLengthMm: number;
  tileWidthMm: number;
  jointWidthMm: number;
  perimeterGapMm: number;
  kerfMm: number;
  pattern: LayoutPattern;
  rowDirection: RowDirection;
  originMode: OriginMode;
  originXMm: number;
  originYMm: number;
}

/** An area has at most one. It stores no surface size, so it follows the area. */
export interface SavedLayout extends StoredRecord, LayoutSettings {
  areaId: string;
}
