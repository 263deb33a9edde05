import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  noop,
} from '../../../../dev/stories/storyProps';
import { MoreView } from './MoreScreen.view';

export default {
  component: MoreView,
  args: { currencyCode: 'EUR', onOpen: noop },
} satisfies Meta<typeof MoreView>;

type Story = StoryObj<typeof MoreView>;

export const Typical: Story = {
  args: { query: createReadyQuery({ serviceCount: 5, newInquiryCount: 2 }) },
};

export const LargeFigures: Story = {
  args: {
    query: createReadyQuery({ serviceCount: 1200, newInquiryCount: 20_000 }),
  },
};

export const Empty: Story = {
  args: { query: createReadyQuery({ serviceCount: 0, newInquiryCount: 0 }) },
};

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
