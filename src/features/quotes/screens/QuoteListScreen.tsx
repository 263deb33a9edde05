import { useCallback, type ReactElement } from 'react';
import type { QuoteStatus, QuoteSummary } from '../../../domain/types';
import { useListFilter } from '../../../hooks/useListFilter';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { TabScreenProps } from '../../../navigation/types';
import { QuoteListView } from './QuoteListScreen.view';

const readCounts: Read<Record<QuoteStatus, number>> = ({ quotes }) =>
  quotes.countByStatus();

export function QuoteListScreen({
  navigation,
  route,
}: TabScreenProps<'Quotes'>): ReactElement {
  const filter = useListFilter(route.params);
  const { search, value: status } = filter;
  const pagedQuery = usePagedQuery<QuoteSummary>(
    useCallback(
      ({ quotes }, page) => quotes.list({ search, status, ...page }),
      [search, status],
    ),
  );
  return (
    <QuoteListView
      {...pagedQuery}
      countsQuery={useQuery(readCounts)}
      filter={filter}
      onOpen={quoteId => navigation.navigate('QuoteDetail', { quoteId })}
      onCreate={() => navigation.navigate('QuoteForm')}
    />
  );
}
