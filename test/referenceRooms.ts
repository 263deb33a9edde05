import type { Area, Room } from '../src/domain/types';
import { buildArea, buildCutout, buildRoom } from './records';

/** A bathroom and a kitchen: 15.90 m² of floors and 18.08 m² of walls. */
export function buildReferenceRooms(projectId: string): {
  rooms: Room[];
  areas: Area[];
} {
  const bathroom = buildRoom({ projectId, name: 'Bathroom' });
  const kitchen = buildRoom({ projectId, name: 'Kitchen' });
  const wall = {
    projectId,
    roomId: bathroom.id,
    surface: 'wall',
    widthMm: 2400,
  } as const;
  const door = buildCutout();
  const window = buildCutout({
    kind: 'window',
    xMm: 600,
    yMm: 1100,
    lengthMm: 1200,
    widthMm: 800,
  });
  const corner = buildCutout({
    kind: 'corner',
    xMm: 1800,
    yMm: 2400,
    lengthMm: 1800,
    widthMm: 1500,
  });
  return {
    rooms: [bathroom, kitchen],
    areas: [
      buildArea({
        projectId,
        roomId: bathroom.id,
        name: 'Floor',
        lengthMm: 2400,
        widthMm: 1900,
      }),
      buildArea({ ...wall, name: 'Wall A', lengthMm: 2400 }),
      buildArea({ ...wall, name: 'Wall B', lengthMm: 1900, cutouts: [door] }),
      buildArea({ ...wall, name: 'Wall C', lengthMm: 2400, cutouts: [window] }),
      buildArea({ ...wall, name: 'Wall D', lengthMm: 1900 }),
      buildArea({
        projectId,
        roomId: kitchen.id,
        name: 'Floor',
        lengthMm: 3600,
        widthMm: 3900,
        cutouts: [corner],
      }),
    ],
  };
}
