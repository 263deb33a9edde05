import { memo, useRef, useState, type ReactElement } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { getLengthError } from '../../domain/forms/textParsers';
import { LIMITS } from '../../domain/limits';
import type { FieldProps } from '../../hooks/useForm';
import { createStylesHook } from '../../theme/createStylesHook';
import { size, spacing, typography } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { FieldFrame } from './FieldFrame';

const KEYBOARD_PROPS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  number: { inputMode: 'decimal', selectTextOnFocus: true },
  multiline: {
    autoCapitalize: 'sentences',
    multiline: true,
    submitBehavior: 'newline',
    enterKeyHint: 'enter',
  },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps<string> {
  label: string;
  kind?: keyof typeof KEYBOARD_PROPS;
  /** Shown after the value, such as "mm". */
  unit?: string;
  placeholder?: string;
  hint?: string;
  isDisabled?: boolean;
}

function UnmemoizedTextField({
  label,
  kind = 'text',
  unit,
  placeholder,
  hint,
  isDisabled,
  value,
  error,
  onChange,
  onNext,
  handleRef,
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const input = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = kind === 'multiline';
  // `maxLength` would cut pasted text silently. This names the limit and keeps the text.
  const visibleError =
    error ??
    getLengthError(
      value,
      isMultiline ? LIMITS.longTextLength : LIMITS.nameLength,
    );

  return (
    <FieldFrame
      label={label}
      error={visibleError}
      hint={hint}
      handleRef={handleRef}
      inputRef={isDisabled ? undefined : input}
      isFocused={isFocused}
    >
      <TextInput
        ref={input}
        mode="outlined"
        dense
        aria-label={label}
        accessibilityHint={visibleError ?? unit}
        value={value}
        placeholder={placeholder}
        error={visibleError !== undefined}
        disabled={isDisabled}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={isMultiline ? undefined : onNext}
        enterKeyHint="next"
        submitBehavior="submit"
        autoComplete="off"
        {...KEYBOARD_PROPS[kind]}
        // Paper's own affix disappears from an empty field, and its fixed height clips large text.
        render={inputProps => (
          <View style={styles.row}>
            <NativeTextInput
              {...inputProps}
              style={[
                inputProps.style,
                styles.input,
                isMultiline && styles.multiline,
                unit !== undefined && styles.beforeUnit,
                isDisabled && styles.disabled,
              ]}
            />
            {unit !== undefined && (
              <Text aria-hidden color="muted" style={styles.unit}>
                {unit}
              </Text>
            )}
          </View>
        )}
      />
    </FieldFrame>
  );
}

/** Memoized, so that a keystroke renders one field of a long form. */
export const TextField = memo(UnmemoizedTextField);

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: size.control,
    paddingTop: spacing.m,
    paddingBottom: spacing.m,
    paddingHorizontal: 14,
    fontSize: typography.input.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 220, paddingTop: spacing.l },
  beforeUnit: { paddingRight: spacing.xs },
  disabled: { color: colors.muted },
  unit: { paddingRight: spacing.m },
}));
