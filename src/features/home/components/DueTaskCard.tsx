import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TaskRow, type TaskActions } from '../../../components/records/TaskRow';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import type { Dashboard } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';

interface DueTaskCardProps extends TaskActions {
  tasks: Dashboard['dueTasks'];
}

export function DueTaskCard({
  tasks,
  ...taskActions
}: DueTaskCardProps): ReactElement {
  if (tasks.length === 0) {
    return (
      <Card style={[styles.card, styles.empty]}>
        <IconTile icon="check" tone="success" />
        <Text color="muted" style={styles.message}>
          Nothing due today or overdue
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {tasks.map((task, index) => (
        <TaskRow
          key={task.id}
          task={task}
          isLast={index === tasks.length - 1}
          {...taskActions}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.l, marginBottom: spacing.l },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    padding: spacing.m,
  },
  message: { flex: 1 },
});
