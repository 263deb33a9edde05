import { normalizeDigits } from './decimal';

const PHONE_NUMBER =
  /(\+?\(?\+?\d[\d\s()./\u2010-\u2015-]*)(?:,?\s*(?:ext\.?|x|#)\s*(\d+))?/i;
const EMAIL_ADDRESS = /[^\s@<>(),;:"]+@[^\s@<>(),;:"]+\.[^\s@<>(),;:".]+/;
const MIN_PHONE_DIGITS = 5;
/** The E.164 limit, plus an international dialing prefix. */
const MAX_PHONE_DIGITS = 17;

export function findEmailAddress(text: string): string | null {
  return EMAIL_ADDRESS.exec(text)?.[0] ?? null;
}

/** The first phone number in `text`, as typed. Digits of an email address do not count. */
export function findPhoneNumber(text: string): string | null {
  const searchText = normalizeDigits(text.replace(EMAIL_ADDRESS, ' '))
    .replace(/＋/g, '+')
    .replace(/[\u202a-\u202e]/g, '');
  for (const [match, number = ''] of searchText.matchAll(
    new RegExp(PHONE_NUMBER, 'gi'),
  )) {
    const digitCount = number.replace(/\D/g, '').length;
    if (digitCount >= MIN_PHONE_DIGITS && digitCount <= MAX_PHONE_DIGITS) {
      return match.replace(/\D+$/, '');
    }
  }
  return null;
}

export function createPhoneUrl(text: string): string {
  const [, number = '', extension] =
    PHONE_NUMBER.exec(findPhoneNumber(text) ?? '') ?? [];
  // "+44 (0)20 …" shows a trunk prefix that is not dialed after a country code.
  const dialed = number.includes('+') ? number.replace('(0)', '') : number;
  return `tel:${dialed.replace(/[^+\d]/g, '')}${extension ? `,${extension}` : ''}`;
}

/** Percent-encodes the address, so that "?" or "&" in it cannot add a header. */
export function createEmailUrl(text: string): string {
  return `mailto:${encodeURIComponent(findEmailAddress(text) ?? '').replace('%40', '@')}`;
}
