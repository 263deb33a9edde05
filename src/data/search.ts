import { normalizeSearchText } from '../domain/searchText';
import { whereAll, type SqlFragment } from './sql';

/** Keeps a pasted paragraph within SQLite's limits on parameters and expression depth. */
const MAX_WORD_COUNT = 100;

/** The value of a `searchText` column. */
export function buildSearchText(...texts: string[]): string {
  return normalizeSearchText(texts.join(' '));
}

/** Matches rows that contain every word. Unlike LIKE, instr has no wildcards. */
export function whereSearchMatches(search: string = ''): SqlFragment {
  const words = normalizeSearchText(search).split(' ').filter(Boolean);
  return whereAll(
    ...words
      .slice(0, MAX_WORD_COUNT)
      .map(word => ({ sql: 'instr(searchText, ?) > 0', parameters: [word] })),
  );
}
