import { listAreaIds } from '../estimateAreas';
import { formatMoneyInput } from '../numberFormat';
import type { ProjectReference } from '../project';
import type {
  Calculation,
  CurrencyCode,
  EstimateInput,
  Settings,
} from '../types';
import type { AreaSizeValues } from './areaForm';
import {
  BLANK_TILE_VALUES,
  toTileValues,
  type TileValues,
} from './estimateTileFields';

export type AreaSource = 'typed' | 'project';

interface RateValues {
  jointWidthMm: string;
  jointDepthMm: string;
  groutBagKg: string;
  groutBagPriceMinor: string;
  adhesiveKgPerM2: string;
  adhesiveBagKg: string;
  adhesiveBagPriceMinor: string;
  laborRateMinor: string;
  dailyOutputM2: string;
}

export interface EstimateFormValues
  extends AreaSizeValues, TileValues, RateValues {
  areaSource: AreaSource;
  project: ProjectReference | null;
  /** Null until the user changes the default selection. */
  areaIds: string[] | null;
  wastePct: string;
  hasAdhesive: boolean;
  currencyCode: CurrencyCode;
}

type EstimateSettings = Pick<Settings, 'currencyCode' | 'defaultWastePct'>;

const DEFAULT_JOINT_WIDTH_MM = 3;
const DEFAULT_JOINT_DEPTH_MM = 8;
const DEFAULT_GROUT_BAG_KG = 5;
const DEFAULT_ADHESIVE_BAG_KG = 20;
const DEFAULT_DAILY_OUTPUT_M2 = 8;

/** The inputs of `calculation`, without prices that are in another currency. */
function getReusableInputs(
  calculation: Calculation,
  currencyCode: CurrencyCode,
): EstimateInput {
  const { inputs } = calculation;
  return calculation.currencyCode === currencyCode
    ? inputs
    : {
        ...inputs,
        boxPriceMinor: null,
        groutBagPriceMinor: null,
        laborRateMinor: null,
        adhesive: inputs.adhesive && {
          ...inputs.adhesive,
          bagPriceMinor: null,
        },
      };
}

function toRateValues(
  inputs: EstimateInput | null,
  currencyCode: CurrencyCode,
): RateValues {
  const formatAmount = (amountMinor: number | null = null): string =>
    formatMoneyInput(amountMinor, currencyCode);
  return {
    jointWidthMm: String(inputs?.jointWidthMm ?? DEFAULT_JOINT_WIDTH_MM),
    // The depth is the thickness of one tile, so it is not a rate to reuse.
    jointDepthMm: String(DEFAULT_JOINT_DEPTH_MM),
    groutBagKg: String(inputs?.groutBagKg ?? DEFAULT_GROUT_BAG_KG),
    groutBagPriceMinor: formatAmount(inputs?.groutBagPriceMinor),
    adhesiveKgPerM2: String(inputs?.adhesive?.kgPerM2 ?? ''),
    adhesiveBagKg: String(inputs?.adhesive?.bagKg ?? DEFAULT_ADHESIVE_BAG_KG),
    adhesiveBagPriceMinor: formatAmount(inputs?.adhesive?.bagPriceMinor),
    laborRateMinor: formatAmount(inputs?.laborRateMinor),
    dailyOutputM2: String(inputs?.dailyOutputM2 ?? DEFAULT_DAILY_OUTPUT_M2),
  };
}

/** A new estimate, with the rates of `latest` and no tile. */
export function createEstimateFormValues(
  { currencyCode, defaultWastePct }: EstimateSettings,
  project: ProjectReference | null,
  latest: Calculation | null,
): EstimateFormValues {
  return {
    areaSource: project ? 'project' : 'typed',
    length: '',
    width: '',
    deduction: '',
    project,
    areaIds: null,
    ...BLANK_TILE_VALUES,
    wastePct: String(defaultWastePct),
    ...toRateValues(
      latest && getReusableInputs(latest, currencyCode),
      currencyCode,
    ),
    hasAdhesive: false,
    currencyCode,
  };
}

/** A new estimate, with every input of `calculation`. */
export function toEstimateFormValues(
  settings: EstimateSettings,
  project: ProjectReference | null,
  calculation: Calculation,
): EstimateFormValues {
  const inputs = getReusableInputs(calculation, settings.currencyCode);
  const typedArea =
    listAreaIds(inputs.areas).length === 0 ? inputs.areas[0] : undefined;
  return {
    ...createEstimateFormValues(settings, project, calculation),
    areaSource: typedArea ? 'typed' : 'project',
    length: String(typedArea?.lengthM ?? ''),
    width: String(typedArea?.widthM ?? ''),
    deduction: String(typedArea?.deductionM2 || ''),
    ...toTileValues(inputs, settings.currencyCode),
    wastePct: String(inputs.wastePct),
    jointDepthMm: String(inputs.jointDepthMm),
    hasAdhesive: inputs.adhesive !== undefined,
  };
}
