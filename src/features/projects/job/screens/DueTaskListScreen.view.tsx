import type { ReactElement } from 'react';
import {
  TaskRow,
  type TaskActions,
} from '../../../../components/records/TaskRow';
import { RecordList } from '../../../../components/screen/RecordList';
import { Screen } from '../../../../components/screen/Screen';
import type { Task, WithProjectName } from '../../../../domain/types';
import type { PagedQuery } from '../../../../hooks/usePagedQuery';

interface DueTaskListViewProps
  extends PagedQuery<WithProjectName<Task>>, TaskActions {
  onCreate: () => void;
  onBack: () => void;
}

export function DueTaskListView({
  query,
  onEndReached,
  onCreate,
  onBack,
  ...taskActions
}: DueTaskListViewProps): ReactElement {
  return (
    <Screen title="Tasks due" onBack={onBack}>
      <RecordList
        query={query}
        onEndReached={onEndReached}
        renderRow={task => <TaskRow task={task} {...taskActions} />}
        emptyState={{
          icon: 'checkbox-marked-circle-outline',
          tone: 'success',
          title: 'Nothing due',
          message:
            'Tasks from every project appear here on their due date, and stay until they are done.',
          actionLabel: 'New task',
          onAction: onCreate,
        }}
      />
    </Screen>
  );
}
