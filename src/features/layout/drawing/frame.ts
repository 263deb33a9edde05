import type { PlannedArea, RectangleMm } from '../../../domain/layout';

// Numbers without an `Mm` suffix in this directory are points.
const MAX_HEIGHT = 315;
/** A thin surface grows past the screen width or `MAX_HEIGHT` until it is this thick. */
const LEGIBLE_THICKNESS = 72;
/** Android draws an SVG into one bitmap, which must stay under 4,096 pixels. */
const MAX_GROWN_WIDTH = 900;
const MAX_GROWN_HEIGHT = 520;
/** A side that would still be thinner than this is stretched. */
const MIN_THICKNESS = 32;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Maps a surface onto the screen, with its top left corner at (0, 0). */
export interface Frame {
  width: number;
  height: number;
  /** Points per millimetre. The two differ only where a side is stretched. */
  scaleX: number;
  scaleY: number;
  /** -1 on a wall, whose y runs up from the floor. */
  directionY: 1 | -1;
}

export function createFrame(
  {
    lengthMm,
    widthMm,
    surface,
  }: Pick<PlannedArea, 'lengthMm' | 'widthMm' | 'surface'>,
  availableWidth: number,
): Frame {
  const fittedScale = Math.min(availableWidth / lengthMm, MAX_HEIGHT / widthMm);
  const grownScale = Math.min(
    LEGIBLE_THICKNESS / Math.min(lengthMm, widthMm),
    MAX_GROWN_WIDTH / lengthMm,
    MAX_GROWN_HEIGHT / widthMm,
  );
  // Scrolling is not worth a slightly larger drawing.
  const scale = grownScale > 1.5 * fittedScale ? grownScale : fittedScale;
  const scaleX = Math.max(scale, MIN_THICKNESS / lengthMm);
  const scaleY = Math.max(scale, MIN_THICKNESS / widthMm);
  return {
    width: lengthMm * scaleX,
    height: widthMm * scaleY,
    scaleX,
    scaleY,
    directionY: surface === 'wall' ? -1 : 1,
  };
}

export function projectX(frame: Frame, xMm: number): number {
  return xMm * frame.scaleX;
}

export function projectY(frame: Frame, yMm: number): number {
  const y = yMm * frame.scaleY;
  return frame.directionY === 1 ? y : frame.height - y;
}

/** Clipped to the surface. */
export function projectRectangle(
  frame: Frame,
  { xMm, yMm, lengthMm, widthMm }: RectangleMm,
): Box {
  const ys = [projectY(frame, yMm), projectY(frame, yMm + widthMm)];
  return {
    left: Math.max(0, projectX(frame, xMm)),
    right: Math.min(frame.width, projectX(frame, xMm + lengthMm)),
    top: Math.max(0, Math.min(...ys)),
    bottom: Math.min(frame.height, Math.max(...ys)),
  };
}
