import { screen } from '@testing-library/react-native';
import { buildInquiry, buildProject } from '../../../../test/records';
import { createPhone, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pickDate,
  pressButton,
} from '../../../../test/userActions';

async function saveNewProject() {
  await openScreen(await createPhone(), 'ProjectForm');
  await fillFields({ 'Client name': 'Kitchen' });
  await pressButton('Save');
}

test('a new project opens its detail', async () => {
  await saveNewProject();
  expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
});

test('going back from a new project skips its form', async () => {
  await saveNewProject();
  await pressButton('Back');
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});

test('an earlier start date clears the error of the target date', async () => {
  await openScreen(await createPhone(), 'ProjectForm');
  await pickDate('Start date', '2027-02-15');
  await pickDate('Target date', '2027-02-10');
  await pressButton('Save');
  expect(screen.getByText(/^Choose a target date/)).toBeOnTheScreen();
  await pickDate('Start date', '2027-02-01');
  expect(screen.queryByText(/^Choose a target date/)).toBeNull();
});

test('an inquiry becomes a linked project with nothing typed', async () => {
  const phone = await createPhone();
  const inquiry = buildInquiry();
  await phone.repository.inquiries.save(inquiry);
  await openScreen(phone, 'ProjectForm', { inquiryId: inquiry.id });
  await pressButton('Save');
  const { projectId } = await phone.repository.inquiries.get(inquiry.id);
  expect(await phone.repository.projects.get(projectId)).toMatchObject({
    clientName: inquiry.name,
    clientEmail: inquiry.contact,
    notes: inquiry.message,
  });
});

test('a project for the same client copies the client and not the job', async () => {
  const phone = await createPhone();
  const project = buildProject({
    title: 'Terrace',
    clientPhone: '0123 456789',
    stage: 'completed',
  });
  await phone.repository.projects.save(project);
  await openScreen(phone, 'ProjectDetail', { projectId: project.id });
  await pressButton('New project for this client');
  await pressButton('Save');
  const { rows } = await phone.repository.projects.list();
  expect(await phone.repository.projects.get(rows[0].id)).toMatchObject({
    clientName: project.clientName,
    clientPhone: project.clientPhone,
    title: '',
    stage: 'site_review',
  });
});
