import { getYear } from '../calendarDate';
import { parseDecimal } from '../decimal';
import type {
  BusinessProfile,
  CalendarDate,
  RecordInput,
  StoredRecord,
  TeamRole,
  TimelineEntry,
} from '../types';
import { parseOptionalEmail, parseOptionalPhone } from './contactParsers';
import { parseFields, type FieldResult, type FormResult } from './parseFields';
import { createNameParser, parseLongText } from './textParsers';

const MIN_YEAR = 1800;
const MAX_YEAR = 2100;

export type BusinessProfileFormValues = Omit<
  BusinessProfile,
  keyof StoredRecord
>;

export interface TimelineEntryFormValues {
  year: string;
  title: string;
  text: string;
}

export type TeamRoleFormValues = Omit<TeamRole, keyof StoredRecord>;

export interface CompanyTextFormValues {
  body: string;
}

export const BLANK_BUSINESS_PROFILE: BusinessProfileFormValues = {
  name: '',
  phone: '',
  email: '',
  quoteTerms: '',
};

/** A sample profile yields blank fields, so that no sample detail ends up on a real quote. */
export function toBusinessProfileFormValues(
  profile: BusinessProfile | null,
): BusinessProfileFormValues {
  if (!profile || profile.isSample) {
    return BLANK_BUSINESS_PROFILE;
  }
  const { name, phone, email, quoteTerms } = profile;
  return { name, phone, email, quoteTerms };
}

export function parseBusinessProfileForm(
  values: BusinessProfileFormValues,
): FormResult<BusinessProfileFormValues, BusinessProfileFormValues> {
  return parseFields(values, {
    name: createNameParser('a business name'),
    phone: parseOptionalPhone,
    email: parseOptionalEmail,
    quoteTerms: parseLongText,
  });
}

function parseYear(text: string): FieldResult<number> {
  const result = parseDecimal(text, 0);
  return result.ok &&
    result.scaledValue >= MIN_YEAR &&
    result.scaledValue <= MAX_YEAR
    ? { ok: true, value: result.scaledValue }
    : { ok: false, message: `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}` };
}

export function toTimelineEntryFormValues(
  entry: TimelineEntry | undefined,
  today: CalendarDate,
): TimelineEntryFormValues {
  return {
    year: String(entry?.year ?? getYear(today)),
    title: entry?.title ?? '',
    text: entry?.text ?? '',
  };
}

export function parseTimelineEntryForm(
  values: TimelineEntryFormValues,
): FormResult<Omit<RecordInput<TimelineEntry>, 'id'>, TimelineEntryFormValues> {
  return parseFields(values, {
    year: parseYear,
    title: createNameParser('a title'),
    text: parseLongText,
  });
}

export function toTeamRoleFormValues(
  teamRole: TeamRole | undefined,
): TeamRoleFormValues {
  return { role: teamRole?.role ?? '', duties: teamRole?.duties ?? '' };
}

export function parseTeamRoleForm(
  values: TeamRoleFormValues,
): FormResult<TeamRoleFormValues, TeamRoleFormValues> {
  return parseFields(values, {
    role: createNameParser('a role'),
    duties: parseLongText,
  });
}

export function parseCompanyTextForm(
  values: CompanyTextFormValues,
): FormResult<CompanyTextFormValues, CompanyTextFormValues> {
  return parseFields(values, { body: parseLongText });
}
