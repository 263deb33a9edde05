import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  LARGE_CALCULATION,
  TYPICAL_CALCULATIONS,
  WALL_CALCULATION,
} from '../../../../dev/stories/storyEstimates';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { CalculationListView } from './CalculationListScreen.view';

const projectName = 'Harbour Lettings';
const entries = TYPICAL_CALCULATIONS.map(calculation => ({
  ...calculation,
  projectName: calculation.isSample ? '' : projectName,
}));
const nextSteps = {
  projectName,
  nextAreas: WALL_CALCULATION.inputs.areas,
  onEstimate: noop,
  onOpenProject: noop,
  onCreateQuote: noop,
};

export default {
  component: CalculationListView,
  args: {
    query: createReadyQuery(entries),
    search: '',
    onSearch: noop,
    onEndReached: noop,
    onOpen: noop,
    onCreate: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CalculationListView>;

type Story = StoryObj<typeof CalculationListView>;

export const Typical: Story = {};

export const AreasRemaining: Story = { args: { nextSteps } };

export const ReadyToQuote: Story = {
  args: { nextSteps: { ...nextSteps, nextAreas: [] } },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const NoMatches: Story = {
  args: { query: createReadyQuery([]), search: 'Terrace' },
};

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };

export const LongText: Story = {
  args: {
    query: createReadyQuery([{ ...LARGE_CALCULATION, projectName: LONG_NAME }]),
    nextSteps: { ...nextSteps, projectName: LONG_NAME },
  },
};
