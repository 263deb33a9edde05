import { calculateEstimateAreaMm2 } from './estimate';
import type { AreaChoice } from './estimateAreas';
import {
  formatArea,
  formatCount,
  formatMoney,
  formatNumber,
  formatPrice,
} from './numberFormat';
import { FRACTION_DIGITS, toScaledInteger } from './scaledInteger';
import { formatTileSize } from './tileSizes';
import type { Calculation, EstimateArea, EstimateInput } from './types';

export const GROUT_NOTICE =
  'Grout figures are planning estimates. Confirm the product’s coverage before ordering.';

const MAX_LABEL_ROOM_COUNT = 2;

/** A result, saved or not. */
export type Estimate = Pick<Calculation, 'inputs' | 'results' | 'currencyCode'>;

interface CostDescription {
  amount: string;
  breakdown?: string;
}

interface EstimateCosts {
  material: CostDescription & { isPartial: boolean };
  labor: CostDescription;
  /** Null while any price is missing, because the sum would understate the job. */
  total: string | null;
  /** For example "grout and labor". Empty when every price is entered. */
  unpricedItems: string;
}

function joinWithAnd(words: readonly string[]): string {
  return [words.slice(0, -1).join(', '), ...words.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}

export function formatEstimateArea(areas: readonly EstimateArea[]): string {
  return formatArea(calculateEstimateAreaMm2(areas));
}

function formatAreaSize({ lengthM, widthM }: EstimateArea): string {
  return `${formatNumber(lengthM, 2)} × ${formatNumber(widthM, 2)} m`;
}

/** "1.90 × 2.40 m less 1.60 m²". */
export function describeAreaSize(area: EstimateArea): string {
  const deductionMm2 = toScaledInteger(
    area.deductionM2,
    FRACTION_DIGITS.exactArea,
  );
  return deductionMm2 === 0
    ? formatAreaSize(area)
    : `${formatAreaSize(area)} less ${formatArea(deductionMm2)}`;
}

/** "floor" or "wall", and "area" for a mixture. */
export function getAreaNoun(areas: readonly EstimateArea[]): string {
  const surface = areas[0]?.surface;
  return surface && areas.every(area => area.surface === surface)
    ? surface
    : 'area';
}

/** "4 walls". */
export function formatAreaCount(areas: readonly EstimateArea[]): string {
  return formatCount(areas.length, getAreaNoun(areas));
}

export function summarizeEstimateInput(inputs: EstimateInput): string {
  const [area, secondArea] = inputs.areas;
  return [
    area && !secondArea
      ? describeAreaSize(area)
      : formatAreaCount(inputs.areas),
    inputs.tileName || `${formatTileSize(inputs)} mm tile`,
    `${formatNumber(inputs.wastePct)}% waste`,
  ].join(' · ');
}

export function describeBoxCoverage({ inputs, results }: Estimate): string {
  const coveredMm2 =
    results.boxCount *
    toScaledInteger(inputs.boxCoverageM2, FRACTION_DIGITS.exactArea);
  const spareMm2 = coveredMm2 - calculateEstimateAreaMm2(inputs.areas);
  const boxes = formatCount(results.boxCount, 'box covers', 'boxes cover');
  const spare = spareMm2 === 0 ? 'nothing' : formatArea(spareMm2);
  return `${boxes} ${formatArea(coveredMm2)}, which leaves ${spare} for cuts and spares.`;
}

/** "2 bags of 5 kg". */
export function describeBags(bagCount: number, bagKg: number): string {
  return `${formatCount(bagCount, 'bag')} of ${formatNumber(bagKg)} kg`;
}

export function describeEstimateCosts({
  inputs,
  results,
  currencyCode,
}: Estimate): EstimateCosts {
  const purchases = [
    { name: 'tile', count: results.boxCount, priceMinor: inputs.boxPriceMinor },
    {
      name: 'grout',
      count: results.groutBagCount,
      priceMinor: inputs.groutBagPriceMinor,
    },
    ...(inputs.adhesive && results.adhesive
      ? [
          {
            name: 'adhesive',
            count: results.adhesive.bagCount,
            priceMinor: inputs.adhesive.bagPriceMinor,
          },
        ]
      : []),
  ];
  const terms = purchases.flatMap(({ count, priceMinor }) =>
    priceMinor === null
      ? []
      : `${formatNumber(count)} × ${formatMoney(priceMinor, currencyCode)}`,
  );
  const { laborRateMinor } = inputs;
  const unpricedNames = [
    ...purchases,
    { name: 'labor', priceMinor: laborRateMinor },
  ]
    .filter(({ priceMinor }) => priceMinor === null)
    .map(({ name }) => name);

  return {
    material: {
      amount: formatPrice(
        terms.length > 0 ? results.materialCostMinor : null,
        currencyCode,
      ),
      breakdown: terms.join(' + '),
      isPartial: terms.length > 0 && terms.length < purchases.length,
    },
    labor:
      laborRateMinor === null
        ? { amount: formatPrice(null, currencyCode) }
        : {
            amount: formatMoney(results.laborCostMinor, currencyCode),
            breakdown: `${formatEstimateArea(inputs.areas)} × ${formatMoney(laborRateMinor, currencyCode)}`,
          },
    total:
      unpricedNames.length === 0
        ? formatMoney(
            results.materialCostMinor + results.laborCostMinor,
            currencyCode,
          )
        : null,
    unpricedItems: joinWithAnd(unpricedNames),
  };
}

/** Every input but the areas, in the order of the form. */
export function listInputRows({
  inputs,
  currencyCode,
}: Estimate): { label: string; value: string }[] {
  const { adhesive, tileName } = inputs;
  const formatWithUnit = (value: number, unit: string): string =>
    `${formatNumber(value)} ${unit}`;
  return [
    ...(tileName ? [{ label: 'Tile name', value: tileName }] : []),
    { label: 'Tile size', value: `${formatTileSize(inputs)} mm` },
    {
      label: 'Box coverage',
      value: formatWithUnit(inputs.boxCoverageM2, 'm²'),
    },
    {
      label: 'Box price',
      value: formatPrice(inputs.boxPriceMinor, currencyCode),
    },
    { label: 'Waste', value: `${formatNumber(inputs.wastePct)}%` },
    { label: 'Joint width', value: formatWithUnit(inputs.jointWidthMm, 'mm') },
    { label: 'Joint depth', value: formatWithUnit(inputs.jointDepthMm, 'mm') },
    { label: 'Grout bag', value: formatWithUnit(inputs.groutBagKg, 'kg') },
    {
      label: 'Grout bag price',
      value: formatPrice(inputs.groutBagPriceMinor, currencyCode),
    },
    ...(adhesive
      ? [
          {
            label: 'Adhesive use',
            value: formatWithUnit(adhesive.kgPerM2, 'kg/m²'),
          },
          {
            label: 'Adhesive bag',
            value: formatWithUnit(adhesive.bagKg, 'kg'),
          },
          {
            label: 'Adhesive bag price',
            value: formatPrice(adhesive.bagPriceMinor, currencyCode),
          },
        ]
      : []),
    {
      label: 'Labor rate per m²',
      value: formatPrice(inputs.laborRateMinor, currencyCode),
    },
    {
      label: 'Daily output',
      value: formatWithUnit(inputs.dailyOutputM2, 'm²'),
    },
  ];
}

/** "Bathroom walls" for project areas. For typed sizes, `choices` is empty: "Room 4.00 × 3.00 m". */
export function suggestEstimateLabel(
  { areas }: EstimateInput,
  choices: readonly AreaChoice[],
): string {
  const [area] = areas;
  if (area && choices.length === 0) {
    return `Room ${formatAreaSize(area)}`;
  }
  const names = [
    ...new Set(choices.map(({ room, label }) => room?.name ?? label)),
  ];
  if (names.length > MAX_LABEL_ROOM_COUNT) {
    return formatAreaCount(areas);
  }
  const noun = getAreaNoun(areas);
  // The name of an area without a room often says what it is, such as "Shower wall".
  return noun === 'area' || choices.some(({ room }) => room === null)
    ? joinWithAnd(names)
    : `${joinWithAnd(names)} ${noun}${areas.length === 1 ? '' : 's'}`;
}
