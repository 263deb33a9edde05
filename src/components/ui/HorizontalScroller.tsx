import {
  useEffect,
  useRef,
  useState,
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
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = value === null ? undefined : offsets[value];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollView.current?.scrollTo({
        x: Math.max(0, selectedOffset - LEADING_MARGIN),
      });
    }
  }, [selectedOffset]);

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
              setOffsets(current => ({ ...current, [option.value]: layout.x }))
            }
          >
            {renderOption(option)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
