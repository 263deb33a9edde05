import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createListFilter,
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildInquiry } from '../../../../test/records';
import { InquiryListView } from './InquiryListScreen.view';

export default {
  component: InquiryListView,
  args: {
    countsQuery: LOADING_QUERY,
    filter: createListFilter(),
    onEndReached: noop,
    onOpen: noop,
    onCreate: noop,
    onBack: noop,
  },
} satisfies Meta<typeof InquiryListView>;

type Story = StoryObj<typeof InquiryListView>;

export const Typical: Story = {
  args: {
    countsQuery: createReadyQuery({ new: 2, handled: 1 }),
    query: createReadyQuery([
      buildInquiry(),
      buildInquiry({
        name: 'Tomás Okafor',
        contact: '+1 202 555 0186',
        message: '',
        createdAt: '2027-01-11T12:00:00.000Z',
      }),
      buildInquiry({
        name: 'Harbour Lettings',
        message: 'The bathroom needs retiling before the next tenant.',
        status: 'handled',
        isSample: true,
        createdAt: '2026-12-18T12:00:00.000Z',
      }),
    ]),
  },
};

export const LongText: Story = {
  args: {
    countsQuery: createReadyQuery({ new: 1250, handled: 18_750 }),
    query: createReadyQuery([
      buildInquiry({ name: LONG_NAME, message: LONG_TEXT }),
    ]),
  },
};

export const Empty: Story = {
  args: {
    countsQuery: createReadyQuery({ new: 0, handled: 0 }),
    query: createReadyQuery([]),
  },
};

export const NoMatches: Story = {
  args: {
    countsQuery: createReadyQuery({ new: 2, handled: 1 }),
    filter: createListFilter('terrace'),
    query: createReadyQuery([]),
  },
};

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
