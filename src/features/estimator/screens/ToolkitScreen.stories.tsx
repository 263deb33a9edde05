import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  noop,
} from '../../../../dev/stories/storyProps';
import {
  LARGE_CALCULATION,
  TYPICAL_CALCULATIONS,
} from '../../../../dev/stories/storyEstimates';
import { ToolkitView } from './ToolkitScreen.view';

export default {
  component: ToolkitView,
  args: {
    onOpenEstimator: noop,
    onOpenLayoutPlanner: noop,
    onOpenHistory: noop,
    onOpenCalculation: noop,
  },
} satisfies Meta<typeof ToolkitView>;

type Story = StoryObj<typeof ToolkitView>;

export const Typical: Story = {
  args: { query: createReadyQuery(TYPICAL_CALCULATIONS) },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };

export const LongText: Story = {
  args: { query: createReadyQuery([LARGE_CALCULATION]) },
};
