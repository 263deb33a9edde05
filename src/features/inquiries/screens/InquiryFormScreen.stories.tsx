import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  LONG_TEXT,
} from '../../../../dev/stories/storyProps';
import { buildInquiry, buildProject } from '../../../../test/records';
import {
  parseInquiryForm,
  toInquiryFormValues,
} from '../../../domain/forms/inquiryForm';
import { InquiryFormView } from './InquiryFormScreen.view';

export default { component: InquiryFormView } satisfies Meta<
  typeof InquiryFormView
>;

type Story = StoryObj<typeof InquiryFormView>;

const emptyValues = toInquiryFormValues(undefined, null);
const values = toInquiryFormValues(buildInquiry(), buildProject());

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), isEditing: true },
};

export const LongText: Story = {
  args: createFormProps(
    toInquiryFormValues(
      buildInquiry({ name: LONG_NAME, message: LONG_TEXT }),
      buildProject({ title: LONG_NAME }),
    ),
  ),
};

export const FieldErrors: Story = {
  args: createFormProps(emptyValues, parseInquiryForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
