import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/ui/MenuRow';
import type { SampleCounts } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';

interface SampleRemovalRowProps {
  query: QueryState<SampleCounts>;
  onRemove: (counts: SampleCounts) => void;
}

/** Shown only while sample records exist, or when that could not be read. */
export function SampleRemovalRow({
  query,
  onRemove,
}: SampleRemovalRowProps): ReactElement | null {
  if (query.status === 'error') {
    return (
      <MenuRow
        variant="action"
        icon="refresh"
        label="Could not check for sample records"
        value="Retry"
        onPress={query.retry}
      />
    );
  }
  if (query.status === 'loading' || query.data.recordCount === 0) {
    return null;
  }
  return (
    <MenuRow
      variant="action"
      icon="broom"
      label="Remove sample records"
      onPress={() => onRemove(query.data)}
    />
  );
}
