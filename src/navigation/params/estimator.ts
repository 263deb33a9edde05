export type EstimatorParams = {
  /** Starts from a project's areas, or from a history entry's inputs. */
  Estimator: { projectId?: string; calculationId?: string } | undefined;
  CalculationList: undefined;
  CalculationDetail: { calculationId: string };
};
