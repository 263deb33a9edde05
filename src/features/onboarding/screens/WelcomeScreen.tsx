import { useState, type ReactElement } from 'react';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToday } from '../../../contexts/TodayContext';
import { useSave } from '../../../hooks/useSave';
import { WelcomeView } from './WelcomeScreen.view';

export function WelcomeScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const today = useToday();
  const { status, save } = useSave();
  const [currencyCode, setCurrencyCode] = useState(settings.currencyCode);

  function completeFirstLaunch(hasSamples: boolean): void {
    void save(async repository => {
      await repository.markInitialized();
      // An earlier attempt may have loaded samples and then failed to store the settings.
      await repository.removeSamples();
      if (hasSamples) {
        await repository.loadSamples({ today, currencyCode });
      }
      await updateSettings({ currencyCode, firstLaunchDone: true });
    });
  }

  return (
    <WelcomeView
      currencyCode={currencyCode}
      saveStatus={status}
      onCurrencyChange={setCurrencyCode}
      onStartEmpty={() => completeFirstLaunch(false)}
      onLoadSamples={() => completeFirstLaunch(true)}
    />
  );
}
