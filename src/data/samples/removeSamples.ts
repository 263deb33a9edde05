import type { SampleCounts } from '../../domain/types';
import type { Reader, Transaction } from '../database';
import { deleteRows, LINKS } from '../links';
import { RECORD_TABLE_NAMES } from '../maintenance';
import { buildCountQuery, selectNumbers } from '../sql';

export interface RemoveSamplesOptions {
  /** Also deletes the sample projects that hold the user's records, as deleting each one would. */
  includeProjectsWithUserRecords?: boolean;
}

export const SAMPLE_RECORD = { sql: 'isSample = 1' };

/**
 * A sample in these tables is kept, as the user's own, when a record of the user's needs it.
 * Services and calculations are not: the records that link to them hold copies of their values.
 */
const KEPT_TABLE_NAMES = ['projects', 'rooms', 'areas', 'materials'];

/** Tests whether a user's record links to a row of `tableName`, directly or through a kept sample. */
function buildInUseTest(tableName: string): string {
  return LINKS.filter(link => link.target === tableName)
    .map(({ source, column }) => {
      const isKept = KEPT_TABLE_NAMES.includes(source)
        ? ` OR ${buildInUseTest(source)}`
        : '';
      return `EXISTS (SELECT 1 FROM ${source} WHERE ${column} = ${tableName}.id AND (isSample = 0${isKept}))`;
    })
    .join(' OR ');
}

function buildSampleInUseTest(tableName: string): string {
  return `${SAMPLE_RECORD.sql} AND (${buildInUseTest(tableName)})`;
}

export function countSamples(reader: Reader): Promise<SampleCounts> {
  const tableCounts = RECORD_TABLE_NAMES.map(
    name => `(${buildCountQuery(name, SAMPLE_RECORD).sql})`,
  );
  return selectNumbers(reader, {
    recordCount: { sql: tableCounts.join(' + ') },
    projectCount: buildCountQuery('projects', SAMPLE_RECORD),
    quoteCount: buildCountQuery('quotes', SAMPLE_RECORD),
    projectWithUserRecordsCount: buildCountQuery('projects', {
      sql: buildSampleInUseTest('projects'),
    }),
  });
}

export async function removeSamples(
  transaction: Transaction,
  options: RemoveSamplesOptions,
): Promise<void> {
  if (options.includeProjectsWithUserRecords) {
    await deleteRows(transaction, 'projects', SAMPLE_RECORD);
  }
  // Without its sample areas, a room of the user's could be left empty.
  await transaction.execute(
    `UPDATE areas SET isSample = 0 WHERE ${SAMPLE_RECORD.sql}
     AND EXISTS (SELECT 1 FROM rooms WHERE id = areas.roomId AND isSample = 0)`,
  );
  for (const name of KEPT_TABLE_NAMES) {
    await transaction.execute(
      `UPDATE ${name} SET isSample = 0 WHERE ${buildSampleInUseTest(name)}`,
    );
  }
  for (const name of RECORD_TABLE_NAMES) {
    await deleteRows(transaction, name, SAMPLE_RECORD);
  }
}
