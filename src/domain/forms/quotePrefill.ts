// How choosing a project, service, estimate or date changes the other fields of the quote form.
import {
  createEstimateQuoteLines,
  type DraftQuoteLine,
} from '../estimateQuoteLines';
import { formatMoneyInput } from '../numberFormat';
import { getDefaultValidUntil } from '../quoteDraft';
import {
  calculateAreaLimitM2,
  calculateUnbilledAreaM2,
  hasSharedArea,
  listBilledEstimates,
  selectDefaultEstimates,
  type QuoteProject,
} from '../quoteEstimates';
import type {
  Calculation,
  CalendarDate,
  CurrencyCode,
  Service,
} from '../types';
import { parseQuoteAreaM2 } from './quoteAmountsForm';
import { formatAreaInput, hasRate, type QuoteFormValues } from './quoteForm';

type Changes = Partial<QuoteFormValues>;

type PrefilledName =
  'clientName' | 'areaM2' | 'laborRateMinor' | 'materialRateMinor';

export interface Prefill {
  /** Loses nothing that the user entered. */
  changes: Changes;
  /** Applied on top of `changes`, only with the user's consent. */
  overwrites: Changes;
}

function isTyped(text: string, prefilledText: string | undefined): boolean {
  return text.trim() !== '' && text !== prefilledText;
}

/** `previous` holds what the earlier choice filled in, which may be replaced without asking. */
function planPrefill(
  values: QuoteFormValues,
  previous: Changes,
  next: Partial<Record<PrefilledName, string>>,
): Prefill {
  const prefill: Prefill = { changes: {}, overwrites: {} };
  for (const name of Object.keys(next) as PrefilledName[]) {
    if (!isTyped(values[name], previous[name])) {
      prefill.changes[name] = next[name];
    } else if (next[name] !== '' && next[name] !== values[name].trim()) {
      prefill.overwrites[name] = next[name];
    }
  }
  return prefill;
}

function formatUnbilledArea(
  project: QuoteProject | null,
  lines: readonly DraftQuoteLine[],
): string {
  return project
    ? formatAreaInput(calculateUnbilledAreaM2(project, lines))
    : '';
}

/** A quote that is not priced yet starts from the project's current estimates. */
export function planProjectPrefill(
  values: QuoteFormValues,
  project: QuoteProject,
  generateId: () => string,
): Prefill {
  const { currencyCode } = values;
  const previous = {
    clientName: values.project?.clientName,
    areaM2: formatUnbilledArea(values.project, values.lines),
  };
  const keptLines = values.lines.filter(
    ({ sourceCalculationId: sourceId }) =>
      sourceId === null || project.estimates.some(({ id }) => id === sourceId),
  );
  const isPriced =
    keptLines.length > 0 ||
    hasRate(values) ||
    isTyped(values.areaM2, previous.areaM2);
  const lines = isPriced
    ? keptLines
    : createEstimateQuoteLines(
        selectDefaultEstimates(project.estimates, currencyCode),
        currencyCode,
        generateId,
      );
  const { changes, overwrites } = planPrefill(values, previous, {
    clientName: project.clientName,
    areaM2: formatUnbilledArea(project, lines),
  });
  return keptLines.length < values.lines.length
    ? { changes: { ...changes, project }, overwrites: { ...overwrites, lines } }
    : { changes: { ...changes, project, lines }, overwrites };
}

function formatServiceRates(
  service: Service | undefined,
  currencyCode: CurrencyCode,
): Pick<QuoteFormValues, 'laborRateMinor' | 'materialRateMinor'> {
  const rates = service?.currencyCode === currencyCode ? service : undefined;
  return {
    laborRateMinor: formatMoneyInput(
      rates?.laborRateMinor ?? null,
      currencyCode,
    ),
    materialRateMinor: formatMoneyInput(
      rates?.materialRateMinor ?? null,
      currencyCode,
    ),
  };
}

/** Rates in another currency are not copied. */
export function planServicePrefill(
  values: QuoteFormValues,
  service: Service,
  previousService?: Service,
): Prefill {
  const { changes, overwrites } = planPrefill(
    values,
    formatServiceRates(previousService, values.currencyCode),
    formatServiceRates(service, values.currencyCode),
  );
  return {
    changes: { ...changes, serviceId: service.id, serviceName: service.name },
    overwrites,
  };
}

/** A prefilled area follows the estimates in `lines`. A typed one stays while it fits beside them. */
export function replaceLines(
  values: QuoteFormValues,
  lines: readonly DraftQuoteLine[],
): Changes {
  const { project, areaM2 } = values;
  const previousText = formatUnbilledArea(project, values.lines);
  const text = formatUnbilledArea(project, lines);
  const area = parseQuoteAreaM2(areaM2);
  const limitM2 = calculateAreaLimitM2(project, lines) ?? Infinity;
  const isReplaced =
    areaM2 === previousText || (area.ok && area.value > limitM2);
  return {
    lines,
    areaM2: isReplaced ? text : areaM2,
    // Listed so that its "Enter a rate, or add a line" error clears.
    laborRateMinor: values.laborRateMinor,
  };
}

/** The billed estimates that must leave the quote before `estimate` joins it. */
export function listOverlappingEstimates(
  values: QuoteFormValues,
  estimate: Calculation,
): Calculation[] {
  return listBilledEstimates(values.project, values.lines).filter(billed =>
    hasSharedArea(billed, estimate),
  );
}

function omitEstimateLines(
  lines: readonly DraftQuoteLine[],
  estimates: readonly Calculation[],
): DraftQuoteLine[] {
  return lines.filter(
    line => !estimates.some(({ id }) => id === line.sourceCalculationId),
  );
}

export function addEstimate(
  values: QuoteFormValues,
  estimate: Calculation,
  generateId: () => string,
): Changes {
  const replaced = [estimate, ...listOverlappingEstimates(values, estimate)];
  return replaceLines(values, [
    ...omitEstimateLines(values.lines, replaced),
    ...createEstimateQuoteLines([estimate], values.currencyCode, generateId),
  ]);
}

export function removeEstimate(
  values: QuoteFormValues,
  estimate: Calculation,
): Changes {
  return replaceLines(values, omitEstimateLines(values.lines, [estimate]));
}

/** A default valid-until date follows the issue date, and a chosen one stays. */
export function changeIssueDate(
  values: QuoteFormValues,
  issueDate: CalendarDate,
): Changes {
  const isDefault =
    values.validUntil === getDefaultValidUntil(values.issueDate);
  return {
    issueDate,
    validUntil: isDefault ? getDefaultValidUntil(issueDate) : values.validUntil,
  };
}
