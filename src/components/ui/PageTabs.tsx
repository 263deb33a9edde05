import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/tokens';
import { HorizontalScroller } from './HorizontalScroller';
import type { OptionGroupProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PageTabs<Value extends string>({
  onChange,
  ...group
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <HorizontalScroller
        {...group}
        role="tablist"
        contentStyle={[styles.grow, styles.content]}
        optionStyle={styles.grow}
        renderOption={({ value, label }) => {
          const isSelected = value === group.value;
          return (
            <Touchable
              role="tab"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(value)}
              style={styles.tab}
            >
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'primary' : 'muted'}
              >
                {label}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { paddingHorizontal: spacing.xs },
  grow: { flexGrow: 1 },
  tab: { paddingHorizontal: 6 },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
