import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import { readSettings, type SettingsResult } from '../../../data/settingsStore';
import {
  parseSettingsForm,
  toSettingsFormValues,
} from '../../../domain/forms/settingsForm';
import type { SampleCounts } from '../../../domain/types';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialQuery, useQuery, type Read } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { useDataDeletion } from '../hooks/useDataDeletion';
import { useSampleRemoval } from '../hooks/useSampleRemoval';
import { SettingsView } from './SettingsScreen.view';

const readSampleCounts: Read<SampleCounts> = repository =>
  repository.countSamples();

function SettingsForm({ settings, status }: SettingsResult): ReactElement {
  const navigation = useNavigation();
  const { updateSettings } = useSettings();
  const { isDeleting, deleteAllData } = useDataDeletion();
  const showToast = useToast();
  const formProps = useFormScreen({
    initialValues: toSettingsFormValues(settings),
    parse: parseSettingsForm,
    write: (_repository, changes) => updateSettings(changes),
    onSaved() {
      showToast('Settings saved');
      navigation.goBack();
    },
  });
  return (
    <SettingsView
      {...formProps}
      isUnreadable={status === 'unreadable'}
      isDeleting={isDeleting}
      sampleQuery={useQuery(readSampleCounts)}
      onRemoveSamples={useSampleRemoval()}
      onDeleteAll={deleteAllData}
    />
  );
}

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { keyValueStore } = useDependencies();
  const { settings } = useSettings();
  // If the read at launch failed, `settings` holds defaults, which Save must not store unannounced.
  const query = useInitialQuery(() => readSettings(keyValueStore, settings));
  return (
    <RecordBoundary title="Settings" onBack={navigation.goBack} query={query}>
      {result => <SettingsForm {...result} />}
    </RecordBoundary>
  );
}
