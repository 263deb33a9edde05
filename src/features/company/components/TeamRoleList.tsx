import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import type { TeamRole } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';
import { EntryContent, type EntryListProps } from './EntryContent';

export function TeamRoleList({
  entries,
  isEditing,
  onEdit,
  onDelete,
}: EntryListProps<TeamRole>): ReactElement {
  return (
    <View>
      {entries.map(entry => (
        <View key={entry.id} style={styles.row}>
          <IconTile icon="account-outline" />
          <EntryContent
            title={entry.role}
            text={entry.duties}
            isSample={entry.isSample}
            isEditing={isEditing}
            onEdit={() => onEdit(entry)}
            onDelete={() => onDelete(entry)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m },
});
