import type {
  Area,
  Cutout,
  Project,
  Room,
  SavedLayout,
} from '../../domain/types';
import type { SampleContext } from './sampleContext';
import type { SampleProjects } from './sampleProjects';

interface SampleAreas {
  rooms: Room[];
  areas: Area[];
  layouts: SavedLayout[];
}

export function createSampleAreas(
  { createIdentity, generateId }: SampleContext,
  { harbour, clinic, hall, bakery, utility }: SampleProjects,
): SampleAreas {
  const createRoom = (name: string): Room => ({
    ...createIdentity(),
    projectId: harbour.id,
    name,
  });
  const createArea = (
    project: Project,
    name: string,
    [lengthMm, widthMm]: [number, number],
    fields: Partial<Area> = {},
  ): Area => ({
    ...createIdentity(),
    projectId: project.id,
    roomId: null,
    name,
    surface: 'floor',
    lengthMm,
    widthMm,
    deductionMm2: 0,
    cutouts: [],
    ...fields,
  });
  const createCutout = (
    kind: Cutout['kind'],
    [lengthMm, widthMm]: [number, number],
    [xMm, yMm]: [number, number],
  ): Cutout => ({ id: generateId(), kind, lengthMm, widthMm, xMm, yMm });

  const bathroom = createRoom('Bathroom');
  const kitchen = createRoom('Kitchen');
  const wall = { roomId: bathroom.id, surface: 'wall' } as const;
  const kitchenFloor = createArea(harbour, 'Floor', [3600, 3900], {
    roomId: kitchen.id,
    cutouts: [createCutout('corner', [1800, 1500], [1800, 2400])],
  });
  return {
    rooms: [bathroom, kitchen],
    areas: [
      createArea(harbour, 'Floor', [2400, 1900], { roomId: bathroom.id }),
      createArea(harbour, 'Wall A', [2400, 2400], wall),
      createArea(harbour, 'Wall B', [1900, 2400], {
        ...wall,
        cutouts: [createCutout('door', [800, 2000], [200, 0])],
      }),
      createArea(harbour, 'Wall C', [2400, 2400], {
        ...wall,
        cutouts: [createCutout('window', [1200, 800], [600, 1100])],
      }),
      createArea(harbour, 'Wall D', [1900, 2400], wall),
      kitchenFloor,
      createArea(clinic, 'Reception', [8000, 6500]),
      createArea(clinic, 'Corridor', [8000, 1500]),
      createArea(hall, 'Hall', [6000, 2400]),
      createArea(hall, 'Stair treads', [4000, 1000]),
      createArea(hall, 'Landing', [2000, 1500]),
      createArea(bakery, 'Kitchen', [6200, 5100], {
        cutouts: [createCutout('fixture', [2000, 1200], [2100, 3900])],
      }),
      createArea(utility, 'Utility room', [3000, 2200], {
        deductionMm2: 360_000,
      }),
    ],
    layouts: [
      {
        ...createIdentity(),
        areaId: kitchenFloor.id,
        tileLengthMm: 600,
        tileWidthMm: 600,
        jointWidthMm: 3,
        perimeterGapMm: 5,
        kerfMm: 2,
        pattern: 'straight',
        rowDirection: 'along_length',
        originMode: 'balanced_cuts',
        originXMm: 5,
        originYMm: 5,
      },
    ],
  };
}
