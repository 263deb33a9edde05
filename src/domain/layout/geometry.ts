// Every number without an `Mm` suffix in this directory is an integer count of 0.1 mm.
import {
  FRACTION_DIGITS,
  fromScaledInteger,
  toScaledInteger,
} from '../scaledInteger';
import type { RectangleMm } from './types';

export interface Interval {
  start: number;
  end: number;
}

export interface Rectangle {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function toUnits(valueMm: number): number {
  return toScaledInteger(valueMm, FRACTION_DIGITS.millimetres);
}

export function toMillimetres(units: number): number {
  return fromScaledInteger(units, FRACTION_DIGITS.millimetres);
}

export function toRectangle(rectangle: RectangleMm): Rectangle {
  const minX = toUnits(rectangle.xMm);
  const minY = toUnits(rectangle.yMm);
  return {
    minX,
    minY,
    maxX: minX + toUnits(rectangle.lengthMm),
    maxY: minY + toUnits(rectangle.widthMm),
  };
}

export function toRectangleMm(rectangle: Rectangle): RectangleMm {
  return {
    xMm: toMillimetres(rectangle.minX),
    yMm: toMillimetres(rectangle.minY),
    lengthMm: toMillimetres(rectangle.maxX - rectangle.minX),
    widthMm: toMillimetres(rectangle.maxY - rectangle.minY),
  };
}

/** Unlike `%`, never returns a negative value. */
export function floorModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function getElement<Element>(
  array: readonly Element[],
  index: number,
): Element {
  const element = array[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside length ${array.length}`);
  }
  return element;
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sortUnique(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

export function transposeRectangle(rectangle: Rectangle): Rectangle {
  const { minX, minY, maxX, maxY } = rectangle;
  return { minX: minY, minY: minX, maxX: maxY, maxY: maxX };
}

export function translateRectangle(
  { minX, minY, maxX, maxY }: Rectangle,
  deltaX: number,
  deltaY: number,
): Rectangle {
  return {
    minX: minX + deltaX,
    minY: minY + deltaY,
    maxX: maxX + deltaX,
    maxY: maxY + deltaY,
  };
}

/** A negative `margin` shrinks the rectangle. */
export function expandRectangle(
  { minX, minY, maxX, maxY }: Rectangle,
  margin: number,
): Rectangle {
  return {
    minX: minX - margin,
    minY: minY - margin,
    maxX: maxX + margin,
    maxY: maxY + margin,
  };
}

export function hasArea({ minX, minY, maxX, maxY }: Rectangle): boolean {
  return minX < maxX && minY < maxY;
}

export function calculateArea({ minX, minY, maxX, maxY }: Rectangle): number {
  return (maxX - minX) * (maxY - minY);
}

/** The parts of `rectangles` inside `bounds`. */
export function clipRectangles(
  rectangles: readonly Rectangle[],
  bounds: Rectangle,
): Rectangle[] {
  return rectangles
    .map(rectangle => ({
      minX: Math.max(rectangle.minX, bounds.minX),
      minY: Math.max(rectangle.minY, bounds.minY),
      maxX: Math.min(rectangle.maxX, bounds.maxX),
      maxY: Math.min(rectangle.maxY, bounds.maxY),
    }))
    .filter(hasArea);
}

/** `rectangles` must not be empty. */
export function findBoundingBox(rectangles: readonly Rectangle[]): Rectangle {
  return rectangles.reduce((box, rectangle) => ({
    minX: Math.min(box.minX, rectangle.minX),
    minY: Math.min(box.minY, rectangle.minY),
    maxX: Math.max(box.maxX, rectangle.maxX),
    maxY: Math.max(box.maxY, rectangle.maxY),
  }));
}

/** The length of the part of [start, end] that a tile at `tileStart` covers. */
export function measureOverlap(
  start: number,
  end: number,
  tileStart: number,
  tileSize: number,
): number {
  const tileEnd = tileStart + tileSize;
  return (
    (end < tileEnd ? end : tileEnd) - (start > tileStart ? start : tileStart)
  );
}

function listFreeIntervals(
  bounds: Rectangle,
  obstaclesByMinX: readonly Rectangle[],
): Interval[] {
  const intervals: Interval[] = [];
  let start = bounds.minX;
  for (const obstacle of obstaclesByMinX) {
    intervals.push({ start, end: obstacle.minX });
    start = Math.max(start, obstacle.maxX);
  }
  intervals.push({ start, end: bounds.maxX });
  return intervals.filter(interval => interval.start < interval.end);
}

/**
 * Divides `bounds` minus `obstacles` into disjoint rectangles. Each one spans
 * the whole free distance along x, and extends along y while that is unchanged.
 */
export function subtractRectangles(
  bounds: Rectangle,
  obstacles: readonly Rectangle[],
): Rectangle[] {
  if (!hasArea(bounds)) {
    return [];
  }
  const clipped = clipRectangles(obstacles, bounds).sort(
    (first, second) => first.minX - second.minX,
  );
  const edges = sortUnique(
    [bounds, ...clipped].flatMap(({ minY, maxY }) => [minY, maxY]),
  );
  const result: Rectangle[] = [];
  edges.slice(1).forEach((maxY, index) => {
    const minY = getElement(edges, index);
    const crossing = clipped.filter(
      obstacle => obstacle.minY < maxY && obstacle.maxY > minY,
    );
    for (const { start, end } of listFreeIntervals(bounds, crossing)) {
      const previous = result.find(
        other =>
          other.maxY === minY && other.minX === start && other.maxX === end,
      );
      if (previous) {
        previous.maxY = maxY;
      } else {
        result.push({ minX: start, minY, maxX: end, maxY });
      }
    }
  });
  return result;
}
