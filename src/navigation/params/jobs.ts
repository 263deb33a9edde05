export type JobParams = {
  MaterialForm: { projectId: string; materialId?: string };
  TaskForm: { projectId: string; taskId?: string };
  /** With `materialId`, a new order starts at that material's shortfall. */
  OrderForm: { projectId: string; orderId?: string; materialId?: string };
  DueTaskList: undefined;
  OpenOrderList: undefined;
};
