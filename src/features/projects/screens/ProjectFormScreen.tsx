import type { ReactElement } from 'react';
import { RecordBoundary } from '../../../components/screen/RecordBoundary';
import type { Repository } from '../../../data/repository';
import {
  parseProjectForm,
  toInquiryProjectFormValues,
  toProjectFormValues,
  toSameClientFormValues,
  type ProjectFormValues,
} from '../../../domain/forms/projectForm';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useInitialFocus } from '../../../hooks/useInitialFocus';
import { useInitialQuery } from '../../../hooks/useQuery';
import { useRecordId } from '../../../hooks/useRecordId';
import type { StackScreenProps } from '../../../navigation/types';
import { ProjectFormView } from './ProjectFormScreen.view';

type ProjectFormScreenProps = StackScreenProps<'ProjectForm'>;

async function readInitialValues(
  { projects, inquiries }: Repository,
  {
    projectId,
    sourceProjectId,
    inquiryId,
  }: ProjectFormScreenProps['route']['params'] = {},
): Promise<ProjectFormValues | null> {
  if (projectId) {
    const project = await projects.get(projectId);
    return project && toProjectFormValues(project);
  }
  if (sourceProjectId) {
    const project = await projects.get(sourceProjectId);
    return project && toSameClientFormValues(project);
  }
  if (inquiryId) {
    const inquiry = await inquiries.get(inquiryId);
    return inquiry && toInquiryProjectFormValues(inquiry);
  }
  return toProjectFormValues();
}

function ProjectForm({
  navigation,
  route,
  initialValues,
}: ProjectFormScreenProps & {
  initialValues: ProjectFormValues;
}): ReactElement {
  const { projectId, inquiryId } = route.params ?? {};
  const id = useRecordId(projectId);
  const isNew = projectId === undefined;
  const formProps = useFormScreen({
    initialValues,
    parse: parseProjectForm,
    write: ({ projects, inquiries }, fields) =>
      inquiryId
        ? inquiries.convertToProject(inquiryId, { ...fields, id })
        : projects.save({ ...fields, id }),
    onSaved: isNew
      ? () => navigation.replace('ProjectDetail', { projectId: id })
      : undefined,
  });
  useInitialFocus(formProps.form, 'clientName');
  return <ProjectFormView {...formProps} isNew={isNew} />;
}

export function ProjectFormScreen(props: ProjectFormScreenProps): ReactElement {
  const query = useInitialQuery(repository =>
    readInitialValues(repository, props.route.params),
  );
  return (
    <RecordBoundary
      title="Project"
      onBack={props.navigation.goBack}
      query={query}
    >
      {initialValues => (
        <ProjectForm {...props} initialValues={initialValues} />
      )}
    </RecordBoundary>
  );
}
