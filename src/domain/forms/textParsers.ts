import { LIMITS } from '../limits';
import { formatNumber } from '../numberFormat';
import type { FieldParser } from './parseFields';

/** Counts code points, so that an emoji is not two characters. */
export function getLengthError(
  text: string,
  maxLength: number,
): string | undefined {
  const length =
    text.length > maxLength ? Array.from(text.trim()).length : text.length;
  return length > maxLength
    ? `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(length)}`
    : undefined;
}

function createTextParser(maxLength: number): FieldParser<string> {
  return text => {
    const message = getLengthError(text, maxLength);
    // SQLite truncates a bound string at a NUL character.
    return message
      ? { ok: false, message }
      : { ok: true, value: text.split('\0').join('').trim() };
  };
}

export const parseShortText = createTextParser(LIMITS.nameLength);
export const parseLongText = createTextParser(LIMITS.longTextLength);

/** `noun` completes "Enter …", for example "a client name". */
export function createNameParser(noun: string): FieldParser<string> {
  return text => {
    const result = parseShortText(text);
    return result.ok && result.value === ''
      ? { ok: false, message: `Enter ${noun}` }
      : result;
  };
}
