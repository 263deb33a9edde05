import type { ReactElement } from 'react';
import { DateField } from '../../../../components/form/DateField';
import { FormScreen } from '../../../../components/form/FormScreen';
import { TextField } from '../../../../components/form/TextField';
import { CheckRow } from '../../../../components/ui/CheckRow';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { Section } from '../../../../components/ui/Section';
import { useToday } from '../../../../contexts/TodayContext';
import { addDays } from '../../../../domain/calendarDate';
import type { TaskFormValues } from '../../../../domain/forms/taskForm';
import type { FormViewProps } from '../../../../hooks/useFormScreen';

export function TaskFormView({
  form,
  ...screen
}: FormViewProps<TaskFormValues>): ReactElement {
  const today = useToday();
  const dueDate = form.getFieldProps('dueDate');
  const isEditing = screen.onDelete !== undefined;
  return (
    <FormScreen
      {...screen}
      title={isEditing ? 'Edit task' : 'New task'}
      deleteLabel="Delete task"
    >
      <Section>
        <TextField label="Title" {...form.getFieldProps('title')} />
        <DateField
          label="Due date"
          {...dueDate}
          onClear={() => dueDate.onChange(null)}
        />
        <ChipGroup
          label="Due date shortcuts"
          options={[
            { value: today, label: 'Today' },
            { value: addDays(today, 1), label: 'Tomorrow' },
            { value: addDays(today, 7), label: 'In a week' },
          ]}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
        {isEditing && (
          <CheckRow label="Done" {...form.getFieldProps('isDone')} />
        )}
      </Section>
    </FormScreen>
  );
}
