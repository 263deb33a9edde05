// These checks restate the rules in plain JavaScript over a dump, without the repository's SQL.
import { calculateQuoteTotals } from '../../../domain/quoteTotals';
import {
  INQUIRY_STATUSES,
  PROJECT_STAGES,
  QUOTE_STATUSES,
} from '../../../domain/types';
import { TODAY } from './userOperations';

const OPTIONAL_PROJECT_TABLES = ['quotes', 'calculations', 'inquiries'];

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Each row that has an id, with the ids of the records that it is deleted with. */
function listRecords(tables) {
  return Object.entries(tables).flatMap(([tableName, rows]) =>
    rows
      .filter(row => row.id)
      .map(row => ({
        tableName,
        row,
        ownerIds: [
          !OPTIONAL_PROJECT_TABLES.includes(tableName) && row.projectId,
          row.roomId,
          row.areaId,
          row.quoteId,
        ].filter(Boolean),
      })),
  );
}

/** A quote line is a sample when its quote is. */
function listUserRecords(tables) {
  return listRecords(tables).filter(
    ({ row }) =>
      !(
        row.isSample ??
        tables.quotes.find(quote => quote.id === row.quoteId).isSample
      ),
  );
}

function collectIds(tables) {
  return new Set(listRecords(tables).map(({ row }) => row.id));
}

function listDeletedIds(tables, chosenRows) {
  const records = listRecords(tables);
  const deletedIds = new Set(chosenRows.map(row => row.id));
  // A Set's iterator also visits the ids that are added during the loop.
  for (const id of deletedIds) {
    records
      .filter(({ ownerIds }) => ownerIds.includes(id))
      .forEach(({ row }) => deletedIds.add(row.id));
  }
  return deletedIds;
}

/** The user's records that are gone must be the chosen ones, their children, or emptied rooms. */
export function expectOnlyChosenRecordsDeleted(before, after, chosenRows) {
  const deletedIds = listDeletedIds(before, chosenRows);
  const remainingIds = collectIds(after);
  const wrongRecords = listUserRecords(before).filter(({ tableName, row }) =>
    remainingIds.has(row.id)
      ? deletedIds.has(row.id)
      : !deletedIds.has(row.id) && tableName !== 'rooms',
  );
  expect(wrongRecords).toEqual([]);
}

/** Links to sample services and calculations may be cleared, since their values were copied. */
export function expectUserRecordsUnchanged(before, after) {
  const remainingIds = collectIds(after);
  const rowsById = new Map(listRecords(after).map(({ row }) => [row.id, row]));
  for (const { row } of listUserRecords(before)) {
    const clearedLinks = ['serviceId', 'sourceCalculationId']
      .filter(column => row[column] && !remainingIds.has(row[column]))
      .map(column => [column, null]);
    expect(rowsById.get(row.id)).toEqual({
      ...row,
      ...Object.fromEntries(clearedLinks),
    });
  }
}

export function expectNoSamples(tables) {
  expect(listRecords(tables).filter(({ row }) => row.isSample)).toEqual([]);
}

export async function expectNoOrphans(connection, tables) {
  expect(await connection.execute('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    tables.rooms.filter(
      room => !tables.areas.some(area => area.roomId === room.id),
    ),
  ).toEqual([]);
}

/** `numbersById` remembers every quote of the run, including the deleted ones. */
export function expectUniqueQuoteNumbers(
  tables,
  numbersById: Map<string, string>,
) {
  const quotes = tables.quotes.filter(quote => !quote.isSample);
  quotes
    .filter(({ id }) => !numbersById.has(id))
    .forEach(({ id, number }) => numbersById.set(id, number));
  expect(quotes.map(({ number }) => number)).toEqual(
    quotes.map(({ id }) => numbersById.get(id)),
  );
  expect(new Set(numbersById.values()).size).toBe(numbersById.size);
}

