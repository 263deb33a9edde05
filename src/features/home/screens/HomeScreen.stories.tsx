import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  addProjectName,
  DUE_TASKS,
  LONG_TASK,
} from '../../../../dev/stories/jobRecords';
import {
  createReadyQuery,
  ERROR_QUERY,
  LOADING_QUERY,
  LONG_NAME,
  noop,
} from '../../../../dev/stories/storyProps';
import { buildDashboard, buildProjectSummary } from '../../../../test/records';
import {
  PROJECT_STAGES,
  type ProjectSummary,
  type StageColumn,
} from '../../../domain/types';
import { HomeView } from './HomeScreen.view';

export default {
  component: HomeView,
  args: {
    onOpenProjects: noop,
    onOpenProject: noop,
    onCreateProject: noop,
    onOpenPendingQuotes: noop,
    onOpenOrders: noop,
    onOpenDueTasks: noop,
    onToggleTask: noop,
    onOpenTask: noop,
  },
} satisfies Meta<typeof HomeView>;

type Story = StoryObj<typeof HomeView>;

function buildColumns(
  summaries: Partial<ProjectSummary>[],
  projectCount?: number,
): StageColumn[] {
  const allProjects = summaries.map(summary => buildProjectSummary(summary));
  return PROJECT_STAGES.map(stage => {
    const projects = allProjects.filter(project => project.stage === stage);
    return {
      stage,
      projects,
      projectCount: projects.length && (projectCount ?? projects.length),
    };
  });
}

export const Typical: Story = {
  args: {
    query: createReadyQuery(
      buildDashboard({
        activeProjectCount: 4,
        measuredAreaMm2: 55_380_000,
        pendingQuoteCount: 2,
        pendingQuoteTotals: [{ amountMinor: 511_825, currencyCode: 'EUR' }],
        openOrderCount: 3,
        lateOrderCount: 1,
        dueTaskCount: 2,
        overdueTaskCount: 1,
        stageColumns: buildColumns([
          {
            title: 'Café terrace',
            siteAddress: '3 Market Square',
            measuredAreaMm2: 0,
          },
          {
            title: 'Loft shower',
            siteAddress: '41 Foundry Lane',
            measuredAreaMm2: 0,
          },
          {
            title: 'Hall and stairs',
            stage: 'measured',
            measuredAreaMm2: 21_400_000,
            targetDate: '2027-03-05',
          },
          {
            title: 'Bath and kitchen',
            stage: 'quoted',
            measuredAreaMm2: 33_980_000,
          },
        ]),
        dueTasks: addProjectName(DUE_TASKS),
      }),
    ),
  },
};

export const OneProject: Story = {
  args: {
    query: createReadyQuery(
      buildDashboard({
        activeProjectCount: 1,
        measuredAreaMm2: 12_000_000,
        stageColumns: buildColumns([{ stage: 'scheduled' }]),
      }),
    ),
  },
};

export const LongText: Story = {
  args: {
    query: createReadyQuery(
      buildDashboard({
        activeProjectCount: 20_000,
        measuredAreaMm2: 1_234_567_890_000,
        pendingQuoteCount: 1200,
        pendingQuoteTotals: [
          { amountMinor: 99_999_999_900, currencyCode: 'EUR' },
          { amountMinor: 8_400_000, currencyCode: 'JPY' },
        ],
        openOrderCount: 3400,
        lateOrderCount: 1200,
        dueTaskCount: 5600,
        overdueTaskCount: 5599,
        stageColumns: buildColumns(
          [
            {
              title: LONG_NAME,
              siteAddress: LONG_NAME,
              targetDate: '2028-11-30',
              isSample: true,
            },
          ],
          20_000,
        ),
        dueTasks: addProjectName([LONG_TASK], LONG_NAME),
      }),
    ),
  },
};

export const Empty: Story = {
  args: { query: createReadyQuery(buildDashboard()) },
};

export const Loading: Story = { args: { query: LOADING_QUERY } };

export const ReadError: Story = { args: { query: ERROR_QUERY } };
