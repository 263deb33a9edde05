import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildArea, buildCutout } from '../../../../test/records';
import {
  parseAreaForm,
  toAreaFormValues,
} from '../../../domain/forms/areaForm';
import { AreaFormView } from './AreaFormScreen.view';

export default {
  component: AreaFormView,
  args: { defaultName: 'Room 1', hasLayout: false, onPlanLayout: noop },
} satisfies Meta<typeof AreaFormView>;

type Story = StoryObj<typeof AreaFormView>;

const values = toAreaFormValues(
  buildArea({
    name: 'Wall B',
    surface: 'wall',
    lengthMm: 3200,
    widthMm: 2400,
    cutouts: [
      buildCutout(),
      buildCutout({
        kind: 'window',
        xMm: 1500,
        yMm: 1100,
        lengthMm: 1200,
        widthMm: 800,
      }),
    ],
  }),
);

export const New: Story = {
  args: createFormProps(toAreaFormValues(undefined)),
};

export const Typical: Story = {
  args: {
    ...createFormProps(values),
    roomName: 'Bathroom',
    hasLayout: true,
    onDelete: noop,
  },
};

export const LongText: Story = {
  args: {
    ...createFormProps(
      toAreaFormValues(
        buildArea({ name: LONG_NAME, lengthMm: 99_999, widthMm: 99_999 }),
      ),
    ),
    roomName: LONG_NAME,
  },
};

export const FieldErrors: Story = {
  args: createFormProps(
    { ...values, length: '0', deduction: 'two' },
    parseAreaForm,
  ),
};

export const CutoutOutside: Story = {
  args: createFormProps({ ...values, length: '2.2' }, parseAreaForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
