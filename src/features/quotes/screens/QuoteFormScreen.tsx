import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import { useToday } from '../../../contexts/TodayContext';
import type { Repository } from '../../../data/repository';
import {
  createQuoteFormValues,
  parseQuoteForm,
  toQuoteFormValues,
  type QuoteFormValues,
} from '../../../domain/forms/quoteForm';
import {
  planProjectPrefill,
  planServicePrefill,
} from '../../../domain/forms/quotePrefill';
import type { QuoteInput, Service } from '../../../domain/types';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialQuery, useQuery, type Read } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../navigation/types';
import { useQuotePrefill } from '../hooks/useQuotePrefill';
import { useQuoteStatus } from '../hooks/useQuoteStatus';
import { readQuoteSources, type QuoteSources } from '../readQuoteSources';
import { QuoteFormView } from './QuoteFormScreen.view';

type QuoteFields = Omit<QuoteInput, 'id'>;

const readServices: Read<Service[]> = ({ services }) => services.list();

function useInitialValues({
  quote,
  project,
  service,
}: QuoteSources): QuoteFormValues {
  const { settings } = useSettings();
  const { generateId } = useDependencies();
  const today = useToday();
  const [initialValues] = useState(() => {
    if (quote) {
      return toQuoteFormValues(quote, project);
    }
    const values = createQuoteFormValues(settings, today);
    return {
      ...values,
      ...(project && planProjectPrefill(values, project, generateId).changes),
      ...(service && planServicePrefill(values, service).changes),
    };
  });
  return initialValues;
}

function QuoteForm(sources: QuoteSources): ReactElement {
  const { quote, project, service } = sources;
  const navigation = useNavigation<StackNavigation>();
  const id = useRecordId(quote?.id);
  const showToast = useToast();
  const { changeStatus, offerStage } = useQuoteStatus();
  const formProps = useFormScreen({
    initialValues: useInitialValues(sources),
    parse: parseQuoteForm,
    write: saveQuote,
    onSaved: leaveForm,
  });
  const { form } = formProps;
  const { storedStatus } = form.values;

  async function saveQuote(
    { quotes }: Repository,
    fields: QuoteFields,
  ): Promise<string> {
    // A sent quote can expire while its form is open, and cannot be saved back to sent.
    const stored = fields.status === storedStatus ? await quotes.get(id) : null;
    return quotes.save({
      ...fields,
      id,
      status: stored?.status ?? fields.status,
    });
  }

  function leaveForm(number: string, { projectId, status }: QuoteFields): void {
    if (!quote && (project || service)) {
      navigation.replace('QuoteDetail', { quoteId: id });
    } else {
      showToast(`${number} saved`);
      navigation.goBack();
    }
    if (status !== storedStatus || projectId !== quote?.projectId) {
      offerStage(projectId, status);
    }
  }

  // Saved at once, because the repository refuses new amounts while the stored quote is accepted.
  function revertToDraft(): void {
    void changeStatus({ id, projectId: null }, 'draft', () =>
      form.setValues({ status: 'draft', storedStatus: 'draft' }),
    );
  }

  return (
    <QuoteFormView
      {...formProps}
      {...useQuotePrefill(form)}
      title={quote ? 'Edit quote' : 'New quote'}
      servicesQuery={useQuery(readServices)}
      onCreateService={() => navigation.navigate('ServiceForm')}
      onRevert={revertToDraft}
    />
  );
}

export function QuoteFormScreen({
  navigation,
  route,
}: StackScreenProps<'QuoteForm'>): ReactElement {
  const query = useInitialQuery(repository =>
    readQuoteSources(repository, route.params),
  );
  return (
    <RecordBoundary title="Quote" onBack={navigation.goBack} query={query}>
      {sources => <QuoteForm {...sources} />}
    </RecordBoundary>
  );
}
