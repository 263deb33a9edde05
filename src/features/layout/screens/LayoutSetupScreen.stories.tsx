import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createStaticForm,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildArea, buildCutout } from '../../../../test/records';
import {
  parseLayoutForm,
  toLayoutFormValues,
} from '../../../domain/forms/layoutForm';
import { EMPTY_DRAFT } from '../../../domain/layout';
import { LayoutSetupView } from './LayoutSetupScreen.view';

const emptyValues = toLayoutFormValues(EMPTY_DRAFT);
const values = {
  ...emptyValues,
  length: '4',
  width: '3',
  tileLengthMm: '600',
  tileWidthMm: '300',
};

export default {
  component: LayoutSetupView,
  args: {
    form: createStaticForm(emptyValues),
    stored: null,
    onPickArea: noop,
    onPlan: noop,
    onBack: noop,
  },
} satisfies Meta<typeof LayoutSetupView>;

type Story = StoryObj<typeof LayoutSetupView>;

export const Empty: Story = {};

export const Typical: Story = { args: { form: createStaticForm(values) } };

export const LongText: Story = {
  args: {
    stored: {
      area: buildArea({ cutouts: [buildCutout()] }),
      title: LONG_NAME,
      savedLayout: null,
    },
  },
};

export const FieldErrors: Story = {
  args: {
    form: createStaticForm(
      { ...values, width: '', tileWidthMm: '2', kerfMm: '40' },
      typed => parseLayoutForm(typed, EMPTY_DRAFT),
    ),
  },
};
