import { openScreen } from '../../../../../test/renderApp';
import { createPhoneWithProject } from '../../../../../test/seedProject';

export async function openPanel(tab, children = {}) {
  const phone = await createPhoneWithProject(children);
  await openScreen(phone, 'ProjectDetail', { projectId: phone.projectId, tab });
  return phone;
}
