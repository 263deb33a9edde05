import {
  divideCeiling,
  divideRounded,
  FRACTION_DIGITS,
  fromScaledInteger,
  HUNDRED_PERCENT,
  toSafeInteger,
  toScaledBigInt,
} from './scaledInteger';
import type {
  AdhesiveInput,
  EstimateArea,
  EstimateInput,
  EstimateResult,
} from './types';

const MM2_PER_M2 = 1_000_000n;
const TENTHS_SQUARED_PER_MM2 = 100n;
const GRAMS_PER_TENTH_KG = 100n;
/** 1.6 kg per litre. */
const GROUT_GRAMS_PER_LITRE = 1600n;
const MM3_PER_LITRE = 1_000_000n;

interface BaggedQuantity {
  kg: number;
  bagCount: number;
}

const toMm = (metres: number): bigint =>
  toScaledBigInt(metres, FRACTION_DIGITS.metres);
const toMm2 = (squareMetres: number): bigint =>
  toScaledBigInt(squareMetres, FRACTION_DIGITS.exactArea);
const toTenthsMm = (millimetres: number): bigint =>
  toScaledBigInt(millimetres, FRACTION_DIGITS.millimetres);
const toGrams = (kilograms: number): bigint => toScaledBigInt(kilograms, 3);

export function calculateEstimateAreaMm2(
  areas: readonly EstimateArea[],
): number {
  return toSafeInteger(
    areas.reduce(
      (sum, area) =>
        sum + toMm(area.lengthM) * toMm(area.widthM) - toMm2(area.deductionM2),
      0n,
    ),
  );
}

/** Rounds `gramsNumerator / gramsDenominator` to 0.1 kg, then counts at least one bag. */
function calculateBags(
  gramsNumerator: bigint,
  gramsDenominator: bigint,
  bagKg: number,
): BaggedQuantity {
  const tenthsKg = divideRounded(
    gramsNumerator,
    gramsDenominator * GRAMS_PER_TENTH_KG,
  );
  const bagCount = divideCeiling(tenthsKg * GRAMS_PER_TENTH_KG, toGrams(bagKg));
  return {
    kg: fromScaledInteger(tenthsKg, 1),
    bagCount: Math.max(1, toSafeInteger(bagCount)),
  };
}

function calculateGrout(netMm2: bigint, input: EstimateInput): BaggedQuantity {
  const length = toTenthsMm(input.tileLengthMm);
  const width = toTenthsMm(input.tileWidthMm);
  const jointSection =
    toTenthsMm(input.jointWidthMm) * toTenthsMm(input.jointDepthMm);
  // Three factors above the line and two below it are in tenths, which leaves a factor of 10.
  return calculateBags(
    netMm2 * (length + width) * jointSection * GROUT_GRAMS_PER_LITRE,
    length * width * 10n * MM3_PER_LITRE,
    input.groutBagKg,
  );
}

function calculateAdhesive(
  netMm2: bigint,
  adhesive: AdhesiveInput,
): BaggedQuantity {
  return calculateBags(
    netMm2 * toGrams(adhesive.kgPerM2),
    MM2_PER_M2,
    adhesive.bagKg,
  );
}

function multiplyPrice(
  count: number | bigint,
  priceMinor: number | null,
): bigint {
  return BigInt(count) * BigInt(priceMinor ?? 0);
}

/**
 * Rounds each quantity once over all areas.
 * Throws a RangeError when a cost is outside the safe integer range.
 */
export function calculateEstimate(input: EstimateInput): EstimateResult {
  const netMm2 = BigInt(calculateEstimateAreaMm2(input.areas));
  // Scaled by HUNDRED_PERCENT, so that the waste allowance is not rounded.
  const scaledGrossMm2 =
    netMm2 *
    (HUNDRED_PERCENT +
      toScaledBigInt(input.wastePct, FRACTION_DIGITS.percentage));
  const tileCount = divideCeiling(
    scaledGrossMm2 * TENTHS_SQUARED_PER_MM2,
    toTenthsMm(input.tileLengthMm) *
      toTenthsMm(input.tileWidthMm) *
      HUNDRED_PERCENT,
  );
  const boxCount = divideCeiling(
    scaledGrossMm2,
    toMm2(input.boxCoverageM2) * HUNDRED_PERCENT,
  );
  const grout = calculateGrout(netMm2, input);
  const adhesive = input.adhesive && calculateAdhesive(netMm2, input.adhesive);
  const materialCost =
    multiplyPrice(boxCount, input.boxPriceMinor) +
    multiplyPrice(grout.bagCount, input.groutBagPriceMinor) +
    multiplyPrice(
      adhesive?.bagCount ?? 0,
      input.adhesive?.bagPriceMinor ?? null,
    );

  return {
    netAreaM2: fromScaledInteger(netMm2, FRACTION_DIGITS.exactArea),
    tileCount: toSafeInteger(tileCount),
    boxCount: toSafeInteger(boxCount),
    groutKg: grout.kg,
    groutBagCount: grout.bagCount,
    ...(adhesive && { adhesive }),
    materialCostMinor: toSafeInteger(materialCost),
    laborCostMinor: toSafeInteger(
      divideRounded(multiplyPrice(netMm2, input.laborRateMinor), MM2_PER_M2),
    ),
    workingDayCount: toSafeInteger(
      divideCeiling(netMm2, toMm2(input.dailyOutputM2)),
    ),
  };
}
