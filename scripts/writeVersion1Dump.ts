import { writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../dev/sqlJsConnection';
import { openRepository } from '../src/data/repository';
import { MIGRATIONS } from '../src/data/schema';
import type { SqlConnection } from '../src/data/SqlConnection';
import * as records from '../test/fixtures/version1Records';

const DUMP_PATH = 'test/fixtures/version1.sql';

async function saveRecords(connection: SqlConnection): Promise<void> {
  const repository = await openRepository({
    connection,
    getNow: () => new Date(records.SAVED_AT),
    generateId: () => 'generated',
  });
  const { company } = repository;
  await repository.projects.save(records.PROJECT);
  await repository.rooms.save(records.ROOM, [records.AREA]);
  await repository.layouts.save(records.LAYOUT);
  await repository.calculations.save(records.CALCULATION);
  await repository.materials.save(records.MATERIAL);
  await repository.orders.save(records.ORDER);
  await repository.tasks.save(records.TASK);
  await repository.services.save(records.SERVICE);
  await repository.quotes.save(records.QUOTE);
  await repository.inquiries.save(records.INQUIRY);
  await company.timeline.save(records.TIMELINE_ENTRY);
  await company.roles.save(records.TEAM_ROLE);
  await company.saveText(records.COMPANY_TEXT.key, records.COMPANY_TEXT.body);
  await company.saveProfile(records.BUSINESS_PROFILE);
  await repository.markInitialized();
  await connection.execute('UPDATE services SET isSample = 1');
}

async function dumpRows(
  connection: SqlConnection,
  tableName: string,
): Promise<string[]> {
  const columns = await connection.execute(`PRAGMA table_info(${tableName})`);
  const literals = columns.map(({ name }) => `quote(${name})`);
  const rows = await connection.execute(
    `SELECT ${literals.join(', ')} FROM ${tableName}`,
  );
  return rows.map(
    row => `INSERT INTO ${tableName} VALUES (${Object.values(row).join(', ')})`,
  );
}

async function dumpStatements(connection: SqlConnection): Promise<string[]> {
  // Triggers come after the rows, so that loading the dump does not count them twice.
  const objects = await connection.execute(
    "SELECT type, name, sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY type <> 'table', rowid",
  );
  const statements: string[] = [];
  for (const { type, name, sql } of objects) {
    statements.push(String(sql));
    if (type === 'table') {
      statements.push(...(await dumpRows(connection, String(name))));
    }
  }
  return [...statements, 'PRAGMA user_version = 1'];
}

async function writeVersion1Dump(): Promise<void> {
  if (MIGRATIONS.length !== 1) {
    throw new Error(
      `schema version ${MIGRATIONS.length} cannot write ${DUMP_PATH}`,
    );
  }
  const { Database } = await initSqlJs();
  const connection = createSqlJsConnection(new Database());
  await saveRecords(connection);
  const statements = await dumpStatements(connection);
  writeFileSync(DUMP_PATH, `${statements.join(';\n\n')};\n`);
}

void writeVersion1Dump();
