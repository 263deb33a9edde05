import type { SampleCounts } from '../domain/types';
import { createDatabase, type Database } from './database';
import {
  deleteAll,
  hasRecords,
  isInitialized,
  markInitialized,
} from './maintenance';
import { migrateDatabase } from './migrate';
import {
  createAreaRepository,
  type AreaRepository,
} from './repositories/areas';
import {
  createCalculationRepository,
  type CalculationRepository,
} from './repositories/calculations';
import {
  createCompanyRepository,
  type CompanyRepository,
} from './repositories/company';
import {
  createDashboardRepository,
  type DashboardRepository,
} from './repositories/dashboard';
import {
  createInquiryRepository,
  type InquiryRepository,
} from './repositories/inquiries';
import {
  createLayoutRepository,
  type LayoutRepository,
} from './repositories/layouts';
import {
  createMaterialRepository,
  type MaterialRepository,
} from './repositories/materials';
import {
  createOrderRepository,
  type OrderRepository,
} from './repositories/orders';
import {
  createProjectRepository,
  type ProjectRepository,
} from './repositories/projects';
import {
  createQuoteRepository,
  type QuoteRepository,
} from './repositories/quotes';
import {
  createRoomRepository,
  type RoomRepository,
} from './repositories/rooms';
import {
  createServiceRepository,
  type ServiceRepository,
} from './repositories/services';
import {
  createTaskRepository,
  type TaskRepository,
} from './repositories/tasks';
import { loadSamples } from './samples/loadSamples';
import {
  countSamples,
  removeSamples,
  type RemoveSamplesOptions,
} from './samples/removeSamples';
import {
  createSampleContext,
  type SampleOptions,
} from './samples/sampleContext';
import type { SqlConnection } from './SqlConnection';

/** Each call that writes is one transaction, and is safe to retry. */
export interface Repository {
  subscribe: Database['subscribe'];
  projects: ProjectRepository;
  rooms: RoomRepository;
  areas: AreaRepository;
  layouts: LayoutRepository;
  materials: MaterialRepository;
  tasks: TaskRepository;
  orders: OrderRepository;
  services: ServiceRepository;
  quotes: QuoteRepository;
  calculations: CalculationRepository;
  company: CompanyRepository;
  inquiries: InquiryRepository;
  dashboard: DashboardRepository;
  /** Adds nothing while any sample record exists. */
  loadSamples(options: SampleOptions): Promise<void>;
  countSamples(): Promise<SampleCounts>;
  removeSamples(options?: RemoveSamplesOptions): Promise<void>;
  /** Deletes every record and the quote counters. */
  deleteAll(): Promise<void>;
  hasRecords(): Promise<boolean>;
  /** False for a newly created database, until `markInitialized` or `deleteAll` is called. */
  isInitialized(): Promise<boolean>;
  /** Call before storing `firstLaunchDone`, and when the user acknowledges a reset. */
  markInitialized(): Promise<void>;
}

interface RepositoryDependencies {
  connection: SqlConnection;
  getNow(): Date;
  generateId(): string;
}

/** Runs pending migrations. Rejects with a DatabaseOpenError. */
export async function openRepository({
  connection,
  getNow,
  generateId,
}: RepositoryDependencies): Promise<Repository> {
  const database = createDatabase(connection);
  await migrateDatabase(database);
  const context = { database, getNow, generateId };
  return {
    subscribe: database.subscribe,
    projects: createProjectRepository(context),
    rooms: createRoomRepository(context),
    areas: createAreaRepository(context),
    layouts: createLayoutRepository(context),
    materials: createMaterialRepository(context),
    tasks: createTaskRepository(context),
    orders: createOrderRepository(context),
    services: createServiceRepository(context),
    quotes: createQuoteRepository(context),
    calculations: createCalculationRepository(context),
    company: createCompanyRepository(context),
    inquiries: createInquiryRepository(context),
    dashboard: createDashboardRepository(context),
    loadSamples: options =>
      database.write(transaction =>
        loadSamples(transaction, createSampleContext(options, generateId)),
      ),
    countSamples: () => database.read(countSamples),
    removeSamples: (options = {}) =>
      database.write(transaction => removeSamples(transaction, options)),
    deleteAll: () => database.write(deleteAll),
    hasRecords: () => database.read(hasRecords),
    isInitialized: () => database.read(isInitialized),
    markInitialized: () => database.write(markInitialized),
  };
}
