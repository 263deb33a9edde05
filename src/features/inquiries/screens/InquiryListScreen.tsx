import { useCallback, type ReactElement } from 'react';
import type { Inquiry, InquiryStatus } from '../../../domain/types';
import { useListFilter } from '../../../hooks/useListFilter';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { InquiryListView } from './InquiryListScreen.view';

const readCounts: Read<Record<InquiryStatus, number>> = ({ inquiries }) =>
  inquiries.countByStatus();

export function InquiryListScreen({
  navigation,
}: StackScreenProps<'InquiryList'>): ReactElement {
  const filter = useListFilter<InquiryStatus>();
  const { search, value: status } = filter;
  const pagedQuery = usePagedQuery<Inquiry>(
    useCallback(
      ({ inquiries }, page) => inquiries.list({ search, status, ...page }),
      [search, status],
    ),
  );
  return (
    <InquiryListView
      {...pagedQuery}
      countsQuery={useQuery(readCounts)}
      filter={filter}
      onOpen={inquiryId => navigation.navigate('InquiryDetail', { inquiryId })}
      onCreate={() => navigation.navigate('InquiryForm')}
      onBack={navigation.goBack}
    />
  );
}
