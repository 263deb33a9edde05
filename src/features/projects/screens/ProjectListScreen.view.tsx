import type { ReactElement } from 'react';
import { PROJECT_STAGE_TONES } from '../../../components/records/tones';
import {
  FilteredList,
  toFilterOptions,
  type FilteredListState,
  type FilterOption,
} from '../../../components/screen/FilteredList';
import { TabScreen } from '../../../components/screen/TabScreen';
import { ListRow } from '../../../components/ui/ListRow';
import { formatArea } from '../../../domain/numberFormat';
import {
  ACTIVE_PROJECT_STAGES,
  getProjectName,
  getProjectSubtitle,
  PROJECT_STAGE_LABELS,
} from '../../../domain/project';
import {
  PROJECT_STAGES,
  type ProjectStage,
  type ProjectSummary,
} from '../../../domain/types';

type StageFilter = ProjectStage | 'active';

const FILTER_OPTIONS: FilterOption<StageFilter, ProjectStage>[] = [
  { value: 'active', label: 'Active', statuses: ACTIVE_PROJECT_STAGES },
  ...toFilterOptions(PROJECT_STAGES, PROJECT_STAGE_LABELS),
];

interface ProjectListViewProps extends FilteredListState<
  ProjectSummary,
  StageFilter,
  ProjectStage
> {
  onOpen: (projectId: string) => void;
  onCreate: () => void;
}

export function ProjectListView({
  onOpen,
  onCreate,
  ...list
}: ProjectListViewProps): ReactElement {
  return (
    <TabScreen title="Projects">
      <FilteredList
        {...list}
        searchLabel="Search client or site"
        filterLabel="Stage"
        options={FILTER_OPTIONS}
        renderRow={project => (
          <ListRow
            title={getProjectName(project)}
            subtitle={getProjectSubtitle(project)}
            value={
              project.measuredAreaMm2 > 0
                ? formatArea(project.measuredAreaMm2)
                : undefined
            }
            badge={{
              label: PROJECT_STAGE_LABELS[project.stage],
              tone: PROJECT_STAGE_TONES[project.stage],
            }}
            isSample={project.isSample}
            onPress={() => onOpen(project.id)}
          />
        )}
        emptyState={{
          title: 'No projects yet',
          message:
            'Add a client and a site, then measure the rooms and quote the job.',
          actionLabel: 'New project',
          onAction: onCreate,
        }}
      />
    </TabScreen>
  );
}
