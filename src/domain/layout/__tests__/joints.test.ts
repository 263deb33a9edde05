import { listJoints } from '..';
import { createInput } from './layoutFixtures';

const SMALL_ROOM = { surfaceLengthMm: 1300, surfaceWidthMm: 700 };

test('joints are centred between the tiles', () => {
  const { rowJoints, endJoints } = listJoints(createInput(SMALL_ROOM));
  expect(rowJoints.map(joint => joint.startYMm)).toEqual([301.5, 604.5]);
  expect(endJoints.map(joint => joint.startXMm)).toEqual([601.5, 1204.5]);
});

test('the dashes of an offset pattern start on a row of their phase', () => {
  const { endJoints, endDashesMm } = listJoints(
    createInput({ ...SMALL_ROOM, pattern: 'half_offset' }),
  );
  expect(endDashesMm).toEqual([303, 303]);
  expect(endJoints.map(joint => [joint.startXMm, joint.startYMm])).toEqual([
    [601.5, -1.5],
    [1204.5, -1.5],
    [300, -304.5],
    [903, -304.5],
  ]);
});

test('row joints run along y when the rows are turned', () => {
  const { rowJoints } = listJoints(
    createInput({ ...SMALL_ROOM, rowDirection: 'along_width' }),
  );
  expect(rowJoints[0]).toEqual({
    startXMm: 301.5,
    startYMm: 0,
    endXMm: 301.5,
    endYMm: 700,
  });
});

test('a stride keeps one joint in that many', () => {
  const { rowJoints } = listJoints(createInput(), 4);
  expect(rowJoints.map(joint => joint.startYMm)).toEqual([1210.5, 2422.5]);
});
