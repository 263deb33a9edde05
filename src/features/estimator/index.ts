import { CalculationDetailScreen } from './screens/CalculationDetailScreen';
import { CalculationListScreen } from './screens/CalculationListScreen';
import { EstimateResultScreen } from './screens/EstimateResultScreen';
import { EstimatorScreen } from './screens/EstimatorScreen';

export const estimatorScreens = {
  CalculationDetail: CalculationDetailScreen,
  CalculationList: CalculationListScreen,
  EstimateResult: EstimateResultScreen,
  Estimator: EstimatorScreen,
};
