import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import {
  createLayoutDrawing,
  listJoints,
  type LayoutInput,
  type RectangleMm,
} from '../../../domain/layout';
import { useTheme } from '../../../theme/useTheme';
import { BoxLabel, fitLabel } from './DrawingLabel';
import { projectRectangle, type Box, type Frame } from './frame';
import {
  getJointStride,
  measurePitches,
  traceBoxes,
  traceHatching,
  traceSegments,
} from './paths';

const HATCH_OPACITY = 0.25;
const MAX_JOINT_WIDTH = 1.5;
const MAX_JOINT_SHARE = 0.18;

interface TileLayerProps {
  frame: Frame;
  input: LayoutInput;
  /** Each letter is a native view, which is too slow for the frames of a drag. */
  hasLetters: boolean;
  /** Drawn over the tiles and under their letters. */
  children: ReactNode;
}

/** Whole and cut tiles, their joints and the letters of the cut list. */
export function TileLayer({
  frame,
  input,
  hasLetters,
  children,
}: TileLayerProps): ReactElement {
  const { colors } = useTheme();
  const toBox = (rectangle: RectangleMm): Box =>
    projectRectangle(frame, rectangle);
  const drawing = createLayoutDrawing(input);
  const labels = hasLetters ? drawing.labels : [];
  const cutBoxes = drawing.cutRegions.map(toBox);
  const letterBoxes = labels.flatMap(
    ({ letter, box }) => fitLabel(letter, toBox(box)) ?? [],
  );
  const stride = getJointStride(frame, input);
  const { rowScale, smallestPitch } = measurePitches(frame, input);
  const { rowJoints, endJoints, endDashesMm } = listJoints(input, stride);
  return (
    <G>
      <Path
        d={traceBoxes(drawing.tiledRegions.map(toBox))}
        fill={colors.fullTile}
      />
      <Path d={traceBoxes(cutBoxes)} fill={colors.cutTile} />
      <Path
        d={traceHatching(cutBoxes)}
        fill="none"
        stroke={colors.onCutTile}
        strokeOpacity={HATCH_OPACITY}
        strokeWidth={0.8}
      />
      {/* Joints have the background's color, so they need no clipping. */}
      <G
        fill="none"
        stroke={colors.surface}
        strokeWidth={Math.min(
          MAX_JOINT_WIDTH,
          smallestPitch * stride * MAX_JOINT_SHARE,
        )}
      >
        <Path d={traceSegments(frame, rowJoints)} />
        <Path
          // iOS ignores the removal of strokeDasharray, so a new pattern needs a new path.
          key={input.pattern}
          d={traceSegments(frame, endJoints)}
          strokeDasharray={
            endDashesMm.length > 0
              ? endDashesMm.map(sizeMm => sizeMm * rowScale)
              : undefined
          }
        />
      </G>
      {children}
      <Path d={traceBoxes(letterBoxes)} fill={colors.cutTile} />
      {labels.map(({ letter, box }, index) => (
        <BoxLabel
          key={index}
          text={letter}
          box={toBox(box)}
          color="onCutTile"
        />
      ))}
    </G>
  );
}
