import type {
  Calculation,
  CurrencyCode,
  RecentTile,
  WithProjectName,
} from '../../domain/types';
import type { Reader } from '../database';
import { selectPage, type Page, type PageRequest } from '../paging';
import { selectRecord, selectRecords } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import { buildSearchText, whereSearchMatches } from '../search';
import { whereAll, whereEquals } from '../sql';
import {
  addProjectName,
  createListByProject,
  createRecordRepository,
  type ProjectChildRepository,
  type RepositoryContext,
} from './common';

const RECENT_TILE_COUNT = 5;
/** How many history entries are read to find the recent tiles. */
const RECENT_CALCULATION_COUNT = 30;

export const CALCULATIONS: Table<Calculation> = {
  name: 'calculations',
  fields: {
    ...RECORD_FIELDS,
    label: 'plain',
    projectId: 'plain',
    currencyCode: 'plain',
    inputs: 'json',
    results: 'json',
    createdAt: 'plain',
  },
  deriveColumns: ({ label, inputs }) => ({
    searchText: buildSearchText(label, inputs.tileName ?? ''),
  }),
};

export interface CalculationRepository extends ProjectChildRepository<Calculation> {
  /** Newest first. Searches the label and tile name. */
  list(
    request?: { search?: string } & PageRequest,
  ): Promise<Page<WithProjectName<Calculation>>>;
  /** The user's newest entry in that currency. Sample rates never become defaults. */
  getLatest(currencyCode: CurrencyCode): Promise<Calculation | null>;
  /** Distinct tiles, newest first. A price in another currency is null. */
  listRecentTiles(currencyCode: CurrencyCode): Promise<RecentTile[]>;
}

async function selectRecentTiles(
  reader: Reader,
  currencyCode: CurrencyCode,
): Promise<RecentTile[]> {
  const calculations = await selectRecords(reader, CALCULATIONS, whereAll(), {
    orderBy: 'sequence DESC',
    limit: RECENT_CALCULATION_COUNT,
  });
  const tiles = new Map<string, RecentTile>();
  for (const calculation of calculations) {
    const {
      tileName,
      tileLengthMm,
      tileWidthMm,
      boxCoverageM2,
      boxPriceMinor,
    } = calculation.inputs;
    const key = buildSearchText(
      `${tileLengthMm}x${tileWidthMm}`,
      tileName ?? '',
    );
    if (!tiles.has(key)) {
      tiles.set(key, {
        tileName,
        tileLengthMm,
        tileWidthMm,
        boxCoverageM2,
        boxPriceMinor:
          calculation.currencyCode === currencyCode ? boxPriceMinor : null,
      });
    }
  }
  return [...tiles.values()].slice(0, RECENT_TILE_COUNT);
}

export function createCalculationRepository(
  context: RepositoryContext,
): CalculationRepository {
  const { database } = context;
  return {
    ...createRecordRepository(context, CALCULATIONS),
    listByProject: createListByProject(context, CALCULATIONS),
    list: (request = {}) =>
      database.read(reader =>
        selectPage(
          reader,
          addProjectName(CALCULATIONS),
          whereSearchMatches(request.search),
          request,
        ),
      ),
    getLatest: currencyCode =>
      database.read(reader =>
        selectRecord(
          reader,
          CALCULATIONS,
          whereAll(whereEquals('currencyCode', currencyCode), {
            sql: 'isSample = 0',
          }),
        ),
      ),
    listRecentTiles: currencyCode =>
      database.read(reader => selectRecentTiles(reader, currencyCode)),
  };
}
