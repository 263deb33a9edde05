import { useEffect } from 'react';
import { DEFAULT_PAGE_SIZE, type Page, type PageRequest } from '../data/paging';
import type { Repository } from '../data/repository';
import { useCommitListener } from './useCommitListener';
import { mapQuery, useQueryRunner, type QueryState } from './useQuery';

/** Its identity must be stable. A new identity starts again from the first page. */
type ReadPage<Row> = (
  repository: Repository,
  page: PageRequest,
) => Promise<Page<Row>>;

export interface PagedQuery<Row> {
  query: QueryState<Row[]>;
  onEndReached: () => void;
}

export function usePagedQuery<Row>(readPage: ReadPage<Row>): PagedQuery<Row> {
  const { state, runRead, isReading } = useQueryRunner<Page<Row>>();
  const loaded = state.status === 'ready' ? state.data : null;

  useEffect(
    () => runRead(repository => readPage(repository, {})),
    [runRead, readPage],
  );

  // Rereading as many rows as are loaded keeps the scroll position.
  useCommitListener(() => {
    const limit = Math.max(loaded?.rows.length ?? 0, DEFAULT_PAGE_SIZE);
    runRead(repository => readPage(repository, { limit }));
  });

  function loadNextPage(): void {
    const cursor = loaded?.nextCursor;
    // During a read, the loaded rows may belong to an earlier search.
    if (!loaded || !cursor || isReading()) {
      return;
    }
    runRead(async repository => {
      const page = await readPage(repository, { cursor });
      return { ...page, rows: [...loaded.rows, ...page.rows] };
    });
  }

  return {
    query: mapQuery(state, page => page.rows),
    onEndReached: loadNextPage,
  };
}
