import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import {
  formatChalkDistance,
  listChalkLines,
  PHASE_COUNTS,
  type ChalkLine,
  type LayoutInput,
  type PlannedArea,
} from '../../../domain/layout';
import { formatMetres } from '../../../domain/numberFormat';
import { useTheme } from '../../../theme/useTheme';
import { Dimension } from './Dimension';
import { projectX, projectY, type Box, type Frame } from './frame';
import { OutlineLayer } from './OutlineLayer';
import { traceLine } from './paths';
import { TileLayer } from './TileLayer';

/** The distance between parallel dimension lines, and from the first one to the surface. */
const LANE_WIDTH = 14;
const EDGE_MARGIN = 8;

export const CHALK_STROKE = { strokeWidth: 1.75, strokeDasharray: [6, 3] };

interface LayoutSvgProps {
  frame: Frame;
  area: PlannedArea;
  input: LayoutInput;
  hasLetters: boolean;
}

/** Leaves a lane for every chalk line that the pattern can have, so that a drag never rescales the drawing. */
export function getMargins({ pattern, rowDirection }: LayoutInput): Box {
  const singleLane = LANE_WIDTH + EDGE_MARGIN;
  const phaseLanes = PHASE_COUNTS[pattern] * LANE_WIDTH + EDGE_MARGIN;
  const isTurned = rowDirection === 'along_width';
  return {
    left: singleLane,
    top: singleLane,
    right: isTurned ? phaseLanes : singleLane,
    bottom: isTurned ? singleLane : phaseLanes,
  };
}

function ChalkMark({
  frame,
  line,
  laneIndex,
}: {
  frame: Frame;
  line: ChalkLine;
  laneIndex: number;
}): ReactElement {
  const { colors } = useTheme();
  const isVertical = line.axis === 'x';
  const project = isVertical ? projectX : projectY;
  const position = project(frame, line.distanceMm);
  const side = isVertical ? frame.height : frame.width;
  return (
    <G>
      <Path
        {...CHALK_STROKE}
        d={
          isVertical
            ? traceLine(position, 0, position, side)
            : traceLine(0, position, side, position)
        }
        fill="none"
        stroke={colors.primary}
      />
      <Dimension
        axis={line.axis}
        start={project(frame, 0)}
        end={position}
        offset={side + (laneIndex + 1) * LANE_WIDTH}
        text={formatChalkDistance(line)}
        color="primary"
      />
    </G>
  );
}

function UnmemoizedLayoutSvg({
  frame,
  area,
  input,
  hasLetters,
}: LayoutSvgProps): ReactElement {
  const { left, top, right, bottom } = getMargins(input);
  const chalkLines = listChalkLines(input);
  return (
    <Svg
      width={left + frame.width + right}
      height={top + frame.height + bottom}
    >
      <G transform={`translate(${left} ${top})`}>
        <TileLayer frame={frame} input={input} hasLetters={hasLetters}>
          <OutlineLayer frame={frame} cutouts={area.cutouts} />
          {chalkLines.map((line, index) => (
            <ChalkMark
              key={index}
              frame={frame}
              line={line}
              laneIndex={(line.rowNumber ?? 1) - 1}
            />
          ))}
        </TileLayer>
        <Dimension
          axis="x"
          start={0}
          end={frame.width}
          offset={-LANE_WIDTH}
          text={`${formatMetres(area.lengthMm)} m`}
          color="muted"
        />
        <Dimension
          axis="y"
          start={0}
          end={frame.height}
          offset={-LANE_WIDTH}
          text={`${formatMetres(area.widthMm)} m`}
          color="muted"
        />
      </G>
    </Svg>
  );
}

export const LayoutSvg = memo(UnmemoizedLayoutSvg);
