import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BusinessParams } from './params/business';
import type { EstimatorParams } from './params/estimator';
import type { JobParams } from './params/jobs';
import type { LayoutParams } from './params/layout';
import type { ProjectParams } from './params/projects';
import type { QuoteParams } from './params/quotes';
import type { TabParams } from './params/tabs';

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & BusinessParams &
  EstimatorParams &
  JobParams &
  LayoutParams &
  ProjectParams &
  QuoteParams;

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
