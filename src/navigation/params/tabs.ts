import type { ProjectStage, QuoteStatus } from '../../domain/types';

/** A list's filter is a route parameter, so that Home can open the records behind a figure. */
export type TabParams = {
  Home: undefined;
  Projects: { filter?: ProjectStage | 'active' } | undefined;
  Quotes: { filter?: QuoteStatus | 'pending' } | undefined;
  Toolkit: undefined;
  More: undefined;
};
