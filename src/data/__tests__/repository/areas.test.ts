import {
  buildArea,
  buildCutout,
  buildLayout,
  buildRoom,
} from '../../../../test/records';
import { openWithProject } from '../openTestRepository';

async function openWithRoom() {
  const { repository, projectId } = await openWithProject();
  const room = buildRoom({ projectId });
  const link = { projectId, roomId: room.id };
  const floor = buildArea({ ...link, id: 'z' });
  const wall = buildArea({
    ...link,
    id: 'a',
    surface: 'wall',
    deductionMm2: 1,
    cutouts: [buildCutout()],
  });
  await repository.rooms.save(room, [floor, wall]);
  return { repository, projectId, room, floor, wall };
}

test('lists the areas of a room in creation order, once after a retry', async () => {
  const { repository, projectId, room, floor, wall } = await openWithRoom();
  await repository.rooms.save(room, [floor, wall]);
  expect(await repository.areas.listByProject(projectId)).toEqual([
    floor,
    wall,
  ]);
});

test('sums net areas exactly beyond 32 bits', async () => {
  const { repository, projectId } = await openWithRoom();
  await repository.areas.save(
    buildArea({ projectId, lengthMm: 100_000, widthMm: 100_000 }),
  );
  expect(await repository.projects.getSummary(projectId)).toMatchObject({
    measuredAreaMm2: 10_022_399_999,
  });
});

test('rejects a room without areas', async () => {
  const { repository, projectId } = await openWithProject();
  await expect(
    repository.rooms.save(buildRoom({ projectId }), []),
  ).rejects.toMatchObject({ reason: 'room_empty' });
  expect(await repository.rooms.listByProject(projectId)).toEqual([]);
});

test('renames a room', async () => {
  const { repository, room } = await openWithRoom();
  await repository.rooms.rename(room.id, 'Ensuite');
  expect(await repository.rooms.get(room.id)).toEqual({
    ...room,
    name: 'Ensuite',
  });
});

test('keeps a room that still has an area', async () => {
  const { repository, room, floor } = await openWithRoom();
  await repository.areas.remove(floor.id);
  expect(await repository.rooms.get(room.id)).toEqual(room);
});

test('deletes a room with its last area', async () => {
  const { repository, room, floor, wall } = await openWithRoom();
  await repository.areas.save({ ...floor, roomId: null });
  await repository.areas.remove(wall.id);
  expect(await repository.rooms.get(room.id)).toBeNull();
});

test('deletes a room whose areas are all saved into another room', async () => {
  const { repository, projectId, floor, wall } = await openWithRoom();
  const otherRoom = buildRoom({ projectId });
  await repository.rooms.save(otherRoom, [floor, wall]);
  expect(await repository.rooms.listByProject(projectId)).toEqual([otherRoom]);
});

test('deletes areas with their room', async () => {
  const { repository, projectId, room } = await openWithRoom();
  await repository.rooms.remove(room.id);
  expect(await repository.areas.listByProject(projectId)).toEqual([]);
});

test('keeps one layout per area', async () => {
  const { repository, projectId, floor } = await openWithRoom();
  const layout = buildLayout({
    areaId: floor.id,
    originXMm: -113.5,
    jointWidthMm: 1.1,
  });
  await repository.layouts.save(buildLayout({ areaId: floor.id }));
  await repository.layouts.save(layout);
  expect(await repository.layouts.listByProject(projectId)).toEqual([layout]);
});

test('keeps the layout when its area is edited', async () => {
  const { repository, floor } = await openWithRoom();
  const layout = buildLayout({ areaId: floor.id });
  await repository.layouts.save(layout);
  await repository.areas.save({ ...floor, lengthMm: 5000 });
  expect(await repository.layouts.getByArea(floor.id)).toEqual(layout);
});

test.each(['area', 'layout'])(
  'has no layout after the %s is removed',
  async removed => {
    const { repository, floor } = await openWithRoom();
    await repository.layouts.save(buildLayout({ areaId: floor.id }));
    await (removed === 'area'
      ? repository.areas.remove(floor.id)
      : repository.layouts.removeByArea(floor.id));
    expect(await repository.layouts.getByArea(floor.id)).toBeNull();
  },
);
