import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/ui/Section';
import type { TeamRoleFormValues } from '../../../domain/forms/companyForms';
import type { FormViewProps } from '../../../hooks/useFormScreen';

export function TeamRoleFormView({
  form,
  ...screen
}: FormViewProps<TeamRoleFormValues>): ReactElement {
  return (
    <FormScreen
      {...screen}
      title={screen.onDelete ? 'Edit role' : 'New role'}
      deleteLabel="Delete role"
    >
      <Section>
        <TextField label="Role" {...form.getFieldProps('role')} />
        <TextField
          label="Duties"
          kind="multiline"
          placeholder="Optional"
          {...form.getFieldProps('duties')}
        />
      </Section>
    </FormScreen>
  );
}
