import {
  DEFAULT_LAYOUT_SETTINGS,
  moveOrigin,
  parseKerfMm,
  parsePerimeterGapMm,
  planAreaLayout,
  validateLayoutInput,
} from '..';
import { createCutout, createInput } from './layoutFixtures';

const AREA = { lengthMm: 4000, widthMm: 3000, cutouts: [] };

describe('planAreaLayout', () => {
  it.each([
    ['from_corner', 5, 5],
    ['manual', 120, -40],
    ['balanced_cuts', 494, 289.5],
  ] as const)('resolves the %s origin', (originMode, originXMm, originYMm) => {
    const settings = {
      ...DEFAULT_LAYOUT_SETTINGS,
      originMode,
      originXMm: 120,
      originYMm: -40,
    };
    expect(planAreaLayout(AREA, settings)).toMatchObject({
      value: {
        input: { originXMm, originYMm },
        plan: { originXMm, originYMm },
      },
    });
  });

  it('returns a field error when the gap leaves nothing to tile', () => {
    expect(
      planAreaLayout({ ...AREA, widthMm: 10 }, DEFAULT_LAYOUT_SETTINGS),
    ).toEqual({
      ok: false,
      errors: { perimeterGapMm: expect.stringContaining('nothing to tile') },
    });
  });
});

describe('moveOrigin', () => {
  it('wraps into one period of the pattern', () => {
    expect(
      moveOrigin(createInput({ pattern: 'half_offset' }), -10, -10),
    ).toEqual({ originXMm: 593, originYMm: 596 });
  });

  it('rounds a drag to 0.1 mm', () => {
    expect(moveOrigin(createInput(), 12.3456, 0).originXMm).toBe(12.3);
  });
});

describe('validation', () => {
  it.each([
    ['surfaceLengthMm', { surfaceLengthMm: NaN }],
    ['surfaceWidthMm', { surfaceWidthMm: 100_001 }],
    ['kerfMm', { kerfMm: -1 }],
    ['cutouts', { cutouts: [createCutout(0, 0, 0, 100)] }],
    ['cutouts', { cutouts: [createCutout(0, 0, 4000, 3000)] }],
  ])('reports %s for %j', (field, overrides) => {
    expect(validateLayoutInput(createInput(overrides))).toEqual({
      [field]: expect.any(String),
    });
  });

  it.each([parsePerimeterGapMm, parseKerfMm])(
    'reads a blank gap or kerf as 0',
    parse => {
      expect(parse(' ')).toEqual({ ok: true, value: 0 });
    },
  );
});
