import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  LONG_TEXT,
  noop,
} from '../../../../dev/stories/storyProps';
import {
  buildBusinessProfile,
  buildCompanyText,
  buildTeamRole,
  buildTimelineEntry,
} from '../../../../test/records';
import { CompanyView } from './CompanyScreen.view';

const company = {
  profile: buildBusinessProfile(),
  timeline: [
    buildTimelineEntry(),
    buildTimelineEntry({
      year: 2022,
      title: 'First commercial floor',
      text: 'Laid 120 m² of porcelain for a restaurant in two weeks.',
    }),
    buildTimelineEntry({
      year: 2026,
      title: 'A workshop of our own',
      text: '',
    }),
  ],
  roles: [
    buildTeamRole(),
    buildTeamRole({ role: 'Apprentice', duties: 'Mixes, cuts and grouts.' }),
  ],
  texts: { approach: null, service_area: null, about: buildCompanyText() },
};

export default {
  component: CompanyView,
  args: {
    query: createReadyQuery(company),
    tab: 'timeline',
    isEditing: false,
    onTabChange: noop,
    onEditingChange: noop,
    onEditProfile: noop,
    onOpenTimelineEntry: noop,
    onOpenRole: noop,
    onOpenText: noop,
    onDeleteTimelineEntry: noop,
    onDeleteRole: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CompanyView>;

type Story = StoryObj<typeof CompanyView>;

const emptyQuery = createReadyQuery({
  profile: null,
  timeline: [],
  roles: [],
  texts: { approach: null, service_area: null, about: null },
});

export const Typical: Story = {};

export const Editing: Story = { args: { isEditing: true } };

export const TeamRoles: Story = { args: { tab: 'roles' } };

export const About: Story = { args: { tab: 'about' } };

export const Samples: Story = {
  args: {
    query: createReadyQuery({
      ...company,
      profile: buildBusinessProfile({ isSample: true }),
      timeline: company.timeline.map(entry => ({ ...entry, isSample: true })),
    }),
  },
};

export const Empty: Story = { args: { query: emptyQuery } };

export const EmptyText: Story = {
  args: { query: emptyQuery, tab: 'service_area' },
};

export const LongText: Story = {
  args: {
    isEditing: true,
    query: createReadyQuery({
      ...company,
      profile: buildBusinessProfile({ name: LONG_NAME, quoteTerms: LONG_TEXT }),
      timeline: [
        buildTimelineEntry({ title: LONG_NAME, text: LONG_TEXT }),
        buildTimelineEntry(),
      ],
    }),
  },
};

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
