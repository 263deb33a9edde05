import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildInquiry, buildProject } from '../../../../test/records';
import { InquiryDetailView } from './InquiryDetailScreen.view';

export default {
  component: InquiryDetailView,
  args: {
    onStatusChange: noop,
    onCreateProject: noop,
    onOpenProject: noop,
    onEdit: noop,
    onDelete: noop,
    onBack: noop,
  },
} satisfies Meta<typeof InquiryDetailView>;

type Story = StoryObj<typeof InquiryDetailView>;

const inquiry = buildInquiry({ contact: '+1 202 555 0186, maya@example.com' });

export const Typical: Story = {
  args: { query: createReadyQuery({ inquiry, project: null }) },
};

export const JustSaved: Story = {
  args: { ...Typical.args, isJustSaved: true },
};

export const Handled: Story = {
  args: {
    query: createReadyQuery({
      inquiry: { ...inquiry, status: 'handled' },
      project: buildProject({ title: 'Kitchen backsplash' }),
    }),
  },
};

export const LongText: Story = {
  args: {
    query: createReadyQuery({
      inquiry: {
        ...inquiry,
        name: LONG_NAME,
        message: LONG_TEXT,
        isSample: true,
      },
      project: buildProject({ title: LONG_NAME }),
    }),
  },
};

export const Deleted: Story = { args: { query: createReadyQuery(null) } };

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
