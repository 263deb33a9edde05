import type { StoredRecord, Timestamp } from './common';

export interface TimelineEntry extends StoredRecord {
  year: number;
  title: string;
  text: string;
}

export interface TeamRole extends StoredRecord {
  role: string;
  duties: string;
}

export const COMPANY_TEXT_KEYS = ['approach', 'service_area', 'about'] as const;
export type CompanyTextKey = (typeof COMPANY_TEXT_KEYS)[number];

export interface CompanyText extends StoredRecord {
  key: CompanyTextKey;
  body: string;
}

/** Printed on shared quotes and orders. There is at most one. */
export interface BusinessProfile extends StoredRecord {
  name: string;
  phone: string;
  email: string;
  quoteTerms: string;
}

export const INQUIRY_STATUSES = ['new', 'handled'] as const;
export type InquiryStatus = (typeof INQUIRY_STATUSES)[number];

export interface Inquiry extends StoredRecord {
  name: string;
  contact: string;
  message: string;
  projectId: string | null;
  status: InquiryStatus;
  createdAt: Timestamp;
}
