import type { EstimateInput } from '../../domain/types';

export type LayoutParams = {
  /** Starts from a saved area, from an estimate's areas and tile, or empty. */
  LayoutPlanner: { areaId?: string; estimate?: EstimateInput } | undefined;
};
