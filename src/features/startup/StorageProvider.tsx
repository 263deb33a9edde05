import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { RepositoryContext } from '../../contexts/RepositoryContext';
import { SettingsProvider } from '../../contexts/SettingsContext';
import type { DatabaseOpenError, DatabaseOpenFailure } from '../../data/errors';
import { openStorage, type OpenedStorage } from '../../data/startup';
import { StartupView } from './screens/StartupScreen.view';

type StorageState =
  | { status: 'opening' | DatabaseOpenFailure }
  | { status: 'open'; storage: OpenedStorage };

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
        {children}
      </SettingsProvider>
    </RepositoryContext>
  );
}
