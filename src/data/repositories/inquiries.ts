import {
  INQUIRY_STATUSES,
  type Inquiry,
  type InquiryStatus,
  type Project,
  type RecordInput,
  type WithProjectName,
} from '../../domain/types';
import { selectPage, type Page, type PageRequest } from '../paging';
import { updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { buildSearchText, whereSearchMatches } from '../search';
import {
  selectRowCounts,
  whereAll,
  whereEquals,
  type SqlFragment,
} from '../sql';
import {
  addProjectName,
  createListByProject,
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';
import { PROJECTS } from './projects';

export const INQUIRIES: Table<Inquiry> = {
  name: 'inquiries',
  fields: {
    ...RECORD_FIELDS,
    name: 'plain',
    contact: 'plain',
    message: 'plain',
    projectId: 'plain',
    status: 'plain',
    createdAt: 'plain',
  },
  deriveColumns: inquiry => ({
    searchText: buildSearchText(inquiry.name, inquiry.contact, inquiry.message),
  }),
};

export interface InquiryFilter {
  search?: string;
  status?: InquiryStatus;
}

export interface InquiryRepository extends ProjectChildRepository<Inquiry> {
  /** Newest first. Searches the name, contact and message. */
  list(
    request?: InquiryFilter & PageRequest,
  ): Promise<Page<WithProjectName<Inquiry>>>;
  countByStatus(): Promise<Record<InquiryStatus, number>>;
  setStatus(id: string, status: InquiryStatus): Promise<void>;
  /** Saves the project, links the inquiry to it and marks the inquiry handled. */
  convertToProject(id: string, project: RecordInput<Project>): Promise<void>;
}

function whereInquiryMatches({ search, status }: InquiryFilter): SqlFragment {
  return whereAll(
    status && whereEquals('status', status),
    whereSearchMatches(search),
  );
}

export function createInquiryRepository(
  context: RepositoryContext,
): InquiryRepository {
  const { database, getNow } = context;
  return {
    ...createRecordRepository(context, INQUIRIES),
    listByProject: createListByProject(context, INQUIRIES),
    list: (request = {}) =>
      database.read(reader =>
        selectPage(
          reader,
          addProjectName(INQUIRIES),
          whereInquiryMatches(request),
          request,
        ),
      ),
    countByStatus: () =>
      database.read(reader =>
        selectRowCounts(reader, INQUIRIES.name, INQUIRY_STATUSES),
      ),
    setStatus: (id, status) =>
      database.write(transaction =>
        updateColumns(transaction, INQUIRIES.name, id, { status }),
      ),
    convertToProject: (id, project) =>
      database.write(async transaction => {
        await saveInputs(transaction, PROJECTS, [project], getNow());
        await updateColumns(transaction, INQUIRIES.name, id, {
          projectId: project.id,
          status: 'handled',
        });
      }),
  };
}
