import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Option, OptionGroupProps } from './option';

const LEADING_MARGIN = 96;

interface HorizontalScrollerProps<Value extends string> extends Omit<
  OptionGroupProps<Value>,
  'onChange'
> {
  role: 'radiogroup' | 'tablist';
  renderOption: (option: Option<Value>) => ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  optionStyle?: StyleProp<ViewStyle>;
}

/** A row of options that keeps the selected one in view. */
export function HorizontalScroller<Value extends string>({
  label,
  role,
  options,
  value,
  renderOption,
  contentStyle,
  optionStyle,
}: HorizontalScrollerProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value | null, number>());

  const scrollToSelection = useCallback(() => {
    const offset = offsets.current.get(value);
    if (offset !== undefined) {
      scrollView.current?.scrollTo({ x: Math.max(0, offset - LEADING_MARGIN) });
    }
  }, [value]);

  function recordOffset(optionValue: Value, offset: number): void {
    offsets.current.set(optionValue, offset);
    if (optionValue === value) {
      scrollToSelection();
    }
  }

  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View role={role} aria-label={label}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {options.map(option => (
          <View
            key={option.value}
            style={optionStyle}
            onLayout={({ nativeEvent: { layout } }) =>
              recordOffset(option.value, layout.x)
            }
          >
            {renderOption(option)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
