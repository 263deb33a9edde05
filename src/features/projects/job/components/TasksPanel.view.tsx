import type { ReactElement } from 'react';
import {
  TaskRow,
  type TaskActions,
} from '../../../../components/records/TaskRow';
import { QueryBoundary } from '../../../../components/screen/QueryBoundary';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { GroupHeader } from '../../../../components/ui/GroupHeader';
import { useToday } from '../../../../contexts/TodayContext';
import {
  describeTaskCounts,
  listMissingStandardTitles,
} from '../../../../domain/task';
import type { Task } from '../../../../domain/types';
import type { QueryState } from '../../../../hooks/useQuery';
import { PanelFooter } from './PanelFooter';

interface TasksPanelViewProps extends TaskActions {
  query: QueryState<Task[]>;
  onAdd: () => void;
  onAddStandardTasks: () => void;
}

export function TasksPanelView({
  query,
  onAdd,
  onAddStandardTasks,
  ...taskActions
}: TasksPanelViewProps): ReactElement {
  const today = useToday();
  const standardTasksButton = (
    <Button
      variant="text"
      icon="format-list-checks"
      label="Add standard tasks"
      onPress={onAddStandardTasks}
    />
  );
  return (
    <QueryBoundary query={query}>
      {tasks =>
        tasks.length === 0 ? (
          <EmptyState
            isInline
            icon="checkbox-marked-circle-outline"
            title="No tasks yet"
            message="List the steps of this job, or start from a tiling checklist."
            actionLabel="Add task"
            onAction={onAdd}
          >
            {standardTasksButton}
          </EmptyState>
        ) : (
          <>
            <GroupHeader title={describeTaskCounts(tasks, today)}>
              <Button
                variant="text"
                icon="plus"
                label="Add task"
                onPress={onAdd}
              />
            </GroupHeader>
            {tasks.map(task => (
              <TaskRow key={task.id} task={task} {...taskActions} />
            ))}
            {listMissingStandardTitles(tasks).length > 0 && (
              <PanelFooter>{standardTasksButton}</PanelFooter>
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}
