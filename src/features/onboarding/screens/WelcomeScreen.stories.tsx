import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../dev/stories/storyProps';
import { WelcomeView } from './WelcomeScreen.view';

export default {
  component: WelcomeView,
  args: {
    currencyCode: 'EUR',
    saveStatus: 'idle',
    onCurrencyChange: noop,
    onStartEmpty: noop,
    onLoadSamples: noop,
  },
} satisfies Meta<typeof WelcomeView>;

type Story = StoryObj<typeof WelcomeView>;

export const Typical: Story = {};

export const LongText: Story = { args: { currencyCode: 'BAM' } };

export const Saving: Story = { args: { saveStatus: 'saving' } };

export const LoadingSamples: Story = {
  args: { saveStatus: 'saving', isLoadingSamples: true },
};

export const SaveFailed: Story = { args: { saveStatus: 'failed' } };
