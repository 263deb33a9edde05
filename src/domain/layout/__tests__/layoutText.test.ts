import {
  describeNotches,
  formatCutMm,
  formatLayoutText,
  type LayoutInput,
} from '..';
import { buildCutout } from '../../../../test/records';
import type { Surface } from '../../types';
import { createCutout, createLayout } from './layoutFixtures';

const FLOOR = { surface: 'floor' as const, cutouts: [] };
const WALL = { surface: 'wall' as const, cutouts: [] };

function describeSingleTile(overrides: Partial<LayoutInput>, surface: Surface) {
  const { input, plan } = createLayout({
    surfaceLengthMm: 600,
    surfaceWidthMm: 300,
    ...overrides,
  });
  return plan.cutList.flatMap(entry => describeNotches(entry, input, surface));
}

it('writes the setting-out and the cut list', () => {
  const layout = createLayout({ originXMm: 494, originYMm: 289.5 });
  expect(formatLayoutText('Kitchen', layout, FLOOR)).toBe(`Kitchen
Floor 4.00 × 3.00 m
Tile 600 × 300 mm, 3 mm joint
Straight, rows along the length
0 mm perimeter gap, 2 mm saw kerf

Tiles
40 whole, 30 cut
70 tiles used, with no allowance for breakage
Smallest cut 286 mm

Chalk lines
Face a 4.00 m side of the room. That is the top wall.
494 mm from the left wall
290 mm from the top wall
Each line marks the left or top edge of a tile.

Cut list
A: 491 × 300 mm, 16 pieces
B: 600 × 286 mm, 10 pieces
C: 491 × 286 mm, 4 pieces`);
});

it('says which pieces share a tile', () => {
  const layout = createLayout({ surfaceLengthMm: 200, surfaceWidthMm: 603 });
  expect(formatLayoutText('Niche', layout, WALL)).toContain(
    'A + A from one tile, one from each end (1 tile)',
  );
});

it('locates each cutout', () => {
  const cutouts = [
    buildCutout({ kind: 'window', ...createCutout(2130, 1050, 1200, 800) }),
  ];
  expect(
    formatLayoutText('Wall', createLayout({ cutouts }), { ...WALL, cutouts }),
  ).toContain(
    'Window 1.20 × 0.80 m, 2,130 mm from the left corner, 1,050 mm up from the floor',
  );
});

it.each([
  [
    FLOOR,
    'along_length',
    'top edge of a tile. Row 1 is just below the 303 mm line',
  ],
  [
    WALL,
    'along_length',
    'bottom edge of a tile. Row 1 is just above the 303 mm line',
  ],
  [FLOOR, 'along_width', 'Row 1 is just right of the 303 mm line'],
] as const)(
  'locates row 1 of an offset on %j, %s',
  (area, rowDirection, expected) => {
    const layout = createLayout({ pattern: 'half_offset', rowDirection });
    expect(formatLayoutText('Hall', layout, area)).toContain(expected);
  },
);

it('never shows a cut as 0 mm', () => {
  expect(formatCutMm(0.5)).toBe('0.5');
});

describe('describeNotches', () => {
  it.each([
    [
      'floor',
      createCutout(480, 0, 120, 80),
      'Notch 120 mm wide × 80 mm high at the top right corner',
    ],
    [
      'wall',
      createCutout(480, 0, 120, 80),
      'Notch 120 mm wide × 80 mm high at the bottom right corner',
    ],
    [
      'wall',
      createCutout(200, 220, 120, 80),
      'Notch 120 mm wide × 80 mm high at the top edge, 200 mm from the left',
    ],
    [
      'wall',
      createCutout(200, 50, 90, 80),
      'Hole 90 mm wide × 80 mm high, 200 mm from the left, 50 mm from the bottom',
    ],
  ] as const)('on a %s, marks out %j', (surface, cutout, expected) => {
    expect(describeSingleTile({ cutouts: [cutout] }, surface)).toEqual([
      expected,
    ]);
  });

  it('rounds an opening outwards on both sides', () => {
    const cutouts = [createCutout(200.9, 0, 90, 80)];
    expect(describeSingleTile({ cutouts }, 'floor')).toEqual([
      'Notch 91 mm wide × 80 mm high at the top edge, 200 mm from the left',
    ]);
  });

  it('follows the drawing when rows run along the width', () => {
    const overrides: Partial<LayoutInput> = {
      surfaceLengthMm: 300,
      surfaceWidthMm: 600,
      rowDirection: 'along_width',
      cutouts: [createCutout(180, 0, 120, 80)],
    };
    expect(describeSingleTile(overrides, 'floor')).toEqual([
      'Notch 120 mm wide × 80 mm high at the top right corner',
    ]);
  });
});
