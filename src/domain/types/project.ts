import type {
  CalendarDate,
  CurrencyCode,
  StoredRecord,
  Timestamp,
} from './common';

/** In workflow order. */
export const PROJECT_STAGES = [
  'site_review',
  'measured',
  'quoted',
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type ProjectStage = (typeof PROJECT_STAGES)[number];

/** Optional text is an empty string in every record, never null. */
export interface Project extends StoredRecord {
  title: string;
  clientName: string;
  clientPhone: string;
  clientEmail: string;
  siteAddress: string;
  startDate: CalendarDate | null;
  targetDate: CalendarDate | null;
  stage: ProjectStage;
  notes: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ProjectSummary extends Pick<
  Project,
  | 'id'
  | 'isSample'
  | 'title'
  | 'clientName'
  | 'siteAddress'
  | 'stage'
  | 'targetDate'
> {
  measuredAreaMm2: number;
}

export const MATERIAL_TYPES = [
  'tile',
  'grout',
  'adhesive',
  'trim',
  'other',
] as const;
export type MaterialType = (typeof MATERIAL_TYPES)[number];

export interface Material extends StoredRecord {
  projectId: string;
  name: string;
  type: MaterialType;
  unit: string;
  quantityNeeded: number;
  unitPriceMinor: number | null;
  currencyCode: CurrencyCode;
  sourceCalculationId: string | null;
}

export interface MaterialSummary extends Material {
  /** The sum over its planned, ordered and delivered orders. */
  quantityOrdered: number;
  quantityDelivered: number;
}

export interface Task extends StoredRecord {
  projectId: string;
  title: string;
  dueDate: CalendarDate | null;
  isDone: boolean;
}

export const ORDER_STATUSES = [
  'planned',
  'ordered',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface MaterialOrder extends StoredRecord {
  projectId: string;
  materialId: string | null;
  /** Copied from the material, so that the order outlives it. */
  materialName: string;
  unit: string;
  supplier: string;
  quantity: number;
  orderDate: CalendarDate;
  expectedDate: CalendarDate | null;
  status: OrderStatus;
}

/** A row of a list that spans projects. */
export type WithProjectName<Row> = Row & { projectName: string };
