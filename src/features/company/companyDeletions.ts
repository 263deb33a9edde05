import type { TeamRole, TimelineEntry } from '../../domain/types';
import type { Deletion } from '../../hooks/useDeletion';

export function createTimelineEntryDeletion({
  id,
  title,
}: TimelineEntry): Deletion {
  return {
    noun: 'milestone',
    message: `“${title}” is removed from your timeline.`,
    write: ({ company }) => company.timeline.remove(id),
  };
}

export function createTeamRoleDeletion({ id, role }: TeamRole): Deletion {
  return {
    noun: 'role',
    message: `“${role}” is removed from your team roles.`,
    write: ({ company }) => company.roles.remove(id),
  };
}
