import type { ReactElement } from 'react';
import { PROJECT_STAGE_TONES } from '../../../components/records/tones';
import { FilterBar } from '../../../components/screen/FilterBar';
import { RecordList } from '../../../components/screen/RecordList';
import { TabScreen } from '../../../components/screen/TabScreen';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { ListRow } from '../../../components/ui/ListRow';
import type { Option } from '../../../components/ui/option';
import { SearchField } from '../../../components/ui/SearchField';
import { formatArea, formatNumber } from '../../../domain/numberFormat';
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
import type { QueryState } from '../../../hooks/useQuery';
import { STAGE_OPTIONS } from '../stageOptions';

export type StageFilter = ProjectStage | 'active' | 'all';
type StageCounts = Record<ProjectStage, number>;

const FILTERS: (Option<StageFilter> & { stages: readonly ProjectStage[] })[] = [
  { value: 'all', label: 'All', stages: PROJECT_STAGES },
  { value: 'active', label: 'Active', stages: ACTIVE_PROJECT_STAGES },
  ...STAGE_OPTIONS.map(option => ({ ...option, stages: [option.value] })),
];

interface ProjectListViewProps {
  query: QueryState<ProjectSummary[]>;
  /** Null until read. */
  stageCounts: StageCounts | null;
  search: string;
  filter: StageFilter;
  onSearchChange: (search: string) => void;
  onFilterChange: (filter: StageFilter) => void;
  onEndReached: () => void;
  onOpen: (projectId: string) => void;
  onCreate: () => void;
}

function sumCounts(
  counts: StageCounts,
  stages: readonly ProjectStage[],
): number {
  return stages.reduce((sum, stage) => sum + counts[stage], 0);
}

export function ProjectListView({
  query,
  stageCounts,
  search,
  filter,
  onSearchChange,
  onFilterChange,
  onEndReached,
  onOpen,
  onCreate,
}: ProjectListViewProps): ReactElement {
  const hasProjects =
    !stageCounts || sumCounts(stageCounts, PROJECT_STAGES) > 0;
  const isFiltered = hasProjects && (search !== '' || filter !== 'all');

  function clearFilter(): void {
    onSearchChange('');
    onFilterChange('all');
  }

  return (
    <TabScreen title="Projects">
      {hasProjects && (
        <FilterBar>
          <SearchField
            label="Search client or site"
            value={search}
            onChange={onSearchChange}
          />
          <ChipGroup
            label="Stage"
            options={FILTERS.map(({ value, label, stages }) => ({
              value,
              label: stageCounts
                ? `${label} ${formatNumber(sumCounts(stageCounts, stages))}`
                : label,
            }))}
            value={filter}
            onChange={onFilterChange}
          />
        </FilterBar>
      )}
      <RecordList
        query={query}
        onEndReached={onEndReached}
        onClearFilter={isFiltered ? clearFilter : undefined}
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
