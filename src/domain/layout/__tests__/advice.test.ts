import { checkBoxShortage, listLayoutAdvice, type LayoutInput } from '..';
import { createLayout } from './layoutFixtures';

const listKinds = (overrides: Partial<LayoutInput>, deductionMm2 = 0) =>
  listLayoutAdvice(createLayout(overrides), deductionMm2, 'manual').map(
    advice => advice.kind,
  );

describe('listLayoutAdvice', () => {
  it('accepts a cut of exactly half a tile', () => {
    expect(listKinds({ surfaceLengthMm: 903 })).toEqual([]);
  });

  it('warns of a cut under half its own tile side, though another is smaller', () => {
    expect(
      listLayoutAdvice(createLayout({ surfaceLengthMm: 902 }), 0, 'manual'),
    ).toEqual([
      {
        kind: 'small_cut',
        message: expect.stringContaining(
          "A 299 mm cut is under half of the tile's 600 mm side",
        ),
      },
    ]);
  });

  it.each([
    ['from_corner', 'Shift the grid'],
    ['balanced_cuts', 'Try another pattern or row direction'],
  ] as const)(
    'for a small cut in mode %s, suggests "%s"',
    (originMode, expected) => {
      const layout = createLayout({ surfaceLengthMm: 902 });
      expect(listLayoutAdvice(layout, 0, originMode)[0].message).toContain(
        expected,
      );
    },
  );

  it.each([
    [380, false],
    [380.1, true],
  ])(
    'for a half offset on %d mm tile, warns: %p',
    (tileLengthMm, isExpected) => {
      expect(
        listKinds({ pattern: 'half_offset', tileLengthMm }).includes(
          'long_tile_offset',
        ),
      ).toBe(isExpected);
    },
  );

  it('says that a typed deduction is not drawn', () => {
    expect(listKinds({}, 800_000)).toEqual(['undrawn_deduction']);
  });
});

describe('checkBoxShortage', () => {
  const BOXES = {
    boxCount: 10,
    boxCoverageM2: 1.44,
    tileLengthMm: 600,
    tileWidthMm: 300,
  };

  it('accepts boxes that hold exactly enough', () => {
    expect(checkBoxShortage(BOXES, [50, 30])).toBeNull();
  });

  it('adds up the layouts and names the boxes to order', () => {
    expect(checkBoxShortage(BOXES, [50, 31])?.message).toBe(
      'The layouts need 81 tiles, but you have 80 in 10 boxes. Order at least 1 more box, or raise the waste allowance.',
    );
  });

  it('does not count a fraction of a tile', () => {
    expect(
      checkBoxShortage({ ...BOXES, boxCoverageM2: 1.43 }, [80])?.message,
    ).toContain('you have 79');
  });
});
