import type { ReactElement } from 'react';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { Screen } from '../../../components/screen/Screen';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { IconName } from '../../../components/ui/Icon';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useToday } from '../../../contexts/TodayContext';
import { getProjectName, type ProjectReference } from '../../../domain/project';
import type { QuoteDocument } from '../../../domain/quoteDocument';
import { QUOTE_STATUS_TRANSITIONS } from '../../../domain/quoteStatus';
import type { Quote, QuoteStatus } from '../../../domain/types';
import { QuoteDocumentCard } from '../components/QuoteDocumentCard';

const MOVES: Record<QuoteStatus, { label: string; icon: IconName }> = {
  draft: { label: 'Revert to draft', icon: 'lock-open-variant-outline' },
  sent: { label: 'Mark sent', icon: 'send-outline' },
  accepted: { label: 'Mark accepted', icon: 'check-circle-outline' },
  declined: { label: 'Mark declined', icon: 'close-circle-outline' },
  expired: { label: 'Mark expired', icon: 'clock-alert-outline' },
};

/** The menu holds the moves to the other statuses. */
const FOOTER_STATUSES: readonly QuoteStatus[] = ['sent', 'accepted'];

interface QuoteDetailViewProps {
  quote: Quote;
  project: ProjectReference | null;
  document: QuoteDocument;
  onBack: () => void;
  onEdit: () => void;
  onShare: () => void;
  onChangeStatus: (status: QuoteStatus) => void;
  onOpenProject: (projectId: string) => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

function isFinal(status: QuoteStatus): boolean {
  return QUOTE_STATUS_TRANSITIONS[status].length === 0;
}

function QuoteFooter({
  quote: { status },
  onShare,
  onChangeStatus,
  onDuplicate,
}: QuoteDetailViewProps): ReactElement {
  const isShareMain = status === 'draft' || status === 'accepted';
  const renderMove = (nextStatus: QuoteStatus): ReactElement => (
    <Button
      variant={isShareMain ? 'secondary' : 'primary'}
      label={MOVES[nextStatus].label}
      onPress={() => onChangeStatus(nextStatus)}
    />
  );
  // The two moves are on opposite sides, so that a double tap cannot make both.
  return (
    <ButtonRow>
      {status === 'draft' && renderMove('sent')}
      <Button
        variant={isShareMain ? 'primary' : 'secondary'}
        icon="share-variant-outline"
        label="Share"
        onPress={onShare}
      />
      {status === 'sent' && renderMove('accepted')}
      {isFinal(status) && <Button label="Duplicate" onPress={onDuplicate} />}
    </ButtonRow>
  );
}

export function QuoteDetailView(props: QuoteDetailViewProps): ReactElement {
  const { quote, project } = props;
  const today = useToday();
  const isLapsedDraft = quote.status === 'draft' && quote.validUntil < today;
  const menuStatuses = QUOTE_STATUS_TRANSITIONS[quote.status].filter(
    status => !FOOTER_STATUSES.includes(status),
  );
  return (
    <Screen
      title={quote.number}
      onBack={props.onBack}
      headerAction={{ label: 'Edit', onPress: props.onEdit }}
      footer={<QuoteFooter {...props} />}
    >
      <PageScrollView>
        {isLapsedDraft && (
          <Section>
            <Notice
              tone="warning"
              icon="clock-alert-outline"
              message="The valid-until date has passed. Edit the dates before you share this quote."
            />
          </Section>
        )}
        <QuoteDocumentCard document={props.document} quote={quote} />
        <Section isList>
          {project && (
            <MenuRow
              icon="clipboard-text-outline"
              label="Project"
              value={getProjectName(project)}
              onPress={() => props.onOpenProject(project.id)}
            />
          )}
          {menuStatuses.map(status => (
            <MenuRow
              key={status}
              variant="action"
              {...MOVES[status]}
              onPress={() => props.onChangeStatus(status)}
            />
          ))}
          {!isFinal(quote.status) && (
            <MenuRow
              variant="action"
              icon="content-copy"
              label="Duplicate"
              onPress={props.onDuplicate}
            />
          )}
          <MenuRow
            variant="danger"
            icon="delete-outline"
            label="Delete quote"
            onPress={props.onDelete}
          />
        </Section>
      </PageScrollView>
    </Screen>
  );
}
