import { formatMoneyInput } from '../numberFormat';
import type {
  CurrencyCode,
  Material,
  MaterialSummary,
  MaterialType,
  RecordInput,
} from '../types';
import {
  allowBlank,
  createMoneyParser,
  createQuantityParser,
} from './numberParsers';
import { parseFields, type FieldParser, type FormResult } from './parseFields';
import { createNameParser, parseShortText } from './textParsers';

const USUAL_UNITS: Record<MaterialType, string> = {
  tile: 'box',
  grout: 'bag',
  adhesive: 'bag',
  trim: 'length',
  other: 'piece',
};

export interface MaterialFormValues {
  type: MaterialType;
  name: string;
  quantityNeeded: string;
  unit: string;
  unitPriceMinor: string;
  currencyCode: CurrencyCode;
  sourceCalculationId: string | null;
}

/** An existing material keeps its own currency. */
export function toMaterialFormValues(
  material: Material | undefined,
  defaultCurrencyCode: CurrencyCode,
): MaterialFormValues {
  const currencyCode = material?.currencyCode ?? defaultCurrencyCode;
  return {
    type: material?.type ?? 'tile',
    name: material?.name ?? '',
    quantityNeeded: String(material?.quantityNeeded ?? ''),
    unit: material?.unit ?? USUAL_UNITS.tile,
    unitPriceMinor: formatMoneyInput(
      material?.unitPriceMinor ?? null,
      currencyCode,
    ),
    currencyCode,
    sourceCalculationId: material?.sourceCalculationId ?? null,
  };
}

/** The unit follows the type, unless the user has typed another. */
export function changeMaterialType(
  values: MaterialFormValues,
  type: MaterialType,
): Partial<MaterialFormValues> {
  return values.unit === USUAL_UNITS[values.type]
    ? { type, unit: USUAL_UNITS[type] }
    : { type };
}

/** Ordered quantities are summed in the material's unit, and are never converted. */
function createUnitParser(
  stored: MaterialSummary | undefined,
): FieldParser<string> {
  return text => {
    const result = parseShortText(text);
    return result.ok &&
      stored &&
      stored.quantityOrdered > 0 &&
      result.value !== stored.unit
      ? {
          ok: false,
          message: `Its orders count in “${stored.unit}”. Keep that unit, or cancel them first`,
        }
      : result;
  };
}

export function parseMaterialForm(
  values: MaterialFormValues,
  stored?: MaterialSummary,
): FormResult<
  Omit<RecordInput<Material>, 'id' | 'projectId'>,
  MaterialFormValues
> {
  return parseFields(values, {
    name: createNameParser('a material name'),
    quantityNeeded: createQuantityParser('a quantity'),
    unit: createUnitParser(stored),
    unitPriceMinor: allowBlank(
      createMoneyParser('a unit price', values.currencyCode),
      null,
    ),
  });
}
