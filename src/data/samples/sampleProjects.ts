import type { Project } from '../../domain/types';
import type { SampleContext } from './sampleContext';

export type SampleProjects = Record<
  'utility' | 'loft' | 'cafe' | 'bakery' | 'hall' | 'clinic' | 'harbour',
  Project
>;

type ProjectFields = Pick<
  Project,
  'title' | 'clientName' | 'siteAddress' | 'stage'
> &
  Partial<Project>;

/** Oldest first. Phone numbers are in 555-01xx, the range reserved for fiction. */
export function createSampleProjects({
  createIdentity,
  getDate,
  getTimestamp,
}: SampleContext): SampleProjects {
  const createProject = (
    dayOffset: number,
    fields: ProjectFields,
  ): Project => ({
    ...createIdentity(),
    clientPhone: '',
    clientEmail: '',
    startDate: null,
    targetDate: null,
    notes: '',
    createdAt: getTimestamp(dayOffset),
    updatedAt: getTimestamp(dayOffset),
    ...fields,
  });
  return {
    utility: createProject(-60, {
      title: 'Utility room',
      clientName: 'Elm Cottage',
      clientPhone: '+1 202 555 0117',
      siteAddress: '5 Elm Walk',
      stage: 'completed',
      startDate: getDate(-24),
      targetDate: getDate(-22),
      notes: 'One spare box left with the client.',
    }),
    loft: createProject(-45, {
      title: 'Loft shower',
      clientName: 'Foundry Lofts',
      clientEmail: 'foundry@example.com',
      siteAddress: '41 Foundry Lane',
      stage: 'site_review',
      notes: 'Measure once the plumber has fitted the tray.',
    }),
    cafe: createProject(-35, {
      title: 'Café terrace',
      clientName: 'Corner Café',
      clientPhone: '+1 202 555 0164',
      siteAddress: '3 Market Square',
      stage: 'site_review',
      notes: 'Needs a frost-proof, slip-resistant tile. Closed on Mondays.',
    }),
    bakery: createProject(-30, {
      title: 'Bakery kitchen',
      clientName: 'Mill Bakery',
      clientPhone: '+1 202 555 0138',
      clientEmail: 'bakery@example.com',
      siteAddress: '17 Mill Street',
      stage: 'scheduled',
      startDate: getDate(13),
      targetDate: getDate(17),
      notes: 'The ovens are off for that week only.',
    }),
    hall: createProject(-28, {
      title: 'Hall and stairs',
      clientName: 'Orchard House',
      clientPhone: '+1 202 555 0121',
      clientEmail: 'orchard@example.com',
      siteAddress: '8 Orchard Close',
      stage: 'measured',
      targetDate: getDate(52),
    }),
    clinic: createProject(-26, {
      title: 'Clinic reception',
      clientName: 'Parkside Clinic',
      clientPhone: '+1 202 555 0153',
      clientEmail: 'parkside@example.com',
      siteAddress: '2 Park Row',
      stage: 'in_progress',
      startDate: getDate(-4),
      targetDate: getDate(9),
      notes: 'Keep a walkway open to the consulting rooms.',
    }),
    harbour: createProject(-6, {
      title: 'Bath and kitchen',
      clientName: 'Harbour Lettings',
      clientPhone: '+1 202 555 0142',
      clientEmail: 'harbour@example.com',
      siteAddress: '12 Harbour Road',
      stage: 'quoted',
      startDate: getDate(34),
      targetDate: getDate(38),
      notes: 'Empty between tenants. Collect the keys from the office.',
    }),
  };
}
