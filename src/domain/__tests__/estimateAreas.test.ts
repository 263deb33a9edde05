import {
  buildArea,
  buildCalculation,
  buildEstimateInput,
} from '../../../test/records';
import { buildReferenceRooms } from '../../../test/referenceRooms';
import {
  addRemovedChoices,
  createAreaChoices,
  filterBySurface,
  groupAreaChoices,
  listDefaultChoices,
  toEstimateArea,
} from '../estimateAreas';

const { areas, rooms } = buildReferenceRooms('project');
const floors = areas.filter(area => area.surface === 'floor');
const removedArea = toEstimateArea(buildArea({ name: 'Porch' }));

function createChoices(estimatedAreas = []) {
  const inputs = buildEstimateInput({
    areas: estimatedAreas.map(area => toEstimateArea(area)),
  });
  return createAreaChoices(areas, rooms, [buildCalculation({ inputs })]);
}

const listNames = choices => choices.map(({ area }) => area.name);

test('an estimate area deducts the cutouts', () => {
  expect(toEstimateArea(floors[1])).toMatchObject({
    lengthM: 3.6,
    widthM: 3.9,
    deductionM2: 2.7,
  });
});

test('choices are grouped by room', () => {
  const groups = groupAreaChoices(
    addRemovedChoices(createChoices(), [removedArea]),
  );
  expect(groups.map(({ title, choices }) => [title, choices.length])).toEqual([
    ['Bathroom', 5],
    ['Kitchen', 1],
    ['No longer in the project', 1],
  ]);
});

describe('the default selection', () => {
  test('holds one surface', () => {
    expect(listNames(listDefaultChoices(createChoices(), []))).toEqual([
      'Bathroom · Floor',
      'Kitchen · Floor',
    ]);
  });

  test('skips estimated areas', () => {
    const choices = createChoices(floors);
    expect(listDefaultChoices(choices, [])).toEqual(
      filterBySurface(choices, 'wall'),
    );
  });

  test('starts again when every area is estimated', () => {
    expect(listDefaultChoices(createChoices(areas), [])).toHaveLength(2);
  });

  test('of a recalculation omits an area that was removed', () => {
    const savedAreas = [toEstimateArea(floors[1]), removedArea];
    const choices = addRemovedChoices(createChoices(), savedAreas);
    expect(listNames(listDefaultChoices(choices, savedAreas))).toEqual([
      'Kitchen · Floor',
    ]);
  });

  test('of a recalculation uses the saved areas when all were removed', () => {
    const choices = addRemovedChoices(createChoices(), [removedArea]);
    expect(listNames(listDefaultChoices(choices, [removedArea]))).toEqual([
      'Porch',
    ]);
  });
});
