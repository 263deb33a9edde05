import { getYear } from '../../domain/calendarDate';
import {
  COMPANY_TEXT_KEYS,
  type BusinessProfile,
  type CompanyText,
  type CompanyTextKey,
  type Inquiry,
  type TeamRole,
  type TimelineEntry,
} from '../../domain/types';
import type { SampleContext } from './sampleContext';
import type { SampleProjects } from './sampleProjects';

const TEXT_BODIES: Record<CompanyTextKey, string> = {
  approach:
    'We measure every room ourselves and agree the layout with you before the first tile is cut.\n\nFloors are checked for level and wet areas are waterproofed. We cover walkways and clean up at the end of each day.',
  service_area:
    'The town and the villages within 30 km of our workshop. Further afield for jobs over 40 m², with travel agreed in advance.',
  about:
    'True Line Tiling is a team of three. We tile bathrooms, kitchens and small commercial floors, and most of our work comes by recommendation.',
};

interface SampleCompany {
  timeline: TimelineEntry[];
  roles: TeamRole[];
  texts: CompanyText[];
  profile: BusinessProfile;
}

export function createSampleCompany({
  createIdentity,
  today,
}: SampleContext): SampleCompany {
  const year = getYear(today);
  return {
    timeline: [
      {
        year: year - 9,
        title: 'One van and a wet saw',
        text: 'Started with bathrooms and kitchen backsplashes.',
      },
      {
        year: year - 5,
        title: 'First commercial floor',
        text: 'Laid 120 m² of porcelain for a restaurant in two weeks.',
      },
      {
        year: year - 1,
        title: 'A workshop of our own',
        text: 'Took on an apprentice and added large-format tile.',
      },
    ].map(entry => ({ ...createIdentity(), ...entry })),
    roles: [
      {
        role: 'Lead installer',
        duties: 'Measures, quotes, sets out and signs off each job.',
      },
      {
        role: 'Apprentice',
        duties: 'Prepares surfaces, mixes, cuts and grouts.',
      },
      {
        role: 'Office helper',
        duties: 'Takes inquiries, places orders and books deliveries.',
      },
    ].map(role => ({ ...createIdentity(), ...role })),
    texts: COMPANY_TEXT_KEYS.map(key => ({
      ...createIdentity(),
      key,
      body: TEXT_BODIES[key],
    })),
    profile: {
      ...createIdentity(),
      name: 'True Line Tiling',
      phone: '+1 202 555 0100',
      email: 'office@example.com',
      quoteTerms:
        'The deposit confirms your start date, and the balance is due on completion. Repairs to hidden damage are priced separately.',
    },
  };
}

export function createSampleInquiries(
  { createIdentity, getTimestamp }: SampleContext,
  { harbour }: SampleProjects,
): Inquiry[] {
  const newInquiry = { projectId: null, status: 'new' } as const;
  return [
    {
      ...createIdentity(),
      name: harbour.clientName,
      contact: harbour.clientEmail,
      message:
        'The bathroom and kitchen floor at 12 Harbour Road need retiling before the next tenant.',
      projectId: harbour.id,
      status: 'handled',
      createdAt: getTimestamp(-8),
    },
    {
      ...createIdentity(),
      ...newInquiry,
      name: 'Tomás Okafor',
      contact: '+1 202 555 0186',
      message: 'Cracked tiles on the front porch. Best reached after 5 pm.',
      createdAt: getTimestamp(-2),
    },
    {
      ...createIdentity(),
      ...newInquiry,
      name: 'Maya Lindqvist',
      contact: 'maya@example.com',
      message:
        'Could you price a kitchen backsplash of about 4 m²? I already have the tile.',
      createdAt: getTimestamp(-1),
    },
  ];
}