function recountNetArea({ lengthMm, widthMm, deductionMm2, cutouts }) {
  const cutoutAreas = JSON.parse(cutouts).map(
    cutout => cutout.lengthMm * cutout.widthMm,
  );
  return lengthMm * widthMm - deductionMm2 - sumValues(cutoutAreas);
}

function recountQuoteTotal(quote, tables) {
  const lines = tables.quoteLines
    .filter(line => line.quoteId === quote.id)
    .map(line => ({ ...line, quantity: line.quantity / 100 }));
  return calculateQuoteTotals({ ...quote, areaM2: quote.areaM2 / 100, lines })
    .totalMinor;
}

function countByValue(rows, column, values) {
  return Object.fromEntries(
    values.map(value => [
      value,
      rows.filter(row => row[column] === value).length,
    ]),
  );
}

export async function expectStoredFiguresEqualRecount(repository, tables) {
  const { projects, areas, quotes, inquiries } = tables;
  expect({
    stages: await repository.projects.countByStage(),
    quoteStatuses: await repository.quotes.countByStatus(),
    inquiryStatuses: await repository.inquiries.countByStatus(),
    netAreas: areas.map(area => area.netAreaMm2),
    totals: quotes.map(quote => quote.totalMinor),
    names: projects.map(project => project.displayName),
  }).toEqual({
    stages: countByValue(projects, 'stage', PROJECT_STAGES),
    quoteStatuses: countByValue(quotes, 'status', QUOTE_STATUSES),
    inquiryStatuses: countByValue(inquiries, 'status', INQUIRY_STATUSES),
    netAreas: areas.map(recountNetArea),
    totals: quotes.map(quote => recountQuoteTotal(quote, tables)),
    names: projects.map(project => project.title || project.clientName),
  });
}

function recountStageColumn(tables, stage, measureProject) {
  const projects = tables.projects
    .filter(project => project.stage === stage)
    .reverse();
  return {
    stage,
    projectCount: projects.length,
    projects: projects.slice(0, 3).map(project => ({
      id: project.id,
      measuredAreaMm2: measureProject(project),
    })),
  };
}

export async function expectHomeEqualsRecount(repository, tables) {
  const measureProject = ({ id }) =>
    sumValues(
      tables.areas.filter(area => area.projectId === id).map(recountNetArea),
    );
  const active = tables.projects.filter(
    ({ stage }) => stage !== 'completed' && stage !== 'cancelled',
  );
  const pending = tables.quotes.filter(
    ({ status }) => status === 'draft' || status === 'sent',
  );
  const open = tables.orders.filter(
    ({ status }) => status === 'planned' || status === 'ordered',
  );
  const due = tables.tasks
    .filter(({ isDone, dueDate }) => !isDone && dueDate && dueDate <= TODAY)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  const currencyCodes = [
    ...new Set(pending.map(quote => quote.currencyCode)),
  ].sort();

  expect(await repository.dashboard.get(TODAY)).toMatchObject({
    activeProjectCount: active.length,
    measuredAreaMm2: sumValues(active.map(measureProject)),
    pendingQuoteCount: pending.length,
    pendingQuoteTotals: currencyCodes.map(currencyCode => ({
      currencyCode,
      amountMinor: sumValues(
        pending
          .filter(quote => quote.currencyCode === currencyCode)
          .map(quote => recountQuoteTotal(quote, tables)),
      ),
    })),
    openOrderCount: open.length,
    lateOrderCount: open.filter(
      ({ status, expectedDate }) =>
        status === 'ordered' && expectedDate && expectedDate < TODAY,
    ).length,
    dueTaskCount: due.length,
    overdueTaskCount: due.filter(task => task.dueDate < TODAY).length,
    dueTasks: due.slice(0, 5).map(({ id }) => ({ id })),
    stageColumns: PROJECT_STAGES.map(stage =>
      recountStageColumn(tables, stage, measureProject),
    ),
  });
}
