import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { DUE_TASKS, LONG_TASK } from '../../../../../dev/stories/jobRecords';
import { PanelFrame } from '../../../../../dev/stories/PanelFrame';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  noop,
} from '../../../../../dev/stories/storyProps';
import { buildTask } from '../../../../../test/records';
import { TasksPanelView } from './TasksPanel.view';

export default {
  component: TasksPanelView,
  args: {
    onAdd: noop,
    onAddStandardTasks: noop,
    onToggleTask: noop,
    onOpenTask: noop,
  },
  render: args => (
    <PanelFrame>
      <TasksPanelView {...args} />
    </PanelFrame>
  ),
} satisfies Meta<typeof TasksPanelView>;

type Story = StoryObj<typeof TasksPanelView>;

export const Typical: Story = {
  args: {
    query: createReadyQuery([
      buildTask({ title: 'Lift the old vinyl', isDone: true }),
      ...DUE_TASKS,
      buildTask({ title: 'Lay the tile', dueDate: '2027-01-18' }),
      buildTask({ title: 'Agree the grout color', isSample: true }),
    ]),
  },
};

export const LongText: Story = {
  args: { query: createReadyQuery([LONG_TASK]) },
};

export const Empty: Story = { args: { query: createReadyQuery([]) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
