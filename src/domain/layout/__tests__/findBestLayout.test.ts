import fc from 'fast-check';
import {
  findBestLayout,
  planLayout,
  type LayoutInput,
  type LayoutPlan,
} from '..';
import {
  createBaselineSurface,
  listTiledCells,
  toTenths,
} from '../../../../test/everyTileBaseline';
import { LAYOUT_PATTERNS } from '../../types';
import {
  arbitraryInput,
  createCutout,
  createInput,
  PROPERTY_OPTIONS,
} from './layoutFixtures';

const wrap = (value: number, period: number) =>
  ((value % period) + period) % period;

/** Derives an axis from the baseline's cells. Rows must run along the length. */
function createAxis(input: LayoutInput, axis: 'x' | 'y') {
  const { bounds, obstacles } = createBaselineSurface(input);
  const cells = listTiledCells(bounds, obstacles, bounds);
  const otherAxis = axis === 'x' ? 'y' : 'x';
  const listOpenEdges = (side: 0 | 1) =>
    cells
      .filter(
        cell =>
          !cells.some(
            other =>
              other[otherAxis] === cell[otherAxis] &&
              other[axis][side === 0 ? 1 : 0] === cell[axis][side],
          ),
      )
      .map(cell => cell[axis][side]);
  const size = toTenths(axis === 'x' ? input.tileLengthMm : input.tileWidthMm);
  const pitch = size + toTenths(input.jointWidthMm);
  const phaseCount =
    axis === 'x' ? LAYOUT_PATTERNS.indexOf(input.pattern) + 1 : 1;
  const offsets = Array.from({ length: phaseCount }, (_, phase) =>
    Math.round((phase * pitch) / phaseCount),
  );
  return {
    size,
    pitch,
    offsets,
    starts: listOpenEdges(0),
    ends: listOpenEdges(1),
  };
}

type TestAxis = ReturnType<typeof createAxis>;

function listOriginsMm({ size, pitch, offsets, starts, ends }: TestAxis) {
  const edges = [...starts, ...ends];
  const centred = edges.flatMap(first =>
    edges
      .filter(second => second > first)
      .flatMap(second =>
        [-size, pitch - size].map(shift =>
          Math.floor((first + second + shift) / 2),
        ),
      ),
  );
  const origins = [
    ...starts,
    ...ends.map(end => end - size),
    ...centred,
  ].flatMap(start => offsets.map(offset => wrap(start - offset, pitch) / 10));
  return [...new Set(origins)];
}

function measureAsymmetry(
  { size, pitch, offsets, starts, ends }: TestAxis,
  originMm: number,
) {
  const [min, max] = [Math.min(...starts), Math.max(...ends)];
  return offsets.reduce((sum, offset) => {
    const pieces = [];
    for (
      let start = wrap(toTenths(originMm) + offset, pitch) - pitch;
      start < max;
      start += pitch
    ) {
      pieces.push(Math.min(max, start + size) - Math.max(min, start));
    }
    const sizes = pieces.filter(piece => piece > 0);
    return sum + Math.abs((sizes[0] ?? 0) - (sizes.at(-1) ?? 0));
  }, 0);
}

function listCosts(
  plan: LayoutPlan,
  x: TestAxis,
  y: TestAxis,
  objective: string,
) {
  const cutFraction = plan.worstCut
    ? toTenths(plan.worstCut.sizeMm) / toTenths(plan.worstCut.tileSideMm)
    : 1;
  const balance = [
    -cutFraction,
    measureAsymmetry(x, plan.originXMm) + measureAsymmetry(y, plan.originYMm),
  ];
  return objective === 'balanced_cuts'
    ? [...balance, plan.requiredTileCount]
    : [plan.requiredTileCount, ...balance];
}

const compareCosts = (first: number[], second: number[]) =>
  first.map((cost, index) => cost - (second[index] ?? 0)).find(Boolean) ?? 0;

it('balances the 4 × 3 m room with edge cuts of 491 and 286.5 mm', () => {
  expect(findBestLayout(createInput(), 'balanced_cuts')).toMatchObject({
    fullTileCount: 40,
    cutTileCount: 30,
    requiredTileCount: 70,
    smallestCutMm: 286.5,
    cutList: [
      { letter: 'A', lengthMm: 491, widthMm: 300, pieceCount: 16 },
      { letter: 'B', lengthMm: 600, widthMm: 286.5, pieceCount: 10 },
      { letter: 'C', lengthMm: 491, widthMm: 286.5, pieceCount: 4 },
    ],
  });
});

it('returns the origin in surface coordinates when rows run along the width', () => {
  const input = createInput({
    surfaceLengthMm: 3000,
    surfaceWidthMm: 4000,
    rowDirection: 'along_width',
  });
  expect(findBestLayout(input, 'balanced_cuts')).toMatchObject({
    originXMm: 289.5,
    originYMm: 494,
  });
});

it('still tries the corner when there are many cutouts', () => {
  const cutouts = [0, 1, 2, 3, 4].map(index =>
    createCutout(310 + index * 707, 205 + index * 533, 150, 150),
  );
  const input = createInput({ cutouts });
  expect(
    findBestLayout(input, 'fewest_tiles').requiredTileCount,
  ).toBeLessThanOrEqual(planLayout(input).requiredTileCount);
});

it.each(LAYOUT_PATTERNS)(
  'uses no more tiles than the balanced %s layout when there are many cutouts',
  pattern => {
    const cutouts = [0, 1, 2, 3, 4].map(index =>
      createCutout(290 + index * 731, 2405 - index * 517, 170, 130),
    );
    const input = createInput({ cutouts, pattern });
    expect(
      findBestLayout(input, 'fewest_tiles').requiredTileCount,
    ).toBeLessThanOrEqual(
      findBestLayout(input, 'balanced_cuts').requiredTileCount,
    );
  },
);

it.each(['balanced_cuts', 'fewest_tiles'] as const)(
  'matches a plan of every candidate for %s',
  objective => {
    fc.assert(
      fc.property(arbitraryInput(2), generatedInput => {
        const input: LayoutInput = {
          ...generatedInput,
          rowDirection: 'along_length',
        };
        const x = createAxis(input, 'x');
        const y = createAxis(input, 'y');
        const [expectedCosts] = listOriginsMm(x)
          .flatMap(originXMm =>
            listOriginsMm(y).map(originYMm =>
              planLayout({ ...input, originXMm, originYMm }),
            ),
          )
          .map(plan => listCosts(plan, x, y, objective))
          .sort(compareCosts);
        expect(
          listCosts(findBestLayout(input, objective), x, y, objective),
        ).toEqual(expectedCosts);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    );
  },
);
