import {
  buildInquiry,
  buildProject,
  buildTimelineEntry,
} from '../../../../test/records';
import { openTestRepository } from '../openTestRepository';

test('lists the timeline by year', async () => {
  const repository = await openTestRepository();
  for (const year of [2020, 2015]) {
    await repository.company.timeline.save(buildTimelineEntry({ year }));
  }
  expect(await repository.company.timeline.list()).toMatchObject([
    { year: 2015 },
    { year: 2020 },
  ]);
});

test('stores each company text under its key', async () => {
  const repository = await openTestRepository();
  await repository.company.saveText('about', 'First');
  await repository.company.saveText('approach', 'Other');
  await repository.company.saveText('about', 'Second');
  expect(await repository.company.getText('about')).toMatchObject({
    body: 'Second',
  });
  expect(await repository.company.getText('approach')).toMatchObject({
    body: 'Other',
  });
});

test('converts an inquiry to a project', async () => {
  const repository = await openTestRepository();
  const [inquiry, project] = [
    buildInquiry(),
    buildProject({ title: 'Backsplash' }),
  ];
  await repository.inquiries.save(inquiry);
  await repository.inquiries.convertToProject(inquiry.id, project);
  expect(
    (await repository.inquiries.list({ status: 'handled' })).rows,
  ).toMatchObject([{ projectId: project.id, projectName: 'Backsplash' }]);
});

test('saves no project when the inquiry to convert is missing', async () => {
  const repository = await openTestRepository();
  await expect(
    repository.inquiries.convertToProject('missing', buildProject()),
  ).rejects.toMatchObject({ reason: 'record_missing' });
  expect(await repository.hasRecords()).toBe(false);
});

test('counts inquiries by status', async () => {
  const repository = await openTestRepository();
  const handled = buildInquiry();
  await repository.inquiries.save(handled);
  await repository.inquiries.save(buildInquiry());
  await repository.inquiries.setStatus(handled.id, 'handled');
  expect(await repository.inquiries.countByStatus()).toEqual({
    new: 1,
    handled: 1,
  });
});
