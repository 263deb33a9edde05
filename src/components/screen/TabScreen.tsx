import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { size, spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { KeyboardAvoider } from './KeyboardAvoider';

interface TabScreenProps {
  title: string | ReactElement;
  accessory?: ReactNode;
  children: ReactNode;
}

/** The root screen of a tab. The tab bar below it pads for the bottom inset. */
export function TabScreen({
  title,
  accessory,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <KeyboardAvoider style={styles.screen}>
      <View
        style={[
          styles.header,
          { paddingTop, minHeight: paddingTop + size.bar },
        ]}
      >
        {typeof title === 'string' ? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        ) : (
          title
        )}
        {accessory}
      </View>
      <View style={styles.body}>{children}</View>
    </KeyboardAvoider>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  body: { flex: 1 },
}));
