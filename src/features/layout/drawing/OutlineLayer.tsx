import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { CUTOUT_KIND_LABELS } from '../../../domain/cutout';
import type { Cutout } from '../../../domain/types';
import { useTheme } from '../../../theme/useTheme';
import { BoxLabel } from './DrawingLabel';
import { projectRectangle, type Box, type Frame } from './frame';
import { traceBoxes, traceLine } from './paths';

const OUTLINE_WIDTH = 2;
/** Absorbs rounding in the test for a cutout that reaches a wall. */
const EDGE_TOLERANCE = 0.01;

const NO_OPEN_SIDES = { left: false, top: false, right: false, bottom: false };

function findOpenSides(frame: Frame, box: Box): Record<keyof Box, boolean> {
  return {
    left: box.left < EDGE_TOLERANCE,
    top: box.top < EDGE_TOLERANCE,
    right: box.right > frame.width - EDGE_TOLERANCE,
    bottom: box.bottom > frame.height - EDGE_TOLERANCE,
  };
}

/** A corner or a door covers the surface's outline where it reaches it, so that an L-shaped room reads as one. */
function CutoutShape({
  frame,
  cutout,
}: {
  frame: Frame;
  cutout: Cutout;
}): ReactElement | null {
  const { colors } = useTheme();
  const box = projectRectangle(frame, cutout);
  const { left, top, right, bottom } = box;
  if (left >= right || top >= bottom) {
    return null;
  }
  const isOpen =
    cutout.kind === 'corner' || cutout.kind === 'door'
      ? findOpenSides(frame, box)
      : NO_OPEN_SIDES;
  const cover = {
    left: isOpen.left ? left - OUTLINE_WIDTH : left,
    top: isOpen.top ? top - OUTLINE_WIDTH : top,
    right: isOpen.right ? right + OUTLINE_WIDTH : right,
    bottom: isOpen.bottom ? bottom + OUTLINE_WIDTH : bottom,
  };
  const sides = [
    isOpen.left ? '' : traceLine(left, top, left, bottom),
    isOpen.top ? '' : traceLine(left, top, right, top),
    isOpen.right ? '' : traceLine(right, top, right, bottom),
    isOpen.bottom ? '' : traceLine(left, bottom, right, bottom),
  ];
  return (
    <G>
      <Path
        d={traceBoxes([cover])}
        fill={cutout.kind === 'corner' ? colors.surface : colors.inset}
      />
      <Path
        d={sides.join('')}
        fill="none"
        stroke={colors.text}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinecap="square"
      />
      {cutout.kind !== 'corner' && (
        <BoxLabel
          text={CUTOUT_KIND_LABELS[cutout.kind]}
          box={box}
          color="muted"
        />
      )}
    </G>
  );
}

function UnmemoizedOutlineLayer({
  frame,
  cutouts,
}: {
  frame: Frame;
  cutouts: readonly Cutout[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path
        d={traceBoxes([
          { left: 0, top: 0, right: frame.width, bottom: frame.height },
        ])}
        fill="none"
        stroke={colors.text}
        strokeWidth={OUTLINE_WIDTH}
      />
      {cutouts.map(cutout => (
        <CutoutShape key={cutout.id} frame={frame} cutout={cutout} />
      ))}
    </G>
  );
}

export const OutlineLayer = memo(UnmemoizedOutlineLayer);
