import { ACTIVE_PROJECT_STAGES, getProjectName } from '../../domain/project';
import {
  PROJECT_STAGES,
  type Project,
  type ProjectDeletionImpact,
  type ProjectStage,
  type ProjectSummary,
} from '../../domain/types';
import type { Reader } from '../database';
import { selectPage, type Page, type PageRequest } from '../paging';
import { selectRecord, updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { buildSearchText, whereSearchMatches } from '../search';
import {
  buildCountQuery,
  selectNumbers,
  selectRowCounts,
  whereAll,
  whereEquals,
  whereIn,
  whereLinkedTo,
  type SqlFragment,
} from '../sql';
import {
  createRecordRepository,
  type RecordRepository,
  type RepositoryContext,
} from './common';

export const PROJECTS: Table<Project> = {
  name: 'projects',
  fields: {
    ...RECORD_FIELDS,
    title: 'plain',
    clientName: 'plain',
    clientPhone: 'plain',
    clientEmail: 'plain',
    siteAddress: 'plain',
    startDate: 'plain',
    targetDate: 'plain',
    stage: 'plain',
    notes: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  deriveColumns: project => ({
    displayName: getProjectName(project),
    searchText: buildSearchText(
      project.title,
      project.clientName,
      project.siteAddress,
    ),
  }),
};

export const PROJECT_SUMMARIES: Table<ProjectSummary> = {
  name: 'projects',
  fields: {
    ...RECORD_FIELDS,
    title: 'plain',
    clientName: 'plain',
    siteAddress: 'plain',
    stage: 'plain',
    targetDate: 'plain',
    measuredAreaMm2: 'plain',
  },
  expressions: {
    measuredAreaMm2:
      'SELECT TOTAL(netAreaMm2) FROM areas WHERE projectId = projects.id',
  },
};

export const ACTIVE_PROJECT = whereIn('stage', ACTIVE_PROJECT_STAGES);

export interface ProjectFilter {
  search?: string;
  stage?: ProjectStage | 'active';
}

export interface ProjectRepository extends RecordRepository<Project> {
  /** Newest first. Searches the title, client and site. */
  list(request?: ProjectFilter & PageRequest): Promise<Page<ProjectSummary>>;
  getSummary(id: string): Promise<ProjectSummary | null>;
  countByStage(): Promise<Record<ProjectStage, number>>;
  setStage(id: string, stage: ProjectStage): Promise<void>;
  getDeletionImpact(id: string): Promise<ProjectDeletionImpact>;
}

function whereProjectMatches({ search, stage }: ProjectFilter): SqlFragment {
  return whereAll(
    stage === 'active' ? ACTIVE_PROJECT : stage && whereEquals('stage', stage),
    whereSearchMatches(search),
  );
}

function selectDeletionImpact(
  reader: Reader,
  id: string,
): Promise<ProjectDeletionImpact> {
  const inProject = whereEquals('projectId', id);
  return selectNumbers(reader, {
    areaCount: buildCountQuery('areas', inProject),
    layoutCount: buildCountQuery(
      'layouts',
      whereLinkedTo('areaId', 'areas', inProject),
    ),
    materialCount: buildCountQuery('materials', inProject),
    taskCount: buildCountQuery('tasks', inProject),
    orderCount: buildCountQuery('orders', inProject),
    quoteCount: buildCountQuery('quotes', inProject),
    calculationCount: buildCountQuery('calculations', inProject),
    inquiryCount: buildCountQuery('inquiries', inProject),
  });
}

export function createProjectRepository(
  context: RepositoryContext,
): ProjectRepository {
  const { database, getNow } = context;
  return {
    ...createRecordRepository(context, PROJECTS),
    list: (request = {}) =>
      database.read(reader =>
        selectPage(
          reader,
          PROJECT_SUMMARIES,
          whereProjectMatches(request),
          request,
        ),
      ),
    getSummary: id =>
      database.read(reader =>
        selectRecord(reader, PROJECT_SUMMARIES, whereEquals('id', id)),
      ),
    countByStage: () =>
      database.read(reader =>
        selectRowCounts(reader, PROJECTS.name, PROJECT_STAGES),
      ),
    setStage: (id, stage) =>
      database.write(transaction =>
        updateColumns(transaction, PROJECTS.name, id, {
          stage,
          updatedAt: getNow().toISOString(),
        }),
      ),
    getDeletionImpact: id =>
      database.read(reader => selectDeletionImpact(reader, id)),
  };
}
