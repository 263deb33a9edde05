import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { SAMPLE_LABEL, SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useToday } from '../../../contexts/TodayContext';
import { formatShortDate } from '../../../domain/calendarDate';
import { formatArea } from '../../../domain/numberFormat';
import { ACTIVE_PROJECT_STAGES, getProjectName } from '../../../domain/project';
import type { CalendarDate, ProjectSummary } from '../../../domain/types';
import { radius, spacing } from '../../../theme/tokens';

interface ProjectCardProps {
  project: ProjectSummary;
  onOpen: (projectId: string) => void;
}

function describeProgress(
  { measuredAreaMm2, targetDate, stage }: ProjectSummary,
  today: CalendarDate,
): string {
  const area =
    measuredAreaMm2 > 0 ? formatArea(measuredAreaMm2) : 'Not measured';
  return targetDate !== null && ACTIVE_PROJECT_STAGES.includes(stage)
    ? `${area} · by ${formatShortDate(targetDate, today)}`
    : area;
}

export function ProjectCard({
  project,
  onOpen,
}: ProjectCardProps): ReactElement {
  const name = getProjectName(project);
  const site = project.siteAddress || (project.title && project.clientName);
  const progress = describeProgress(project, useToday());
  return (
    <Card style={styles.card}>
      <Touchable
        label={[name, site, progress, project.isSample && SAMPLE_LABEL]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(project.id)}
        style={styles.content}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        {site !== '' && (
          <Text variant="meta" color="muted" numberOfLines={1}>
            {site}
          </Text>
        )}
        <View style={styles.footer}>
          <Text variant="caption" color="muted" style={styles.progress}>
            {progress}
          </Text>
          {project.isSample && <SampleBadge />}
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.s, borderRadius: radius.smallCard },
  content: { padding: spacing.m },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  progress: { flex: 1 },
});
