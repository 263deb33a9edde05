import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useRepository } from '../contexts/RepositoryContext';

/** Calls `listener` after a commit. A hidden screen defers that until it is shown again. */
export function useCommitListener(listener: () => void): void {
  const repository = useRepository();
  // A sheet renders outside the navigator, and is visible for as long as it is mounted.
  const navigation = useContext(NavigationContext);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let hasPendingCommit = false;
    function flushPendingCommit(): void {
      if (hasPendingCommit && (navigation?.isFocused() ?? true)) {
        hasPendingCommit = false;
        notifyListener();
      }
    }
    const unsubscribeFromCommits = repository.subscribe(() => {
      hasPendingCommit = true;
      flushPendingCommit();
    });
    const unsubscribeFromFocus = navigation?.addListener(
      'focus',
      flushPendingCommit,
    );
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromFocus?.();
    };
  }, [repository, navigation]);
}
