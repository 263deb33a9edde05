import {
  createContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  clearSettings,
  createDefaultSettings,
  writeSettings,
} from '../data/settingsStore';
import type { Settings } from '../domain/types';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsState {
  settings: Settings;
  /** Both reject, and change nothing, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  resetSettings: () => Promise<void>;
}

const SettingsContext = createContext<SettingsState | null>(null);

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const { keyValueStore, getLocale } = useDependencies();
  const [settings, setSettings] = useState(initialSettings);

  const state = useMemo<SettingsState>(
    () => ({
      settings,
      async updateSettings(changes) {
        const nextSettings = { ...settings, ...changes };
        await writeSettings(keyValueStore, nextSettings);
        setSettings(nextSettings);
      },
      async resetSettings() {
        await clearSettings(keyValueStore);
        setSettings(createDefaultSettings(getLocale()));
      },
    }),
    [settings, keyValueStore, getLocale],
  );

  return <SettingsContext value={state}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
