import { buildProject, RECORD_TIMESTAMP } from '../../../../test/records';
import { openTestRepository, openWithProject } from '../openTestRepository';

test('reads back a saved project', async () => {
  const repository = await openTestRepository();
  const project = buildProject({
    title: 'O\'Brien "100%" 🛁',
    notes: 'שלום',
    targetDate: '2027-03-05',
  });
  await repository.projects.save(project);
  expect(await repository.projects.get(project.id)).toEqual(project);
});

test('returns null for a missing project', async () => {
  const repository = await openTestRepository();
  expect(await repository.projects.get('missing')).toBeNull();
});

test('keeps createdAt on update', async () => {
  let now = new Date(RECORD_TIMESTAMP);
  const repository = await openTestRepository(() => now);
  const project = buildProject();
  await repository.projects.save(project);
  now = new Date('2027-06-01T00:00:00Z');
  await repository.projects.save(project);
  expect(await repository.projects.get(project.id)).toMatchObject({
    createdAt: RECORD_TIMESTAMP,
    updatedAt: now.toISOString(),
  });
});

test('counts stages through saves, moves and deletes', async () => {
  const { repository, projectId } = await openWithProject();
  const [moved, edited] = [buildProject(), buildProject()];
  await repository.projects.save(moved);
  await repository.projects.save(edited);
  await repository.projects.setStage(moved.id, 'quoted');
  await repository.projects.save({ ...edited, stage: 'quoted' });
  await repository.projects.remove(projectId);
  expect(await repository.projects.countByStage()).toMatchObject({
    site_review: 0,
    quoted: 2,
    completed: 0,
  });
});

test('leaves completed and cancelled projects out of the active list', async () => {
  const { repository, projectId } = await openWithProject();
  await repository.projects.save(buildProject({ stage: 'completed' }));
  await repository.projects.save(buildProject({ stage: 'cancelled' }));
  expect(
    (await repository.projects.list({ stage: 'active' })).rows,
  ).toMatchObject([{ id: projectId }]);
});

test('rejects a stage change of a deleted project', async () => {
  const repository = await openTestRepository();
  await expect(
    repository.projects.setStage('missing', 'quoted'),
  ).rejects.toMatchObject({ reason: 'record_missing' });
});

test('pages newest first, unaffected by an insert between pages', async () => {
  const repository = await openTestRepository();
  for (const title of ['a', 'b', 'c', 'd']) {
    await repository.projects.save(buildProject({ title }));
  }
  const first = await repository.projects.list({ limit: 2 });
  await repository.projects.save(buildProject({ title: 'e' }));
  const second = await repository.projects.list({
    limit: 2,
    cursor: first.nextCursor ?? undefined,
  });
  expect([...first.rows, ...second.rows].map(row => row.title)).toEqual([
    'd',
    'c',
    'b',
    'a',
  ]);
  expect(second.nextCursor).toBeNull();
});

describe('search', () => {
  const NAMES = [
    'Café Müller',
    '100% Tile',
    'a_b',
    "O'Brien",
    'Bath 🛁',
    'مطبخ',
  ];

  test.each([
    ['CAFE muller', ['Café Müller']],
    ['road  müller', ['Café Müller']],
    ['%', ['100% Tile']],
    ['_', ['a_b']],
    ['o’brien', ["O'Brien"]],
    ['🛁', ['Bath 🛁']],
    ['مطبخ', ['مطبخ']],
    ['100', ['100% Tile']],
    ['cafe tile', []],
    ["' OR 1=1 --", []],
  ])('matches %s', async (search, expected) => {
    const repository = await openTestRepository();
    for (const clientName of NAMES) {
      await repository.projects.save(buildProject({ clientName }));
    }
    const { rows } = await repository.projects.list({ search });
    expect(rows.map(row => row.clientName)).toEqual(expected);
  });

  test('accepts more words than SQLite has parameters', async () => {
    const { repository } = await openWithProject();
    expect(
      (await repository.projects.list({ search: 'road '.repeat(2000) })).rows,
    ).toHaveLength(1);
  });

  test('follows an edit', async () => {
    const { repository, projectId } = await openWithProject();
    await repository.projects.save(
      buildProject({ id: projectId, clientName: 'Mill Bakery' }),
    );
    expect(
      (await repository.projects.list({ search: 'lettings' })).rows,
    ).toEqual([]);
  });
});
