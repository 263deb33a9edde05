import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { useRepository } from '../contexts/RepositoryContext';
import { useToast } from '../contexts/ToastContext';
import type { Task } from '../domain/types';
import { mapQuery, type QueryState } from './useQuery';
import { SAVE_FAILED_MESSAGE } from './useSave';

interface Toggles<Row> {
  /** The rows that were on screen at the last toggle. They fix the order. */
  visibleRows: Row[];
  isDoneById: Record<string, boolean | undefined>;
}

interface TaskChecklist<Row> {
  query: QueryState<Row[]>;
  toggleTask: (task: Task) => void;
}

const NO_TOGGLES = { visibleRows: [], isDoneById: {} };

function applyToggles<Row extends Task>(
  storedRows: readonly Row[],
  { visibleRows, isDoneById }: Toggles<Row>,
): Row[] {
  const storedIds = new Set(storedRows.map(row => row.id));
  // A Map keeps a key's first position and its last value.
  const rowsById = new Map(
    [...visibleRows, ...storedRows].map(row => [row.id, row]),
  );
  return [...rowsById.values()]
    .filter(row => storedIds.has(row.id) || isDoneById[row.id] !== undefined)
    .map(row => ({ ...row, isDone: isDoneById[row.id] ?? row.isDone }));
}

/**
 * Shows a toggle at once and saves it. A completed task that `query` no longer returns
 * keeps its position until the screen loses focus, so that the toggle can be undone.
 */
export function useTaskChecklist<Row extends Task>(
  query: QueryState<readonly Row[]>,
): TaskChecklist<Row> {
  const { tasks } = useRepository();
  const { triggerHaptic } = useDependencies();
  const showToast = useToast();
  const [toggles, setToggles] = useState<Toggles<Row>>(NO_TOGGLES);
  const visibleQuery = mapQuery(query, rows => applyToggles(rows, toggles));

  useFocusEffect(useCallback(() => () => setToggles(NO_TOGGLES), []));

  function overrideDone(id: string, isDone: boolean | undefined): void {
    setToggles(({ isDoneById }) => ({
      visibleRows: visibleQuery.status === 'ready' ? visibleQuery.data : [],
      isDoneById: { ...isDoneById, [id]: isDone },
    }));
  }

  // Not useAction: its lock would drop a second task's toggle during the first write.
  function toggleTask({ id, isDone }: Task): void {
    overrideDone(id, !isDone);
    tasks.setDone(id, !isDone).then(
      () => triggerHaptic(),
      () => {
        overrideDone(id, undefined);
        showToast(SAVE_FAILED_MESSAGE, 'danger');
      },
    );
  }

  return { query: visibleQuery, toggleTask };
}
