export type QuoteParams = {
  QuoteDetail: { quoteId: string };
  /** Edits `quoteId`, or starts a quote from a project or a service. */
  QuoteForm:
    { quoteId?: string; projectId?: string; serviceId?: string } | undefined;
};
