import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useSettings } from '../contexts/SettingsContext';
import { WelcomeScreen } from '../features/onboarding/screens/WelcomeScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/useTheme';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { settings } = useSettings();

  if (!settings.firstLaunchDone) {
    return <WelcomeScreen />;
  }
  return (
    <NavigationContainer theme={navigationTheme}>
      <StackNavigator />
    </NavigationContainer>
  );
}
