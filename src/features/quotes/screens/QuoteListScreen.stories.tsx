import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createListFilter,
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildQuoteSummary } from '../../../../test/records';
import { QuoteListView } from './QuoteListScreen.view';

const counts = { draft: 1, sent: 1, accepted: 1, declined: 1, expired: 1 };

export default {
  component: QuoteListView,
  args: {
    countsQuery: createReadyQuery(counts),
    filter: createListFilter(),
    onEndReached: noop,
    onOpen: noop,
    onCreate: noop,
  },
} satisfies Meta<typeof QuoteListView>;

type Story = StoryObj<typeof QuoteListView>;

export const Typical: Story = {
  args: {
    query: createReadyQuery([
      buildQuoteSummary({
        number: 'Q-2027-004',
        status: 'sent',
        totalMinor: 323_725,
      }),
      buildQuoteSummary({ number: 'Q-2027-003', clientName: 'Orchard House' }),
      buildQuoteSummary({
        number: 'Q-2027-002',
        clientName: 'Mill Bakery',
        status: 'accepted',
        totalMinor: 258_750,
      }),
      buildQuoteSummary({ clientName: 'Corner Café', status: 'declined' }),
      buildQuoteSummary({
        number: 'SAMPLE-001',
        clientName: 'Elm Cottage',
        status: 'expired',
        isSample: true,
      }),
    ]),
  },
};

export const LongText: Story = {
  args: {
    countsQuery: createReadyQuery({ ...counts, accepted: 18_250 }),
    query: createReadyQuery([
      buildQuoteSummary({
        clientName: LONG_NAME,
        totalMinor: 99_999_999_999_999,
        status: 'accepted',
        isSample: true,
      }),
    ]),
  },
};

export const Empty: Story = {
  args: {
    countsQuery: createReadyQuery({
      draft: 0,
      sent: 0,
      accepted: 0,
      declined: 0,
      expired: 0,
    }),
    query: createReadyQuery([]),
  },
};

export const NoMatches: Story = {
  args: {
    filter: createListFilter('Quay', 'pending'),
    query: createReadyQuery([]),
  },
};

export const Loading: Story = {
  args: { countsQuery: LOADING_QUERY, query: LOADING_QUERY },
};

export const ReadError: Story = {
  args: { countsQuery: LOADING_QUERY, query: ERROR_QUERY },
};
