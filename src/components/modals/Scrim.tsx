import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../theme/useTheme';

interface ScrimProps {
  opacity: Animated.Value;
  onDismiss: () => void;
}

/** Dims what is behind a modal. A tap on it, or Android's back button, dismisses the modal. */
export function Scrim({ opacity, onDismiss }: ScrimProps): ReactElement {
  const { colors } = useTheme();
  const { subscribeToBackButton } = useDependencies();
  // Subscribing once keeps the listeners in the order in which the modals opened.
  const handleBackButton = useEffectEvent(onDismiss);
  useEffect(
    () => subscribeToBackButton(() => handleBackButton()),
    [subscribeToBackButton],
  );

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, opacity },
      ]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
