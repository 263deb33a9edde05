import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { QueryState } from '../../hooks/useQuery';
import { spacing } from '../../theme/tokens';
import { QueryBoundary } from '../screen/QueryBoundary';
import type { Option } from '../ui/option';
import { SearchField, type SearchFieldProps } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { OptionRow } from './OptionRow';
import { SheetFrame } from './SheetFrame';

interface SearchSheetFrameProps<Choice> {
  title: string;
  search: SearchFieldProps;
  query: QueryState<readonly Choice[]>;
  emptyMessage: string;
  value: string | null;
  onChange: (choice: Choice) => void;
  onEndReached?: () => void;
  onClose: () => void;
}

/** A long list of choices with a search field. Like SheetFrame, it belongs inside a Portal. */
export function SearchSheetFrame<Choice extends Option<string>>({
  title,
  search,
  query,
  emptyMessage,
  value,
  onChange,
  onEndReached,
  onClose,
}: SearchSheetFrameProps<Choice>): ReactElement {
  return (
    <SheetFrame title={title} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <QueryBoundary query={query}>
        {options => (
          <FlatList
            data={options}
            keyExtractor={option => option.value}
            keyboardShouldPersistTaps="handled"
            onEndReached={onEndReached}
            ListEmptyComponent={
              <Text color="muted" align="center" style={styles.empty}>
                {emptyMessage}
              </Text>
            }
            renderItem={({ item }) => (
              <OptionRow
                label={item.label}
                description={item.description}
                isSelected={item.value === value}
                onPress={() => {
                  onClose();
                  onChange(item);
                }}
              />
            )}
          />
        )}
      </QueryBoundary>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.l, paddingBottom: spacing.s },
  empty: { padding: spacing.xxl },
});
