import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { HorizontalScroller } from './HorizontalScroller';
import type { OptionGroupProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice. It belongs inside the page gutter and scrolls out to the screen edges. */
export function ChipGroup<Value extends string>({
  onChange,
  ...group
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bleed}>
      <HorizontalScroller
        {...group}
        role="radiogroup"
        contentStyle={styles.content}
        renderOption={({ value, label }) => {
          const isSelected = value === group.value;
          return (
            <Touchable
              role="radio"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'muted'}
                >
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bleed: { marginHorizontal: -spacing.l },
  content: { paddingHorizontal: spacing.l, gap: spacing.s },
  target: { borderRadius: radius.pill },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
}));
