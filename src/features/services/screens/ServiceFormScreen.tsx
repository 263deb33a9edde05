import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useSettings } from '../../../contexts/SettingsContext';
import {
  parseServiceForm,
  toServiceFormValues,
} from '../../../domain/forms/serviceForm';
import type { Service } from '../../../domain/types';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../navigation/types';
import { ServiceFormView } from './ServiceFormScreen.view';

function ServiceForm({
  service,
}: {
  service: Service | undefined;
}): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const id = useRecordId(service?.id);
  const { settings } = useSettings();
  const formProps = useFormScreen({
    initialValues: toServiceFormValues(service, settings.currencyCode),
    parse: parseServiceForm,
    write: ({ services }, fields) => services.save({ ...fields, id }),
    deletion: service && {
      noun: 'service',
      message: 'Quotes that used it keep their rates.',
      write: ({ services }) => services.remove(id),
    },
  });
  // A quote copies the saved rates, which unsaved edits would contradict.
  const canCreateQuote = service?.isActive && !formProps.form.isDirty;
  return (
    <ServiceFormView
      {...formProps}
      onCreateQuote={
        canCreateQuote
          ? () => navigation.replace('QuoteForm', { serviceId: id })
          : undefined
      }
    />
  );
}

export function ServiceFormScreen({
  navigation,
  route,
}: StackScreenProps<'ServiceForm'>): ReactElement {
  const query = useInitialQuery(
    async ({ services }) =>
      route.params && services.get(route.params.serviceId),
  );
  return (
    <RecordBoundary title="Service" onBack={navigation.goBack} query={query}>
      {service => <ServiceForm service={service} />}
    </RecordBoundary>
  );
}
