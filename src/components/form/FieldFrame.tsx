import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View, type TextInput } from 'react-native';
import type { FieldHandle } from '../../hooks/useForm';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { FieldError } from './FieldError';
import { IsInFieldRowContext } from './FieldRow';
import { useRevealView } from './FormScrollView';

interface FieldFrameProps {
  /** Omitted for a group of controls that only needs an error and scrolling. */
  label?: string;
  error?: string;
  hint?: string;
  handleRef?: Ref<FieldHandle>;
  inputRef?: RefObject<TextInput | null>;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, hint and error around a control, and the handle that its form scrolls to. */
export function FieldFrame({
  label,
  error,
  hint,
  handleRef,
  inputRef,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const isInRow = useContext(IsInFieldRowContext);
  const frame = useRef<View>(null);
  const revealView = useRevealView();

  useImperativeHandle(
    handleRef,
    () => ({
      isTextInput: inputRef !== undefined,
      focus() {
        inputRef?.current?.focus();
        revealView(frame);
      },
    }),
    [inputRef, revealView],
  );

  useEffect(
    () => (isFocused ? revealView(frame) : undefined),
    [isFocused, revealView],
  );

  const idleColor = isFocused ? 'primary' : 'muted';
  return (
    <View ref={frame} collapsable={false}>
      {label !== undefined && (
        <Text
          aria-hidden
          variant="caption"
          color={error ? 'danger' : idleColor}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {children}
      {!isInRow && <FieldError message={error} />}
      {Boolean(hint) && !error && (
        <Text variant="meta" color="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // In the flow rather than absolute, so that large text pushes the control down.
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 10,
    marginBottom: -spacing.s,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  hint: { paddingTop: spacing.xs + 2 },
}));
