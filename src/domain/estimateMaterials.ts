import type { Calculation, EstimateInput, Material } from './types';

export type EstimateMaterial = Omit<Material, 'id' | 'isSample' | 'projectId'>;

/** "Wall tiling" or "Floor tiling", and "Tiling" for mixed or typed areas. */
export function prefixWithSurface(inputs: EstimateInput, noun: string): string {
  const surfaces = new Set(inputs.areas.map(area => area.surface));
  const [surface] = surfaces;
  const label = surface && surfaces.size === 1 ? `${surface} ${noun}` : noun;
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** The tile, the grout and any adhesive, at the quantities to purchase. */
export function createEstimateMaterials({
  id,
  currencyCode,
  inputs,
  results,
}: Pick<
  Calculation,
  'id' | 'currencyCode' | 'inputs' | 'results'
>): EstimateMaterial[] {
  const source = { currencyCode, sourceCalculationId: id };
  const tileSize = `${inputs.tileLengthMm} × ${inputs.tileWidthMm}`;
  const materials: EstimateMaterial[] = [
    {
      ...source,
      type: 'tile',
      name: inputs.tileName || prefixWithSurface(inputs, `tile ${tileSize}`),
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
