import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  addProjectName,
  LONG_ORDER,
  OPEN_ORDERS,
} from '../../../../../dev/stories/jobRecords';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../../dev/stories/storyProps';
import { OpenOrderListView } from './OpenOrderListScreen.view';

export default {
  component: OpenOrderListView,
  args: {
    onEndReached: noop,
    onOpenOrder: noop,
    onChangeStatus: noop,
    onShare: noop,
    onCreate: noop,
    onBack: noop,
  },
} satisfies Meta<typeof OpenOrderListView>;

type Story = StoryObj<typeof OpenOrderListView>;

export const Typical: Story = {
  args: { query: createReadyQuery(addProjectName(OPEN_ORDERS)) },
};

export const LongText: Story = {
  args: { query: createReadyQuery(addProjectName([LONG_ORDER], LONG_NAME)) },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
