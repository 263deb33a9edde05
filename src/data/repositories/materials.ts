import { createEstimateMaterials } from '../../domain/estimateMaterials';
import { listOverlappingEstimates } from '../../domain/sourceEstimate';
import type {
  Material,
  MaterialSummary,
  SourceEstimate,
} from '../../domain/types';
import type { Reader, Transaction } from '../database';
import { deleteRows } from '../links';
import { requireRecord, selectRecords, updateColumns } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { hasRows, whereAll, whereEquals } from '../sql';
import { AREAS } from './areas';
import { CALCULATIONS } from './calculations';
import {
  createListByProject,
  createRecordRepository,
  saveInputs,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

const MATERIALS: Table<Material> = {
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

export interface SourcedMaterial extends Material {
  sourceEstimate: SourceEstimate | null;
}

/** A save through `MATERIALS` leaves `sourceEstimate` as it is. */
export const SOURCED_MATERIALS: Table<SourcedMaterial> = {
  name: 'materials',
  fields: { ...MATERIALS.fields, sourceEstimate: 'json' },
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
  /**
   * Adds the calculation's materials to the project, or updates the ones added before.
   * They take over the rows and orders of the `replaced` estimates. Links a calculation that has no project.
   */
  saveFromCalculation(
    calculationId: string,
    projectId: string,
    replaced?: readonly SourceEstimate[],
  ): Promise<void>;
  /** The other estimates, deleted ones too, that likely gave the project materials for the same work. */
  listOverlappingEstimates(
    calculationId: string,
    projectId: string,
  ): Promise<SourceEstimate[]>;
  isCalculationAdded(
    calculationId: string,
    projectId: string,
  ): Promise<boolean>;
}

function selectProjectMaterials(
  reader: Reader,
  projectId: string,
): Promise<SourcedMaterial[]> {
  return selectRecords(
    reader,
    SOURCED_MATERIALS,
    whereEquals('projectId', projectId),
  );
}

/** Deletes a material. Its orders move to `successorId`, or are unlinked when that is null. */
async function mergeMaterial(
  transaction: Transaction,
  id: string,
  successorId: string | null,
): Promise<void> {
  await transaction.execute(
    'UPDATE orders SET materialId = ? WHERE materialId = ?',
    [successorId, id],
  );
  await deleteRows(transaction, MATERIALS.name, whereEquals('id', id));
}

/** A placed order keeps the name that the supplier was given. */
function renamePlannedOrders(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  return transaction.execute(
    `UPDATE orders SET materialName = (SELECT name FROM materials WHERE id = orders.materialId)
     WHERE status = 'planned' AND materialId IN (SELECT id FROM materials WHERE projectId = ?)`,
    [projectId],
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
    save: input =>
      database.write(async transaction => {
        await saveInputs(transaction, MATERIALS, [input], getNow());
        await renamePlannedOrders(transaction, input.projectId);
      }),
    saveFromCalculation: (calculationId, projectId, replaced = []) =>
      database.write(async transaction => {
        const calculation = await requireRecord(
          transaction,
          CALCULATIONS,
          calculationId,
        );
        const rows = await selectProjectMaterials(transaction, projectId);
        const replacedRows = rows.filter(row =>
          replaced.some(({ id }) => id === row.sourceEstimate?.id),
        );
        const reusableRows = [
          ...rows.filter(row => row.sourceCalculationId === calculationId),
          ...replacedRows,
        ];
        const materials = createEstimateMaterials(calculation).map(
          material => ({
            ...material,
            projectId,
            id:
              reusableRows.find(({ type }) => type === material.type)?.id ??
              generateId(),
          }),
        );
        await saveInputs(transaction, SOURCED_MATERIALS, materials, getNow());
        if (!calculation.isSample) {
          // A sample row that now holds the user's estimate must survive the removal of samples.
          await transaction.execute(
            'UPDATE materials SET isSample = 0 WHERE sourceCalculationId = ?',
            [calculationId],
          );
        }
        for (const row of replacedRows) {
          const successor = materials.find(({ type }) => type === row.type);
          if (successor?.id !== row.id) {
            await mergeMaterial(transaction, row.id, successor?.id ?? null);
          }
        }
        await renamePlannedOrders(transaction, projectId);
        if (calculation.projectId === null) {
          await updateColumns(transaction, CALCULATIONS.name, calculationId, {
            projectId,
          });
        }
      }),
    listOverlappingEstimates: (calculationId, projectId) =>
      database.read(async reader =>
        listOverlappingEstimates(
          await requireRecord(reader, CALCULATIONS, calculationId),
          await selectProjectMaterials(reader, projectId),
          await selectRecords(
            reader,
            AREAS,
            whereEquals('projectId', projectId),
          ),
        ),
      ),
    isCalculationAdded: (calculationId, projectId) =>
      database.read(reader =>
        hasRows(
          reader,
          MATERIALS.name,
          whereAll(
            whereEquals('sourceCalculationId', calculationId),
            whereEquals('projectId', projectId),
          ),
        ),
      ),
  };
}
