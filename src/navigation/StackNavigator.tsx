import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement } from 'react';
import { companyScreens } from '../features/company';
import { estimatorScreens } from '../features/estimator';
import { inquiryScreens } from '../features/inquiries';
import { layoutScreens } from '../features/layout';
import { projectScreens } from '../features/projects';
import { jobScreens } from '../features/projects/job';
import { quoteScreens } from '../features/quotes';
import { serviceScreens } from '../features/services';
import { settingsScreens } from '../features/settings';
import { durationMs } from '../theme/tokens';
import { TabNavigator } from './TabNavigator';
import type { StackParams, StackScreenProps } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const SCREENS: {
  [Name in keyof StackParams]: ComponentType<StackScreenProps<Name>>;
} = {
  Tabs: TabNavigator,
  ...companyScreens,
  ...estimatorScreens,
  ...inquiryScreens,
  ...jobScreens,
  ...layoutScreens,
  ...projectScreens,
  ...quoteScreens,
  ...serviceScreens,
  ...settingsScreens,
};

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animationDuration: durationMs.push }}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
