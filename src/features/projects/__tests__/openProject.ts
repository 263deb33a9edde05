import { buildProject } from '../../../../test/records';
import { createPhone, openScreen } from '../../../../test/renderApp';

/** Opens the detail of a new project, after `seedRecords(repository, projectId)`. */
export async function openProject(seedRecords?) {
  const phone = await createPhone();
  const project = buildProject();
  await phone.repository.projects.save(project);
  await seedRecords?.(phone.repository, project.id);
  await openScreen(phone, 'ProjectDetail', { projectId: project.id });
  return { ...phone, projectId: project.id };
}
