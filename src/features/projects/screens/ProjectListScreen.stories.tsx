import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  createListFilter,
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildProjectSummary } from '../../../../test/records';
import { ProjectListView } from './ProjectListScreen.view';

const NO_COUNTS = {
  site_review: 0,
  measured: 0,
  quoted: 0,
  scheduled: 0,
  in_progress: 0,
  completed: 0,
  cancelled: 0,
};

export default {
  component: ProjectListView,
  args: {
    countsQuery: createReadyQuery({
      ...NO_COUNTS,
      site_review: 1,
      quoted: 1,
      in_progress: 1,
      completed: 1,
    }),
    filter: createListFilter(),
    onEndReached: noop,
    onOpen: noop,
    onCreate: noop,
  },
} satisfies Meta<typeof ProjectListView>;

type Story = StoryObj<typeof ProjectListView>;

export const Typical: Story = {
  args: {
    query: createReadyQuery([
      buildProjectSummary({
        title: 'Bath and kitchen',
        stage: 'quoted',
        measuredAreaMm2: 33_980_000,
      }),
      buildProjectSummary({
        title: 'Clinic reception',
        clientName: 'Parkside Clinic',
        siteAddress: '2 Park Row',
        stage: 'in_progress',
        isSample: true,
      }),
      buildProjectSummary({
        clientName: 'Maya Lindqvist',
        siteAddress: '',
        measuredAreaMm2: 0,
      }),
      buildProjectSummary({
        clientName: 'Elm Cottage',
        siteAddress: '5 Elm Walk',
        stage: 'completed',
      }),
    ]),
  },
};

export const LongText: Story = {
  args: {
    countsQuery: createReadyQuery({
      ...NO_COUNTS,
      site_review: 40,
      completed: 19_960,
    }),
    query: createReadyQuery([
      buildProjectSummary({
        title: LONG_NAME,
        clientName: LONG_NAME,
        measuredAreaMm2: 120_000_000_000,
        isSample: true,
      }),
    ]),
  },
};

export const Empty: Story = {
  args: {
    query: createReadyQuery([]),
    countsQuery: createReadyQuery(NO_COUNTS),
  },
};

export const NoMatches: Story = {
  args: {
    query: createReadyQuery([]),
    filter: createListFilter('Lighthouse', 'quoted'),
  },
};

export const Loading: Story = {
  args: { query: LOADING_QUERY, countsQuery: LOADING_QUERY },
};

export const ReadError: Story = {
  args: { query: ERROR_QUERY, countsQuery: LOADING_QUERY },
};
