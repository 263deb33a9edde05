import { useLayoutEffect, useRef, useState } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';
import {
  moveOrigin,
  type LayoutInput,
  type LayoutOrigin,
} from '../../../domain/layout';
import type { Frame } from '../drawing/frame';

interface GridDrag {
  frame: Frame;
  input: LayoutInput;
  onMove: (origin: LayoutOrigin) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** Handlers that claim a touch at once and move the grid by whole millimetres. */
export function useGridDrag(drag: GridDrag): GestureResponderHandlers {
  const latest = useRef(drag);
  useLayoutEffect(() => {
    latest.current = drag;
  });

  // A responder holds the state of its gesture, so it must outlive the renders that a drag causes.
  const [responder] = useState(() => {
    let startInput = drag.input;
    const endDrag = (): void => latest.current.onDraggingChange(false);
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        startInput = latest.current.input;
        latest.current.onDraggingChange(true);
      },
      onPanResponderMove: (_event, { dx, dy }) => {
        const { frame, onMove } = latest.current;
        onMove(
          moveOrigin(
            startInput,
            Math.round(dx / frame.scaleX),
            Math.round((frame.directionY * dy) / frame.scaleY),
          ),
        );
      },
      onPanResponderRelease: endDrag,
      onPanResponderTerminate: endDrag,
    });
  });
  return responder.panHandlers;
}
