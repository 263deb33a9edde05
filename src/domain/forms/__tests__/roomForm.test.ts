import { buildCutout } from '../../../../test/records';
import { EMPTY_ROOM_FORM_VALUES, parseRoomForm } from '../roomForm';

const bathroom = {
  ...EMPTY_ROOM_FORM_VALUES,
  length: '2.4',
  width: '1.9',
  height: '2.2',
};

function listSizes(values) {
  return parseRoomForm(values).value.areas.map(area => [
    area.name,
    area.lengthMm,
    area.widthMm,
  ]);
}

test('a wall height gives the floor and four walls', () => {
  expect(listSizes(bathroom)).toEqual([
    ['Floor', 2400, 1900],
    ['Wall A', 2400, 2200],
    ['Wall B', 1900, 2200],
    ['Wall C', 2400, 2200],
    ['Wall D', 1900, 2200],
  ]);
});

test('a blank wall height gives only the floor', () => {
  expect(listSizes({ ...bathroom, height: '' })).toEqual([
    ['Floor', 2400, 1900],
  ]);
});

test('walls without a height do not count as a selection', () => {
  expect(
    parseRoomForm({ ...bathroom, height: '', selectedAreaNames: ['Wall A'] })
      .errors,
  ).toEqual({
    selectedAreaNames: 'Choose the floor or at least one wall',
  });
});

test('the error for a cutout names its wall', () => {
  const values = {
    ...bathroom,
    height: '1.2',
    cutouts: { 'Wall B': [buildCutout()] },
  };
  expect(parseRoomForm(values).errors.cutouts).toMatch(
    /^Wall B: The door no longer fits/,
  );
});

test('a cutout in an unselected wall is ignored', () => {
  const values = {
    ...bathroom,
    height: '1.2',
    selectedAreaNames: ['Wall A'],
    cutouts: { 'Wall B': [buildCutout()] },
  };
  expect(listSizes(values)).toEqual([['Wall A', 2400, 1200]]);
});
