import { formatCount, formatNumber } from './numberFormat';

/** Any other unit is the user's own text, and is printed as typed. */
const PLURAL_UNITS = new Map([
  ['bag', 'bags'],
  ['box', 'boxes'],
  ['length', 'lengths'],
  ['pack', 'packs'],
  ['piece', 'pieces'],
  ['roll', 'rolls'],
  ['sheet', 'sheets'],
  ['tub', 'tubs'],
  ['tube', 'tubes'],
]);

/** (2, "box") → "2 boxes", and (2.5, "m²") → "2.5 m²". */
export function formatQuantity(quantity: number, unit: string): string {
  return unit === ''
    ? formatNumber(quantity)
    : formatCount(quantity, unit, PLURAL_UNITS.get(unit.toLowerCase()) ?? unit);
}
