import type { BadgeProps } from '../../components/ui/Badge';
import {
  formatRelativeDate,
  getTimestampDate,
} from '../../domain/calendarDate';
import type { CalendarDate, Inquiry, InquiryStatus } from '../../domain/types';

/** More than a row shows, and little enough for a screen reader to read out. */
const PREVIEW_LENGTH = 160;

export const STORED_MESSAGE =
  'Inquiry stored on this device. Nothing was sent.';

export const INQUIRY_STATUS_BADGES: Record<InquiryStatus, BadgeProps> = {
  new: { label: 'New', tone: 'primary' },
  handled: { label: 'Handled', tone: 'success' },
};

export function formatReceivedDate(
  inquiry: Inquiry,
  today: CalendarDate,
): string {
  return formatRelativeDate(getTimestampDate(inquiry.createdAt), today);
}

/** The start of the message on one line, or the contact when there is no message. */
export function getInquiryPreview({ message, contact }: Inquiry): string {
  const characters = Array.from((message || contact).replace(/\s+/g, ' '));
  return characters.slice(0, PREVIEW_LENGTH).join('');
}
