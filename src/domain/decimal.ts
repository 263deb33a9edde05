export type DecimalFailure =
  'empty' | 'signed' | 'not_a_number' | 'too_many_decimals' | 'too_large';

type DecimalResult =
  { ok: true; scaledValue: number } | { ok: false; reason: DecimalFailure };

/** Code points of zero in the full-width, Arabic-Indic and Persian digit sets. */
const ZERO_CODE_POINTS = [0xff10, 0x0660, 0x06f0];

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three (or two, as in India), then a decimal separator that differs from theirs. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Unlike NFKC normalization, this does not turn the "²" of "m²" into a digit. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, toAsciiDigit);
}

function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/[．٫]/g, '.')
    .replace(/[，،]/g, ',')
    .replace(/[\s'’٬]/g, ' ');
}

function splitDigits(text: string): { whole: string; fraction: string } | null {
  // A single comma or point is always the decimal separator, so "1,250" is never guessed.
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  if (ungrouped && /\d/.test(text)) {
    return { whole: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
  }
  const grouped = GROUPED_NUMBER.exec(text);
  return (
    grouped && {
      whole: (grouped[1] ?? '').replace(/\D/g, ''),
      fraction: grouped[3] ?? '',
    }
  );
}

/** Parses typed text into an integer count of 10^-fractionDigits. */
export function parseDecimal(
  text: string,
  fractionDigits: number,
): DecimalResult {
  const normalized = normalizeNumberText(text);
  if (normalized === '') {
    return { ok: false, reason: 'empty' };
  }
  const digits = splitDigits(normalized);
  if (!digits) {
    return {
      ok: false,
      reason: /^[-+−–]/.test(normalized) ? 'signed' : 'not_a_number',
    };
  }
  if (digits.fraction.length > fractionDigits) {
    return { ok: false, reason: 'too_many_decimals' };
  }
  const scaledValue = Number(
    digits.whole + digits.fraction.padEnd(fractionDigits, '0'),
  );
  return Number.isSafeInteger(scaledValue)
    ? { ok: true, scaledValue }
    : { ok: false, reason: 'too_large' };
}
