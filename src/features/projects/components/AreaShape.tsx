import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { AreaDraft } from '../../../domain/cutout';
import type { Cutout } from '../../../domain/types';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';

const STROKE_WIDTH = 1.5;
/** Keeps a long, thin area visible. */
const MIN_SIDE = 4;

export interface CutoutHighlight {
  cutout: Cutout;
  isValid: boolean;
}

interface AreaShapeProps {
  area: AreaDraft;
  maxWidth: number;
  maxHeight: number;
  fillColor: ColorName;
  /** The color behind the drawing, which shows through the cutouts. */
  backgroundColor: ColorName;
  /** A cutout that is being edited. */
  highlight?: CutoutHighlight;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** An edge on the area's boundary moves outward by `overhang`, which opens the outline there. */
function toBox(
  cutout: Cutout,
  area: AreaDraft,
  canvas: Box,
  overhang: number,
): Box {
  const toX = (xMm: number): number => (xMm / area.lengthMm) * canvas.width;
  const toY = (yMm: number): number => (yMm / area.widthMm) * canvas.height;
  const rightMm = cutout.xMm + cutout.lengthMm;
  // A floor has y = 0 at the top and a wall at the bottom, as in the layout planner.
  const topMm =
    area.surface === 'floor'
      ? cutout.yMm
      : area.widthMm - cutout.yMm - cutout.widthMm;
  const bottomMm = topMm + cutout.widthMm;
  const left = toX(cutout.xMm) - (cutout.xMm === 0 ? overhang : 0);
  const right = toX(rightMm) + (rightMm === area.lengthMm ? overhang : 0);
  const top = toY(topMm) - (topMm === 0 ? overhang : 0);
  const bottom = toY(bottomMm) + (bottomMm === area.widthMm ? overhang : 0);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The outline of what is tiled, to scale. */
export function AreaShape({
  area,
  maxWidth,
  maxHeight,
  fillColor,
  backgroundColor,
  highlight,
}: AreaShapeProps): ReactElement {
  const { colors, tones } = useTheme();
  const scale = Math.min(maxWidth / area.lengthMm, maxHeight / area.widthMm);
  const canvas = {
    x: 0,
    y: 0,
    width: Math.max(MIN_SIDE, area.lengthMm * scale),
    height: Math.max(MIN_SIDE, area.widthMm * scale),
  };
  const width = canvas.width + STROKE_WIDTH;
  const height = canvas.height + STROKE_WIDTH;
  const outline = { stroke: colors.primary, strokeWidth: STROKE_WIDTH };
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-STROKE_WIDTH / 2} ${-STROKE_WIDTH / 2} ${width} ${height}`}
    >
      <Rect {...canvas} {...outline} fill={colors[fillColor]} />
      {area.cutouts.map(cutout => (
        <Rect
          key={cutout.id}
          {...toBox(cutout, area, canvas, 2 * STROKE_WIDTH)}
          {...outline}
          fill={colors[backgroundColor]}
        />
      ))}
      {highlight && (
        <Rect
          {...toBox(highlight.cutout, area, canvas, 0)}
          fill={highlight.isValid ? colors.cutTile : tones.danger.background}
          stroke={highlight.isValid ? colors.onCutTile : colors.danger}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={highlight.isValid ? undefined : '4 3'}
        />
      )}
    </Svg>
  );
}
