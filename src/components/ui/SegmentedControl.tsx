import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import type { OptionGroupProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'primary' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  target: { flexGrow: 1, padding: spacing.xs, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.s,
    borderRadius: radius.control - spacing.xs,
  },
  selectedSegment: { backgroundColor: isDark ? colors.page : colors.surface },
}));
