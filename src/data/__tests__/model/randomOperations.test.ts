import fc from 'fast-check';
import { dumpTables } from '../../../../test/databaseDump';
import { openTestRepository } from '../openTestRepository';
import {
  expectHomeEqualsRecount,
  expectNoOrphans,
  expectNoSamples,
  expectOnlyChosenRecordsDeleted,
  expectStoredFiguresEqualRecount,
  expectUniqueQuoteNumbers,
  expectUserRecordsUnchanged,
} from './invariants';
import { USER_OPERATIONS } from './userOperations';

const NOTHING_TO_PICK = new Error('the operation has no record to act on');

const stepArbitrary = fc.record({
  name: fc.noBias(fc.constantFrom(...Object.keys(USER_OPERATIONS))),
  choices: fc.array(fc.noBias(fc.nat(999)), { minLength: 10, maxLength: 10 }),
});

/** Resolves to the rows that the user chose to delete. */
async function runStep(repository, tables, { name, choices }) {
  let pickCount = 0;
  function pick(items) {
    if (items.length === 0) {
      throw NOTHING_TO_PICK;
    }
    return items[(choices[pickCount++] ?? 0) % items.length];
  }
  try {
    const result = await USER_OPERATIONS[name]({ repository, tables, pick });
    return Array.isArray(result) ? result : [];
  } catch (error) {
    if (error !== NOTHING_TO_PICK) {
      throw error;
    }
    return [];
  }
}

async function runAndCheckSteps(steps, foreignKeys) {
  const repository = await openTestRepository();
  const { connection } = repository;
  await connection.execute(`PRAGMA foreign_keys = ${foreignKeys}`);
  const numbersById = new Map();
  let tables = await dumpTables(connection);
  for (const step of steps) {
    const before = tables;
    const chosenRows = await runStep(repository, before, step);
    tables = await dumpTables(connection);
    expectOnlyChosenRecordsDeleted(before, tables, chosenRows);
    if (step.name === 'removeSamples') {
      expectNoSamples(tables);
      if (chosenRows.length === 0) {
        expectUserRecordsUnchanged(before, tables);
      }
    }
    expectUniqueQuoteNumbers(tables, numbersById);
    await expectNoOrphans(connection, tables);
    await expectStoredFiguresEqualRecount(repository, tables);
    await expectHomeEqualsRecount(repository, tables);
  }
}

test.each([
  ['OFF', 1],
  ['ON', 2],
])(
  'random operations keep the records consistent with foreign keys %s',
  async (foreignKeys, seed) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
        steps =>
          runAndCheckSteps(
            [
              { name: 'loadSamples', choices: [] },
              ...steps,
              { name: 'removeSamples', choices: [] },
            ],
            foreignKeys,
          ),
      ),
      { seed, numRuns: 10 },
    );
  },
);
