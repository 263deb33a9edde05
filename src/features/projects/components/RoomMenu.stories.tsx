import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LONG_NAME, noop } from '../../../../dev/stories/storyProps';
import { buildArea, buildRoom } from '../../../../test/records';
import { RoomMenuView } from './RoomMenu.view';

export default {
  component: RoomMenuView,
  args: {
    areas: [buildArea()],
    saveStatus: 'idle',
    onResize: noop,
    onAddArea: noop,
    onRename: noop,
    onDelete: noop,
    onClose: noop,
  },
} satisfies Meta<typeof RoomMenuView>;

type Story = StoryObj<typeof RoomMenuView>;

export const Typical: Story = { args: { room: buildRoom() } };

export const LongText: Story = {
  args: { room: buildRoom({ name: LONG_NAME }) },
};
