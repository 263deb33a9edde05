import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { spacing } from '../../../../theme/tokens';

/** Holds a panel's second action, below its rows. */
export function PanelFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: { padding: spacing.xs, backgroundColor: colors.surface },
}));
