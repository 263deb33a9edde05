import { useState, type ReactElement } from 'react';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToday } from '../../../contexts/TodayContext';
import { readSettings } from '../../../data/settingsStore';
import { useSave } from '../../../hooks/useSave';
import { WelcomeView } from './WelcomeScreen.view';

export function WelcomeScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const { keyValueStore } = useDependencies();
  const today = useToday();
  const { status, save } = useSave();
  const [currencyCode, setCurrencyCode] = useState(settings.currencyCode);
  const [isSampleChoice, setIsSampleChoice] = useState(false);

  function completeFirstLaunch(hasSamples: boolean): void {
    void save(async repository => {
      setIsSampleChoice(hasSamples);
      await repository.markInitialized();
      // An earlier attempt may have loaded samples and then failed to store the settings.
      await repository.removeSamples();
      if (hasSamples) {
        await repository.loadSamples({ today, currencyCode });
      }
      // A failed read at launch also leads here, and the stored tax and waste must survive it.
      const stored = await readSettings(keyValueStore, settings);
      await updateSettings({
        ...stored.settings,
        currencyCode,
        firstLaunchDone: true,
      });
    });
  }

  return (
    <WelcomeView
      currencyCode={currencyCode}
      saveStatus={status}
      isLoadingSamples={isSampleChoice && status === 'saving'}
      onCurrencyChange={setCurrencyCode}
      onStartEmpty={() => completeFirstLaunch(false)}
      onLoadSamples={() => completeFirstLaunch(true)}
    />
  );
}
