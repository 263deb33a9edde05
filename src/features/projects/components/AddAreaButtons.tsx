import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';

const MIN_COLUMN_WIDTH = 128;

interface AddAreaButtonsProps {
  /** Without areas, measuring is the project's next step, so the buttons are filled. */
  hasAreas: boolean;
  onAddRoom: () => void;
  onAddArea: () => void;
}

export function AddAreaButtons({
  hasAreas,
  onAddRoom,
  onAddArea,
}: AddAreaButtonsProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const buttons = [
    {
      label: 'Add room',
      caption: 'A floor with its walls',
      variant: 'primary',
      onPress: onAddRoom,
    },
    {
      label: 'Add area',
      caption: 'One floor or one wall',
      variant: 'secondary',
      onPress: onAddArea,
    },
  ] as const;
  return (
    <View style={[styles.row, !hasAreas && styles.filledRow]}>
      {buttons.map(({ label, caption, variant, onPress }) => (
        <View key={label} style={[styles.column, { flexBasis }]}>
          <Button
            variant={hasAreas ? 'text' : variant}
            icon="plus"
            label={label}
            onPress={onPress}
          />
          <Text
            variant="caption"
            color="muted"
            align="center"
            style={hasAreas ? styles.closeCaption : styles.caption}
          >
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.m,
    backgroundColor: colors.surface,
  },
  filledRow: { paddingTop: spacing.l },
  column: { flexGrow: 1, flexShrink: 1 },
  caption: { marginTop: spacing.xs },
  // A text button has no fill, so its caption moves up into the button's padding.
  closeCaption: { marginTop: -spacing.m, pointerEvents: 'none' },
}));
