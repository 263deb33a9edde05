import { DueTaskListScreen } from './screens/DueTaskListScreen';
import { MaterialFormScreen } from './screens/MaterialFormScreen';
import { OpenOrderListScreen } from './screens/OpenOrderListScreen';
import { OrderFormScreen } from './screens/OrderFormScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';

export const jobScreens = {
  DueTaskList: DueTaskListScreen,
  MaterialForm: MaterialFormScreen,
  OpenOrderList: OpenOrderListScreen,
  OrderForm: OrderFormScreen,
  TaskForm: TaskFormScreen,
};
