import type { CalendarDate } from '../../domain/types';

export type JobParams = {
  MaterialForm: { projectId: string; materialId?: string };
  /** `dueDate` is the default for a new task. */
  TaskForm: { projectId: string; taskId?: string; dueDate?: CalendarDate };
  /** With `materialId`, a new order starts at that material's shortfall. */
  OrderForm: { projectId: string; orderId?: string; materialId?: string };
  DueTaskList: undefined;
  OpenOrderList: undefined;
};
