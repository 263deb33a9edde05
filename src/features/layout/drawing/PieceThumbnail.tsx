import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type {
  CutListEntry,
  LayoutInput,
  RectangleMm,
} from '../../../domain/layout';
import type { Surface } from '../../../domain/types';
import { useTheme } from '../../../theme/useTheme';
import { projectRectangle, type Box, type Frame } from './frame';
import { traceBoxes } from './paths';

const SIDE = 40;
const MARGIN = 1;

interface PieceThumbnailProps {
  entry: CutListEntry;
  input: LayoutInput;
  surface: Surface;
}

/** The piece within the outline of its tile, turned as in the drawing. */
export function PieceThumbnail({
  entry,
  input,
  surface,
}: PieceThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const orient = ({ xMm, yMm, lengthMm, widthMm }: RectangleMm): RectangleMm =>
    input.rowDirection === 'along_width'
      ? { xMm: yMm, yMm: xMm, lengthMm: widthMm, widthMm: lengthMm }
      : { xMm, yMm, lengthMm, widthMm };
  const tile = {
    xMm: 0,
    yMm: 0,
    lengthMm: input.tileLengthMm,
    widthMm: input.tileWidthMm,
  };
  const scale = (SIDE - 2 * MARGIN) / Math.max(tile.lengthMm, tile.widthMm);
  const frame: Frame = {
    width: orient(tile).lengthMm * scale,
    height: orient(tile).widthMm * scale,
    scaleX: scale,
    scaleY: scale,
    directionY: surface === 'wall' ? -1 : 1,
  };
  const toBox = (rectangle: RectangleMm): Box =>
    projectRectangle(frame, orient(rectangle));
  const piece = { ...tile, lengthMm: entry.lengthMm, widthMm: entry.widthMm };
  return (
    <Svg width={SIDE} height={SIDE}>
      <G
        transform={`translate(${(SIDE - frame.width) / 2} ${(SIDE - frame.height) / 2})`}
      >
        <Path
          d={traceBoxes([toBox(tile)])}
          fill="none"
          stroke={colors.border}
          strokeDasharray={[2, 2]}
        />
        <Path
          d={traceBoxes([toBox(piece)])}
          fill={colors.cutTile}
          stroke={colors.onCutTile}
        />
        {entry.notches.length > 0 && (
          <Path
            d={traceBoxes(entry.notches.map(toBox))}
            fill={colors.surface}
            stroke={colors.onCutTile}
          />
        )}
      </G>
    </Svg>
  );
}
