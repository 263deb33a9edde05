import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildService } from '../../../../test/records';
import {
  parseServiceForm,
  toServiceFormValues,
} from '../../../domain/forms/serviceForm';
import { ServiceFormView } from './ServiceFormScreen.view';

export default { component: ServiceFormView } satisfies Meta<
  typeof ServiceFormView
>;

type Story = StoryObj<typeof ServiceFormView>;

const emptyValues = toServiceFormValues(undefined, 'EUR');
const values = toServiceFormValues(buildService(), 'EUR');

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop, onCreateQuote: noop },
};

export const LongText: Story = {
  args: createFormProps({ ...values, name: LONG_NAME, description: LONG_TEXT }),
};

export const FieldErrors: Story = {
  args: createFormProps(
    { ...emptyValues, laborRateMinor: '1,250' },
    parseServiceForm,
  ),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
