import {
  NEW_QUOTE_STATUSES,
  QUOTE_STATUS_TRANSITIONS,
} from '../../domain/quoteStatus';
import type { Quote, QuoteInput, QuoteStatus } from '../../domain/types';
import { RuleViolationError } from '../errors';

/** `from` is null for a new quote. Keeping the status is allowed, so that a retry succeeds. */
export function assertStatusMoveAllowed(
  from: QuoteStatus | null,
  to: QuoteStatus,
): void {
  const allowed = from
    ? [from, ...QUOTE_STATUS_TRANSITIONS[from]]
    : NEW_QUOTE_STATUSES;
  if (!allowed.includes(to)) {
    throw new RuleViolationError(
      'illegal_status_move',
      `quote status cannot change from ${from ?? 'new'} to ${to}`,
    );
  }
}

function serializeAmounts(quote: QuoteInput): string {
  return JSON.stringify([
    quote.currencyCode,
    quote.areaM2,
    quote.laborRateMinor,
    quote.materialRateMinor,
    quote.discountPct,
    quote.taxPct,
    quote.depositPct,
    quote.lines.map(line => [line.quantity, line.unitPriceMinor]),
  ]);
}

export function assertQuoteChangeAllowed(
  stored: Quote | null,
  input: QuoteInput,
): void {
  assertStatusMoveAllowed(stored?.status ?? null, input.status);
  if (
    stored?.status === 'accepted' &&
    serializeAmounts(stored) !== serializeAmounts(input)
  ) {
    throw new RuleViolationError(
      'accepted_quote_locked',
      `amounts of accepted quote ${stored.number} cannot change`,
    );
  }
}
