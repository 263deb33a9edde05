import { LayoutPlannerScreen } from './screens/LayoutPlannerScreen';

export const layoutScreens = { LayoutPlanner: LayoutPlannerScreen };
