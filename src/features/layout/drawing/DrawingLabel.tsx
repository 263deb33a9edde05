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

/** The extent of `text` once it is shrunk to fit the centre of a box, or null where it would be unreadable. */
export function fitLabel(
  text: string,
  { left, top, right, bottom }: Box,
): Box | null {
  const width = estimateLabelWidth(text);
  const sizeRatio = Math.min(
    1,
    (right - left - 2) / width,
    (bottom - top - 1) / FULL_SIZE,
  );
  if (sizeRatio < MIN_SIZE_RATIO) {
    return null;
  }
  const insetX = (right - left - width * sizeRatio) / 2;
  const insetY = (bottom - top - FULL_SIZE * sizeRatio) / 2;
  return {
    left: left + insetX,
    top: top + insetY,
    right: right - insetX,
    bottom: bottom - insetY,
  };
}

export function BoxLabel({
  box,
  ...label
}: Pick<DrawingLabelProps, 'text' | 'color'> & {
  box: Box;
}): ReactElement | null {
  const extent = fitLabel(label.text, box);
  return (
    extent && (
      <DrawingLabel
        {...label}
        x={(box.left + box.right) / 2}
        y={(box.top + box.bottom) / 2}
        sizeRatio={(extent.bottom - extent.top) / FULL_SIZE}
      />
    )
  );
}
