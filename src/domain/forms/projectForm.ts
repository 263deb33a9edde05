import { findEmailAddress, findPhoneNumber } from '../contact';
import type { CalendarDate, Inquiry, Project, RecordInput } from '../types';
import { parseOptionalEmail, parseOptionalPhone } from './contactParsers';
import { parseFields, type FieldResult, type FormResult } from './parseFields';
import { createNameParser, parseLongText, parseShortText } from './textParsers';

export type ProjectFormValues = Omit<RecordInput<Project>, 'id'>;

const NOT_A_SEPARATOR = /[^\s,;/|·-]/;

export function toProjectFormValues(
  project: Partial<ProjectFormValues> = {},
): ProjectFormValues {
  return {
    clientName: project.clientName ?? '',
    clientPhone: project.clientPhone ?? '',
    clientEmail: project.clientEmail ?? '',
    title: project.title ?? '',
    siteAddress: project.siteAddress ?? '',
    startDate: project.startDate ?? null,
    targetDate: project.targetDate ?? null,
    stage: project.stage ?? 'site_review',
    notes: project.notes ?? '',
  };
}

export function toSameClientFormValues({
  clientName,
  clientPhone,
  clientEmail,
  siteAddress,
}: Project): ProjectFormValues {
  return toProjectFormValues({
    clientName,
    clientPhone,
    clientEmail,
    siteAddress,
  });
}

/** A contact that holds more than a phone number and an email address is also copied into the notes. */
export function toInquiryProjectFormValues({
  name,
  contact,
  message,
}: Inquiry): ProjectFormValues {
  const clientPhone = findPhoneNumber(contact) ?? '';
  const clientEmail = findEmailAddress(contact) ?? '';
  const remainder = contact.replace(clientEmail, '').replace(clientPhone, '');
  const contactNote = NOT_A_SEPARATOR.test(remainder)
    ? `Contact: ${contact}`
    : '';
  return toProjectFormValues({
    clientName: name,
    clientPhone,
    clientEmail,
    notes: [message, contactNote].filter(Boolean).join('\n\n'),
  });
}

export function parseProjectForm(
  values: ProjectFormValues,
): FormResult<ProjectFormValues, ProjectFormValues> {
  function parseTargetDate(
    date: CalendarDate | null,
  ): FieldResult<CalendarDate | null> {
    return date && values.startDate && date < values.startDate
      ? {
          ok: false,
          message: 'Choose a target date on or after the start date',
        }
      : { ok: true, value: date };
  }
  return parseFields(values, {
    clientName: createNameParser('a client name'),
    clientPhone: parseOptionalPhone,
    clientEmail: parseOptionalEmail,
    title: parseShortText,
    siteAddress: parseShortText,
    targetDate: parseTargetDate,
    notes: parseLongText,
  });
}
