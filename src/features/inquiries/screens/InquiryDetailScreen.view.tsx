import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ContactButtons } from '../../../components/records/ContactButtons';
import { PROJECT_STAGE_TONES } from '../../../components/records/tones';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { Screen } from '../../../components/screen/Screen';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { useToday } from '../../../contexts/TodayContext';
import { findEmailAddress, findPhoneNumber } from '../../../domain/contact';
import {
  getProjectName,
  getProjectSubtitle,
  PROJECT_STAGE_LABELS,
} from '../../../domain/project';
import type { Inquiry, InquiryStatus } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import {
  formatReceivedDate,
  INQUIRY_STATUS_BADGES,
  STORED_MESSAGE,
} from '../inquiryText';
import type { InquiryWithProject } from '../readInquiry';
import { styles } from './InquiryDetailScreen.styles';

const MIN_CONTACT_WIDTH = 160;

interface InquiryDetailViewProps {
  query: QueryState<InquiryWithProject | null>;
  isJustSaved?: boolean;
  onStatusChange: (status: InquiryStatus) => void;
  onCreateProject: () => void;
  onOpenProject: (projectId: string) => void;
  onEdit: () => void;
  onDelete: () => void;
  onBack: () => void;
}

function InquiryHeader({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const today = useToday();
  const flexBasis = MIN_CONTACT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {inquiry.name}
      </Text>
      <View style={styles.status}>
        <Badge {...INQUIRY_STATUS_BADGES[inquiry.status]} />
        {inquiry.isSample && <SampleBadge />}
        <Text variant="meta" color="muted">
          {formatReceivedDate(inquiry, today)}
        </Text>
      </View>
      {inquiry.contact !== '' && (
        <View style={styles.contactRow}>
          <Text
            selectable
            variant="input"
            style={[styles.contact, { flexBasis }]}
          >
            {inquiry.contact}
          </Text>
          <ContactButtons
            phone={findPhoneNumber(inquiry.contact)}
            email={findEmailAddress(inquiry.contact)}
          />
        </View>
      )}
    </View>
  );
}

export function InquiryDetailView({
  query,
  isJustSaved,
  onStatusChange,
  onCreateProject,
  onOpenProject,
  onEdit,
  onDelete,
  onBack,
}: InquiryDetailViewProps): ReactElement {
  return (
    <RecordBoundary title="Inquiry" onBack={onBack} query={query}>
      {({ inquiry, project }) => (
        <Screen
          title="Inquiry"
          onBack={onBack}
          headerAction={{ label: 'Edit', onPress: onEdit }}
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                label={inquiry.status === 'new' ? 'Mark handled' : 'Mark new'}
                onPress={() =>
                  onStatusChange(inquiry.status === 'new' ? 'handled' : 'new')
                }
              />
              {project ? (
                <Button
                  label="Open project"
                  onPress={() => onOpenProject(project.id)}
                />
              ) : (
                <Button label="Create project" onPress={onCreateProject} />
              )}
            </ButtonRow>
          }
        >
          <PageScrollView>
            <Section>
              {isJustSaved && inquiry.status === 'new' && (
                <Notice
                  tone="success"
                  icon="check-circle-outline"
                  message={STORED_MESSAGE}
                />
              )}
              <InquiryHeader inquiry={inquiry} />
            </Section>
            {inquiry.message !== '' && (
              <Section title="Message">
                <Text selectable variant="input">
                  {inquiry.message}
                </Text>
              </Section>
            )}
            {project && (
              <Section title="Project" isList>
                <ListRow
                  leading={<IconTile icon="clipboard-text-outline" />}
                  title={getProjectName(project)}
                  subtitle={getProjectSubtitle(project)}
                  badge={{
                    label: PROJECT_STAGE_LABELS[project.stage],
                    tone: PROJECT_STAGE_TONES[project.stage],
                  }}
                  onPress={() => onOpenProject(project.id)}
                />
              </Section>
            )}
            <Section isList>
              <MenuRow
                variant="danger"
                icon="delete-outline"
                label="Delete inquiry"
                onPress={onDelete}
              />
            </Section>
          </PageScrollView>
        </Screen>
      )}
    </RecordBoundary>
  );
}
