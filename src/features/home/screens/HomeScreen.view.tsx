import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TaskActions } from '../../../components/records/TaskRow';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { QueryBoundary } from '../../../components/screen/QueryBoundary';
import { TabScreen } from '../../../components/screen/TabScreen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { Logo } from '../../../components/ui/Logo';
import { Text } from '../../../components/ui/Text';
import { useToday } from '../../../contexts/TodayContext';
import { formatWeekdayDate } from '../../../domain/calendarDate';
import type { Dashboard, ProjectStage } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import { DueTaskCard } from '../components/DueTaskCard';
import { Figures } from '../components/Figures';
import { HomeHeading } from '../components/HomeHeading';
import { StageLane } from '../components/StageLane';
import { styles } from './HomeScreen.styles';

interface HomeViewProps extends TaskActions {
  query: QueryState<Dashboard>;
  /** Without `stage`, opens every project. */
  onOpenProjects: (stage?: ProjectStage | 'active') => void;
  onOpenProject: (projectId: string) => void;
  onCreateProject: () => void;
  onOpenPendingQuotes: () => void;
  onOpenOrders: () => void;
  onOpenDueTasks: () => void;
}

function hasProjects(dashboard: Dashboard): boolean {
  return dashboard.stageColumns.some(column => column.projectCount > 0);
}

export function HomeView({
  query,
  onOpenProjects,
  onOpenProject,
  onCreateProject,
  onOpenPendingQuotes,
  onOpenOrders,
  onOpenDueTasks,
  ...taskActions
}: HomeViewProps): ReactElement {
  const today = useToday();
  const accessory = (
    <View style={styles.accessory}>
      <Text
        variant="meta"
        color="muted"
        align="right"
        maxFontSizeMultiplier={1.3}
        style={styles.date}
      >
        {formatWeekdayDate(today)}
      </Text>
      {query.status === 'ready' && hasProjects(query.data) && (
        <IconButton
          variant="tinted"
          icon="plus"
          label="New project"
          onPress={onCreateProject}
        />
      )}
    </View>
  );
  return (
    <TabScreen title={<Logo />} accessory={accessory}>
      <QueryBoundary query={query}>
        {dashboard => (
          <PageScrollView>
            <Figures
              dashboard={dashboard}
              onOpenActiveProjects={() => onOpenProjects('active')}
              onOpenPendingQuotes={onOpenPendingQuotes}
              onOpenOrders={onOpenOrders}
              onOpenDueTasks={onOpenDueTasks}
            />
            {hasProjects(dashboard) ? (
              <>
                <HomeHeading
                  title="Projects by stage"
                  pluralNoun="projects"
                  onSeeAll={() => onOpenProjects()}
                />
                <StageLane
                  columns={dashboard.stageColumns}
                  onOpenStage={onOpenProjects}
                  onOpenProject={onOpenProject}
                />
                <HomeHeading
                  title="Due today"
                  pluralNoun="due tasks"
                  onSeeAll={onOpenDueTasks}
                />
                <DueTaskCard tasks={dashboard.dueTasks} {...taskActions} />
              </>
            ) : (
              <EmptyState
                isInline
                title="No projects yet"
                message="Add a client and measure their rooms. The estimate and the quote follow from there."
                actionLabel="New project"
                onAction={onCreateProject}
              />
            )}
          </PageScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
