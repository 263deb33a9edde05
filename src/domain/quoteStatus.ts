import type { QuoteStatus } from './types';

export const QUOTE_STATUS_LABELS: Record<QuoteStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
};

export const NEW_QUOTE_STATUSES: readonly QuoteStatus[] = ['draft', 'sent'];

export const PENDING_QUOTE_STATUSES: readonly QuoteStatus[] = ['draft', 'sent'];

export const QUOTE_STATUS_TRANSITIONS: Record<
  QuoteStatus,
  readonly QuoteStatus[]
> = {
  draft: ['sent', 'expired'],
  sent: ['accepted', 'declined', 'expired'],
  accepted: ['draft'],
  declined: [],
  expired: [],
};
