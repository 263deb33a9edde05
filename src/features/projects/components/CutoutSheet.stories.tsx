import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../dev/stories/storyProps';
import { buildArea, buildCutout } from '../../../../test/records';
import {
  createCutoutFormValues,
  toCutoutFormValues,
} from '../../../domain/forms/cutoutForm';
import { CutoutSheet } from './CutoutSheet';

export default {
  component: CutoutSheet,
  args: { onSubmit: noop, onClose: noop },
} satisfies Meta<typeof CutoutSheet>;

type Story = StoryObj<typeof CutoutSheet>;

const floor = buildArea({ lengthMm: 3600, widthMm: 3900 });
const wall = buildArea({
  name: 'Wall A',
  surface: 'wall',
  lengthMm: 3200,
  widthMm: 2400,
  cutouts: [buildCutout()],
});

export const NewWindow: Story = {
  args: {
    initialValues: createCutoutFormValues('new', 'window', wall),
    areas: [wall, { ...wall, name: 'Wall B' }],
  },
};

export const NewCorner: Story = {
  args: {
    initialValues: createCutoutFormValues('new', 'corner', floor),
    areas: [floor],
  },
};

export const Overlapping: Story = {
  args: {
    initialValues: toCutoutFormValues(
      buildCutout({ kind: 'window', xMm: 700, yMm: 1100, widthMm: 800 }),
      wall,
    ),
    areas: [wall],
    onRemove: noop,
  },
};
