import type { Transaction } from '../database';
import { hasRecords } from '../maintenance';
import { insertRecords, selectRecord, selectRecords } from '../records';
import { AREAS } from '../repositories/areas';
import { CALCULATIONS } from '../repositories/calculations';
import {
  BUSINESS_PROFILES,
  COMPANY_TEXTS,
  TEAM_ROLES,
  TIMELINE_ENTRIES,
} from '../repositories/company';
import { INQUIRIES } from '../repositories/inquiries';
import { LAYOUTS } from '../repositories/layouts';
import { SOURCED_MATERIALS } from '../repositories/materials';
import { ORDERS } from '../repositories/orders';
import { PROJECTS } from '../repositories/projects';
import { writeQuote } from '../repositories/quotes';
import { ROOMS } from '../repositories/rooms';
import { SERVICES } from '../repositories/services';
import { TASKS } from '../repositories/tasks';
import { SAMPLE_RECORD } from './removeSamples';
import { createSampleAreas } from './sampleAreas';
import { createSampleCalculations } from './sampleCalculations';
import { createSampleCompany, createSampleInquiries } from './sampleCompany';
import type { SampleContext } from './sampleContext';
import { createSampleProjects } from './sampleProjects';
import { createSampleQuotes, createSampleServices } from './sampleQuotes';
import { createSampleMaterials, createSampleTasks } from './sampleSiteWork';

async function insertJobs(
  transaction: Transaction,
  context: SampleContext,
): Promise<void> {
  const projects = createSampleProjects(context);
  const services = createSampleServices(context);
  const { rooms, areas, layouts } = createSampleAreas(context, projects);
  const calculations = createSampleCalculations(
    context,
    projects,
    rooms,
    areas,
  );
  const { materials, orders } = createSampleMaterials(
    context,
    projects,
    calculations,
  );
  const tasks = createSampleTasks(context, projects);
  const inquiries = createSampleInquiries(context, projects);
  const quotes = createSampleQuotes(context, {
    projects,
    areas,
    calculations,
    services,
  });

  await insertRecords(transaction, PROJECTS, Object.values(projects));
  await insertRecords(transaction, SERVICES, Object.values(services));
  await insertRecords(transaction, ROOMS, rooms);
  await insertRecords(transaction, AREAS, areas);
  await insertRecords(transaction, LAYOUTS, layouts);
  await insertRecords(transaction, CALCULATIONS, Object.values(calculations));
  await insertRecords(transaction, SOURCED_MATERIALS, materials);
  await insertRecords(transaction, ORDERS, orders);
  await insertRecords(transaction, TASKS, tasks);
  await insertRecords(transaction, INQUIRIES, inquiries);
  for (const quote of quotes) {
    await writeQuote(transaction, quote);
  }
}

/** Leaves the texts and the profile that the user has already written. */
async function insertCompany(
  transaction: Transaction,
  context: SampleContext,
): Promise<void> {
  const { timeline, roles, texts, profile } = createSampleCompany(context);
  const userTexts = await selectRecords(transaction, COMPANY_TEXTS);
  const missingTexts = texts.filter(
    ({ key }) => !userTexts.some(text => text.key === key),
  );
  await insertRecords(transaction, TIMELINE_ENTRIES, timeline);
  await insertRecords(transaction, TEAM_ROLES, roles);
  await insertRecords(transaction, COMPANY_TEXTS, missingTexts);
  if (!(await selectRecord(transaction, BUSINESS_PROFILES))) {
    await insertRecords(transaction, BUSINESS_PROFILES, [profile]);
  }
}

export async function loadSamples(
  transaction: Transaction,
  context: SampleContext,
): Promise<void> {
  if (await hasRecords(transaction, SAMPLE_RECORD)) {
    return;
  }
  await insertJobs(transaction, context);
  await insertCompany(transaction, context);
}
