import { useCallback, type ReactElement } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDeletion } from '../../../hooks/useDeletion';
import { useQuery } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { readInquiry } from '../readInquiry';
import { InquiryDetailView } from './InquiryDetailScreen.view';

export function InquiryDetailScreen({
  navigation,
  route,
}: StackScreenProps<'InquiryDetail'>): ReactElement {
  const { inquiryId, isJustSaved } = route.params;
  const query = useQuery(
    useCallback(repository => readInquiry(repository, inquiryId), [inquiryId]),
  );
  const runAction = useAction();
  const deleteRecord = useDeletion();
  const hasProject = query.status === 'ready' && Boolean(query.data?.project);

  function deleteInquiry(): void {
    void deleteRecord({
      noun: 'inquiry',
      message: `Its contact and message are deleted.${hasProject ? ' The project stays.' : ''}`,
      write: ({ inquiries }) => inquiries.remove(inquiryId),
      onDeleted: navigation.goBack,
    });
  }

  return (
    <InquiryDetailView
      query={query}
      isJustSaved={isJustSaved}
      onStatusChange={status =>
        runAction(({ inquiries }) => inquiries.setStatus(inquiryId, status))
      }
      onCreateProject={() => navigation.navigate('ProjectForm', { inquiryId })}
      onOpenProject={projectId =>
        navigation.navigate('ProjectDetail', { projectId })
      }
      onEdit={() => navigation.navigate('InquiryForm', { inquiryId })}
      onDelete={deleteInquiry}
      onBack={navigation.goBack}
    />
  );
}
