import type { ReactElement, ReactNode } from 'react';
import { OverlayHost } from './components/modals/OverlayHost';
import { ErrorBoundary } from './components/screen/ErrorBoundary';
import { DependenciesContext } from './contexts/DependenciesContext';
import { TodayProvider } from './contexts/TodayContext';
import { StorageProvider } from './features/startup/StorageProvider';
import type { AppDependencies } from './platform/AppDependencies';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({
  dependencies,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ThemeProvider>
        <StorageProvider>
          <ErrorBoundary>
            <TodayProvider>
              <OverlayHost>{children}</OverlayHost>
            </TodayProvider>
          </ErrorBoundary>
        </StorageProvider>
      </ThemeProvider>
    </DependenciesContext>
  );
}
