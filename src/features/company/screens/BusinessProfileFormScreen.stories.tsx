import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildBusinessProfile } from '../../../../test/records';
import {
  parseBusinessProfileForm,
  toBusinessProfileFormValues,
} from '../../../domain/forms/companyForms';
import { BusinessProfileFormView } from './BusinessProfileFormScreen.view';

export default { component: BusinessProfileFormView } satisfies Meta<
  typeof BusinessProfileFormView
>;

type Story = StoryObj<typeof BusinessProfileFormView>;

const emptyValues = toBusinessProfileFormValues(null);
const values = toBusinessProfileFormValues(buildBusinessProfile());

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = {
  args: createFormProps({ ...values, name: LONG_NAME, quoteTerms: LONG_TEXT }),
};

export const FieldErrors: Story = {
  args: createFormProps(
    { ...emptyValues, phone: '12', email: 'office@' },
    parseBusinessProfileForm,
  ),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
