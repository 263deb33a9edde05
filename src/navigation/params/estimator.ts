import type { ProjectReference } from '../../domain/project';
import type { CurrencyCode, EstimateInput } from '../../domain/types';

export type EstimatorParams = {
  /** Starts from a project's areas, or from a history entry's inputs. */
  Estimator: { projectId?: string; calculationId?: string } | undefined;
  /** `label` and `project` are what Save suggests. */
  EstimateResult: {
    inputs: EstimateInput;
    currencyCode: CurrencyCode;
    label: string;
    project: ProjectReference | null;
  };
  /** With `projectId`, it also offers that project's next steps. */
  CalculationList: { projectId?: string } | undefined;
  CalculationDetail: { calculationId: string };
};
