import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { MATERIALS } from '../../../../../dev/stories/jobRecords';
import {
  createFormProps,
  LONG_NAME,
  noop,
  STORY_TODAY,
} from '../../../../../dev/stories/storyProps';
import {
  createOrderFormValues,
  parseOrderForm,
} from '../../../../domain/forms/orderForm';
import { OrderFormView } from './OrderFormScreen.view';

export default {
  component: OrderFormView,
  args: {
    materials: MATERIALS,
    suppliers: ['Northside Tile Supply', 'Canal Street Builders'],
  },
} satisfies Meta<typeof OrderFormView>;

type Story = StoryObj<typeof OrderFormView>;

const emptyValues = createOrderFormValues(undefined, '', STORY_TODAY);
const values = createOrderFormValues(
  MATERIALS[0],
  'Northside Tile Supply',
  STORY_TODAY,
);

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = {
  args: createFormProps({
    ...emptyValues,
    materialName: LONG_NAME,
    supplier: LONG_NAME,
  }),
};

export const FieldErrors: Story = {
  args: createFormProps(
    { ...emptyValues, expectedDate: '2027-01-01' },
    parseOrderForm,
  ),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
