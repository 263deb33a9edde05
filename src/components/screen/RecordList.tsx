import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { QueryState } from '../../hooks/useQuery';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../ui/FloatingButton';
import { PageScrollView } from './PageScrollView';
import { QueryBoundary } from './QueryBoundary';

/** Viewport heights that stay mounted, which bounds memory on a long list. */
const WINDOW_SIZE = 5;

export interface RecordListProps<Row> {
  query: QueryState<readonly Row[]>;
  renderRow: (row: Row) => ReactElement;
  onEndReached?: () => void;
  /** Its action is also the floating button, unless `hasFloatingButton` is false. */
  emptyState: EmptyStateProps;
  hasFloatingButton?: boolean;
  /** Given while a search or filter applies, which turns the empty state into "No matches". */
  onClearFilter?: () => void;
}

function RecordListContent<Row extends { id: string }>({
  query,
  renderRow,
  onEndReached,
  emptyState,
  hasFloatingButton = true,
  onClearFilter,
}: RecordListProps<Row>): ReactElement {
  const emptyContent = onClearFilter ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Nothing fits this search or filter."
      actionLabel="Clear"
      onAction={onClearFilter}
    />
  ) : (
    <EmptyState {...emptyState} />
  );
  return (
    <QueryBoundary query={query}>
      {rows =>
        rows.length === 0 ? (
          <PageScrollView>{emptyContent}</PageScrollView>
        ) : (
          <>
            <FlatList
              data={rows}
              keyExtractor={row => row.id}
              renderItem={({ item }) => renderRow(item)}
              onEndReached={onEndReached}
              windowSize={WINDOW_SIZE}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={hasFloatingButton && styles.clearance}
            />
            {hasFloatingButton && (
              <FloatingButton
                label={emptyState.actionLabel}
                onPress={emptyState.onAction}
              />
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}

/** A virtualized list with its loading, error, empty and no-match states. */
export function RecordList<Row extends { id: string }>(
  props: RecordListProps<Row>,
): ReactElement {
  // Deferred, so that a keystroke in a search field is drawn before the rows are.
  return useDeferredValue(<RecordListContent {...props} />);
}

const styles = StyleSheet.create({
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
