import { COMPANY_TEXT_KEYS } from '../../domain/types';

export const COMPANY_TABS = [
  'timeline',
  'roles',
  ...COMPANY_TEXT_KEYS,
] as const;
export type CompanyTab = (typeof COMPANY_TABS)[number];

interface CompanyPage {
  label: string;
  heading: string;
  emptyTitle: string;
  /** Says what belongs on the page. */
  prompt: string;
  addLabel: string;
}

export const COMPANY_PAGES: Record<CompanyTab, CompanyPage> = {
  timeline: {
    label: 'Timeline',
    heading: 'Our story',
    emptyTitle: 'No milestones yet',
    prompt: 'The year you started, your first big floor, your first hire.',
    addLabel: 'Add milestone',
  },
  roles: {
    label: 'Team roles',
    heading: 'Who does what',
    emptyTitle: 'No roles yet',
    prompt: 'Who measures, who lays the tile and who answers the phone.',
    addLabel: 'Add role',
  },
  approach: {
    label: 'Approach',
    heading: 'How we work',
    emptyTitle: 'No approach yet',
    prompt: 'How you measure, prepare, lay and clean up.',
    addLabel: 'Add approach',
  },
  service_area: {
    label: 'Service area',
    heading: 'Where we work',
    emptyTitle: 'No service area yet',
    prompt: 'The towns you cover and how far you travel.',
    addLabel: 'Add service area',
  },
  about: {
    label: 'About',
    heading: 'Who we are',
    emptyTitle: 'No about text yet',
    prompt: 'A few lines on your business and the work you do best.',
    addLabel: 'Add about text',
  },
};
