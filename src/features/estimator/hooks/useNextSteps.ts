import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { listNextChoices } from '../../../domain/estimateAreas';
import { getProjectName } from '../../../domain/project';
import { useOpenProject } from '../../../hooks/useOpenProject';
import { useQuery } from '../../../hooks/useQuery';
import type { StackNavigation } from '../../../navigation/types';
import type { NextStepsProps } from '../components/NextSteps';
import { readAreaChoices } from '../readAreaChoices';

/** Undefined without a project. The steps are shortcuts, so a failed read only hides them. */
export function useNextSteps(
  projectId: string | undefined,
): NextStepsProps | undefined {
  const navigation = useNavigation<StackNavigation>();
  const openProject = useOpenProject();
  const query = useQuery(
    useCallback(
      async repository => ({
        project: projectId ? await repository.projects.get(projectId) : null,
        choices: await readAreaChoices(repository, projectId),
      }),
      [projectId],
    ),
  );
  if (query.status !== 'ready' || !query.data.project) {
    return undefined;
  }
  const { project, choices } = query.data;
  const params = { projectId: project.id };
  return {
    projectName: getProjectName(project),
    nextAreas: listNextChoices(choices).map(({ area }) => area),
    onEstimate: () => navigation.navigate('Estimator', params),
    onOpenProject: () => openProject(params),
    // Replacing History makes the saved quote lead back to the project.
    onCreateQuote: () => navigation.replace('QuoteForm', params),
  };
}
