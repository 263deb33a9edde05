import type { ReactElement } from 'react';
import {
  FilteredList,
  type FilteredListState,
} from '../../../components/screen/FilteredList';
import { Screen } from '../../../components/screen/Screen';
import {
  INQUIRY_STATUSES,
  type Inquiry,
  type InquiryStatus,
} from '../../../domain/types';
import { InquiryRow } from '../components/InquiryRow';
import { INQUIRY_STATUS_BADGES } from '../inquiryText';

const FILTER_OPTIONS = INQUIRY_STATUSES.map(status => ({
  value: status,
  label: INQUIRY_STATUS_BADGES[status].label,
  statuses: [status],
}));

interface InquiryListViewProps extends FilteredListState<
  Inquiry,
  InquiryStatus,
  InquiryStatus
> {
  onOpen: (inquiryId: string) => void;
  onCreate: () => void;
  onBack: () => void;
}

export function InquiryListView({
  onOpen,
  onCreate,
  onBack,
  ...list
}: InquiryListViewProps): ReactElement {
  return (
    <Screen title="Inquiries" onBack={onBack}>
      <FilteredList
        {...list}
        searchLabel="Search inquiries"
        filterLabel="Status"
        options={FILTER_OPTIONS}
        renderRow={inquiry => (
          <InquiryRow inquiry={inquiry} onPress={() => onOpen(inquiry.id)} />
        )}
        emptyState={{
          title: 'No inquiries yet',
          message:
            'Note down a call or a visit, then turn it into a project without retyping.',
          actionLabel: 'New inquiry',
          onAction: onCreate,
        }}
      />
    </Screen>
  );
}
