import { useCallback, type ReactElement } from 'react';
import { useToday } from '../../../contexts/TodayContext';
import { mapQuery, useQuery } from '../../../hooks/useQuery';
import { useTaskChecklist } from '../../../hooks/useTaskChecklist';
import type { TabScreenProps } from '../../../navigation/types';
import { HomeView } from './HomeScreen.view';

export function HomeScreen({
  navigation,
}: TabScreenProps<'Home'>): ReactElement {
  const today = useToday();
  const query = useQuery(
    useCallback(({ dashboard }) => dashboard.get(today), [today]),
  );
  const checklist = useTaskChecklist(
    mapQuery(query, dashboard => dashboard.dueTasks),
  );
  const dueTasks =
    checklist.query.status === 'ready' ? checklist.query.data : [];
  return (
    <HomeView
      query={mapQuery(query, dashboard => ({ ...dashboard, dueTasks }))}
      onOpenProjects={filter => navigation.navigate('Projects', { filter })}
      onOpenProject={projectId =>
        navigation.navigate('ProjectDetail', { projectId })
      }
      onCreateProject={() => navigation.navigate('ProjectForm')}
      onOpenPendingQuotes={() =>
        navigation.navigate('Quotes', { filter: 'pending' })
      }
      onOpenOrders={() => navigation.navigate('OpenOrderList')}
      onOpenDueTasks={() => navigation.navigate('DueTaskList')}
      onToggleTask={checklist.toggleTask}
      onOpenTask={({ id, projectId }) =>
        navigation.navigate('TaskForm', { projectId, taskId: id })
      }
    />
  );
}
