import {
  Children,
  createContext,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FieldError } from './FieldError';

const MIN_FIELD_WIDTH = 104;

export const IsInFieldRowContext = createContext(false);

/** Fields side by side. Their errors appear below the row, where there is width to read them. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const fields = Children.toArray(children).filter(
    isValidElement<{ error?: string }>,
  );
  return (
    <View>
      <IsInFieldRowContext value>
        <View style={styles.row}>
          {fields.map(field => (
            <View key={field.key} style={[styles.cell, { flexBasis }]}>
              {field}
            </View>
          ))}
        </View>
      </IsInFieldRowContext>
      {fields.map(field => (
        <FieldError key={field.key} message={field.props.error} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.s,
    rowGap: spacing.m,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
