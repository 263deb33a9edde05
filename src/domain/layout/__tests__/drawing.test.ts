import fc from 'fast-check';
import {
  createLayoutDrawing,
  listChalkLines,
  planLayout,
  type RectangleMm,
} from '..';
import {
  arbitraryInput,
  createCutout,
  createInput,
  PROPERTY_OPTIONS,
} from './layoutFixtures';

const BALANCED_ORIGIN = { originXMm: 494, originYMm: 289.5 };

const containsCentre = (region: RectangleMm, box: RectangleMm) =>
  Math.abs(2 * (box.xMm - region.xMm) + box.lengthMm - region.lengthMm) <
    region.lengthMm &&
  Math.abs(2 * (box.yMm - region.yMm) + box.widthMm - region.widthMm) <
    region.widthMm;

describe('createLayoutDrawing', () => {
  it('merges the cuts along each wall into one strip', () => {
    expect(createLayoutDrawing(createInput()).cutRegions).toEqual([
      createCutout(3618, 0, 382, 2724),
      createCutout(0, 2727, 3615, 273),
      createCutout(3618, 2727, 382, 273),
    ]);
  });

  it('centres a letter on a whole rectangle beside the corner of a window', () => {
    const { labels } = createLayoutDrawing(
      createInput({
        surfaceLengthMm: 1000,
        surfaceWidthMm: 300,
        cutouts: [createCutout(100, 100, 100, 100)],
      }),
    );
    expect(labels).toContainEqual({
      letter: 'A',
      box: createCutout(603, 0, 397, 300),
    });
  });

  it('stays small for 10 mm tile over 100 × 100 m', () => {
    const drawing = createLayoutDrawing(
      createInput({
        surfaceLengthMm: 100_000,
        surfaceWidthMm: 100_000,
        tileLengthMm: 10,
        tileWidthMm: 10,
        pattern: 'third_offset',
      }),
    );
    expect(drawing.cutRegions.length + drawing.labels.length).toBeLessThan(20);
  });

  it('labels each piece once, inside a cut region', () => {
    fc.assert(
      fc.property(arbitraryInput(), input => {
        const { labels, cutRegions } = createLayoutDrawing(input);
        const letters = planLayout(input).cutList.flatMap(entry =>
          Array(entry.pieceCount).fill(entry.letter),
        );
        expect(labels.map(label => label.letter).sort()).toEqual(
          letters.sort(),
        );
        expect(
          labels.filter(
            ({ box }) =>
              !cutRegions.some(region => containsCentre(region, box)),
          ),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listChalkLines', () => {
  it('marks the first whole tile of a balanced room', () => {
    expect(listChalkLines(createInput(BALANCED_ORIGIN))).toEqual([
      { axis: 'x', distanceMm: 494, rowNumber: null },
      { axis: 'y', distanceMm: 289.5, rowNumber: null },
    ]);
  });

  it('moves one tile in when the layout starts at the wall', () => {
    const lines = listChalkLines(
      createInput({ perimeterGapMm: 5, originXMm: 5, originYMm: 5 }),
    );
    expect(lines.map(line => line.distanceMm)).toEqual([608, 308]);
  });

  it('moves one tile in when only a joint lies before the first tile', () => {
    const lines = listChalkLines(createInput({ originXMm: 1, originYMm: 1 }));
    expect(lines.map(line => line.distanceMm)).toEqual([604, 304]);
  });

  it('moves past a doorway', () => {
    const lines = listChalkLines(
      createInput({ cutouts: [createCutout(450, 0, 800, 2000)] }),
    );
    expect(lines.map(line => line.distanceMm)).toEqual([1809, 303]);
  });

  it('has a line for each row of an offset pattern', () => {
    const lines = listChalkLines(
      createInput({ ...BALANCED_ORIGIN, pattern: 'third_offset' }),
    );
    expect(lines.map(line => [line.rowNumber, line.distanceMm])).toEqual([
      [1, 494],
      [2, 92],
      [3, 293],
      [null, 289.5],
    ]);
  });

  it('has no line on a surface smaller than a tile', () => {
    expect(
      listChalkLines(
        createInput({ surfaceLengthMm: 200, surfaceWidthMm: 100 }),
      ),
    ).toEqual([]);
  });
});
