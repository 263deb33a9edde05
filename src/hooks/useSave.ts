import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDependencies } from '../contexts/DependenciesContext';
import { useRepository } from '../contexts/RepositoryContext';
import type { Repository } from '../data/repository';
import { useLock } from './useLock';

export const SAVE_FAILED_MESSAGE = 'Could not save, try again';

export type SaveStatus = 'idle' | 'saving' | 'failed';

export type Write<Result> = (repository: Repository) => Promise<Result>;

export type Save = <Result>(
  write: Write<Result>,
  onSaved?: (result: Result) => void,
) => Promise<void>;

function announceFailure(): void {
  AccessibilityInfo.announceForAccessibility(SAVE_FAILED_MESSAGE);
}

/** Runs one write at a time, with a haptic tap on success. A SaveBar shows `status`. */
export function useSave(onFailure: () => void = announceFailure): {
  status: SaveStatus;
  save: Save;
} {
  const repository = useRepository();
  const { triggerHaptic } = useDependencies();
  const runLocked = useLock();
  const [status, setStatus] = useState<SaveStatus>('idle');

  const save: Save = (write, onSaved) =>
    runLocked(() => {
      setStatus('saving');
      return write(repository).then(
        result => {
          setStatus('idle');
          triggerHaptic();
          onSaved?.(result);
        },
        () => {
          setStatus('failed');
          onFailure();
        },
      );
    });

  return { status, save };
}
