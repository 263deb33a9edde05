import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PROJECT_STAGE_TONES } from '../../../components/records/tones';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatNumber } from '../../../domain/numberFormat';
import { PROJECT_STAGE_LABELS } from '../../../domain/project';
import type { ProjectStage, StageColumn } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';
import { ProjectCard } from './ProjectCard';
import { StageMarker } from './StageMarker';

const COLUMN_WIDTH = 216;
const MAX_COLUMN_SCALE = 1.5;
/** Keeps part of the previous column in view, which shows that the lane scrolls both ways. */
const LEADING_MARGIN = 56;

interface StageActions {
  onOpenStage: (stage: ProjectStage) => void;
  onOpenProject: (projectId: string) => void;
}

function ColumnContent({
  column: { stage, projectCount, projects },
  onOpenStage,
  onOpenProject,
}: StageActions & { column: StageColumn }): ReactElement {
  const styles = useStyles();
  const label = PROJECT_STAGE_LABELS[stage];
  const hiddenCount = projectCount - projects.length;
  const moreLabel = `${formatNumber(hiddenCount)} more`;
  return (
    <>
      <Touchable
        label={`${label}, ${formatNumber(projectCount)}`}
        onPress={() => onOpenStage(stage)}
        style={styles.header}
      >
        <StageMarker count={projectCount} tone={PROJECT_STAGE_TONES[stage]} />
        <Text variant="label">{label}</Text>
        <View style={styles.connector} />
      </Touchable>
      {projects.map(project => (
        <ProjectCard
          key={project.id}
          project={project}
          onOpen={onOpenProject}
        />
      ))}
      {projectCount === 0 && (
        <View style={styles.emptyColumn}>
          <Text variant="meta" color="muted">
            None
          </Text>
        </View>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={moreLabel}
          accessibleLabel={`${moreLabel} in ${label}`}
          onPress={() => onOpenStage(stage)}
        />
      )}
    </>
  );
}

/** One column per stage. It opens at the first stage that has a project. */
export function StageLane({
  columns,
  ...actions
}: StageActions & { columns: readonly StageColumn[] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = COLUMN_WIDTH * Math.min(fontScale, MAX_COLUMN_SCALE);
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<ProjectStage, number>>>(
    {},
  );
  const firstStage = columns.find(column => column.projectCount > 0)?.stage;
  const firstOffset = (firstStage && offsets[firstStage]) ?? 0;

  useEffect(() => {
    const x = Math.max(0, firstOffset - LEADING_MARGIN);
    scrollView.current?.scrollTo({ x, animated: false });
  }, [firstOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.lane}
      contentContainerStyle={styles.columns}
    >
      {columns.map(column => (
        <View
          key={column.stage}
          style={column.projectCount > 0 && { width }}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(current => ({ ...current, [column.stage]: layout.x }))
          }
        >
          <ColumnContent column={column} {...actions} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  lane: { flexGrow: 0, marginTop: -spacing.xs },
  columns: { gap: spacing.s, paddingHorizontal: spacing.l },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    borderRadius: radius.smallCard,
  },
  connector: {
    flexGrow: 1,
    minWidth: spacing.s,
    height: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  emptyColumn: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 86,
    marginBottom: spacing.s,
    borderRadius: radius.smallCard,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
