import type { ReactElement } from 'react';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/ui/Section';
import type { ProjectFormValues } from '../../../domain/forms/projectForm';
import type { CalendarDate } from '../../../domain/types';
import type { FormViewProps } from '../../../hooks/useFormScreen';
import { STAGE_OPTIONS } from '../stageOptions';

interface ProjectFormViewProps extends FormViewProps<ProjectFormValues> {
  isNew: boolean;
}

export function ProjectFormView({
  form,
  isNew,
  ...screen
}: ProjectFormViewProps): ReactElement {
  const { startDate, targetDate } = form.values;
  // Setting both clears the target date's error, which depends on the start date.
  const changeStartDate = (date: CalendarDate | null): void =>
    form.setValues({ startDate: date, targetDate });
  return (
    <FormScreen {...screen} title={isNew ? 'New project' : 'Edit project'}>
      <Section title="Client">
        <TextField
          label="Client name"
          kind="name"
          {...form.getFieldProps('clientName')}
        />
        <TextField
          label="Phone"
          kind="phone"
          placeholder="Optional"
          {...form.getFieldProps('clientPhone')}
        />
        <TextField
          label="Email"
          kind="email"
          placeholder="Optional"
          {...form.getFieldProps('clientEmail')}
        />
      </Section>
      <Section title="Job">
        <TextField
          label="Title"
          placeholder="Optional, such as Main bathroom"
          {...form.getFieldProps('title')}
        />
        <TextField
          label="Site address"
          kind="name"
          placeholder="Optional"
          {...form.getFieldProps('siteAddress')}
        />
        <DateField
          label="Start date"
          {...form.getFieldProps('startDate')}
          onChange={changeStartDate}
          onClear={() => changeStartDate(null)}
        />
        <DateField
          label="Target date"
          suggestedDate={startDate}
          {...form.getFieldProps('targetDate')}
          onClear={() => form.setValues({ targetDate: null })}
        />
        <SelectField
          label="Stage"
          options={STAGE_OPTIONS}
          {...form.getFieldProps('stage')}
        />
        <TextField
          label="Notes"
          kind="multiline"
          placeholder="Private. Never shown on a quote"
          {...form.getFieldProps('notes')}
        />
      </Section>
    </FormScreen>
  );
}
