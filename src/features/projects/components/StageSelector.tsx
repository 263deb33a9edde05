import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { isStageBefore, PROJECT_STAGE_LABELS } from '../../../domain/project';
import { PROJECT_STAGES, type ProjectStage } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';
import { STAGE_OPTIONS } from '../stageOptions';

const PROGRESS_STAGES = PROJECT_STAGES.filter(stage => stage !== 'cancelled');

interface StageSelectorProps {
  stage: ProjectStage;
  /** The project's dates, or ''. */
  schedule: string;
  onChange: (stage: ProjectStage) => void;
}

export function StageSelector({
  stage,
  schedule,
  onChange,
}: StageSelectorProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isCancelled = stage === 'cancelled';
  const color = isCancelled ? 'danger' : 'primary';
  return (
    <View>
      <View style={styles.progress}>
        {PROGRESS_STAGES.map(step => (
          <View
            key={step}
            style={[
              styles.step,
              !isCancelled && !isStageBefore(stage, step) && styles.reachedStep,
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Touchable
          label={`Stage, ${PROJECT_STAGE_LABELS[stage]}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Text variant="rowTitle" color={color}>
            {PROJECT_STAGE_LABELS[stage]}
          </Text>
          <Icon name="chevron-down" size={20} color={color} />
        </Touchable>
        <Text variant="meta" color="muted">
          {schedule}
        </Text>
      </View>
      {isOpen && (
        <OptionSheet
          label="Stage"
          options={STAGE_OPTIONS}
          value={stage}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { flexDirection: 'row', gap: spacing.xs },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  reachedStep: { backgroundColor: colors.primary },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.s,
    paddingHorizontal: spacing.s,
    borderRadius: radius.control,
  },
}));
