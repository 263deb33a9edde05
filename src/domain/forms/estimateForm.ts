import { calculateEstimate } from '../estimate';
import { LIMITS } from '../limits';
import { formatNumber } from '../numberFormat';
import type { ProjectReference } from '../project';
import {
  calculateInSafeRange,
  FRACTION_DIGITS,
  fromScaledInteger,
  toSafeInteger,
} from '../scaledInteger';
import type {
  AdhesiveInput,
  EstimateArea,
  EstimateInput,
  EstimateResult,
} from '../types';
import { parseAreaSize } from './areaForm';
import type { EstimateFormValues } from './estimateFormValues';
import {
  allowBlank,
  createMillimetreParser,
  createMoneyParser,
  createNumberParser,
  parseJointWidthMm,
  parseTileLengthMm,
  parseTileWidthMm,
  parseWastePct,
} from './numberParsers';
import {
  parseFields,
  type FieldErrors,
  type FieldParser,
  type FormResult,
} from './parseFields';
import { createNameParser, parseShortText } from './textParsers';

export interface EstimateLabelValues {
  label: string;
  project: ProjectReference | null;
}

type Parsed<Output> = FormResult<Output, EstimateFormValues>;

function createPositiveParser(
  noun: string,
  unit: string,
  fractionDigits: number = FRACTION_DIGITS.quantity,
): FieldParser<number> {
  return createNumberParser({
    noun,
    unit,
    fractionDigits,
    max: LIMITS.quantity,
  });
}

function createPriceParser(
  noun: string,
  values: EstimateFormValues,
): FieldParser<number | null> {
  return allowBlank(createMoneyParser(noun, values.currencyCode), null);
}

function parseAreas(
  values: EstimateFormValues,
  selectedAreas: readonly EstimateArea[],
): Parsed<EstimateArea[]> {
  if (values.areaSource === 'project') {
    if (selectedAreas.length > 0) {
      return { ok: true, value: [...selectedAreas] };
    }
    return {
      ok: false,
      errors: values.project
        ? { areaIds: 'Tick at least one area' }
        : { project: 'Choose a project' },
    };
  }
  const size = parseAreaSize(values);
  if (!size.ok) {
    return size;
  }
  const area = {
    lengthM: fromScaledInteger(size.value.lengthMm, FRACTION_DIGITS.metres),
    widthM: fromScaledInteger(size.value.widthMm, FRACTION_DIGITS.metres),
    deductionM2: fromScaledInteger(
      size.value.deductionMm2,
      FRACTION_DIGITS.exactArea,
    ),
  };
  return { ok: true, value: [area] };
}

function parseAdhesive(
  values: EstimateFormValues,
): Parsed<AdhesiveInput | undefined> {
  const isBlank =
    `${values.adhesiveKgPerM2}${values.adhesiveBagPriceMinor}`.trim() === '';
  if (!values.hasAdhesive || isBlank) {
    return { ok: true, value: undefined };
  }
  const result = parseFields(values, {
    adhesiveKgPerM2: createPositiveParser('the adhesive use', ' kg/m²'),
    adhesiveBagKg: createPositiveParser('an adhesive bag size', ' kg'),
    adhesiveBagPriceMinor: createPriceParser('an adhesive bag price', values),
  });
  if (!result.ok) {
    return result;
  }
  const { adhesiveKgPerM2, adhesiveBagKg, adhesiveBagPriceMinor } =
    result.value;
  return {
    ok: true,
    value: {
      kgPerM2: adhesiveKgPerM2,
      bagKg: adhesiveBagKg,
      bagPriceMinor: adhesiveBagPriceMinor,
    },
  };
}

function parseTileAndRates(
  values: EstimateFormValues,
): Parsed<Omit<EstimateInput, 'areas' | 'adhesive'>> {
  const parsers = {
    tileLengthMm: parseTileLengthMm,
    tileWidthMm: parseTileWidthMm,
    boxCoverageM2: createPositiveParser(
      'a box coverage',
      ' m²',
      FRACTION_DIGITS.typedArea,
    ),
    boxPriceMinor: createPriceParser('a box price', values),
    tileName: allowBlank(parseShortText, undefined),
    wastePct: parseWastePct,
    jointWidthMm: parseJointWidthMm,
    jointDepthMm: createMillimetreParser('a joint depth', 1, 50),
    groutBagKg: createPositiveParser('a grout bag size', ' kg'),
    groutBagPriceMinor: createPriceParser('a grout bag price', values),
    laborRateMinor: createPriceParser('a labor rate', values),
    dailyOutputM2: createPositiveParser('a daily output', ' m²'),
  };
  // parseFields passes other fields through, and those must not be stored with the inputs.
  const names = Object.keys(parsers) as (keyof typeof parsers)[];
  const texts = Object.fromEntries(names.map(name => [name, values[name]]));
  return parseFields(texts as Record<keyof typeof parsers, string>, parsers);
}

/** The counts become material and quote quantities, which have a limit. */
function findQuantityErrors(
  results: EstimateResult,
): FieldErrors<EstimateFormValues> {
  const limit = formatNumber(LIMITS.quantity);
  const bagMessage = `This needs more than ${limit} bags. Check the bag size`;
  return {
    ...(results.boxCount > LIMITS.quantity && {
      boxCoverageM2: `This needs more than ${limit} boxes. Check the box coverage`,
    }),
    ...(results.groutBagCount > LIMITS.quantity && { groutBagKg: bagMessage }),
    ...((results.adhesive?.bagCount ?? 0) > LIMITS.quantity && {
      adhesiveBagKg: bagMessage,
    }),
  };
}

function findRangeErrors(
  inputs: EstimateInput,
): FieldErrors<EstimateFormValues> {
  const errors = calculateInSafeRange(() => {
    const results = calculateEstimate(inputs);
    toSafeInteger(
      BigInt(results.materialCostMinor) + BigInt(results.laborCostMinor),
    );
    return findQuantityErrors(results);
  });
  return (
    errors ?? {
      boxPriceMinor:
        'The cost is too large to work out. Check the prices, box coverage and bag sizes',
    }
  );
}

/** `selectedAreas` are used when the areas come from a project. */
export function parseEstimateForm(
  values: EstimateFormValues,
  selectedAreas: readonly EstimateArea[] = [],
): Parsed<EstimateInput> {
  const areas = parseAreas(values, selectedAreas);
  const fields = parseTileAndRates(values);
  const adhesive = parseAdhesive(values);
  if (!areas.ok || !fields.ok || !adhesive.ok) {
    return {
      ok: false,
      errors: {
        ...(!areas.ok && areas.errors),
        ...(!fields.ok && fields.errors),
        ...(!adhesive.ok && adhesive.errors),
      },
    };
  }
  const inputs = {
    areas: areas.value,
    ...fields.value,
    adhesive: adhesive.value,
  };
  const errors = findRangeErrors(inputs);
  return Object.keys(errors).length > 0
    ? { ok: false, errors }
    : { ok: true, value: inputs };
}

export function parseEstimateLabelForm(
  values: EstimateLabelValues,
): FormResult<EstimateLabelValues, EstimateLabelValues> {
  return parseFields(values, { label: createNameParser('a label') });
}
