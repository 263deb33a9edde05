import type { ProjectReference } from '../project';
import type { Inquiry } from '../types';
import { parseFields, type FormResult } from './parseFields';
import { createNameParser, parseLongText, parseShortText } from './textParsers';

export interface InquiryFormValues {
  name: string;
  contact: string;
  message: string;
  project: ProjectReference | null;
}

type InquiryFields = Pick<
  Inquiry,
  'name' | 'contact' | 'message' | 'projectId'
>;

export function toInquiryFormValues(
  inquiry: Inquiry | undefined,
  project: ProjectReference | null,
): InquiryFormValues {
  return {
    name: inquiry?.name ?? '',
    contact: inquiry?.contact ?? '',
    message: inquiry?.message ?? '',
    project,
  };
}

/** The contact is free text, and is required only when there is no message. */
export function parseInquiryForm(
  values: InquiryFormValues,
): FormResult<InquiryFields, InquiryFormValues> {
  const result = parseFields(values, {
    name: createNameParser('a name'),
    contact:
      values.message.trim() === ''
        ? createNameParser('a contact or a message')
        : parseShortText,
    message: parseLongText,
  });
  if (!result.ok) {
    return result;
  }
  const { project, ...fields } = result.value;
  return { ok: true, value: { ...fields, projectId: project?.id ?? null } };
}
