import { planLayout, type LayoutPlan } from '..';
import { formatLetter } from '../cutList';
import { createCutout, createInput, createLayout } from './layoutFixtures';

const getCounts = (plan: LayoutPlan) => [
  plan.fullTileCount,
  plan.cutTileCount,
  plan.requiredTileCount,
];
const getSizes = (plan: LayoutPlan) =>
  plan.cutList.map(entry => [
    entry.letter,
    entry.pieceCount,
    entry.lengthMm,
    entry.widthMm,
  ]);
const SINGLE_TILE = { surfaceLengthMm: 600, surfaceWidthMm: 300 };

describe('a 4 × 3 m room from the corner', () => {
  it('needs 70 tiles when straight', () => {
    expect(getCounts(createLayout().plan)).toEqual([54, 16, 70]);
  });

  it('letters its cuts, the most numerous first', () => {
    expect(getSizes(createLayout().plan)).toEqual([
      ['A', 9, 382, 300],
      ['B', 6, 600, 273],
      ['C', 1, 382, 273],
    ]);
  });

  it('needs 68 tiles with a half offset, by reusing offcuts', () => {
    expect(getCounts(createLayout({ pattern: 'half_offset' }).plan)).toEqual([
      54, 21, 68,
    ]);
  });

  it('has one notched piece when it is L-shaped', () => {
    const { plan } = createLayout({
      cutouts: [createCutout(2500, 2000, 1500, 1000)],
    });
    expect(plan).toMatchObject({ fullTileCount: 48, cutTileCount: 16 });
    expect(
      plan.cutList.filter(entry => entry.notches.length > 0),
    ).toMatchObject([
      { pieceCount: 1, notches: [createCutout(88, 182, 512, 118)] },
    ]);
  });
});

it('counts 25 mm mosaic over 10 × 10 m', () => {
  const { plan } = createLayout({
    surfaceLengthMm: 10_000,
    surfaceWidthMm: 10_000,
    tileLengthMm: 25,
    tileWidthMm: 25,
  });
  expect(plan).toMatchObject({ fullTileCount: 127_449, cutTileCount: 715 });
});

it('has no smallest cut when the tiles fit exactly', () => {
  const { plan } = createLayout({ surfaceLengthMm: 1203, surfaceWidthMm: 603 });
  expect(plan).toMatchObject({ smallestCutMm: null, cutList: [] });
});

it('cuts one piece for a surface smaller than a tile', () => {
  const { plan } = createLayout({
    surfaceLengthMm: 200,
    surfaceWidthMm: 100,
    perimeterGapMm: 5,
  });
  expect(getSizes(plan)).toEqual([['A', 1, 190, 90]]);
});

it('needs no tile for a surface that lies wholly in a joint', () => {
  const { plan } = createLayout({ surfaceLengthMm: 2, originXMm: 3 });
  expect(getCounts(plan)).toEqual([0, 0, 0]);
});

it('does not count a position that lies wholly in the perimeter gap', () => {
  const { plan } = createLayout({
    surfaceLengthMm: 610,
    surfaceWidthMm: 310,
    perimeterGapMm: 5,
    originXMm: 5,
    originYMm: 5,
  });
  expect(getCounts(plan)).toEqual([1, 0, 1]);
});

it('takes the narrowest leg around a hole as the smallest cut', () => {
  const { plan } = createLayout({
    ...SINGLE_TILE,
    cutouts: [createCutout(200, 40, 100, 100)],
  });
  expect(plan.smallestCutMm).toBe(40);
});

it('counts a split position once and lists both pieces', () => {
  const { plan } = createLayout({
    ...SINGLE_TILE,
    cutouts: [createCutout(200, 0, 100, 300)],
  });
  expect(getCounts(plan)).toEqual([0, 1, 1]);
  expect(plan.sharedTiles).toEqual([
    { letters: ['A', 'B'], tileCount: 1, kind: 'split' },
  ]);
});

it.each([
  [2, 1],
  [2.1, 2],
])(
  'with a %d mm kerf, takes two 299 mm pieces from %d tiles',
  (kerfMm, tileCount) => {
    const { plan } = createLayout({
      surfaceLengthMm: 299,
      surfaceWidthMm: 603,
      kerfMm,
    });
    expect(plan.requiredTileCount).toBe(tileCount);
  },
);

it('does not turn an offcut by 90°', () => {
  const { plan } = createLayout({
    surfaceLengthMm: 703,
    surfaceWidthMm: 703,
    tileWidthMm: 600,
    cutouts: [createCutout(603, 603, 100, 100)],
  });
  expect(getCounts(plan)).toEqual([1, 2, 3]);
});

it.each([
  [25, 'Z'],
  [26, 'AA'],
  [701, 'ZZ'],
  [702, 'AAA'],
])('letters entry %d as %s', (index, letter) => {
  expect(formatLetter(index)).toBe(letter);
});

it.each([{ tileLengthMm: 0 }, { originXMm: NaN }])(
  'throws a RangeError for %p',
  overrides => {
    expect(() => planLayout(createInput(overrides))).toThrow(RangeError);
  },
);
