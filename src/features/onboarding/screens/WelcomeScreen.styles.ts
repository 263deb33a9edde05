import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  // The drawing takes the height that the text leaves.
  drawing: { flexGrow: 1, minHeight: 56 },
  drawingFill: { position: 'absolute', width: '100%', height: '100%' },
  introduction: {
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.m,
  },
  actions: {
    gap: spacing.s,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.m,
  },
}));
