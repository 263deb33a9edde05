import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import type { ColorName } from '../../../theme/colors';
import { typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { Box } from './frame';

const { fontFamily, fontSize: FULL_SIZE } = typography.captionStrong;
const MIN_SIZE_RATIO = 0.6;
/** As fractions of the font size. */
const CHARACTER_WIDTH = 0.62;
const BASELINE_SHIFT = 0.36;

interface DrawingLabelProps {
  text: string;
  x: number;
  y: number;
  color: ColorName;
  sizeRatio?: number;
}

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH * FULL_SIZE;
}

/** Centred on (`x`, `y`). */
export function DrawingLabel({
  text,
  x,
  y,
  color,
  sizeRatio = 1,
}: DrawingLabelProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = FULL_SIZE * sizeRatio;
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_SHIFT}
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

/** Shrinks to fit `box`, and is left out where it would be unreadable. */
export function BoxLabel({
  box: { left, top, right, bottom },
  ...label
}: Pick<DrawingLabelProps, 'text' | 'color'> & {
  box: Box;
}): ReactElement | null {
  const sizeRatio = Math.min(
    1,
    (right - left - 2) / estimateLabelWidth(label.text),
    (bottom - top - 1) / FULL_SIZE,
  );
  return sizeRatio < MIN_SIZE_RATIO ? null : (
    <DrawingLabel
      {...label}
      x={(left + right) / 2}
      y={(top + bottom) / 2}
      sizeRatio={sizeRatio}
    />
  );
}
