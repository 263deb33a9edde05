import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { QueryBoundary } from '../../../components/screen/QueryBoundary';
import { Screen } from '../../../components/screen/Screen';
import { Button } from '../../../components/ui/Button';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { PageTabs } from '../../../components/ui/PageTabs';
import type {
  BusinessProfile,
  CompanyText,
  CompanyTextKey,
  TeamRole,
  TimelineEntry,
} from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import { COMPANY_PAGES, COMPANY_TABS, type CompanyTab } from '../companyPages';
import { CompanyPage } from '../components/CompanyPage';
import { ProfileHeader } from '../components/ProfileHeader';
import { TeamRoleList } from '../components/TeamRoleList';
import { Timeline } from '../components/Timeline';
import { styles } from './CompanyScreen.styles';

const TAB_OPTIONS = COMPANY_TABS.map(tab => ({
  value: tab,
  label: COMPANY_PAGES[tab].label,
}));
const TAB_BAR_INDEX = 1;

export interface Company {
  profile: BusinessProfile | null;
  timeline: TimelineEntry[];
  roles: TeamRole[];
  texts: Record<CompanyTextKey, CompanyText | null>;
}

interface PageProps {
  tab: CompanyTab;
  /** The edit mode of the two lists. A text is edited on its own screen. */
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  /** Without an argument, these two open an empty form. */
  onOpenTimelineEntry: (entry?: TimelineEntry) => void;
  onOpenRole: (role?: TeamRole) => void;
  onOpenText: (textKey: CompanyTextKey) => void;
  onDeleteTimelineEntry: (entry: TimelineEntry) => void;
  onDeleteRole: (role: TeamRole) => void;
}

interface CompanyViewProps extends PageProps {
  query: QueryState<Company>;
  onTabChange: (tab: CompanyTab) => void;
  onEditProfile: () => void;
  onBack: () => void;
}

function SelectedPage({
  company,
  tab,
  isEditing,
  ...actions
}: PageProps & { company: Company }): ReactElement {
  if (tab === 'timeline' || tab === 'roles') {
    const addEntry =
      tab === 'timeline' ? actions.onOpenTimelineEntry : actions.onOpenRole;
    return (
      <CompanyPage
        tab={tab}
        isEmpty={company[tab].length === 0}
        isEditing={isEditing}
        onEditPress={() => actions.onEditingChange(!isEditing)}
        onAdd={addEntry}
      >
        {tab === 'timeline' ? (
          <Timeline
            entries={company.timeline}
            isEditing={isEditing}
            onEdit={actions.onOpenTimelineEntry}
            onDelete={actions.onDeleteTimelineEntry}
          />
        ) : (
          <TeamRoleList
            entries={company.roles}
            isEditing={isEditing}
            onEdit={actions.onOpenRole}
            onDelete={actions.onDeleteRole}
          />
        )}
        <Button
          variant="secondary"
          icon="plus"
          label={COMPANY_PAGES[tab].addLabel}
          onPress={addEntry}
        />
      </CompanyPage>
    );
  }
  const text = company.texts[tab];
  const openText = (): void => actions.onOpenText(tab);
  return (
    <CompanyPage
      tab={tab}
      isEmpty={!text?.body}
      isEditing={false}
      onEditPress={openText}
      onAdd={openText}
    >
      <Text selectable variant="input">
        {text?.body}
      </Text>
      {text?.isSample && (
        <View style={styles.badge}>
          <SampleBadge />
        </View>
      )}
    </CompanyPage>
  );
}

export function CompanyView({
  query,
  onTabChange,
  onEditProfile,
  onBack,
  ...page
}: CompanyViewProps): ReactElement {
  return (
    <Screen title="Company" onBack={onBack}>
      <QueryBoundary query={query}>
        {company => (
          <ScrollView
            stickyHeaderIndices={[TAB_BAR_INDEX]}
            contentContainerStyle={styles.content}
          >
            <ProfileHeader profile={company.profile} onEdit={onEditProfile} />
            <PageTabs
              label="Company pages"
              options={TAB_OPTIONS}
              value={page.tab}
              onChange={onTabChange}
            />
            <SelectedPage {...page} company={company} />
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
