import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/tokens';

/** Holds a list's search field and filter chips. */
export function FilterBar({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: spacing.s,
    marginBottom: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.s,
    backgroundColor: colors.surface,
  },
}));
