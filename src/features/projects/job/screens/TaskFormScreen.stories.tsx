import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { DUE_TASKS } from '../../../../../dev/stories/jobRecords';
import {
  createFormProps,
  LONG_NAME,
  noop,
} from '../../../../../dev/stories/storyProps';
import {
  parseTaskForm,
  toTaskFormValues,
} from '../../../../domain/forms/taskForm';
import { TaskFormView } from './TaskFormScreen.view';

export default { component: TaskFormView } satisfies Meta<typeof TaskFormView>;

type Story = StoryObj<typeof TaskFormView>;

const emptyValues = toTaskFormValues(undefined);
const values = toTaskFormValues(DUE_TASKS[1]);

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = {
  args: createFormProps({ ...values, title: LONG_NAME }),
};

export const FieldErrors: Story = {
  args: createFormProps(emptyValues, parseTaskForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
