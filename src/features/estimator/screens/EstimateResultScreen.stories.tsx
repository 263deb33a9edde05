import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  LARGE_CALCULATION,
  WALL_CALCULATION,
} from '../../../../dev/stories/storyEstimates';
import { noop } from '../../../../dev/stories/storyProps';
import {
  buildCalculation,
  buildEstimateInput,
  buildProject,
} from '../../../../test/records';
import type { EstimateInput } from '../../../domain/types';
import type { SaveStatus } from '../../../hooks/useSave';
import { EstimateLabelSheet } from '../components/EstimateLabelSheet';
import { EstimateResultView } from './EstimateResultScreen.view';

export default {
  component: EstimateResultView,
  args: {
    estimate: buildCalculation(),
    onPlanLayout: noop,
    onSave: noop,
    onBack: noop,
  },
} satisfies Meta<typeof EstimateResultView>;

type Story = StoryObj<typeof EstimateResultView>;

function createInputStory(inputs: Partial<EstimateInput>): Story {
  return {
    args: {
      estimate: buildCalculation({ inputs: buildEstimateInput(inputs) }),
    },
  };
}

function createSheetStory(saveStatus: SaveStatus): Story {
  return {
    render: args => (
      <>
        <EstimateResultView {...args} />
        <EstimateLabelSheet
          title="Save estimate"
          initialValues={{ label: 'Bathroom walls', project: buildProject() }}
          saveStatus={saveStatus}
          onSubmit={noop}
          onClose={noop}
        />
      </>
    ),
  };
}

export const Typical: Story = {};

export const WithAdhesive: Story = { args: { estimate: WALL_CALCULATION } };

export const NoPrices = createInputStory({
  boxPriceMinor: null,
  groutBagPriceMinor: null,
  laborRateMinor: null,
});

export const SomePrices = createInputStory({ groutBagPriceMinor: null });

export const LongText: Story = { args: { estimate: LARGE_CALCULATION } };

export const SaveSheet = createSheetStory('idle');

export const Saving = createSheetStory('saving');

export const SaveFailed = createSheetStory('failed');
