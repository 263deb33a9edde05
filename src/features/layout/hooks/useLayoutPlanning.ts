import { useEffect, useState } from 'react';
import {
  checkEstimateBoxes,
  isSlowToPlan,
  planAreaLayout,
  type AreaLayoutResult,
  type LayoutAdvice,
  type PlannedDraft,
} from '../../../domain/layout';
import type { EstimateInput } from '../../../domain/types';

/** Long enough for the busy state to reach the screen before a search blocks the thread. */
const SEARCH_DELAY_MS = 50;
/** Beyond the drafts in use. It keeps the modes that the user compares, and bounds a long drag. */
const SPARE_CACHE_SIZE = 24;

type PlanCache = Map<string, AreaLayoutResult>;

interface LayoutPlanning {
  /** While `isSearching`, a provisional plan from the corner. */
  result: AreaLayoutResult;
  isSearching: boolean;
  boxShortage: LayoutAdvice | null;
}

/** By value, because each read of the repository returns new objects. */
function getCacheKey({ area, settings }: PlannedDraft): string {
  return JSON.stringify([area.lengthMm, area.widthMm, area.cutouts, settings]);
}

function planCached(
  cache: PlanCache,
  draft: PlannedDraft,
  maxSize: number,
): AreaLayoutResult {
  const key = getCacheKey(draft);
  const result = cache.get(key) ?? planAreaLayout(draft.area, draft.settings);
  // A Map iterates in insertion order, so this evicts the least recently used.
  cache.delete(key);
  cache.set(key, result);
  const [oldestKey] = cache.keys();
  if (cache.size > maxSize && oldestKey !== undefined) {
    cache.delete(oldestKey);
  }
  return result;
}

function checkBoxes(
  estimate: EstimateInput,
  results: readonly AreaLayoutResult[],
): LayoutAdvice | null {
  return checkEstimateBoxes(
    estimate,
    results.flatMap(result =>
      result.ok
        ? [
            {
              ...result.value.input,
              requiredTileCount: result.value.plan.requiredTileCount,
            },
          ]
        : [],
    ),
  );
}

/** Plans `draft`, and the rest of `estimate` for its box count. Slow searches run one per task, after a render. */
export function useLayoutPlanning(
  draft: PlannedDraft,
  otherDrafts: readonly PlannedDraft[],
  estimate: EstimateInput | null,
): LayoutPlanning {
  const [cache] = useState<PlanCache>(() => new Map());
  const [, setSearchCount] = useState(0);
  const drafts = [draft, ...otherDrafts];
  const maxSize = drafts.length + SPARE_CACHE_SIZE;
  const getResult = (planned: PlannedDraft): AreaLayoutResult =>
    planCached(cache, planned, maxSize);
  const pendingDraft = drafts.find(
    planned =>
      isSlowToPlan(planned.area, planned.settings) &&
      !cache.has(getCacheKey(planned)),
  );

  useEffect(() => {
    if (!pendingDraft) {
      return;
    }
    const timer = setTimeout(() => {
      planCached(cache, pendingDraft, maxSize);
      setSearchCount(count => count + 1);
    }, SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cache, pendingDraft, maxSize]);

  const isSearching = pendingDraft === draft;
  return {
    result: getResult(
      isSearching
        ? {
            ...draft,
            settings: { ...draft.settings, originMode: 'from_corner' },
          }
        : draft,
    ),
    isSearching,
    boxShortage:
      estimate && !pendingDraft
        ? checkBoxes(estimate, drafts.map(getResult))
        : null,
  };
}
