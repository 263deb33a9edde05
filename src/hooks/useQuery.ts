import { useCallback, useEffect, useRef, useState } from 'react';
import { useRepository } from '../contexts/RepositoryContext';
import type { Repository } from '../data/repository';
import { useCommitListener } from './useCommitListener';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; data: Data };

/** Its identity must be stable: declare it outside the component, or use useCallback. */
export type Read<Data> = (repository: Repository) => Promise<Data>;

interface QueryRunner<Data> {
  state: QueryState<Data>;
  runRead: (read: Read<Data>) => void;
  isReading: () => boolean;
}

/** Keeps the previous data on screen during a read, and applies only the newest reply. */
export function useQueryRunner<Data>(): QueryRunner<Data> {
  const repository = useRepository();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const pendingRequest = useRef<symbol>(null);

  const runRead = useCallback(
    function runRequest(read: Read<Data>): void {
      const request = Symbol();
      pendingRequest.current = request;
      function applyState(nextState: QueryState<Data>): void {
        if (request === pendingRequest.current) {
          pendingRequest.current = null;
          setState(nextState);
        }
      }
      function retry(): void {
        setState({ status: 'loading' });
        runRequest(read);
      }
      read(repository).then(
        data => applyState({ status: 'ready', data }),
        () => applyState({ status: 'error', retry }),
      );
    },
    [repository],
  );

  return { state, runRead, isReading: () => pendingRequest.current !== null };
}

/** Reads again when `read` changes, and after each commit. */
export function useQuery<Data>(read: Read<Data>): QueryState<Data> {
  const { state, runRead } = useQueryRunner<Data>();
  useEffect(() => runRead(read), [runRead, read]);
  useCommitListener(() => runRead(read));
  return state;
}

/** Reads once, for a form's initial values: a later read that failed would discard the edits. */
export function useInitialQuery<Data>(read: Read<Data>): QueryState<Data> {
  const { state, runRead } = useQueryRunner<Data>();
  const [initialRead] = useState(() => read);
  useEffect(() => runRead(initialRead), [runRead, initialRead]);
  return state;
}

export function mapQuery<Data, Mapped>(
  query: QueryState<Data>,
  mapData: (data: Data) => Mapped,
): QueryState<Mapped> {
  return query.status === 'ready'
    ? { status: 'ready', data: mapData(query.data) }
    : query;
}
