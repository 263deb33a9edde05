import { useState } from 'react';

export interface ListFilter<Filter> {
  search: string;
  /** Undefined for all records. */
  value: Filter | undefined;
  onSearchChange: (search: string) => void;
  onChange: (value: Filter | undefined) => void;
  onClear: () => void;
}

/**
 * A list's search text and chip. Each new `params` object restarts from its filter with
 * no search, so that a figure on Home opens all of the records behind it.
 */
export function useListFilter<Filter>(params?: {
  filter?: Filter;
}): ListFilter<Filter> {
  const initialState = { params, search: '', value: params?.filter };
  const [storedState, setState] = useState(initialState);
  const state = storedState.params === params ? storedState : initialState;
  return {
    search: state.search,
    value: state.value,
    onSearchChange: search => setState({ ...state, search }),
    onChange: value => setState({ ...state, value }),
    onClear: () => setState({ params, search: '', value: undefined }),
  };
}
