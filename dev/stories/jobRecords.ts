import { addDays } from '../../src/domain/calendarDate';
import type { WithProjectName } from '../../src/domain/types';
import {
  buildMaterialSummary,
  buildOrder,
  buildTask,
} from '../../test/records';
import { LONG_NAME, STORY_TODAY } from './storyProps';

export function addProjectName<Row>(
  rows: readonly Row[],
  projectName = 'Clinic reception',
): WithProjectName<Row>[] {
  return rows.map(row => ({ ...row, projectName }));
}

export const MATERIALS = [
  buildMaterialSummary({
    name: 'Wall tile 600 × 300',
    quantityNeeded: 14,
    quantityOrdered: 10,
    quantityDelivered: 4,
  }),
  buildMaterialSummary({
    name: 'Wall grout',
    type: 'grout',
    unit: 'bag',
    quantityNeeded: 1,
    quantityOrdered: 1,
    quantityDelivered: 1,
    unitPriceMinor: 1200,
  }),
  buildMaterialSummary({
    name: 'Brushed steel edge',
    type: 'trim',
    unit: 'length',
    quantityNeeded: 6,
    unitPriceMinor: null,
    isSample: true,
  }),
];

export const DUE_TASKS = [
  buildTask({ dueDate: addDays(STORY_TODAY, -1) }),
  buildTask({ title: 'Measure the terrace', dueDate: STORY_TODAY }),
];

export const LONG_TASK = buildTask({
  title: LONG_NAME,
  dueDate: '2025-11-30',
  isSample: true,
});

export const OPEN_ORDERS = [
  buildOrder({
    materialName: 'Floor grout',
    unit: 'bag',
    quantity: 3,
    supplier: 'Canal Street Builders',
    status: 'ordered',
    orderDate: addDays(STORY_TODAY, -8),
    expectedDate: addDays(STORY_TODAY, -2),
  }),
  buildOrder({ status: 'ordered', expectedDate: addDays(STORY_TODAY, 6) }),
  buildOrder({
    materialName: 'Wall tile 600 × 300',
    quantity: 14,
    isSample: true,
  }),
];

export const LONG_ORDER = buildOrder({
  materialName: LONG_NAME,
  supplier: LONG_NAME,
  quantity: 999_999.99,
  expectedDate: '2028-11-30',
  isSample: true,
});
