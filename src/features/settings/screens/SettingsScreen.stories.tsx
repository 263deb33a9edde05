import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  createReadyQuery,
  ERROR_QUERY,
  noop,
} from '../../../../dev/stories/storyProps';
import { Dialog } from '../../../components/modals/Dialog';
import { parseSettingsForm } from '../../../domain/forms/settingsForm';
import { createSampleRemovalDialog } from '../sampleRemovalDialog';
import { SettingsView } from './SettingsScreen.view';

const values = {
  currencyCode: 'EUR',
  defaultTaxPct: '20',
  defaultWastePct: '10',
};
const counts = {
  recordCount: 84,
  projectCount: 7,
  quoteCount: 4,
  projectWithUserRecordsCount: 1,
};

export default {
  component: SettingsView,
  args: {
    ...createFormProps(values),
    sampleQuery: createReadyQuery(counts),
    onRemoveSamples: noop,
    onDeleteAll: noop,
  },
} satisfies Meta<typeof SettingsView>;

type Story = StoryObj<typeof SettingsView>;

export const Typical: Story = {};

export const NoSamples: Story = {
  args: { sampleQuery: createReadyQuery({ ...counts, recordCount: 0 }) },
};

export const ReadError: Story = { args: { sampleQuery: ERROR_QUERY } };

export const FieldErrors: Story = {
  args: createFormProps(
    { ...values, defaultTaxPct: '120', defaultWastePct: '' },
    parseSettingsForm,
  ),
};

export const Saving: Story = { args: { saveStatus: 'saving' } };

export const SaveFailed: Story = { args: { saveStatus: 'failed' } };

export const Unreadable: Story = { args: { isUnreadable: true } };

export const Deleting: Story = { args: { isDeleting: true } };

export const SampleRemoval: Story = {
  render: args => (
    <>
      <SettingsView {...args} />
      <Dialog {...createSampleRemovalDialog(counts)} onClose={noop} />
    </>
  ),
};
