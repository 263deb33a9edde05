import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../dev/stories/storyProps';
import { StartupView } from './StartupScreen.view';

export default {
  component: StartupView,
  args: { onAction: noop },
} satisfies Meta<typeof StartupView>;

type Story = StoryObj<typeof StartupView>;

export const Opening: Story = { args: { status: 'opening' } };

export const OpenFailed: Story = { args: { status: 'open_failed' } };

export const MigrationFailed: Story = { args: { status: 'migration_failed' } };

export const NewerSchema: Story = { args: { status: 'newer_schema' } };

export const DatabaseReset: Story = { args: { status: 'database_reset' } };
