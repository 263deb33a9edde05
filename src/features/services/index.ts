import { ServiceFormScreen } from './screens/ServiceFormScreen';
import { ServiceListScreen } from './screens/ServiceListScreen';

export const serviceScreens = {
  ServiceForm: ServiceFormScreen,
  ServiceList: ServiceListScreen,
};
