import fc from 'fast-check';
import { buildArea, buildCutout } from '../../../../test/records';
import { getCutoutsError } from '../../cutout';
import { CUTOUT_KINDS } from '../../types';
import {
  createCutoutFormValues,
  parseCutoutForm,
  toCutoutFormValues,
} from '../cutoutForm';

const wall = buildArea({ surface: 'wall', lengthMm: 2400, widthMm: 2400 });
const doorWall = { ...wall, cutouts: [buildCutout()] };

function parseNewCutout(kind, area, changes = {}) {
  return parseCutoutForm({
    ...createCutoutFormValues('new', kind, area),
    ...changes,
  });
}

describe('the defaults', () => {
  test('a window is centered at sill height', () => {
    expect(parseNewCutout('window', wall).value).toMatchObject({
      xMm: 600,
      yMm: 1100,
      lengthMm: 1200,
      widthMm: 800,
    });
  });

  test('a window moves clear of a door', () => {
    expect(parseNewCutout('window', doorWall).value).toMatchObject({
      xMm: 1100,
      yMm: 1100,
    });
  });

  test('a window leaves a strip of tile beside a door', () => {
    expect(
      parseNewCutout('window', { ...doorWall, lengthMm: 3200 }).value.xMm,
    ).toBe(1100);
  });

  test('a door runs through the whole of a half-tiled wall', () => {
    expect(
      parseNewCutout('door', { ...wall, widthMm: 1200 }).value,
    ).toMatchObject({ yMm: 0, widthMm: 1200 });
  });

  test('a second corner takes a free corner', () => {
    const floor = buildArea();
    const cutouts = [parseNewCutout('corner', floor).value];
    expect(parseNewCutout('corner', { ...floor, cutouts }).value).toMatchObject(
      { xMm: 0, yMm: 2000 },
    );
  });

  test('every kind fits an area without cutouts', () => {
    const side = fc.integer({ min: 10, max: 5000 });
    fc.assert(
      fc.property(
        fc.constantFrom(...CUTOUT_KINDS),
        side,
        side,
        (kind, lengthMm, widthMm) => {
          expect(parseNewCutout(kind, { ...wall, lengthMm, widthMm }).ok).toBe(
            true,
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('the rules', () => {
  test.each([
    [
      { width: '2.5' },
      { width: 'Enter a height up to 2.40 m to fit this wall' },
    ],
    [
      { x: '1.3' },
      { x: 'Enter a distance up to 1.20 m to keep the window inside the wall' },
    ],
    [
      { x: '0.999' },
      { x: 'This overlaps the door. Move it or make it smaller' },
    ],
  ])('%j is a field error', (changes, errors) => {
    expect(parseNewCutout('window', doorWall, changes).errors).toEqual(errors);
  });

  test('two cutouts may share an edge', () => {
    expect(parseNewCutout('window', doorWall, { x: '1' }).ok).toBe(true);
  });

  test('a cutout must leave something beside the typed deduction', () => {
    expect(
      parseNewCutout('door', { ...wall, deductionMm2: 4_160_000 }).errors
        .length,
    ).toMatch(/nothing to tile/);
  });

  test('an existing cutout parses back unchanged', () => {
    const cutout = buildCutout({ xMm: 1234 });
    expect(parseCutoutForm(toCutoutFormValues(cutout, wall)).value).toEqual(
      cutout,
    );
  });

  test('accepted cutouts always form a valid area', () => {
    const metres = fc
      .integer({ min: 1, max: 15 })
      .map(tenths => String(tenths / 10));
    const distance = fc.oneof(fc.constant(''), metres);
    const entry = fc.tuple(
      fc.constantFrom(...CUTOUT_KINDS),
      fc.record({ length: metres, width: metres, x: distance, y: distance }),
    );
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 8 }), entries => {
        const area = { ...wall, cutouts: [] };
        for (const [kind, changes] of entries) {
          const result = parseNewCutout(kind, area, changes);
          if (result.ok) {
            area.cutouts.push(result.value);
          }
        }
        expect(getCutoutsError(area)).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});

test('a cutout past the limit is refused with the limit named', () => {
  const cutouts = Array.from({ length: 20 }, (_, index) =>
    buildCutout({ xMm: index * 100, lengthMm: 50, widthMm: 50 }),
  );
  expect(parseNewCutout('window', { ...wall, cutouts }).errors.length).toMatch(
    /^An area takes at most 20 cutouts/,
  );
});
