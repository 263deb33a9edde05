import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createFormProps,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildTeamRole } from '../../../../test/records';
import {
  parseTeamRoleForm,
  toTeamRoleFormValues,
} from '../../../domain/forms/companyForms';
import { TeamRoleFormView } from './TeamRoleFormScreen.view';

export default { component: TeamRoleFormView } satisfies Meta<
  typeof TeamRoleFormView
>;

type Story = StoryObj<typeof TeamRoleFormView>;

const emptyValues = toTeamRoleFormValues(undefined);
const values = toTeamRoleFormValues(buildTeamRole());

export const New: Story = { args: createFormProps(emptyValues) };

export const Typical: Story = {
  args: { ...createFormProps(values), onDelete: noop },
};

export const LongText: Story = {
  args: createFormProps({ role: LONG_NAME, duties: LONG_TEXT }),
};

export const FieldErrors: Story = {
  args: createFormProps(emptyValues, parseTeamRoleForm),
};

export const Saving: Story = {
  args: { ...createFormProps(values), saveStatus: 'saving' },
};

export const SaveFailed: Story = {
  args: { ...createFormProps(values), saveStatus: 'failed' },
};
