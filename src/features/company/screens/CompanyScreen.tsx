import { useState, type ReactElement } from 'react';
import { useDeletion } from '../../../hooks/useDeletion';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import {
  createTeamRoleDeletion,
  createTimelineEntryDeletion,
} from '../companyDeletions';
import type { CompanyTab } from '../companyPages';
import { CompanyView, type Company } from './CompanyScreen.view';

const readCompany: Read<Company> = async ({ company }) => ({
  profile: await company.getProfile(),
  timeline: await company.timeline.list(),
  roles: await company.roles.list(),
  texts: {
    approach: await company.getText('approach'),
    service_area: await company.getText('service_area'),
    about: await company.getText('about'),
  },
});

export function CompanyScreen({
  navigation,
}: StackScreenProps<'Company'>): ReactElement {
  const [tab, setTab] = useState<CompanyTab>('timeline');
  const [isEditing, setIsEditing] = useState(false);
  const deleteRecord = useDeletion();

  function selectTab(nextTab: CompanyTab): void {
    setTab(nextTab);
    setIsEditing(false);
  }

  return (
    <CompanyView
      query={useQuery(readCompany)}
      tab={tab}
      isEditing={isEditing}
      onTabChange={selectTab}
      onEditingChange={setIsEditing}
      onEditProfile={() => navigation.navigate('BusinessProfileForm')}
      onOpenTimelineEntry={entry =>
        navigation.navigate('TimelineEntryForm', entry && { entryId: entry.id })
      }
      onOpenRole={role =>
        navigation.navigate('TeamRoleForm', role && { roleId: role.id })
      }
      onOpenText={textKey =>
        navigation.navigate('CompanyTextForm', { textKey })
      }
      onDeleteTimelineEntry={entry =>
        deleteRecord(createTimelineEntryDeletion(entry))
      }
      onDeleteRole={role => deleteRecord(createTeamRoleDeletion(role))}
      onBack={navigation.goBack}
    />
  );
}
