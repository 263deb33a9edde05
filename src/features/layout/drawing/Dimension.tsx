import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';
import { DrawingLabel, estimateLabelWidth } from './DrawingLabel';
import { traceLine } from './paths';

const TICK_REACH = 3.5;
const LABEL_MARGIN = 4;

interface DimensionProps {
  axis: 'x' | 'y';
  start: number;
  end: number;
  /** The line's coordinate on the other axis. */
  offset: number;
  text: string;
  color: ColorName;
}

/** A dimension line. Its text sits in a break in the line, or after `end` when the line is short. */
export function Dimension({
  axis,
  start,
  end,
  offset,
  text,
  color,
}: DimensionProps): ReactElement {
  const { colors } = useTheme();
  // A y dimension is drawn along x and turned, which reverses its coordinates.
  const [from, to] = axis === 'x' ? [start, end] : [-start, -end];
  const labelReach =
    Math.sign(to - from) * (estimateLabelWidth(text) / 2 + LABEL_MARGIN);
  const isLabelInside = Math.abs(to - from) > 2 * Math.abs(labelReach);
  const labelX = isLabelInside ? (from + to) / 2 : to + labelReach;
  const lines = isLabelInside
    ? [
        traceLine(from, offset, labelX - labelReach, offset),
        traceLine(labelX + labelReach, offset, to, offset),
      ]
    : [traceLine(from, offset, to, offset)];
  const ticks = [from, to].map(x =>
    traceLine(x, offset - TICK_REACH, x, offset + TICK_REACH),
  );
  return (
    <G transform={axis === 'x' ? undefined : 'rotate(-90)'}>
      <Path
        d={[...lines, ...ticks].join('')}
        fill="none"
        stroke={colors[color]}
        strokeOpacity={0.6}
      />
      <DrawingLabel text={text} x={labelX} y={offset} color={color} />
    </G>
  );
}
