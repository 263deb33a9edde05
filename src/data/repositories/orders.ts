import { normalizeSearchText } from '../../domain/searchText';
import type {
  CalendarDate,
  MaterialOrder,
  OrderStatus,
  WithProjectName,
} from '../../domain/types';
import { selectPage, type Page, type PageRequest } from '../paging';
import { selectRecords, updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { splitIntoBatches, whereAll, whereEquals, whereIn } from '../sql';
import {
  addProjectName,
  createListByProject,
  createRecordRepository,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

export const ORDERS: Table<MaterialOrder> = {
  name: 'orders',
  fields: {
    ...RECORD_FIELDS,
    projectId: 'plain',
    materialId: 'plain',
    materialName: 'plain',
    unit: 'plain',
    supplier: 'plain',
    quantity: 'hundredths',
    orderDate: 'plain',
    expectedDate: 'plain',
    status: 'plain',
  },
  deriveColumns: order => ({
    normalizedSupplier: normalizeSearchText(order.supplier),
  }),
};

export const OPEN_ORDER = whereIn('status', ['planned', 'ordered']);

const EXPECTED_DATE_NULLS_LAST = "COALESCE(expectedDate, '9999-12-31')";

const RECENT_ORDER_COUNT = 50;

export interface OrderRepository extends ProjectChildRepository<MaterialOrder> {
  /** Planned and ordered, across projects, by expected date with undated orders last. */
  listOpen(
    request?: PageRequest,
  ): Promise<Page<WithProjectName<MaterialOrder>>>;
  /** Across projects, in creation order. Ignores case, accents and spacing in `supplier`. */
  listOpenBySupplier(
    supplier: string,
  ): Promise<WithProjectName<MaterialOrder>[]>;
  /** The user's newest orders across projects, newest first, for suggesting suppliers. */
  listRecent(): Promise<MaterialOrder[]>;
  /** Moves those of `ids` that are planned to ordered, dated `today` or their earlier expected date. */
  markOrdered(ids: readonly string[], today: CalendarDate): Promise<void>;
  setStatus(id: string, status: OrderStatus): Promise<void>;
}

export function createOrderRepository(
  context: RepositoryContext,
): OrderRepository {
  const { database } = context;
  const namedOrders = addProjectName(ORDERS);
  return {
    ...createRecordRepository(context, ORDERS),
    listByProject: createListByProject(context, ORDERS),
    listOpen: (request = {}) =>
      database.read(reader =>
        selectPage(
          reader,
          namedOrders,
          OPEN_ORDER,
          request,
          EXPECTED_DATE_NULLS_LAST,
        ),
      ),
    listOpenBySupplier: supplier =>
      database.read(reader =>
        selectRecords(
          reader,
          namedOrders,
          whereAll(
            OPEN_ORDER,
            whereEquals('normalizedSupplier', normalizeSearchText(supplier)),
          ),
        ),
      ),
    listRecent: () =>
      database.read(reader =>
        selectRecords(
          reader,
          ORDERS,
          { sql: 'isSample = 0' },
          { orderBy: 'sequence DESC', limit: RECENT_ORDER_COUNT },
        ),
      ),
    markOrdered: (ids, today) =>
      database.write(async transaction => {
        for (const batch of splitIntoBatches(ids, 2)) {
          await transaction.execute(
            `UPDATE orders SET status = 'ordered', orderDate = MIN(?, ${EXPECTED_DATE_NULLS_LAST})
             WHERE status = 'planned' AND ${whereIn('id', batch).sql}`,
            [today, ...batch],
          );
        }
      }),
    setStatus: (id, status) =>
      database.write(transaction =>
        updateColumns(transaction, ORDERS.name, id, { status }),
      ),
  };
}
