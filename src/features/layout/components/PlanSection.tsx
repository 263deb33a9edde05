import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Notice } from '../../../components/ui/Notice';
import type { Option } from '../../../components/ui/option';
import { Section } from '../../../components/ui/Section';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { LayoutAdvice } from '../../../domain/layout';
import type {
  LayoutPattern,
  LayoutSettings,
  OriginMode,
} from '../../../domain/types';
import { spacing } from '../../../theme/tokens';

const PATTERN_OPTIONS: Option<LayoutPattern>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'half_offset', label: '½ offset' },
  { value: 'third_offset', label: '⅓ offset' },
];

const ORIGIN_OPTIONS: Option<OriginMode>[] = [
  { value: 'balanced_cuts', label: 'Best cuts' },
  { value: 'fewest_tiles', label: 'Fewest tiles' },
  { value: 'from_corner', label: 'From corner' },
];

interface PlanSectionProps {
  settings: LayoutSettings;
  advice: readonly LayoutAdvice[];
  isMoving: boolean;
  onChange: (changes: Partial<LayoutSettings>) => void;
  onStartMoving: () => void;
  /** The drawing and its figures. */
  children: ReactNode;
}

/** The drawing with the controls that change it and the advice that follows. */
export function PlanSection({
  settings,
  advice,
  isMoving,
  onChange,
  onStartMoving,
  children,
}: PlanSectionProps): ReactElement {
  const isTurned = settings.rowDirection === 'along_width';
  return (
    <Section>
      <SegmentedControl
        label="Pattern"
        options={PATTERN_OPTIONS}
        value={settings.pattern}
        onChange={pattern => onChange({ pattern })}
      />
      {children}
      <View style={styles.controls}>
        <ChipGroup
          label="Starting point"
          options={ORIGIN_OPTIONS}
          value={settings.originMode}
          onChange={originMode => onChange({ originMode })}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="rotate-right"
            label="Turn rows"
            accessibleLabel={`Turn rows, now ${isTurned ? 'top to bottom' : 'left to right'}`}
            onPress={() =>
              onChange({
                rowDirection: isTurned ? 'along_length' : 'along_width',
              })
            }
          />
          <Button
            variant="secondary"
            icon="cursor-move"
            label="Move grid"
            isDisabled={isMoving}
            onPress={onStartMoving}
          />
        </ButtonRow>
      </View>
      {advice.map(({ kind, message }) => (
        <Notice key={kind} tone="warning" message={message} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.s },
});
