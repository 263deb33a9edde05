import {
  PROJECT_STAGES,
  type CalendarDate,
  type Dashboard,
  type Money,
} from '../../domain/types';
import type { Reader } from '../database';
import { selectRecords } from '../records';
import {
  buildCountQuery,
  selectNumbers,
  selectRowCounts,
  whereLinkedTo,
} from '../sql';
import type { RepositoryContext } from './common';
import { OPEN_ORDER } from './orders';
import { ACTIVE_PROJECT, PROJECT_SUMMARIES } from './projects';
import { PENDING_QUOTE } from './quotes';
import { selectDueTasks, whereTaskDue } from './tasks';

const PROJECTS_PER_COLUMN = 3;
const DUE_TASK_COUNT = 5;

export interface DashboardRepository {
  get(today: CalendarDate): Promise<Dashboard>;
}

type Figures = Omit<
  Dashboard,
  'pendingQuoteTotals' | 'stageColumns' | 'dueTasks'
>;

function selectFigures(reader: Reader, today: CalendarDate): Promise<Figures> {
  const inActiveProject = whereLinkedTo(
    'projectId',
    'projects',
    ACTIVE_PROJECT,
  );
  return selectNumbers(reader, {
    activeProjectCount: buildCountQuery('projects', ACTIVE_PROJECT),
    measuredAreaMm2: {
      sql: `SELECT TOTAL(netAreaMm2) FROM areas WHERE ${inActiveProject.sql}`,
      parameters: inActiveProject.parameters,
    },
    pendingQuoteCount: buildCountQuery('quotes', PENDING_QUOTE),
    openOrderCount: buildCountQuery('orders', OPEN_ORDER),
    lateOrderCount: buildCountQuery('orders', {
      sql: "status = 'ordered' AND expectedDate < ?",
      parameters: [today],
    }),
    dueTaskCount: buildCountQuery('tasks', whereTaskDue(today)),
    overdueTaskCount: buildCountQuery('tasks', {
      sql: 'isDone = 0 AND dueDate < ?',
      parameters: [today],
    }),
  });
}

async function selectPendingTotals(reader: Reader): Promise<Money[]> {
  // Unlike SUM, TOTAL cannot fail on overflow. It is exact within the safe integer range.
  const rows = await reader.select(
    `SELECT currencyCode, TOTAL(totalMinor) AS amountMinor FROM quotes
     WHERE ${PENDING_QUOTE.sql} GROUP BY currencyCode ORDER BY currencyCode`,
    PENDING_QUOTE.parameters,
  );
  return rows.map(row => ({
    currencyCode: String(row.currencyCode),
    amountMinor: Number(row.amountMinor),
  }));
}

async function selectStageColumns(
  reader: Reader,
): Promise<Dashboard['stageColumns']> {
  const counts = await selectRowCounts(reader, 'projects', PROJECT_STAGES);
  const newestOfStage = `SELECT * FROM (SELECT sequence FROM projects WHERE stage = ? ORDER BY sequence DESC LIMIT ${PROJECTS_PER_COLUMN})`;
  const projects = await selectRecords(
    reader,
    PROJECT_SUMMARIES,
    {
      sql: `sequence IN (${PROJECT_STAGES.map(() => newestOfStage).join(' UNION ALL ')})`,
      parameters: PROJECT_STAGES,
    },
    { orderBy: 'sequence DESC' },
  );
  return PROJECT_STAGES.map(stage => ({
    stage,
    projectCount: counts[stage],
    projects: projects.filter(project => project.stage === stage),
  }));
}

export function createDashboardRepository({
  database,
}: RepositoryContext): DashboardRepository {
  return {
    get: today =>
      database.read(async reader => ({
        ...(await selectFigures(reader, today)),
        pendingQuoteTotals: await selectPendingTotals(reader),
        stageColumns: await selectStageColumns(reader),
        dueTasks: (
          await selectDueTasks(reader, { today, limit: DUE_TASK_COUNT })
        ).rows,
      })),
  };
}
