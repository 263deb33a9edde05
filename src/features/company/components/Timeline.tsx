import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimelineEntry } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';
import { EntryContent, type EntryListProps } from './EntryContent';

const MARKER_SIZE = 14;

/** A tile for each milestone, joined by a line. The latest tile is filled. */
export function Timeline({
  entries,
  isEditing,
  onEdit,
  onDelete,
}: EntryListProps<TimelineEntry>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {entries.map((entry, index) => {
        const isLatest = index === entries.length - 1;
        return (
          <View key={entry.id} style={styles.row}>
            <View style={styles.rail}>
              <View style={[styles.marker, isLatest && styles.latestMarker]} />
              {!isLatest && <View style={styles.line} />}
            </View>
            <EntryContent
              overline={String(entry.year)}
              title={entry.title}
              text={entry.text}
              isSample={entry.isSample}
              isEditing={isEditing}
              onEdit={() => onEdit(entry)}
              onDelete={() => onDelete(entry)}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.m },
  rail: {
    width: 20,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: 3,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
    transform: [{ rotate: '45deg' }],
  },
  latestMarker: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.fullTile },
}));
