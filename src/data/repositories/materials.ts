import { createEstimateMaterials } from '../../domain/estimateMaterials';
import type { Material, MaterialSummary } from '../../domain/types';
import { requireRecord, selectRecords, updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { hasRows, whereAll, whereEquals, type SqlFragment } from '../sql';
import { CALCULATIONS } from './calculations';
import {
  createListByProject,
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

export const MATERIALS: Table<Material> = {
  name: 'materials',
  fields: {
    ...RECORD_FIELDS,
    projectId: 'plain',
    name: 'plain',
    type: 'plain',
    unit: 'plain',
    quantityNeeded: 'hundredths',
    unitPriceMinor: 'plain',
    currencyCode: 'plain',
    sourceCalculationId: 'plain',
  },
};

// The status is tested inside the sum, so that SQLite uses the index on materialId.
function buildOrderSum(statusTest: string): string {
  return `SELECT TOTAL(CASE WHEN ${statusTest} THEN quantity END) FROM orders WHERE materialId = materials.id`;
}

const MATERIAL_SUMMARIES: Table<MaterialSummary> = {
  name: 'materials',
  fields: {
    ...MATERIALS.fields,
    quantityOrdered: 'hundredths',
    quantityDelivered: 'hundredths',
  },
  expressions: {
    quantityOrdered: buildOrderSum("status <> 'cancelled'"),
    quantityDelivered: buildOrderSum("status = 'delivered'"),
  },
};

export interface MaterialRepository extends ProjectChildRepository<
  Material,
  MaterialSummary
> {
  get(id: string): Promise<MaterialSummary | null>;
  /** Adds the calculation's materials to the project, or updates the ones added before. Links a calculation that has no project. */
  saveFromCalculation(calculationId: string, projectId: string): Promise<void>;
  isCalculationAdded(
    calculationId: string,
    projectId: string,
  ): Promise<boolean>;
}

function whereAddedFrom(calculationId: string, projectId: string): SqlFragment {
  return whereAll(
    whereEquals('sourceCalculationId', calculationId),
    whereEquals('projectId', projectId),
  );
}

export function createMaterialRepository(
  context: RepositoryContext,
): MaterialRepository {
  const { database, getNow, generateId } = context;
  return {
    ...createRecordRepository(context, MATERIALS),
    get: createRecordRepository(context, MATERIAL_SUMMARIES).get,
    listByProject: createListByProject(context, MATERIAL_SUMMARIES),
    saveFromCalculation: (calculationId, projectId) =>
      database.write(async transaction => {
        const calculation = await requireRecord(
          transaction,
          CALCULATIONS,
          calculationId,
        );
        const added = await selectRecords(
          transaction,
          MATERIALS,
          whereAddedFrom(calculationId, projectId),
        );
        const materials = createEstimateMaterials(calculation).map(
          material => ({
            ...material,
            projectId,
            id:
              added.find(({ type }) => type === material.type)?.id ??
              generateId(),
          }),
        );
        await saveInputs(transaction, MATERIALS, materials, getNow());
        if (calculation.projectId === null) {
          await updateColumns(transaction, CALCULATIONS.name, calculationId, {
            projectId,
          });
        }
      }),
    isCalculationAdded: (calculationId, projectId) =>
      database.read(reader =>
        hasRows(
          reader,
          MATERIALS.name,
          whereAddedFrom(calculationId, projectId),
        ),
      ),
  };
}
