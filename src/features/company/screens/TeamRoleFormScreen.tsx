import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import {
  parseTeamRoleForm,
  toTeamRoleFormValues,
} from '../../../domain/forms/companyForms';
import type { TeamRole } from '../../../domain/types';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialFocus } from '../../../hooks/useInitialFocus';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type { StackScreenProps } from '../../../navigation/types';
import { createTeamRoleDeletion } from '../companyDeletions';
import { TeamRoleFormView } from './TeamRoleFormScreen.view';

function TeamRoleForm({
  teamRole,
}: {
  teamRole: TeamRole | undefined;
}): ReactElement {
  const id = useRecordId(teamRole?.id);
  const formProps = useFormScreen({
    initialValues: toTeamRoleFormValues(teamRole),
    parse: parseTeamRoleForm,
    write: ({ company }, fields) => company.roles.save({ ...fields, id }),
    deletion: teamRole && createTeamRoleDeletion(teamRole),
  });
  useInitialFocus(formProps.form, 'role');
  return <TeamRoleFormView {...formProps} />;
}

export function TeamRoleFormScreen({
  navigation,
  route,
}: StackScreenProps<'TeamRoleForm'>): ReactElement {
  const query = useInitialQuery(
    async ({ company }) =>
      route.params && company.roles.get(route.params.roleId),
  );
  return (
    <RecordBoundary title="Role" onBack={navigation.goBack} query={query}>
      {teamRole => <TeamRoleForm teamRole={teamRole} />}
    </RecordBoundary>
  );
}
