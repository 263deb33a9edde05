import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/useQuery';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { PageScrollView } from './PageScrollView';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and read error states of `query`, and otherwise its data. */
export function QueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  switch (query.status) {
    case 'loading':
      return <Skeleton />;
    case 'error':
      return (
        <PageScrollView>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Could not load"
            message="Your records have not changed. Try again."
            actionLabel="Retry"
            onAction={query.retry}
          />
        </PageScrollView>
      );
    case 'ready':
      return children(query.data);
  }
}
