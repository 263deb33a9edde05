import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useDialogs } from '../../../contexts/DialogContext';
import { useToast } from '../../../contexts/ToastContext';
import { useToday } from '../../../contexts/TodayContext';
import type { Repository } from '../../../data/repository';
import {
  createQuoteDocument,
  type QuoteRecords,
} from '../../../domain/quoteDocument';
import { duplicateQuote } from '../../../domain/quoteDraft';
import { useAction } from '../../../hooks/useAction';
import { useDeletion } from '../../../hooks/useDeletion';
import { useOpenProject } from '../../../hooks/useOpenProject';
import { useQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../navigation/types';
import { QuoteShareSheet } from '../components/QuoteShareSheet';
import { useQuoteStatus } from '../hooks/useQuoteStatus';
import { QuoteDetailView } from './QuoteDetailScreen.view';

async function readQuoteRecords(
  { quotes, projects, company }: Repository,
  quoteId: string,
): Promise<QuoteRecords | null> {
  const quote = await quotes.get(quoteId);
  return (
    quote && {
      quote,
      project: quote.projectId ? await projects.get(quote.projectId) : null,
      profile: await company.getProfile(),
    }
  );
}

function QuoteDetail(records: QuoteRecords): ReactElement {
  const { quote, project } = records;
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const { generateId } = useDependencies();
  const { confirm } = useDialogs();
  const { changeStatus } = useQuoteStatus();
  const today = useToday();
  const showToast = useToast();
  const runAction = useAction();
  const deleteRecord = useDeletion();
  const openProject = useOpenProject();
  const duplicateId = useRecordId();
  const [isSharing, setIsSharing] = useState(false);
  const document = createQuoteDocument(records);

  async function offerSentStatus(): Promise<void> {
    if (
      quote.status === 'draft' &&
      (await confirm({
        title: 'Mark as sent?',
        message: `${quote.number} is still a draft.`,
        cancelLabel: 'Not now',
        confirmLabel: 'Mark sent',
      }))
    ) {
      await changeStatus(quote, 'sent');
    }
  }

  function saveDuplicate(): void {
    void runAction(
      ({ quotes }) =>
        quotes.save({
          ...duplicateQuote(quote, today, generateId),
          id: duplicateId,
        }),
      number => {
        showToast(`Duplicated as ${number}`);
        navigation.replace('QuoteDetail', { quoteId: duplicateId });
      },
    );
  }

  function deleteQuote(): void {
    void deleteRecord({
      noun: 'quote',
      message: `${quote.number} and its lines are deleted, and the number is not used again.${project ? ' The project stays.' : ''}`,
      write: ({ quotes }) => quotes.remove(quote.id),
      onDeleted: navigation.goBack,
    });
  }

  return (
    <>
      <QuoteDetailView
        quote={quote}
        project={project}
        document={document}
        onBack={navigation.goBack}
        onEdit={() => navigation.navigate('QuoteForm', { quoteId: quote.id })}
        onShare={() => setIsSharing(true)}
        onChangeStatus={status => changeStatus(quote, status)}
        onOpenProject={projectId => openProject({ projectId })}
        onDuplicate={saveDuplicate}
        onDelete={deleteQuote}
      />
      {/* Hidden while the business form is open, and back with the new details afterwards. */}
      {isSharing && isFocused && (
        <QuoteShareSheet
          document={document}
          onAddBusiness={() => navigation.navigate('BusinessProfileForm')}
          onShared={offerSentStatus}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}

export function QuoteDetailScreen({
  navigation,
  route,
}: StackScreenProps<'QuoteDetail'>): ReactElement {
  const { quoteId } = route.params;
  const query = useQuery(
    useCallback(
      (repository: Repository) => readQuoteRecords(repository, quoteId),
      [quoteId],
    ),
  );
  return (
    <RecordBoundary title="Quote" onBack={navigation.goBack} query={query}>
      {records => <QuoteDetail {...records} />}
    </RecordBoundary>
  );
}
