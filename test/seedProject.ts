import { buildProject } from './records';
import { createPhone } from './renderApp';

/** A phone with one project. `children` maps a repository name to the records to save in it. */
export async function createPhoneWithProject(
  children = {},
  projectFields = {},
) {
  const phone = await createPhone();
  const project = buildProject({ clientName: 'Kitchen', ...projectFields });
  await phone.repository.projects.save(project);
  for (const [name, records] of Object.entries(children)) {
    for (const record of records) {
      await phone.repository[name].save({ ...record, projectId: project.id });
    }
  }
  return { ...phone, projectId: project.id };
}
