import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LONG_ORDER } from '../../../../../dev/stories/jobRecords';
import { noop } from '../../../../../dev/stories/storyProps';
import { buildOrder } from '../../../../../test/records';
import { OrderStatusSheet } from './OrderStatusSheet';

export default {
  component: OrderStatusSheet,
  args: { onChange: noop, onClose: noop },
} satisfies Meta<typeof OrderStatusSheet>;

type Story = StoryObj<typeof OrderStatusSheet>;

export const Typical: Story = { args: { order: buildOrder() } };

export const LongText: Story = { args: { order: LONG_ORDER } };
