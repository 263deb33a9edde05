import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import type { Surface } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';

const NEXT_STEP_MM = { 1: 10, 10: 50, 50: 1 } as const;

/** Directions on the screen, where y runs down. */
const DIRECTIONS = [
  { name: 'left', icon: 'arrow-left', x: -1, y: 0 },
  { name: 'right', icon: 'arrow-right', x: 1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
] as const;

interface NudgePadProps {
  surface: Surface;
  /** In surface coordinates. */
  onNudge: (deltaXMm: number, deltaYMm: number) => void;
  onDone: () => void;
}

export function NudgePad({
  surface,
  onNudge,
  onDone,
}: NudgePadProps): ReactElement {
  const [stepMm, setStepMm] = useState<keyof typeof NEXT_STEP_MM>(10);
  const stepYMm = surface === 'wall' ? -stepMm : stepMm;
  return (
    <View>
      <View style={styles.row}>
        <Text variant="meta" color="muted" style={styles.hint}>
          Drag the drawing, or nudge the grid.
        </Text>
        <Button variant="text" icon="check" label="Done" onPress={onDone} />
      </View>
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, x, y }) => (
          <IconButton
            key={name}
            icon={icon}
            variant="tinted"
            label={`Move ${name} ${stepMm} mm`}
            onPress={() => onNudge(x * stepMm, y * stepYMm)}
          />
        ))}
        <View style={styles.step}>
          <Button
            variant="text"
            label={`Step ${stepMm} mm`}
            accessibleLabel={`Step ${stepMm} mm, change to ${NEXT_STEP_MM[stepMm]} mm`}
            onPress={() => setStepMm(NEXT_STEP_MM[stepMm])}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: { flex: 1, paddingLeft: spacing.xs },
  step: { minWidth: 96 },
});
