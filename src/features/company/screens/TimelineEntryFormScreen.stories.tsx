import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  LONG_TEXT,
  noop,
  STORY_TODAY,
} from '../../../../dev/stories/storyProps';
import { buildTimelineEntry } from '../../../../test/records';
import {
  parseTimelineEntryForm,
  toTimelineEntryFormValues,
} from '../../../domain/forms/companyForms';
import { TimelineEntryFormView } from './TimelineEntryFormScreen.view';

export default { component: TimelineEntryFormView } satisfies Meta<
  typeof TimelineEntryFormView
>;

type Story = StoryObj<typeof TimelineEntryFormView>;

const emptyValues = toTimelineEntryFormValues(undefined, STORY_TODAY);
const values = toTimelineEntryFormValues(buildTimelineEntry(), STORY_TODAY);

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = {
  args: createFormProps({ ...values, title: LONG_NAME, text: LONG_TEXT }),
};

export const FieldErrors: Story = {
  args: createFormProps({ ...emptyValues, year: '18' }, parseTimelineEntryForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
