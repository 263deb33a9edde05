import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useToday } from '../../contexts/TodayContext';
import { formatRelativeDate } from '../../domain/calendarDate';
import { isTaskOverdue } from '../../domain/task';
import type { CalendarDate, Task } from '../../domain/types';
import { createStylesHook } from '../../theme/createStylesHook';
import { size, spacing } from '../../theme/tokens';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { SAMPLE_LABEL, SampleBadge } from '../ui/SampleBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MIN_TEXT_WIDTH = 130;

export interface TaskActions {
  onToggleTask: (task: Task) => void;
  onOpenTask: (task: Task) => void;
}

interface TaskRowProps extends TaskActions {
  /** With `projectName`, the row also names its project and marks a sample. */
  task: Task & { projectName?: string };
  /** Omits the divider, for the last row of a card. */
  isLast?: boolean;
}

function getDueBadge(task: Task, today: CalendarDate): BadgeProps | null {
  if (isTaskOverdue(task, today)) {
    return { label: 'Overdue', tone: 'warning' };
  }
  return !task.isDone && task.dueDate === today
    ? { label: 'Today', tone: 'primary' }
    : null;
}

/** The checkbox toggles the task, and the text opens it. */
export function TaskRow({
  task,
  isLast,
  onToggleTask,
  onOpenTask,
}: TaskRowProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const { title, dueDate, isDone } = task;
  const hasSampleBadge = task.isSample && task.projectName !== undefined;
  const badge = getDueBadge(task, today);
  const dateText =
    dueDate !== null && dueDate !== today && formatRelativeDate(dueDate, today);
  const subtitle = [task.projectName, dateText].filter(Boolean).join(' · ');
  return (
    <View style={[styles.row, !isLast && styles.divider]}>
      <Touchable
        role="checkbox"
        label={title}
        isSelected={isDone}
        onPress={() => onToggleTask(task)}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isDone ? 'primary' : 'border'}
        />
      </Touchable>
      <Touchable
        label={[title, subtitle, badge?.label, hasSampleBadge && SAMPLE_LABEL]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpenTask(task)}
        style={styles.content}
      >
        <View style={[styles.texts, { flexBasis }]}>
          <Text
            variant="rowTitle"
            color={isDone ? 'muted' : 'text'}
            numberOfLines={3}
            style={isDone && styles.done}
          >
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="meta" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.badges}>
          {badge && <Badge {...badge} />}
          {hasSampleBadge && <SampleBadge />}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  checkbox: { minWidth: size.control, alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.s,
    minHeight: size.bar,
    paddingVertical: spacing.m,
    paddingRight: spacing.l,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  done: { textDecorationLine: 'line-through' },
  badges: { alignItems: 'flex-end', gap: 2 },
}));
