import { useCallback, useState, type ReactElement } from 'react';
import type { Inquiry } from '../../../domain/types';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import {
  InquiryListView,
  type StatusCounts,
  type StatusFilter,
} from './InquiryListScreen.view';

const readStatusCounts: Read<StatusCounts> = ({ inquiries }) =>
  inquiries.countByStatus();

export function InquiryListScreen({
  navigation,
}: StackScreenProps<'InquiryList'>): ReactElement {
  const [search, setSearch] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const status = statusFilter === 'all' ? undefined : statusFilter;
  const pagedQuery = usePagedQuery<Inquiry>(
    useCallback(
      ({ inquiries }, page) => inquiries.list({ search, status, ...page }),
      [search, status],
    ),
  );
  const countQuery = useQuery(readStatusCounts);
  return (
    <InquiryListView
      {...pagedQuery}
      counts={countQuery.status === 'ready' ? countQuery.data : null}
      search={search}
      statusFilter={statusFilter}
      onSearchChange={setSearch}
      onStatusFilterChange={setStatusFilter}
      onOpen={inquiryId => navigation.navigate('InquiryDetail', { inquiryId })}
      onCreate={() => navigation.navigate('InquiryForm')}
      onBack={navigation.goBack}
    />
  );
}
