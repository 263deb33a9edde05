import { buildArea, buildCutout } from '../../../../test/records';
import { parseRoomSizeForm, toRoomSizeValues } from '../roomSizeForm';

const buildWall = (name, lengthMm, fields = {}) =>
  buildArea({ name, surface: 'wall', lengthMm, widthMm: 2200, ...fields });

const floor = buildArea({ name: 'Floor', lengthMm: 2400, widthMm: 1900 });
const squareFloor = { ...floor, widthMm: 2400 };
const wallA = buildWall('Wall A', 2400);
const wallB = buildWall('Wall B', 1900);
const newSize = { length: '3', width: '2', height: '2,5' };

function listSizes(areas) {
  return parseRoomSizeForm(newSize, areas).value.map(
    area => `${area.lengthMm} × ${area.widthMm}`,
  );
}

function resizeRoom(areas, changes) {
  return parseRoomSizeForm({ ...toRoomSizeValues(areas), ...changes }, areas);
}

test('the initial values change nothing', () => {
  const areas = [floor, wallA, buildWall('Bath panel', 1700, { widthMm: 555 })];
  expect(resizeRoom(areas, {}).value).toEqual(areas);
});

test('each wall follows its side of the floor', () => {
  expect(listSizes([floor, wallA, wallB])).toEqual([
    '3000 × 2000',
    '3000 × 2500',
    '2000 × 2500',
  ]);
});

test("a wall's name decides its side in a square room", () => {
  expect(listSizes([squareFloor, buildWall('Wall B', 2400)])[1]).toBe(
    '2000 × 2500',
  );
});

test('a renamed wall follows the side that it equals', () => {
  expect(listSizes([floor, buildWall('Shower', 1900)])[1]).toBe('2000 × 2500');
});

test('a renamed wall in a square room keeps its length', () => {
  expect(listSizes([squareFloor, buildWall('Shower', 2400)])[1]).toBe(
    '2400 × 2500',
  );
});

test('a half-height wall keeps its height', () => {
  expect(listSizes([floor, wallA, { ...wallB, widthMm: 1200 }])[2]).toBe(
    '2000 × 1200',
  );
});

test('a second floor keeps its size', () => {
  expect(listSizes([floor, { ...floor, name: 'Mezzanine' }])[1]).toBe(
    '2400 × 1900',
  );
});

test('a room without a floor takes its size from its walls', () => {
  expect(toRoomSizeValues([wallB])).toEqual({
    length: '',
    width: '1.90',
    height: '2.20',
  });
});

test('a dimension that the room has cannot be blank', () => {
  expect(resizeRoom([floor], { width: '' }).errors).toEqual({
    width: 'Enter a width',
  });
});

test('the corner of an L-shaped floor stays in its corner', () => {
  const corner = buildCutout({
    kind: 'corner',
    xMm: 1400,
    yMm: 900,
    lengthMm: 1000,
    widthMm: 1000,
  });
  const [resizedFloor] = resizeRoom(
    [{ ...floor, cutouts: [corner] }],
    newSize,
  ).value;
  expect(resizedFloor.cutouts).toMatchObject([{ xMm: 2000, yMm: 1000 }]);
});

test.each([
  ['width', { width: '0.5', height: '2.1' }],
  ['height', { width: '1.8', height: '1.2' }],
])('a door that no longer fits is an error on %s', (field, changes) => {
  const areas = [floor, { ...wallB, cutouts: [buildCutout()] }];
  expect(resizeRoom(areas, changes).errors).toEqual({
    [field]: expect.stringMatching(/^Wall B: The door no longer fits/),
  });
});

test('a deduction that covers the new size is an error', () => {
  const areas = [{ ...floor, deductionMm2: 2_000_000 }];
  expect(resizeRoom(areas, { length: '1' }).errors.length).toMatch(
    /nothing to tile$/,
  );
});
