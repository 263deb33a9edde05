import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './platform/AppDependencies';

interface AppProps {
  dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <RootNavigator />
    </AppProviders>
  );
}
