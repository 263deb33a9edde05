// The blocks of the right-to-left scripts, and the characters that start a right-to-left run.
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067]/;

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Stops right-to-left `text` from reordering the figures beside it. Other text is unchanged. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}
