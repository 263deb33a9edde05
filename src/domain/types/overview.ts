import type { EstimateInput } from './calculation';
import type { Money } from './common';
import type {
  ProjectStage,
  ProjectSummary,
  Task,
  WithProjectName,
} from './project';

export interface StageColumn {
  stage: ProjectStage;
  projectCount: number;
  /** The newest few. */
  projects: ProjectSummary[];
}

export interface Dashboard {
  activeProjectCount: number;
  /** Over active projects. */
  measuredAreaMm2: number;
  pendingQuoteCount: number;
  /** One sum per currency. */
  pendingQuoteTotals: Money[];
  openOrderCount: number;
  lateOrderCount: number;
  /** Includes the overdue tasks. */
  dueTaskCount: number;
  overdueTaskCount: number;
  /** Every stage, in workflow order. */
  stageColumns: StageColumn[];
  /** The earliest few. */
  dueTasks: WithProjectName<Task>[];
}

/** The first five kinds are deleted with the project, and the rest are unlinked. */
export interface ProjectDeletionImpact {
  areaCount: number;
  layoutCount: number;
  materialCount: number;
  taskCount: number;
  orderCount: number;
  quoteCount: number;
  calculationCount: number;
  inquiryCount: number;
}

export interface SampleCounts {
  /** Sample records of every kind. */
  recordCount: number;
  projectCount: number;
  quoteCount: number;
  /** Sample projects that hold, or are linked from, a record of the user's. */
  projectWithUserRecordsCount: number;
}

export type RecentTile = Pick<
  EstimateInput,
  | 'tileName'
  | 'tileLengthMm'
  | 'tileWidthMm'
  | 'boxCoverageM2'
  | 'boxPriceMinor'
>;
