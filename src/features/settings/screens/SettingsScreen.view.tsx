import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { SettingsFormValues } from '../../../domain/forms/settingsForm';
import type { SampleCounts } from '../../../domain/types';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import type { QueryState } from '../../../hooks/useQuery';
import { DeletionProgress } from '../components/DeletionProgress';
import { SampleRemovalRow } from '../components/SampleRemovalRow';

interface SettingsViewProps extends FormViewProps<SettingsFormValues> {
  /** The stored settings could not be read, so the form may show defaults. */
  isUnreadable?: boolean;
  isDeleting?: boolean;
  sampleQuery: QueryState<SampleCounts>;
  onRemoveSamples: (counts: SampleCounts) => void;
  onDeleteAll: () => void;
}

export function SettingsView({
  form,
  isUnreadable,
  isDeleting,
  sampleQuery,
  onRemoveSamples,
  onDeleteAll,
  ...screen
}: SettingsViewProps): ReactElement {
  return (
    <FormScreen {...screen} title="Settings">
      {isUnreadable && (
        <Section>
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            message="Your saved settings could not be read. Check the values below, because Save replaces the saved ones."
          />
        </Section>
      )}
      <Section title="Currency and units">
        <CurrencyField
          hint="Applies to new records only. Nothing is converted."
          {...form.getFieldProps('currencyCode')}
        />
        <ValueRow label="Units" value="Metric (m, mm, m², kg)" />
      </Section>
      <Section title="Defaults">
        <FieldRow>
          <NumberField
            label="Default tax"
            unit="%"
            {...form.getFieldProps('defaultTaxPct')}
          />
          <NumberField
            label="Default waste"
            unit="%"
            {...form.getFieldProps('defaultWastePct')}
          />
        </FieldRow>
        <Text variant="meta" color="muted">
          New quotes and estimates start with these.
        </Text>
      </Section>
      <Section title="Your records">
        <Notice
          tone="primary"
          icon="cellphone-lock"
          message="Records live only on this phone, with no account and no cloud backup. Deleting the app deletes them too."
        />
      </Section>
      <Section isList>
        <SampleRemovalRow query={sampleQuery} onRemove={onRemoveSamples} />
        <MenuRow
          variant="danger"
          icon="delete-outline"
          label="Delete all data"
          onPress={onDeleteAll}
        />
      </Section>
      {isDeleting && (
        <Portal>
          <DeletionProgress />
        </Portal>
      )}
    </FormScreen>
  );
}
