import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Portal } from 'react-native-paper';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../../dev/stories/storyProps';
import { buildCalculation } from '../../../../../test/records';
import { EstimatePickerView } from './EstimatePickerSheet.view';

export default {
  component: EstimatePickerView,
  args: {
    search: '',
    onSearchChange: noop,
    onSelect: noop,
    onEndReached: noop,
    onClose: noop,
  },
  render: args => (
    <Portal>
      <EstimatePickerView {...args} />
    </Portal>
  ),
} satisfies Meta<typeof EstimatePickerView>;

type Story = StoryObj<typeof EstimatePickerView>;

export const Typical: Story = {
  args: {
    query: createReadyQuery([
      { ...buildCalculation(), projectName: 'This project' },
      {
        ...buildCalculation({ label: 'Reception floor', isSample: true }),
        projectName: 'Clinic reception',
      },
      { ...buildCalculation({ label: 'Porch' }), projectName: '' },
    ]),
  },
};

export const LongText: Story = {
  args: {
    query: createReadyQuery([
      { ...buildCalculation({ label: LONG_NAME }), projectName: LONG_NAME },
    ]),
  },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const NoMatches: Story = { args: { ...Empty.args, search: 'Slate' } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
