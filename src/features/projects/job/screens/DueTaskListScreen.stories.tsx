import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  addProjectName,
  DUE_TASKS,
  LONG_TASK,
} from '../../../../../dev/stories/jobRecords';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../../dev/stories/storyProps';
import { DueTaskListView } from './DueTaskListScreen.view';

export default {
  component: DueTaskListView,
  args: {
    onEndReached: noop,
    onToggleTask: noop,
    onOpenTask: noop,
    onCreate: noop,
    onBack: noop,
  },
} satisfies Meta<typeof DueTaskListView>;

type Story = StoryObj<typeof DueTaskListView>;

export const Typical: Story = {
  args: { query: createReadyQuery(addProjectName(DUE_TASKS)) },
};

export const LongText: Story = {
  args: { query: createReadyQuery(addProjectName([LONG_TASK], LONG_NAME)) },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
