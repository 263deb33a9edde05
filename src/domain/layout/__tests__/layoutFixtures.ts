import fc from 'fast-check';
import { planLayout, validateLayoutInput, type LayoutInput } from '..';
import { LAYOUT_PATTERNS } from '../../types';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

export function createInput(overrides: Partial<LayoutInput> = {}): LayoutInput {
  return {
    surfaceLengthMm: 4000,
    surfaceWidthMm: 3000,
    cutouts: [],
    tileLengthMm: 600,
    tileWidthMm: 300,
    jointWidthMm: 3,
    perimeterGapMm: 0,
    kerfMm: 2,
    pattern: 'straight',
    originXMm: 0,
    originYMm: 0,
    ...overrides,
  };
}

export function createLayout(overrides: Partial<LayoutInput> = {}) {
  const input = createInput(overrides);
  return { input, plan: planLayout(input) };
}

export function createCutout(
  xMm: number,
  yMm: number,
  lengthMm: number,
  widthMm: number,
) {
  return { xMm, yMm, lengthMm, widthMm };
}

function createInputArbitrary(stepsPerMm: number, maxCutoutCount: number) {
  const millimetres = (min: number, max: number) =>
    fc
      .noBias(fc.integer({ min: min * stepsPerMm, max: max * stepsPerMm }))
      .map(steps => steps / stepsPerMm);
  const cutout = fc.record({
    xMm: fc.oneof(fc.constant(0), millimetres(0, 40), millimetres(0, 40)),
    yMm: fc.oneof(fc.constant(0), millimetres(0, 40), millimetres(0, 40)),
    lengthMm: millimetres(1, 25),
    widthMm: millimetres(1, 25),
  });
  return fc
    .record({
      surfaceLengthMm: millimetres(3, 70),
      surfaceWidthMm: millimetres(3, 70),
      cutouts: fc.array(cutout, { maxLength: maxCutoutCount }),
      tileLengthMm: millimetres(5, 24),
      tileWidthMm: millimetres(5, 24),
      jointWidthMm: millimetres(0, 3),
      perimeterGapMm: millimetres(0, 2),
      kerfMm: millimetres(0, 2),
      pattern: fc.constantFrom(...LAYOUT_PATTERNS),
      rowDirection: fc.constantFrom(
        'along_length' as const,
        'along_width' as const,
      ),
      originXMm: millimetres(-500, 500),
      originYMm: millimetres(-500, 500),
    })
    .filter(input => validateLayoutInput(input) === null);
}

/** Small sizes on a coarse step make edges, joints and gaps coincide often. */
export function arbitraryInput(maxCutoutCount = 4): fc.Arbitrary<LayoutInput> {
  return fc.oneof(
    createInputArbitrary(1, maxCutoutCount),
    createInputArbitrary(10, maxCutoutCount),
  );
}
