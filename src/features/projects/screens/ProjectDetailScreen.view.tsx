import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import { Screen } from '../../../components/screen/Screen';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Section } from '../../../components/ui/Section';
import { PageTabs } from '../../../components/ui/PageTabs';
import type { ProjectStage } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import type { ProjectTab } from '../../../navigation/params/projects';
import { spacing } from '../../../theme/tokens';
import { AreaList, type AreaListActions } from '../components/AreaList';
import { ClientSection } from '../components/ClientSection';
import { ProjectHeader } from '../components/ProjectHeader';
import {
  ProjectQuoteList,
  type ProjectQuoteActions,
} from '../components/ProjectQuoteList';
import type { ProjectDetail } from '../readProjectDetail';

const TABS = [
  { value: 'areas', label: 'Areas', countName: 'areaCount' },
  { value: 'materials', label: 'Materials', countName: 'materialCount' },
  { value: 'tasks', label: 'Tasks', countName: 'taskCount' },
  { value: 'orders', label: 'Orders', countName: 'orderCount' },
  { value: 'quotes', label: 'Quotes', countName: 'quoteCount' },
] as const;

interface ProjectDetailViewProps {
  query: QueryState<ProjectDetail | null>;
  tab: ProjectTab;
  /** The content of the Materials, Tasks or Orders tab, which reads its own records. */
  jobPanel: ReactNode;
  areaActions: AreaListActions;
  quoteActions: ProjectQuoteActions;
  onTabChange: (tab: ProjectTab) => void;
  onStageChange: (stage: ProjectStage) => void;
  onEdit: () => void;
  onEstimate: () => void;
  onCreateForClient: () => void;
  onDelete: (detail: ProjectDetail) => void;
  onBack: () => void;
}

function ProjectScreen({
  detail,
  tab,
  quoteActions,
  ...props
}: ProjectDetailViewProps & { detail: ProjectDetail }): ReactElement {
  const { project, measurements, counts } = detail;
  return (
    <Screen
      title="Project"
      onBack={props.onBack}
      headerAction={{ label: 'Edit', onPress: props.onEdit }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Estimate"
            onPress={props.onEstimate}
          />
          <Button label="Create quote" onPress={quoteActions.onCreateQuote} />
        </ButtonRow>
      }
    >
      <PageScrollView>
        <ProjectHeader
          project={project}
          areas={measurements.areas}
          onStageChange={props.onStageChange}
        />
        <PageTabs
          label="Project records"
          options={TABS.map(({ value, label, countName }) => ({
            value,
            label:
              counts[countName] > 0 ? `${label} ${counts[countName]}` : label,
          }))}
          value={tab}
          onChange={props.onTabChange}
        />
        <View style={styles.panel}>
          {tab === 'areas' && (
            <AreaList {...measurements} {...props.areaActions} />
          )}
          {tab === 'quotes' && (
            <ProjectQuoteList
              quotes={detail.quotes}
              calculations={detail.calculations}
              {...quoteActions}
            />
          )}
          {props.jobPanel}
        </View>
        <ClientSection project={project} />
        <Section isList>
          <MenuRow
            icon="account-plus-outline"
            label="New project for this client"
            onPress={props.onCreateForClient}
          />
          <MenuRow
            variant="danger"
            icon="delete-outline"
            label="Delete project"
            onPress={() => props.onDelete(detail)}
          />
        </Section>
      </PageScrollView>
    </Screen>
  );
}

export function ProjectDetailView(props: ProjectDetailViewProps): ReactElement {
  return (
    <RecordBoundary title="Project" onBack={props.onBack} query={props.query}>
      {detail => <ProjectScreen {...props} detail={detail} />}
    </RecordBoundary>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.s },
});
