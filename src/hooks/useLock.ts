import { useCallback, useRef } from 'react';

/** The returned function ignores calls until its task settles, so a double tap acts once. */
export function useLock(): (task: () => Promise<unknown>) => Promise<void> {
  const isLocked = useRef(false);
  return useCallback(async task => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    try {
      await task();
    } finally {
      isLocked.current = false;
    }
  }, []);
}
