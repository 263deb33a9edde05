import { calculateEstimateAreaMm2 } from './estimate';
import {
  createEstimateMaterials,
  prefixWithSurface,
} from './estimateMaterials';
import { roundAreaToM2 } from './numberFormat';
import { toSourceEstimate } from './sourceEstimate';
import {
  MATERIAL_TYPES,
  type Calculation,
  type CurrencyCode,
  type QuoteLine,
} from './types';

export interface DraftQuoteLine extends QuoteLine {
  /** Tells a price that was never entered from a price of 0. It is not stored. */
  isPriceMissing?: boolean;
}

/**
 * Labor by area, then tile, grout and adhesive at the purchased quantity.
 * Each line has one source, so removing an estimate removes exactly its lines.
 * A price that is missing, or is not in `currencyCode`, is 0 with `isPriceMissing`.
 */
export function createEstimateQuoteLines(
  calculations: readonly Calculation[],
  currencyCode: CurrencyCode,
  generateId: () => string,
): DraftQuoteLine[] {
  const laborItems = calculations.map(calculation => ({
    name: prefixWithSurface(calculation.inputs, 'tiling'),
    quantityNeeded: roundAreaToM2(
      calculateEstimateAreaMm2(calculation.inputs.areas),
    ),
    unit: 'm²',
    unitPriceMinor: calculation.inputs.laborRateMinor,
    currencyCode: calculation.currencyCode,
    sourceEstimate: toSourceEstimate(calculation),
  }));
  const materials = calculations.flatMap(createEstimateMaterials);
  const materialItems = MATERIAL_TYPES.flatMap(type =>
    materials.filter(material => material.type === type),
  );
  return [...laborItems, ...materialItems].map(item => {
    const priceMinor =
      item.currencyCode === currencyCode ? item.unitPriceMinor : null;
    return {
      id: generateId(),
      description: item.name,
      quantity: item.quantityNeeded,
      unit: item.unit,
      unitPriceMinor: priceMinor ?? 0,
      isPriceMissing: priceMinor === null,
      sourceEstimate: item.sourceEstimate,
    };
  });
}
