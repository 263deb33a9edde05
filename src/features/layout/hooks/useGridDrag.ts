import { useLayoutEffect, useRef, useState } from 'react';
import {
  PanResponder,
  type GestureResponderHandlers,
  type PanResponderGestureState,
} from 'react-native';
import {
  moveOrigin,
  type LayoutInput,
  type LayoutOrigin,
} from '../../../domain/layout';
import type { Frame } from '../drawing/frame';

interface GridDragOptions {
  frame: Frame;
  input: LayoutInput;
  /** Called once, when a drag that moved the grid ends. */
  onMove: (origin: LayoutOrigin) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

interface GridDrag {
  /** They claim a touch at once. */
  handlers: GestureResponderHandlers;
  /** Null unless a drag is under way and has moved the grid. */
  draggedOrigin: LayoutOrigin | null;
}

/** Moves by whole millimetres. Null when that is no movement. */
function getDraggedOrigin(
  { frame, input }: GridDragOptions,
  { dx, dy }: PanResponderGestureState,
): LayoutOrigin | null {
  const deltaXMm = Math.round(dx / frame.scaleX);
  const deltaYMm = Math.round((frame.directionY * dy) / frame.scaleY);
  return deltaXMm === 0 && deltaYMm === 0
    ? null
    : moveOrigin(input, deltaXMm, deltaYMm);
}

/** Keeps the origin of a drag as local state, so that a move event renders only the caller. */
export function useGridDrag(options: GridDragOptions): GridDrag {
  const [draggedOrigin, setDraggedOrigin] = useState<LayoutOrigin | null>(null);
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });

  // A responder holds the state of its gesture, so it must outlive the renders that a drag causes.
  const [responder] = useState(() => {
    function endDrag(_event: unknown, gesture: PanResponderGestureState): void {
      const origin = getDraggedOrigin(latest.current, gesture);
      if (origin) {
        latest.current.onMove(origin);
      }
      setDraggedOrigin(null);
      latest.current.onDraggingChange(false);
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => latest.current.onDraggingChange(true),
      onPanResponderMove: (_event, gesture) =>
        setDraggedOrigin(getDraggedOrigin(latest.current, gesture)),
      onPanResponderRelease: endDrag,
      onPanResponderTerminate: endDrag,
    });
  });
  return { handlers: responder.panHandlers, draggedOrigin };
}
