// SVG patterns are not used: on Android, react-native-svg truncates a pattern's
// cell to whole pixels and ignores its x and y, so joints would drift off the cuts.
import type { LayoutInput, SegmentMm } from '../../../domain/layout';
import { projectX, projectY, type Box, type Frame } from './frame';

const HATCH_SPACING = 7;
/** Joints closer than this would merge into a flat color. */
const MIN_JOINT_SPACING = 3;
const BLOCK_SPACING = 8;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function traceLine(
  startX: number,
  startY: number,
  endX: number,
  endY: number,
): string {
  return `M${formatPoint(startX, startY)}L${formatPoint(endX, endY)}`;
}

export function traceBoxes(boxes: readonly Box[]): string {
  return boxes
    .map(
      ({ left, top, right, bottom }) =>
        `${traceLine(left, top, right, top)}L${formatPoint(right, bottom)}L${formatPoint(left, bottom)}Z`,
    )
    .join('');
}

export function traceSegments(
  frame: Frame,
  segments: readonly SegmentMm[],
): string {
  return segments
    .map(({ startXMm, startYMm, endXMm, endYMm }) =>
      traceLine(
        projectX(frame, startXMm),
        projectY(frame, startYMm),
        projectX(frame, endXMm),
        projectY(frame, endYMm),
      ),
    )
    .join('');
}

/** Diagonals of constant x + y, which line up across neighbouring boxes. */
export function traceHatching(boxes: readonly Box[]): string {
  const lines: string[] = [];
  for (const { left, top, right, bottom } of boxes) {
    const firstSum = Math.ceil((left + top) / HATCH_SPACING) * HATCH_SPACING;
    for (let sum = firstSum; sum < right + bottom; sum += HATCH_SPACING) {
      const startX = Math.max(left, sum - bottom);
      const endX = Math.min(right, sum - top);
      lines.push(traceLine(startX, sum - startX, endX, sum - endX));
    }
  }
  return lines.join('');
}

/** The scale across the rows, and the distance on screen between the closest joints. */
export function measurePitches(
  frame: Frame,
  input: LayoutInput,
): { rowScale: number; smallestPitch: number } {
  const isTurned = input.rowDirection === 'along_width';
  const rowScale = isTurned ? frame.scaleX : frame.scaleY;
  const columnScale = isTurned ? frame.scaleY : frame.scaleX;
  return {
    rowScale,
    smallestPitch: Math.min(
      (input.tileLengthMm + input.jointWidthMm) * columnScale,
      (input.tileWidthMm + input.jointWidthMm) * rowScale,
    ),
  };
}

/** How many tiles each drawn tile stands for along a side. It bounds the number of joints. */
export function getJointStride(frame: Frame, input: LayoutInput): number {
  const { smallestPitch } = measurePitches(frame, input);
  return smallestPitch >= MIN_JOINT_SPACING
    ? 1
    : Math.ceil(BLOCK_SPACING / smallestPitch);
}
