import type { Surface } from './area';
import type { CurrencyCode, StoredRecord, Timestamp } from './common';

export interface EstimateArea {
  lengthM: number;
  widthM: number;
  /** Includes cutouts, so it can have up to six decimals. */
  deductionM2: number;
  /** The next three fields are present when the area was read from a project. */
  areaId?: string;
  name?: string;
  surface?: Surface;
}

export interface AdhesiveInput {
  kgPerM2: number;
  bagKg: number;
  bagPriceMinor: number | null;
}

/** A null price was not entered, which differs from a price of 0. */
export interface EstimateInput {
  areas: EstimateArea[];
  tileName?: string;
  tileLengthMm: number;
  tileWidthMm: number;
  jointWidthMm: number;
  jointDepthMm: number;
  wastePct: number;
  boxCoverageM2: number;
  boxPriceMinor: number | null;
  groutBagKg: number;
  groutBagPriceMinor: number | null;
  laborRateMinor: number | null;
  dailyOutputM2: number;
  adhesive?: AdhesiveInput;
}

export interface EstimateResult {
  /** Exact, with up to six decimals. Rounded only for display. */
  netAreaM2: number;
  tileCount: number;
  boxCount: number;
  groutKg: number;
  groutBagCount: number;
  adhesive?: { kg: number; bagCount: number };
  /** A price that was not entered contributes 0 to these costs. */
  materialCostMinor: number;
  laborCostMinor: number;
  workingDayCount: number;
}

/** Copied to an estimate's quote lines and materials, so that they name their areas after it is deleted. */
export interface SourceEstimate {
  id: string;
  label: string;
  areas: EstimateArea[];
}

/** A history entry: a snapshot that later changes to areas do not affect. */
export interface Calculation extends StoredRecord {
  label: string;
  projectId: string | null;
  currencyCode: CurrencyCode;
  inputs: EstimateInput;
  results: EstimateResult;
  createdAt: Timestamp;
}
