import {
  Fragment,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { RepositoryContext } from '../../contexts/RepositoryContext';
import { SettingsProvider, useSettings } from '../../contexts/SettingsContext';
import type { DatabaseOpenError, DatabaseOpenFailure } from '../../data/errors';
import { openStorage, type OpenedStorage } from '../../data/startup';
import { StartupView } from './screens/StartupScreen.view';

type StorageState =
  | { status: 'opening' | DatabaseOpenFailure }
  | { status: 'open'; storage: OpenedStorage };

/** Remounts its children when all data is deleted, so that no toast or sheet outlives the records. */
function ResetBoundary({ children }: PropsWithChildren): ReactElement {
  const { firstLaunchDone } = useSettings().settings;
  return <Fragment key={String(firstLaunchDone)}>{children}</Fragment>;
}

/** Opens the database and settings, and shows why when that fails. */
export function StorageProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const [state, setState] = useState<StorageState>({ status: 'opening' });

  const openDatabase = useCallback(() => {
    setState({ status: 'opening' });
    openStorage(dependencies).then(
      storage => setState({ status: 'open', storage }),
      (error: DatabaseOpenError) => setState({ status: error.reason }),
    );
  }, [dependencies]);

  useEffect(openDatabase, [openDatabase]);

  if (state.status !== 'open') {
    return <StartupView status={state.status} onAction={openDatabase} />;
  }

  const { storage } = state;
  function acknowledgeReset(): void {
    storage.repository.markInitialized().then(
      () =>
        setState({
          status: 'open',
          storage: { ...storage, wasDatabaseReset: false },
        }),
      () => setState({ status: 'open_failed' }),
    );
  }

  if (storage.wasDatabaseReset) {
    return <StartupView status="database_reset" onAction={acknowledgeReset} />;
  }
  return (
    <RepositoryContext value={storage.repository}>
      <SettingsProvider initialSettings={storage.settings}>
        <ResetBoundary>{children}</ResetBoundary>
      </SettingsProvider>
    </RepositoryContext>
  );
}
