import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { ProjectStage, ProjectSummary } from '../../../domain/types';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { TabScreenProps } from '../../../navigation/types';
import { ProjectListView, type StageFilter } from './ProjectListScreen.view';

const readStageCounts: Read<Record<ProjectStage, number>> = ({ projects }) =>
  projects.countByStage();

export function ProjectListScreen({
  navigation,
  route: { params },
}: TabScreenProps<'Projects'>): ReactElement {
  const stage = params?.stage;
  const [search, setSearch] = useState('');
  const isChipChange = useRef(false);
  const counts = useQuery(readStageCounts);
  const pagedQuery = usePagedQuery<ProjectSummary>(
    useCallback(
      ({ projects }, page) => projects.list({ search, stage, ...page }),
      [search, stage],
    ),
  );

  // A figure on Home opens all the records behind it, so an earlier search must not hide any.
  useEffect(() => {
    if (!isChipChange.current) {
      setSearch('');
    }
    isChipChange.current = false;
  }, [params]);

  function changeFilter(filter: StageFilter): void {
    isChipChange.current = true;
    navigation.setParams({ stage: filter === 'all' ? undefined : filter });
  }

  return (
    <ProjectListView
      {...pagedQuery}
      stageCounts={counts.status === 'ready' ? counts.data : null}
      search={search}
      filter={stage ?? 'all'}
      onSearchChange={setSearch}
      onFilterChange={changeFilter}
      onOpen={projectId => navigation.navigate('ProjectDetail', { projectId })}
      onCreate={() => navigation.navigate('ProjectForm')}
    />
  );
}
