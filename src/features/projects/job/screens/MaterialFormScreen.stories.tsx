import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  noop,
} from '../../../../../dev/stories/storyProps';
import { buildMaterial } from '../../../../../test/records';
import {
  parseMaterialForm,
  toMaterialFormValues,
} from '../../../../domain/forms/materialForm';
import { MaterialFormView } from './MaterialFormScreen.view';

export default { component: MaterialFormView } satisfies Meta<
  typeof MaterialFormView
>;

type Story = StoryObj<typeof MaterialFormView>;

const emptyValues = toMaterialFormValues(undefined, 'EUR');
const values = toMaterialFormValues(buildMaterial(), 'EUR');

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = {
  args: createFormProps({
    ...values,
    name: LONG_NAME,
    quantityNeeded: '999999.99',
  }),
};

export const FieldErrors: Story = {
  args: createFormProps(
    { ...emptyValues, unitPriceMinor: '1,250' },
    parseMaterialForm,
  ),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
