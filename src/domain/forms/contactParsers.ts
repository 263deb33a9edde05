import { findEmailAddress, findPhoneNumber } from '../contact';
import type { FieldParser } from './parseFields';
import { parseShortText } from './textParsers';

function createOptionalContactParser(
  findContact: (text: string) => string | null,
  message: string,
): FieldParser<string> {
  return text => {
    const result = parseShortText(text);
    return result.ok && result.value !== '' && !findContact(result.value)
      ? { ok: false, message }
      : result;
  };
}

export const parseOptionalPhone = createOptionalContactParser(
  findPhoneNumber,
  'Enter one phone number, of 5 to 17 digits',
);

export const parseOptionalEmail = createOptionalContactParser(
  findEmailAddress,
  'Enter an email address like name@example.com',
);
