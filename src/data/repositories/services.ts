import type { Service } from '../../domain/types';
import { selectRecords } from '../records';
import { RECORD_FIELDS, type Table } from '../rowMapper';
import {
  createRecordRepository,
  type RecordRepository,
  type RepositoryContext,
} from './common';

export const SERVICES: Table<Service> = {
  name: 'services',
  fields: {
    ...RECORD_FIELDS,
    name: 'plain',
    description: 'plain',
    laborRateMinor: 'plain',
    materialRateMinor: 'plain',
    currencyCode: 'plain',
    isActive: 'boolean',
  },
};

export interface ServiceRepository extends RecordRepository<Service> {
  /** In creation order, including inactive services. */
  list(): Promise<Service[]>;
}

export function createServiceRepository(
  context: RepositoryContext,
): ServiceRepository {
  return {
    ...createRecordRepository(context, SERVICES),
    list: () =>
      context.database.read(reader => selectRecords(reader, SERVICES)),
  };
}
