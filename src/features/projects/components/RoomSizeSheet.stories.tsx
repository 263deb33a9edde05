import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LONG_NAME, noop } from '../../../../dev/stories/storyProps';
import { buildArea, buildCutout } from '../../../../test/records';
import { RoomSizeSheet } from './RoomSizeSheet';

export default {
  component: RoomSizeSheet,
  args: { saveStatus: 'idle', onSave: noop, onClose: noop },
} satisfies Meta<typeof RoomSizeSheet>;

type Story = StoryObj<typeof RoomSizeSheet>;

const floor = buildArea({ name: 'Floor', lengthMm: 2400, widthMm: 1900 });
const wall = { surface: 'wall', widthMm: 2200 } as const;

export const Typical: Story = {
  args: {
    areas: [
      floor,
      buildArea({ ...wall, name: 'Wall A', lengthMm: 2400 }),
      buildArea({
        ...wall,
        name: 'Wall B',
        lengthMm: 1900,
        cutouts: [buildCutout()],
      }),
    ],
  },
};

export const FloorOnly: Story = { args: { areas: [floor] } };

export const LongText: Story = {
  args: {
    areas: [{ ...floor, name: LONG_NAME, lengthMm: 99_999, widthMm: 99_999 }],
  },
};

export const SaveFailed: Story = {
  args: { ...Typical.args, saveStatus: 'failed' },
};
