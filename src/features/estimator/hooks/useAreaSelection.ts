import { useCallback, useMemo } from 'react';
import {
  addRemovedChoices,
  listDefaultChoices,
  type AreaChoice,
} from '../../../domain/estimateAreas';
import type { EstimateFormValues } from '../../../domain/forms/estimateFormValues';
import type { Calculation } from '../../../domain/types';
import { mapQuery, useQuery, type QueryState } from '../../../hooks/useQuery';
import { readAreaChoices } from '../readAreaChoices';

export interface AreaSelection {
  query: QueryState<AreaChoice[]>;
  selected: AreaChoice[];
}

/** The chosen project's current areas. `original` is the history entry that is recalculated. */
export function useAreaSelection(
  { project, areaIds }: EstimateFormValues,
  original: Calculation | undefined,
): AreaSelection {
  const projectId = project?.id;
  const loaded = useQuery(
    useCallback(
      async repository => ({
        projectId,
        choices: await readAreaChoices(repository, projectId),
      }),
      [projectId],
    ),
  );

  return useMemo(() => {
    // A query keeps its previous data during a read, which may be another project's.
    if (loaded.status === 'ready' && loaded.data.projectId !== projectId) {
      return { query: { status: 'loading' }, selected: [] };
    }
    const savedAreas =
      original?.projectId === (projectId ?? null) ? original.inputs.areas : [];
    const query = mapQuery(loaded, data =>
      addRemovedChoices(data.choices, savedAreas),
    );
    const choices = query.status === 'ready' ? query.data : [];
    return {
      query,
      selected: areaIds
        ? choices.filter(({ id }) => areaIds.includes(id))
        : listDefaultChoices(choices, savedAreas),
    };
  }, [loaded, projectId, areaIds, original]);
}
