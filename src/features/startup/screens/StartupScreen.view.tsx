import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FailureScreen } from '../../../components/screen/FailureScreen';
import { Logo } from '../../../components/ui/Logo';
import { createStylesHook } from '../../../theme/createStylesHook';

const FAILURES = {
  open_failed: {
    title: 'Could not open your records',
    message:
      'Nothing was changed or deleted. Check that the phone has free storage, then try again.',
    actionLabel: 'Retry',
  },
  migration_failed: {
    title: 'Could not prepare your records',
    message:
      'They are exactly as they were. Check that the phone has free storage, then try again.',
    actionLabel: 'Retry',
  },
  newer_schema: {
    title: 'Update Tilewright',
    message:
      'Your records were saved by a newer version. They are safe, and will open once you update the app.',
    actionLabel: 'Retry',
  },
  database_reset: {
    title: 'Your records are missing',
    message:
      'The phone has emptied Tilewright’s database. This can happen when its file is damaged. Earlier projects and quotes are no longer on this phone.',
    actionLabel: 'Continue with no records',
  },
};

type StartupStatus = 'opening' | keyof typeof FAILURES;

interface StartupViewProps {
  status: StartupStatus;
  onAction: () => void;
}

export function StartupView({
  status,
  onAction,
}: StartupViewProps): ReactElement {
  const styles = useStyles();
  if (status === 'opening') {
    return (
      <View style={styles.splash}>
        <Logo />
      </View>
    );
  }
  return <FailureScreen {...FAILURES[status]} onAction={onAction} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
