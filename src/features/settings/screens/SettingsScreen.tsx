import type { ReactElement } from 'react';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  parseSettingsForm,
  toSettingsFormValues,
} from '../../../domain/forms/settingsForm';
import type { SampleCounts } from '../../../domain/types';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { useDataDeletion } from '../hooks/useDataDeletion';
import { useSampleRemoval } from '../hooks/useSampleRemoval';
import { SettingsView } from './SettingsScreen.view';

const readSampleCounts: Read<SampleCounts> = repository =>
  repository.countSamples();

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { settings, updateSettings } = useSettings();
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
      sampleQuery={useQuery(readSampleCounts)}
      onRemoveSamples={useSampleRemoval()}
      onDeleteAll={useDataDeletion()}
    />
  );
}
