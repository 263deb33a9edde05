import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

interface ModalTransition {
  /** 0 when hidden and 1 when shown. */
  progress: Animated.Value;
  animateTo: (toValue: 0 | 1, durationMs: number) => Promise<void>;
}

/** Animates in on mount, and honors the reduced motion setting. */
export function useModalTransition(enterDurationMs: number): ModalTransition {
  const [progress] = useState(() => new Animated.Value(0));

  const animateTo = useCallback<ModalTransition['animateTo']>(
    async (toValue, durationMs) => {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      await new Promise(resolve =>
        Animated.timing(progress, {
          toValue,
          duration: isMotionReduced ? 0 : durationMs,
          easing: Easing.out(Easing.cubic),
          useNativeDriver: true,
        }).start(resolve),
      );
    },
    [progress],
  );

  useEffect(() => {
    void animateTo(1, enterDurationMs);
  }, [animateTo, enterDurationMs]);

  return { progress, animateTo };
}
