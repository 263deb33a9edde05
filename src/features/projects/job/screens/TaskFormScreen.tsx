import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../../components/screen/RecordBoundary';
import {
  parseTaskForm,
  toTaskFormValues,
} from '../../../../domain/forms/taskForm';
import type { CalendarDate, Task } from '../../../../domain/types';
import { useFormScreen } from '../../../../hooks/useFormScreen';
import { useInitialFocus } from '../../../../hooks/useInitialFocus';
import { useInitialQuery } from '../../../../hooks/useQuery';
import { useRecordId } from '../../../../hooks/useRecordId';
import type { StackScreenProps } from '../../../../navigation/types';
import { TaskFormView } from './TaskFormScreen.view';

interface TaskFormProps {
  projectId: string;
  task: Task | undefined;
  dueDate?: CalendarDate;
}

function TaskForm({ projectId, task, dueDate }: TaskFormProps): ReactElement {
  const id = useRecordId(task?.id);
  const formProps = useFormScreen({
    initialValues: toTaskFormValues(task, dueDate),
    parse: parseTaskForm,
    write: ({ tasks }, fields) => tasks.save({ ...fields, id, projectId }),
    deletion: task && {
      noun: 'task',
      message: 'It is removed from the project’s checklist.',
      write: ({ tasks }) => tasks.remove(id),
    },
  });
  useInitialFocus(formProps.form, 'title');
  return <TaskFormView {...formProps} />;
}

export function TaskFormScreen({
  navigation,
  route,
}: StackScreenProps<'TaskForm'>): ReactElement {
  const { taskId, ...params } = route.params;
  const query = useInitialQuery(async ({ tasks }) =>
    taskId === undefined ? undefined : tasks.get(taskId),
  );
  return (
    <RecordBoundary title="Task" onBack={navigation.goBack} query={query}>
      {task => <TaskForm {...params} task={task} />}
    </RecordBoundary>
  );
}
