import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { createFormProps, LONG_NAME } from '../../../../dev/stories/storyProps';
import { buildCutout } from '../../../../test/records';
import {
  EMPTY_ROOM_FORM_VALUES,
  parseRoomForm,
  type RoomFormValues,
} from '../../../domain/forms/roomForm';
import { RoomFormView } from './RoomFormScreen.view';

export default {
  component: RoomFormView,
  args: { defaultName: 'Room 1' },
} satisfies Meta<typeof RoomFormView>;

type Story = StoryObj<typeof RoomFormView>;

const values: RoomFormValues = {
  ...EMPTY_ROOM_FORM_VALUES,
  name: 'Bathroom',
  length: '2.4',
  width: '1.9',
  height: '2.4',
  cutouts: { 'Wall B': [buildCutout()] },
};

export const New: Story = { args: createFormProps(EMPTY_ROOM_FORM_VALUES) };

export const Typical: Story = { args: createFormProps(values) };

export const LongText: Story = {
  args: createFormProps({
    ...values,
    name: LONG_NAME,
    length: '99.999',
    width: '12.345',
  }),
};

export const FieldErrors: Story = {
  args: createFormProps(
    { ...values, length: '0', height: '240' },
    parseRoomForm,
  ),
};

export const NothingSelected: Story = {
  args: createFormProps({ ...values, selectedAreaNames: [] }, parseRoomForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
