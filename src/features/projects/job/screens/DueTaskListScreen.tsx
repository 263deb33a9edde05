import { useCallback, useState, type ReactElement } from 'react';
import { ProjectPickerSheet } from '../../../../components/records/ProjectPickerSheet';
import { useToday } from '../../../../contexts/TodayContext';
import type { Task, WithProjectName } from '../../../../domain/types';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import { useTaskChecklist } from '../../../../hooks/useTaskChecklist';
import type { StackScreenProps } from '../../../../navigation/types';
import { DueTaskListView } from './DueTaskListScreen.view';

export function DueTaskListScreen({
  navigation,
}: StackScreenProps<'DueTaskList'>): ReactElement {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dueTasks = usePagedQuery<WithProjectName<Task>>(
    useCallback(
      ({ tasks }, page) => tasks.listDue({ today, ...page }),
      [today],
    ),
  );
  const { query, toggleTask } = useTaskChecklist(dueTasks.query);
  return (
    <>
      <DueTaskListView
        query={query}
        onEndReached={dueTasks.onEndReached}
        onToggleTask={toggleTask}
        onOpenTask={({ id, projectId }) =>
          navigation.navigate('TaskForm', { projectId, taskId: id })
        }
        onCreate={() => setIsPickerOpen(true)}
        onBack={navigation.goBack}
      />
      {isPickerOpen && (
        <ProjectPickerSheet
          selectedId={null}
          onSelect={({ id }) =>
            navigation.navigate('TaskForm', { projectId: id, dueDate: today })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
