import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

export interface EntryListProps<Entry> {
  entries: Entry[];
  isEditing: boolean;
  onEdit: (entry: Entry) => void;
  onDelete: (entry: Entry) => void;
}

interface EntryContentProps {
  /** Shown above the title, such as a year. */
  overline?: string;
  title: string;
  text: string;
  isSample: boolean;
  isEditing: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

/** The texts of a milestone or role, with its buttons in edit mode. */
export function EntryContent({
  overline,
  title,
  text,
  isSample,
  isEditing,
  onEdit,
  onDelete,
}: EntryContentProps): ReactElement {
  return (
    <View style={styles.content}>
      <View style={[styles.header, isEditing && styles.editingHeader]}>
        <View style={styles.texts}>
          {overline !== undefined && (
            <Text variant="label" color="primary" isTabular>
              {overline}
            </Text>
          )}
          <Text variant="rowTitle">{title}</Text>
        </View>
        {isSample && !isEditing && <SampleBadge />}
        {isEditing && (
          <View style={styles.buttons}>
            <IconButton
              variant="tinted"
              icon="pencil-outline"
              label={`Edit ${title}`}
              onPress={onEdit}
            />
            <IconButton
              variant="muted"
              icon="delete-outline"
              label={`Delete ${title}`}
              onPress={onDelete}
            />
          </View>
        )}
      </View>
      {text !== '' && <Text color="muted">{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2, paddingBottom: spacing.l },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.s },
  editingHeader: { alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  buttons: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    marginRight: -spacing.s,
  },
});
