import { createFrame, projectY } from '../drawing/frame';

const createFloorFrame = (lengthMm, widthMm) =>
  createFrame({ surface: 'floor', lengthMm, widthMm }, 320);

test('a room fits the available width to scale', () => {
  expect(createFloorFrame(4000, 3000)).toMatchObject({
    width: 320,
    height: 240,
  });
});

test('a corridor grows past the available width and stays to scale', () => {
  expect(createFloorFrame(12_000, 1200)).toMatchObject({
    width: 720,
    height: 72,
  });
});

test('a side too thin to see is stretched', () => {
  expect(createFloorFrame(100_000, 100)).toMatchObject({ height: 32 });
});

test('y = 0 is at the bottom of a wall', () => {
  const frame = createFrame(
    { surface: 'wall', lengthMm: 4000, widthMm: 3000 },
    320,
  );
  expect(projectY(frame, 0)).toBe(240);
});
