import { floorModulo, listIndexes, toMillimetres } from './geometry';
import { createGrid, toGridOrigin, type Point } from './grid';
import type { LayoutInput } from './types';

export interface SegmentMm {
  startXMm: number;
  startYMm: number;
  endXMm: number;
  endYMm: number;
}

/** The centre lines of the joints, in surface coordinates. They may overhang the surface. */
interface Joints {
  /** The joints between rows. */
  rowJoints: SegmentMm[];
  /** The joints between tile ends. One segment serves every row of a phase. */
  endJoints: SegmentMm[];
  /** The dash and gap that restrict `endJoints` to their rows. Empty for a straight pattern. */
  endDashesMm: number[];
}

/** The coordinates from 0 to `end` that are a multiple of `step` away from `origin`. */
function listCoordinates(origin: number, step: number, end: number): number[] {
  const first = floorModulo(origin, step);
  const count = Math.max(0, Math.ceil((end - first) / step));
  return listIndexes(count).map(index => first + index * step);
}

/** A `stride` above 1 draws each block of `stride` × `stride` tiles as one tile. */
export function listJoints(input: LayoutInput, stride: number = 1): Joints {
  const grid = createGrid(input);
  const origin = toGridOrigin(grid, input);
  const halfJoint = (grid.x.pitch - grid.x.tileSize) / 2;
  const firstJoint = { x: origin.x - halfJoint, y: origin.y - halfJoint };
  const rowStep = grid.y.pitch * stride;
  const period = rowStep * grid.rowOffsets.length;
  const [maxX, maxY] = [grid.x.extent.end, grid.y.extent.end];

  const toSegment = (start: Point, end: Point): SegmentMm => ({
    startXMm: toMillimetres(grid.isTransposed ? start.y : start.x),
    startYMm: toMillimetres(grid.isTransposed ? start.x : start.y),
    endXMm: toMillimetres(grid.isTransposed ? end.y : end.x),
    endYMm: toMillimetres(grid.isTransposed ? end.x : end.y),
  });

  return {
    rowJoints: listCoordinates(firstJoint.y, rowStep, maxY).map(y =>
      toSegment({ x: 0, y }, { x: maxX, y }),
    ),
    endJoints: grid.rowOffsets.flatMap((offset, phase) => {
      // The dashes are in step only if the segment starts on a row of its phase.
      const y = floorModulo(firstJoint.y + phase * rowStep, period) - period;
      return listCoordinates(
        firstJoint.x + offset * stride,
        grid.x.pitch * stride,
        maxX,
      ).map(x => toSegment({ x, y }, { x, y: maxY }));
    }),
    endDashesMm:
      period === rowStep ? [] : [rowStep, period - rowStep].map(toMillimetres),
  };
}
