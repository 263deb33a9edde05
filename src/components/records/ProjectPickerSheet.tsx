import { useCallback, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { getProjectName, getProjectSubtitle } from '../../domain/project';
import type { ProjectSummary } from '../../domain/types';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { mapQuery } from '../../hooks/useQuery';
import { SearchSheetFrame } from '../modals/SearchSheetFrame';

interface ProjectPickerSheetProps {
  selectedId: string | null;
  onSelect: (project: ProjectSummary) => void;
  onClose: () => void;
}

function ProjectPicker({
  selectedId,
  onSelect,
  onClose,
}: ProjectPickerSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const { query, onEndReached } = usePagedQuery<ProjectSummary>(
    useCallback(
      ({ projects }, page) => projects.list({ search, ...page }),
      [search],
    ),
  );
  return (
    <SearchSheetFrame
      title="Choose a project"
      search={{
        label: 'Search client or site',
        value: search,
        onChange: setSearch,
      }}
      query={mapQuery(query, projects =>
        projects.map(project => ({
          value: project.id,
          label: getProjectName(project),
          description: getProjectSubtitle(project),
          project,
        })),
      )}
      emptyMessage={
        search
          ? 'No project matches this search.'
          : 'No projects yet. Add one on the Projects tab.'
      }
      value={selectedId}
      onChange={option => onSelect(option.project)}
      onEndReached={onEndReached}
      onClose={onClose}
    />
  );
}

export function ProjectPickerSheet(
  props: ProjectPickerSheetProps,
): ReactElement {
  return (
    <Portal>
      <ProjectPicker {...props} />
    </Portal>
  );
}
