import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/useQuery';
import { EmptyState } from '../ui/EmptyState';
import { PageScrollView } from './PageScrollView';
import { QueryBoundary } from './QueryBoundary';
import { Screen } from './Screen';

interface RecordBoundaryProps<Data> {
  title: string;
  onBack: () => void;
  /** Null data means that the record was deleted. */
  query: QueryState<Data | null>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** For a screen that needs its record first: the loading, read error and deleted states. */
export function RecordBoundary<Data>({
  title,
  onBack,
  query,
  children,
}: RecordBoundaryProps<Data>): ReactNode {
  if (query.status === 'ready' && query.data !== null) {
    return children(query.data);
  }
  return (
    <Screen title={title} onBack={onBack}>
      <QueryBoundary query={query}>
        {() => (
          <PageScrollView>
            <EmptyState
              icon="delete-outline"
              tone="neutral"
              title="No longer here"
              message="This record was deleted."
              actionLabel="Go back"
              onAction={onBack}
            />
          </PageScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
