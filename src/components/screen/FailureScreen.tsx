import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/tokens';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Logo } from '../ui/Logo';
import { PageScrollView } from './PageScrollView';

/** Replaces the whole app when it cannot continue. */
export function FailureScreen(props: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <Logo />
      </View>
      <PageScrollView>
        <EmptyState icon="alert-circle-outline" tone="danger" {...props} />
      </PageScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { padding: spacing.l },
}));
