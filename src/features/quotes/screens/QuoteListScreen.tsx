import { useCallback, useState, type ReactElement } from 'react';
import type { QuoteStatus, QuoteSummary } from '../../../domain/types';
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
  const status = route.params?.status;
  const [search, setSearch] = useState('');
  const countsQuery = useQuery(readCounts);
  const pagedQuery = usePagedQuery<QuoteSummary>(
    useCallback(
      ({ quotes }, page) => quotes.list({ search, status, ...page }),
      [search, status],
    ),
  );
  return (
    <QuoteListView
      {...pagedQuery}
      counts={countsQuery.status === 'ready' ? countsQuery.data : null}
      search={search}
      status={status ?? 'all'}
      onSearchChange={setSearch}
      onStatusChange={filter =>
        navigation.setParams({ status: filter === 'all' ? undefined : filter })
      }
      onOpen={quoteId => navigation.navigate('QuoteDetail', { quoteId })}
      onCreate={() => navigation.navigate('QuoteForm')}
    />
  );
}
