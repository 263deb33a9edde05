import { BusinessProfileFormScreen } from './screens/BusinessProfileFormScreen';
import { CompanyScreen } from './screens/CompanyScreen';
import { CompanyTextFormScreen } from './screens/CompanyTextFormScreen';
import { TeamRoleFormScreen } from './screens/TeamRoleFormScreen';
import { TimelineEntryFormScreen } from './screens/TimelineEntryFormScreen';

export const companyScreens = {
  BusinessProfileForm: BusinessProfileFormScreen,
  Company: CompanyScreen,
  CompanyTextForm: CompanyTextFormScreen,
  TeamRoleForm: TeamRoleFormScreen,
  TimelineEntryForm: TimelineEntryFormScreen,
};
