import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { OptionRow } from '../../../components/modals/OptionRow';
import { Sheet } from '../../../components/modals/Sheet';
import { QueryBoundary } from '../../../components/screen/QueryBoundary';
import { Text } from '../../../components/ui/Text';
import { describeArea } from '../../../domain/areaText';
import { useQuery } from '../../../hooks/useQuery';
import { spacing } from '../../../theme/tokens';
import { readStoredAreas } from '../readPlannerData';

interface AreaPickerSheetProps {
  projectId: string;
  selectedId: string | null;
  onSelect: (areaId: string) => void;
  onClose: () => void;
}

export function AreaPickerSheet({
  projectId,
  selectedId,
  onSelect,
  onClose,
}: AreaPickerSheetProps): ReactElement {
  const query = useQuery(
    useCallback(
      repository => readStoredAreas(repository, projectId),
      [projectId],
    ),
  );
  return (
    <Sheet title="Choose an area" onClose={onClose}>
      <QueryBoundary query={query}>
        {areas => (
          <ScrollView bounces={false}>
            {areas.length === 0 && (
              <Text color="muted" align="center" style={styles.empty}>
                This project has no areas yet. Type the sizes, then save the
                layout to it.
              </Text>
            )}
            {areas.map(({ area, title, savedLayout }) => (
              <OptionRow
                key={area.id}
                label={title}
                description={
                  describeArea(area) + (savedLayout ? ' · Layout saved' : '')
                }
                isSelected={area.id === selectedId}
                onPress={() => {
                  onClose();
                  onSelect(area.id);
                }}
              />
            ))}
          </ScrollView>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.xxl },
});
