import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  openTestRepository,
  setTestEngine,
} from '../src/data/__tests__/openTestRepository';

const SUITE_DIRECTORY = path.join(
  __dirname,
  '../src/data/__tests__/repository',
);

/**
 * Declares every test of SUITE_DIRECTORY in the calling file, on `engine`.
 * A Jest project for each engine would load the engine once for every file.
 */
export function describeRepositorySuite(
  engine: Parameters<typeof setTestEngine>[0],
) {
  setTestEngine(engine);

  test(`runs with foreign keys ${engine.foreignKeys}`, async () => {
    const { connection } = await openTestRepository();
    expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: Number(engine.foreignKeys === 'ON') },
    ]);
  });

  describe.each(readdirSync(SUITE_DIRECTORY))('%s', fileName => {
    require(path.join(SUITE_DIRECTORY, fileName));
  });
}
