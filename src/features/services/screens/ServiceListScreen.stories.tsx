import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildService } from '../../../../test/records';
import { ServiceListView } from './ServiceListScreen.view';

export default {
  component: ServiceListView,
  args: { onOpen: noop, onCreate: noop, onBack: noop },
} satisfies Meta<typeof ServiceListView>;

type Story = StoryObj<typeof ServiceListView>;

export const Typical: Story = {
  args: {
    query: createReadyQuery([
      buildService({
        name: 'Floor tiling',
        laborRateMinor: 3500,
        materialRateMinor: 3000,
      }),
      buildService({
        name: 'Wall tiling',
        laborRateMinor: 4500,
        materialRateMinor: null,
        isSample: true,
      }),
      buildService({
        name: 'Regrouting',
        laborRateMinor: null,
        materialRateMinor: null,
        isActive: false,
      }),
    ]),
  },
};

export const LongText: Story = {
  args: {
    query: createReadyQuery([
      buildService({
        name: LONG_NAME,
        laborRateMinor: 999_999_999,
        isSample: true,
        isActive: false,
      }),
    ]),
  },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
