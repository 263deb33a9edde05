import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useDependencies } from '../../../../contexts/DependenciesContext';
import { useToast } from '../../../../contexts/ToastContext';
import type { Repository } from '../../../../data/repository';
import { formatCount } from '../../../../domain/numberFormat';
import { listMissingStandardTitles } from '../../../../domain/task';
import { useAction } from '../../../../hooks/useAction';
import { useQuery } from '../../../../hooks/useQuery';
import { useTaskChecklist } from '../../../../hooks/useTaskChecklist';
import type { StackNavigation } from '../../../../navigation/types';
import { TasksPanelView } from './TasksPanel.view';

export function TasksPanel({ projectId }: { projectId: string }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { generateId } = useDependencies();
  const runAction = useAction();
  const showToast = useToast();
  const { query, toggleTask } = useTaskChecklist(
    useQuery(
      useCallback(({ tasks }) => tasks.listByProject(projectId), [projectId]),
    ),
  );

  // Reads the titles again, so that a retry after a timeout adds no duplicates.
  async function saveStandardTasks({ tasks }: Repository): Promise<number> {
    const titles = listMissingStandardTitles(
      await tasks.listByProject(projectId),
    );
    await tasks.saveMany(
      titles.map(title => ({
        id: generateId(),
        projectId,
        title,
        dueDate: null,
        isDone: false,
      })),
    );
    return titles.length;
  }

  return (
    <TasksPanelView
      query={query}
      onToggleTask={toggleTask}
      onOpenTask={task =>
        navigation.navigate('TaskForm', { projectId, taskId: task.id })
      }
      onAdd={() => navigation.navigate('TaskForm', { projectId })}
      onAddStandardTasks={() =>
        runAction(saveStandardTasks, taskCount =>
          showToast(`${formatCount(taskCount, 'task')} added`),
        )
      }
    />
  );
}
