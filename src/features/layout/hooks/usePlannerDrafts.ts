import { useCallback, useMemo, useState } from 'react';
import {
  isDraftChanged,
  type LayoutDraft,
  type PlannedDraft,
} from '../../../domain/layout';
import { useQuery, type QueryState } from '../../../hooks/useQuery';
import {
  readPlannerData,
  type PlannerData,
  type PlannerRequest,
} from '../readPlannerData';

type Edits = Record<number, PlannedDraft | undefined>;

export interface PlannerDrafts {
  /** The data with the user's edits applied. */
  query: QueryState<PlannerData | null>;
  selectedIndex: number;
  isDirty: boolean;
  selectIndex: (index: number) => void;
  /** Replaces the selected draft, or with undefined returns it to what is stored. */
  editDraft: (draft: PlannedDraft | undefined) => void;
  /** Makes the selected draft a project's area. */
  linkArea: (areaId: string) => void;
}

/** A project's area always has its stored measurements, so an edit follows later changes to them. */
function applyEdit(
  draft: LayoutDraft,
  edit: PlannedDraft | undefined,
): LayoutDraft {
  return edit
    ? {
        ...draft,
        area: draft.stored?.area ?? edit.area,
        settings: edit.settings,
      }
    : draft;
}

function linkRequest(
  { estimate }: PlannerRequest,
  selectedIndex: number,
  areaId: string,
): PlannerRequest {
  if (!estimate) {
    return { areaId };
  }
  const areas = estimate.areas.map((area, index) =>
    index === selectedIndex ? { ...area, areaId } : area,
  );
  return { estimate: { ...estimate, areas } };
}

/** Keeps the edits apart from the query, so that they survive a switch of area and a failed read. */
export function usePlannerDrafts(
  initialRequest: PlannerRequest,
): PlannerDrafts {
  const [request, setRequest] = useState(initialRequest);
  const [selectedIndex, selectIndex] = useState(0);
  const [edits, setEdits] = useState<Edits>({});
  const storedQuery = useQuery(
    useCallback(repository => readPlannerData(repository, request), [request]),
  );
  const data = storedQuery.status === 'ready' ? storedQuery.data : null;
  const editedData = useMemo(
    () =>
      data && {
        ...data,
        drafts: data.drafts.map((draft, index) =>
          applyEdit(draft, edits[index]),
        ),
      },
    [data, edits],
  );

  return {
    query:
      storedQuery.status === 'ready'
        ? { status: 'ready', data: editedData }
        : storedQuery,
    selectedIndex,
    isDirty: Object.entries(edits).some(([index, edit]) => {
      const draft = data?.drafts[Number(index)];
      return (
        edit &&
        (draft ? isDraftChanged(edit, draft) : storedQuery.status !== 'ready')
      );
    }),
    selectIndex,
    editDraft: draft =>
      setEdits(current => ({ ...current, [selectedIndex]: draft })),
    linkArea: areaId => setRequest(linkRequest(request, selectedIndex, areaId)),
  };
}
