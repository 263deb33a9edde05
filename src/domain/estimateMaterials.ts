import { toSourceEstimate } from './sourceEstimate';
import { formatTileSize } from './tileSizes';
import type {
  Calculation,
  EstimateInput,
  Material,
  SourceEstimate,
} from './types';

interface EstimateMaterial extends Omit<
  Material,
  'id' | 'isSample' | 'projectId'
> {
  sourceEstimate: SourceEstimate;
}

/** "Wall tiling" or "Floor tiling", and "Tiling" for mixed or typed areas. */
export function prefixWithSurface(inputs: EstimateInput, noun: string): string {
  const surfaces = new Set(inputs.areas.map(area => area.surface));
  const [surface] = surfaces;
  const label = surface && surfaces.size === 1 ? `${surface} ${noun}` : noun;
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** The tile, the grout and any adhesive, at the quantities to purchase. */
export function createEstimateMaterials(
  calculation: Calculation,
): EstimateMaterial[] {
  const { currencyCode, inputs, results } = calculation;
  const source = {
    currencyCode,
    sourceCalculationId: calculation.id,
    sourceEstimate: toSourceEstimate(calculation),
  };
  const materials: EstimateMaterial[] = [
    {
      ...source,
      type: 'tile',
      name:
        inputs.tileName ||
        prefixWithSurface(inputs, `tile ${formatTileSize(inputs)}`),
      unit: 'box',
      quantityNeeded: results.boxCount,
      unitPriceMinor: inputs.boxPriceMinor,
    },
    {
      ...source,
      type: 'grout',
      name: prefixWithSurface(inputs, 'grout'),
      unit: 'bag',
      quantityNeeded: results.groutBagCount,
      unitPriceMinor: inputs.groutBagPriceMinor,
    },
  ];
  if (inputs.adhesive && results.adhesive) {
    materials.push({
      ...source,
      type: 'adhesive',
      name: prefixWithSurface(inputs, 'adhesive'),
      unit: 'bag',
      quantityNeeded: results.adhesive.bagCount,
      unitPriceMinor: inputs.adhesive.bagPriceMinor,
    });
  }
  return materials;
}
