import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { size, spacing } from '../../theme/tokens';
import { Text } from './Text';

interface GroupHeaderProps {
  title: string;
  /** Text or icon buttons at the end of the band. */
  children?: ReactNode;
}

/** A grey band that names the rows below it. */
export function GroupHeader({
  title,
  children,
}: GroupHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Text
        role="heading"
        variant="metaStrong"
        color="muted"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: size.touchTarget,
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
    backgroundColor: colors.page,
  },
  title: { flexGrow: 1, flexBasis: 120, paddingVertical: spacing.s },
}));
