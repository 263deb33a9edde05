import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { FieldHandle } from '../../hooks/useForm';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, size, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  /** The current choice, or null to show the placeholder. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  handleRef?: Ref<FieldHandle>;
  isDisabled?: boolean;
  onPress: () => void;
  /** Makes the choice optional. */
  onClear?: () => void;
}

/** Looks like a text field, and opens a sheet or picker. */
export function PickerField({
  label,
  text,
  placeholder = 'None',
  icon = 'chevron-down',
  error,
  hint,
  handleRef,
  isDisabled,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const isClearable = onClear !== undefined && text !== null && !isDisabled;
  return (
    <FieldFrame label={label} error={error} hint={hint} handleRef={handleRef}>
      <View
        style={[
          styles.box,
          error !== undefined && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <Touchable
          label={`${label}, ${text ?? placeholder}`}
          onPress={onPress}
          isDisabled={isDisabled}
          style={[styles.target, isClearable && styles.beforeClear]}
        >
          <Text
            variant="input"
            color={text === null || isDisabled ? 'muted' : 'text'}
            numberOfLines={2}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          {!isClearable && !isDisabled && <Icon name={icon} size={20} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            variant="muted"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  disabled: { borderColor: colors.divider },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control - 2,
    paddingVertical: spacing.s,
    paddingLeft: 13,
    paddingRight: spacing.s,
    borderRadius: radius.control,
  },
  beforeClear: { paddingRight: 0 },
  text: { flex: 1 },
}));
