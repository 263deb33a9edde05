import fc from 'fast-check';
import { planLayout, type LayoutInput, type LayoutPlan } from '..';
import {
  planEveryTile,
  toTenths,
  type BaselinePiece,
} from '../../../../test/everyTileBaseline';
import { arbitraryInput, PROPERTY_OPTIONS } from './layoutFixtures';

const MAX_BRUTE_FORCE_PIECE_COUNT = 16;

function expectForEveryInput(
  check: (input: LayoutInput, plan: LayoutPlan) => void,
) {
  fc.assert(
    fc.property(arbitraryInput(), input => check(input, planLayout(input))),
    PROPERTY_OPTIONS,
  );
}

const omitOrigin = ({ originXMm, originYMm, ...results }: LayoutPlan) =>
  results;
const isRectangle = (piece: BaselinePiece) =>
  piece.area === piece.length * piece.width;
const findEntries = (plan: LayoutPlan, letters: string[]) =>
  letters.flatMap(letter =>
    plan.cutList.filter(entry => entry.letter === letter),
  );

function canShareTile(
  input: LayoutInput,
  first: BaselinePiece,
  second: BaselinePiece,
) {
  const kerf = toTenths(input.kerfMm);
  return (
    first.length + second.length + kerf <= toTenths(input.tileLengthMm) ||
    first.width + second.width + kerf <= toTenths(input.tileWidthMm)
  );
}

function countMostPairs(
  input: LayoutInput,
  pieces: BaselinePiece[],
  cache = new Map<string, number>(),
): number {
  const [first, ...rest] = pieces;
  const key = JSON.stringify(pieces);
  if (first && !cache.has(key)) {
    const pairedCounts = rest.map((second, index) =>
      canShareTile(input, first, second)
        ? 1 +
          countMostPairs(
            input,
            [...rest.slice(0, index), ...rest.slice(index + 1)],
            cache,
          )
        : 0,
    );
    cache.set(
      key,
      Math.max(countMostPairs(input, rest, cache), ...pairedCounts),
    );
  }
  return cache.get(key) ?? 0;
}

describe('against the every-tile baseline', () => {
  it('has the same counts', () => {
    expectForEveryInput((input, plan) => {
      const baseline = planEveryTile(input);
      expect(plan.fullTileCount).toBe(baseline.fullTileCount);
      expect(plan.cutTileCount).toBe(baseline.cutPositions.length);
    });
  });

  it('has the same smallest cut', () => {
    expectForEveryInput((input, plan) => {
      const { smallestLength, smallestWidth } = planEveryTile(input);
      const cuts = [
        smallestLength < toTenths(input.tileLengthMm)
          ? smallestLength
          : Infinity,
        smallestWidth < toTenths(input.tileWidthMm) ? smallestWidth : Infinity,
      ];
      expect(plan.smallestCutMm ?? Infinity).toBe(Math.min(...cuts) / 10);
    });
  });

  it('has the same piece sizes and notch areas', () => {
    expectForEveryInput((input, plan) => {
      const expected = planEveryTile(input)
        .cutPositions.flat()
        .map(({ length, width, area }) => [
          Math.floor(length / 10),
          Math.floor(width / 10),
          length * width - area,
        ]);
      const actual = plan.cutList.flatMap(entry =>
        Array(entry.pieceCount).fill([
          Math.floor(entry.lengthMm),
          Math.floor(entry.widthMm),
          entry.notches.reduce(
            (sum, notch) =>
              sum + toTenths(notch.lengthMm) * toTenths(notch.widthMm),
            0,
          ),
        ]),
      );
      expect(actual.sort()).toEqual(expected.sort());
    });
  });

  it('pairs as many pieces as an exhaustive search', () => {
    expectForEveryInput((input, plan) => {
      const pieces = planEveryTile(input)
        .cutPositions.filter(position => position.length === 1)
        .flat()
        .filter(isRectangle)
        .sort(
          (first, second) =>
            first.length - second.length || first.width - second.width,
        );
      fc.pre(pieces.length <= MAX_BRUTE_FORCE_PIECE_COUNT);
      expect(
        plan.fullTileCount + plan.cutTileCount - plan.requiredTileCount,
      ).toBe(countMostPairs(input, pieces));
    });
  });
});

describe('offcut reuse', () => {
  const listPairs = (plan: LayoutPlan) =>
    plan.sharedTiles.filter(tile => tile.kind !== 'split');

  it('fits both pieces and the kerf between the ends of one tile', () => {
    expectForEveryInput((input, plan) => {
      for (const { kind, letters } of listPairs(plan)) {
        const sizes = findEntries(plan, letters).map(entry =>
          toTenths(kind === 'length' ? entry.lengthMm : entry.widthMm),
        );
        expect(
          sizes.reduce((sum, size) => sum + size, toTenths(input.kerfMm)),
        ).toBeLessThanOrEqual(
          toTenths(kind === 'length' ? input.tileLengthMm : input.tileWidthMm),
        );
      }
    });
  });

  it('takes two plain rectangles from a tile, so that each keeps a factory end', () => {
    expectForEveryInput((_, plan) => {
      for (const { letters } of listPairs(plan)) {
        expect(findEntries(plan, letters).map(entry => entry.notches)).toEqual([
          [],
          [],
        ]);
      }
    });
  });

  it('uses no piece twice', () => {
    expectForEveryInput((_, plan) => {
      const usedLetters = plan.sharedTiles.flatMap(tile =>
        Array(tile.tileCount).fill(tile.letters).flat(),
      );
      for (const entry of plan.cutList) {
        expect(
          usedLetters.filter(letter => letter === entry.letter).length,
        ).toBeLessThanOrEqual(entry.pieceCount);
      }
    });
  });

  it('lists one shared tile for each tile saved', () => {
    expectForEveryInput((_, plan) => {
      const savedCount = listPairs(plan).reduce(
        (sum, tile) => sum + tile.tileCount,
        0,
      );
      expect(plan.requiredTileCount).toBe(
        plan.fullTileCount + plan.cutTileCount - savedCount,
      );
    });
  });
});

it('gives the same plan for a transposed surface with its rows turned', () => {
  expectForEveryInput((input, plan) => {
    const transposed = planLayout({
      ...input,
      surfaceLengthMm: input.surfaceWidthMm,
      surfaceWidthMm: input.surfaceLengthMm,
      cutouts: input.cutouts.map(({ xMm, yMm, lengthMm, widthMm }) => ({
        xMm: yMm,
        yMm: xMm,
        lengthMm: widthMm,
        widthMm: lengthMm,
      })),
      rowDirection:
        input.rowDirection === 'along_width' ? 'along_length' : 'along_width',
      originXMm: input.originYMm,
      originYMm: input.originXMm,
    });
    expect(omitOrigin(transposed)).toEqual(omitOrigin(plan));
  });
});

it('gives the same plan for an origin that is many periods away', () => {
  expectForEveryInput((input, plan) => {
    // A common multiple of both pitches and of every phase count.
    const periodMm =
      (6 *
        toTenths(input.tileLengthMm + input.jointWidthMm) *
        toTenths(input.tileWidthMm + input.jointWidthMm)) /
      10;
    const shifted = planLayout({
      ...input,
      originXMm: input.originXMm + 1000 * periodMm,
      originYMm: input.originYMm - 777 * periodMm,
    });
    expect(omitOrigin(shifted)).toEqual(omitOrigin(plan));
  });
});
