/** Letters that have no Unicode decomposition but are typed as plain letters. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};

/** Latin accents, Hebrew and Arabic vowel marks, direction marks and the emoji variation selector. */
const IGNORED_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]|\ufe0f/g;

/** Removes differences of case, accents, spacing and typographic quotes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(/[^ -~]/g, character => PLAIN_LETTERS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}
