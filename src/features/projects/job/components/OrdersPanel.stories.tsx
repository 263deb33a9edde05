import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LONG_ORDER, OPEN_ORDERS } from '../../../../../dev/stories/jobRecords';
import { PanelFrame } from '../../../../../dev/stories/PanelFrame';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  noop,
} from '../../../../../dev/stories/storyProps';
import { buildOrder } from '../../../../../test/records';
import { OrdersPanelView } from './OrdersPanel.view';

export default {
  component: OrdersPanelView,
  args: { onAdd: noop, onShare: noop, onOpenOrder: noop, onChangeStatus: noop },
  render: args => (
    <PanelFrame>
      <OrdersPanelView {...args} />
    </PanelFrame>
  ),
} satisfies Meta<typeof OrdersPanelView>;

type Story = StoryObj<typeof OrdersPanelView>;

export const Typical: Story = {
  args: {
    query: createReadyQuery([
      ...OPEN_ORDERS,
      buildOrder({
        materialName: 'Floor adhesive',
        unit: 'bag',
        status: 'delivered',
      }),
    ]),
  },
};

export const LongText: Story = {
  args: { query: createReadyQuery([LONG_ORDER]) },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
