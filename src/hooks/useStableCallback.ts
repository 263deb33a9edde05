import { useCallback, useLayoutEffect, useRef } from 'react';

/** Keeps one identity and calls the latest `callback`, so that a memoized child does not render. */
export function useStableCallback<Value = void>(
  callback: (value: Value) => void,
): (value: Value) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback(value => latestCallback.current(value), []);
}
