import type {
  BusinessProfile,
  CompanyText,
  CompanyTextKey,
  StoredRecord,
  TeamRole,
  TimelineEntry,
} from '../../domain/types';
import { deleteRows } from '../links';
import { insertRecords, selectRecord, selectRecords } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { whereAll, whereEquals, type SqlFragment } from '../sql';
import {
  createRecordRepository,
  type RecordRepository,
  type RepositoryContext,
} from './common';

export const TIMELINE_ENTRIES: Table<TimelineEntry> = {
  name: 'timelineEntries',
  fields: {
    ...RECORD_FIELDS,
    year: 'plain',
    title: 'plain',
    text: 'plain',
  },
};

export const TEAM_ROLES: Table<TeamRole> = {
  name: 'teamRoles',
  fields: {
    ...RECORD_FIELDS,
    role: 'plain',
    duties: 'plain',
  },
};

export const COMPANY_TEXTS: Table<CompanyText> = {
  name: 'companyTexts',
  fields: {
    ...RECORD_FIELDS,
    key: 'plain',
    body: 'plain',
  },
};

export const BUSINESS_PROFILES: Table<BusinessProfile> = {
  name: 'businessProfiles',
  fields: {
    ...RECORD_FIELDS,
    name: 'plain',
    phone: 'plain',
    email: 'plain',
    quoteTerms: 'plain',
  },
};

export interface CompanyRepository {
  /** Listed by year, earliest first. */
  timeline: RecordRepository<TimelineEntry> & {
    list(): Promise<TimelineEntry[]>;
  };
  /** Listed in creation order. */
  roles: RecordRepository<TeamRole> & { list(): Promise<TeamRole[]> };
  getText(key: CompanyTextKey): Promise<CompanyText | null>;
  /** A sample text that is changed becomes the user's own. */
  saveText(key: CompanyTextKey, body: string): Promise<void>;
  /** A profile with `isSample` must not be printed on the user's own quotes and orders. */
  getProfile(): Promise<BusinessProfile | null>;
  /** A sample profile that is changed becomes the user's own. */
  saveProfile(
    profile: Omit<BusinessProfile, keyof StoredRecord>,
  ): Promise<void>;
}

export function createCompanyRepository(
  context: RepositoryContext,
): CompanyRepository {
  const { database, generateId } = context;

  /** Replaces the one record that meets `condition`, unless it already has `values`. */
  function replaceRecord<Values extends Record<string, string>>(
    table: Table<Values & StoredRecord>,
    condition: SqlFragment,
    values: Values,
  ): Promise<void> {
    return database.write(async transaction => {
      const stored = await selectRecord(transaction, table, condition);
      if (
        stored &&
        Object.keys(values).every(field => stored[field] === values[field])
      ) {
        return;
      }
      await deleteRows(transaction, table.name, condition);
      await insertRecords(transaction, table, [
        { ...values, id: stored?.id ?? generateId(), isSample: false },
      ]);
    });
  }

  return {
    timeline: {
      ...createRecordRepository(context, TIMELINE_ENTRIES),
      list: () =>
        database.read(reader =>
          selectRecords(reader, TIMELINE_ENTRIES, whereAll(), {
            orderBy: 'year, sequence',
          }),
        ),
    },
    roles: {
      ...createRecordRepository(context, TEAM_ROLES),
      list: () => database.read(reader => selectRecords(reader, TEAM_ROLES)),
    },
    getText: key =>
      database.read(reader =>
        selectRecord(reader, COMPANY_TEXTS, whereEquals('key', key)),
      ),
    saveText: (key, body) =>
      replaceRecord(COMPANY_TEXTS, whereEquals('key', key), { key, body }),
    getProfile: () =>
      database.read(reader => selectRecord(reader, BUSINESS_PROFILES)),
    saveProfile: ({ name, phone, email, quoteTerms }) =>
      replaceRecord(BUSINESS_PROFILES, whereAll(), {
        name,
        phone,
        email,
        quoteTerms,
      }),
  };
}
