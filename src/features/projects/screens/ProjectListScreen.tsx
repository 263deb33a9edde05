import { useCallback, type ReactElement } from 'react';
import type { ProjectStage, ProjectSummary } from '../../../domain/types';
import { useListFilter } from '../../../hooks/useListFilter';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { TabScreenProps } from '../../../navigation/types';
import { ProjectListView } from './ProjectListScreen.view';

const readCounts: Read<Record<ProjectStage, number>> = ({ projects }) =>
  projects.countByStage();

export function ProjectListScreen({
  navigation,
  route,
}: TabScreenProps<'Projects'>): ReactElement {
  const filter = useListFilter(route.params);
  const { search, value: stage } = filter;
  const pagedQuery = usePagedQuery<ProjectSummary>(
    useCallback(
      ({ projects }, page) => projects.list({ search, stage, ...page }),
      [search, stage],
    ),
  );
  return (
    <ProjectListView
      {...pagedQuery}
      countsQuery={useQuery(readCounts)}
      filter={filter}
      onOpen={projectId => navigation.navigate('ProjectDetail', { projectId })}
      onCreate={() => navigation.navigate('ProjectForm')}
    />
  );
}
