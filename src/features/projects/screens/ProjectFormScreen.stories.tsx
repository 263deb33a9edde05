import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  LONG_TEXT,
} from '../../../../dev/stories/storyProps';
import {
  parseProjectForm,
  toProjectFormValues,
} from '../../../domain/forms/projectForm';
import { ProjectFormView } from './ProjectFormScreen.view';

export default {
  component: ProjectFormView,
  args: { isNew: false },
} satisfies Meta<typeof ProjectFormView>;

type Story = StoryObj<typeof ProjectFormView>;

const values = toProjectFormValues({
  clientName: 'Harbour Lettings',
  clientPhone: '+1 202 555 0142',
  clientEmail: 'office@example.com',
  title: 'Bath and kitchen',
  siteAddress: '12 Harbour Road',
  startDate: '2027-02-15',
  targetDate: '2027-02-19',
  stage: 'quoted',
});

export const New: Story = {
  args: { ...createFormProps(toProjectFormValues()), isNew: true },
};

export const Typical: Story = { args: createFormProps(values) };

export const LongText: Story = {
  args: createFormProps({
    ...values,
    clientName: LONG_NAME,
    siteAddress: LONG_NAME,
    notes: LONG_TEXT,
  }),
};

export const FieldErrors: Story = {
  args: createFormProps(
    {
      ...values,
      clientName: '',
      clientEmail: 'office',
      targetDate: '2027-02-01',
    },
    parseProjectForm,
  ),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
