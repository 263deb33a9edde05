import { calculateShortfall } from '../material';
import type {
  CalendarDate,
  MaterialOrder,
  MaterialSummary,
  OrderStatus,
  RecordInput,
} from '../types';
import { createQuantityParser } from './numberParsers';
import { parseFields, type FieldResult, type FormResult } from './parseFields';
import { createNameParser, parseShortText } from './textParsers';

export interface OrderFormValues {
  materialId: string | null;
  materialName: string;
  quantity: string;
  unit: string;
  supplier: string;
  orderDate: CalendarDate;
  expectedDate: CalendarDate | null;
  status: OrderStatus;
}

function formatShortfall(material: MaterialSummary | undefined): string {
  const shortfall = material ? calculateShortfall(material) : 0;
  return shortfall > 0 ? String(shortfall) : '';
}

function copyMaterial(
  material: MaterialSummary | undefined,
): Pick<OrderFormValues, 'materialId' | 'materialName' | 'unit'> {
  return {
    materialId: material?.id ?? null,
    materialName: material?.name ?? '',
    unit: material?.unit ?? '',
  };
}

/** With `material`, the order covers its shortfall. */
export function createOrderFormValues(
  material: MaterialSummary | undefined,
  supplier: string,
  today: CalendarDate,
): OrderFormValues {
  const { materialId, materialName, unit } = copyMaterial(material);
  return {
    materialId,
    materialName,
    quantity: formatShortfall(material),
    unit,
    supplier,
    orderDate: today,
    expectedDate: null,
    status: 'planned',
  };
}

export function toOrderFormValues(order: MaterialOrder): OrderFormValues {
  return {
    materialId: order.materialId,
    materialName: order.materialName,
    quantity: String(order.quantity),
    unit: order.unit,
    supplier: order.supplier,
    orderDate: order.orderDate,
    expectedDate: order.expectedDate,
    status: order.status,
  };
}

/** The quantity follows the material's shortfall, unless the user has typed another. */
export function changeOrderMaterial(
  values: OrderFormValues,
  materials: readonly MaterialSummary[],
  materialId: string,
): Partial<OrderFormValues> {
  const previous = materials.find(({ id }) => id === values.materialId);
  const material = materials.find(({ id }) => id === materialId);
  const isQuantityTyped =
    values.quantity !== '' && values.quantity !== formatShortfall(previous);
  return isQuantityTyped
    ? copyMaterial(material)
    : { ...copyMaterial(material), quantity: formatShortfall(material) };
}

function parseExpectedDate(
  expectedDate: CalendarDate | null,
  orderDate: CalendarDate,
): FieldResult<CalendarDate | null> {
  return expectedDate !== null && expectedDate < orderDate
    ? {
        ok: false,
        message: 'Choose an expected date on or after the order date',
      }
    : { ok: true, value: expectedDate };
}

export function parseOrderForm(
  values: OrderFormValues,
): FormResult<
  Omit<RecordInput<MaterialOrder>, 'id' | 'projectId'>,
  OrderFormValues
> {
  return parseFields(values, {
    materialName: createNameParser('the item to order'),
    quantity: createQuantityParser('a quantity'),
    unit: parseShortText,
    supplier: createNameParser('a supplier'),
    expectedDate: (date: CalendarDate | null) =>
      parseExpectedDate(date, values.orderDate),
  });
}
