import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import { openRepository } from '../src/data/repository';
import {
  createDefaultSettings,
  writeSettings,
} from '../src/data/settingsStore';
import { StackNavigator } from '../src/navigation/StackNavigator';
import { createTestDependencies } from './testDependencies';
import { settleApp } from './userActions';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export async function renderOnPhone(element) {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      {element}
    </SafeAreaProvider>,
  );
  await settleApp();
}

/** Launches the whole app. Call it again after `screen.unmount()` to relaunch. */
export function launchApp(dependencies) {
  return renderOnPhone(<App dependencies={dependencies} />);
}

/** A phone that is past its first launch. Its `repository` seeds and inspects the records. */
export async function createPhone(settings = {}) {
  const dependencies = await createTestDependencies();
  const repository = await openRepository(dependencies);
  await repository.markInitialized();
  await writeSettings(dependencies.keyValueStore, {
    ...createDefaultSettings(dependencies.getLocale()),
    firstLaunchDone: true,
    ...settings,
  });
  return { ...dependencies, repository };
}

/** Launches the app with one screen pushed above the tabs. */
export function openScreen(phone, name, params?) {
  return renderOnPhone(
    <AppProviders dependencies={phone}>
      <NavigationContainer
        initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}
      >
        <StackNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
}
