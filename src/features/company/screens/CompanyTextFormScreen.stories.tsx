import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import { parseCompanyTextForm } from '../../../domain/forms/companyForms';
import { CompanyTextFormView } from './CompanyTextFormScreen.view';

export default {
  component: CompanyTextFormView,
  args: { textKey: 'approach' },
} satisfies Meta<typeof CompanyTextFormView>;

type Story = StoryObj<typeof CompanyTextFormView>;

const emptyValues = { body: '' };
const values = {
  body: 'We agree the layout with you before the first tile is cut.',
};

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = { args: createFormProps({ body: LONG_TEXT }) };

export const FieldErrors: Story = {
  args: createFormProps({ body: LONG_TEXT.repeat(20) }, parseCompanyTextForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
