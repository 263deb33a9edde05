import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactButtons } from '../../../components/records/ContactButtons';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { useToday } from '../../../contexts/TodayContext';
import { getProjectName, getProjectSubtitle } from '../../../domain/project';
import { describeSchedule } from '../../../domain/projectText';
import type { Area, Project, ProjectStage } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';
import { MeasuredTotals } from './MeasuredTotals';
import { StageSelector } from './StageSelector';

interface ProjectHeaderProps {
  project: Project;
  areas: readonly Area[];
  onStageChange: (stage: ProjectStage) => void;
}

export function ProjectHeader({
  project,
  areas,
  onStageChange,
}: ProjectHeaderProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const subtitle = getProjectSubtitle(project);
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          {project.isSample && <SampleBadge />}
          <Text
            role="heading"
            variant="title"
            numberOfLines={4}
            style={styles.text}
          >
            {getProjectName(project)}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="meta"
              color="muted"
              numberOfLines={2}
              style={styles.text}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <ContactButtons
          phone={project.clientPhone}
          email={project.clientEmail}
        />
      </View>
      <StageSelector
        stage={project.stage}
        schedule={describeSchedule(project, today)}
        onChange={onStageChange}
      />
      <MeasuredTotals areas={areas} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    padding: spacing.l,
    paddingBottom: spacing.s,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.s,
    paddingBottom: spacing.l,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  text: { alignSelf: 'stretch' },
}));
