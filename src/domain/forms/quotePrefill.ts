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
  selectDefaultEstimates,
  type QuoteProject,
} from '../quoteEstimates';
import { isMeasuredArea } from '../sourceEstimate';
import type {
  Calculation,
  CalendarDate,
  CurrencyCode,
  Service,
  SourceEstimate,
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

function isEstimateOf(project: QuoteProject, source: SourceEstimate): boolean {
  return (
    project.estimates.some(({ id }) => id === source.id) ||
    source.areas.some(area => isMeasuredArea(area, project.areas))
  );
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
    ({ sourceEstimate }) =>
      !sourceEstimate ||
      project.id === values.project?.id ||
      isEstimateOf(project, sourceEstimate),
  );
  const isPriced =
    keptLines.length > 0 ||
    hasRate(values) ||
    isTyped(values.areaM2, previous.areaM2);
  const lines = isPriced
    ? keptLines
    : createEstimateQuoteLines(
        selectDefaultEstimates(project, currencyCode),
        currencyCode,
        generateId,
      );
  const hasForeignLines = keptLines.length < values.lines.length;
  const unconfirmedLines = hasForeignLines ? values.lines : lines;
  const { changes, overwrites } = planPrefill(values, previous, {
    clientName: project.clientName,
    areaM2: formatUnbilledArea(project, unconfirmedLines),
  });
  const areaM2 = formatUnbilledArea(project, lines);
  return {
    changes: { ...changes, project, lines: unconfirmedLines },
    overwrites: hasForeignLines
      ? { ...overwrites, ...(areaM2 === '' ? {} : { areaM2 }), lines }
      : overwrites,
  };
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
    // Listed so that its missing-rate error clears when the area changes.
    laborRateMinor: values.laborRateMinor,
  };
}

function omitEstimateLines(
  lines: readonly DraftQuoteLine[],
  estimates: readonly { id: string }[],
): DraftQuoteLine[] {
  return lines.filter(
    line => !estimates.some(({ id }) => id === line.sourceEstimate?.id),
  );
}

export function addEstimate(
  values: QuoteFormValues,
  estimate: Calculation,
  replaced: readonly SourceEstimate[],
  generateId: () => string,
): Changes {
  return replaceLines(values, [
    ...omitEstimateLines(values.lines, [estimate, ...replaced]),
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
