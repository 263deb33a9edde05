import type { DialogContent } from '../../components/modals/Dialog';
import { formatCount } from '../../domain/numberFormat';
import type { SampleCounts } from '../../domain/types';

export const REMOVE_BUTTON_INDEX = 1;
export const REMOVE_WITH_PROJECTS_BUTTON_INDEX = 2;

const TITLE = 'Remove sample records?';
const EDITS_NOTICE = 'A sample that you edited is removed too.';
const CANCEL_BUTTON = { label: 'Cancel', variant: 'primary' } as const;

function describeSamples({
  recordCount,
  projectCount,
  quoteCount,
}: SampleCounts): string {
  const mainCounts = [
    projectCount > 0 && formatCount(projectCount, 'project'),
    quoteCount > 0 && formatCount(quoteCount, 'quote'),
  ].filter(Boolean);
  const total = formatCount(recordCount, 'sample record');
  return mainCounts.length > 0
    ? `${total}, including ${mainCounts.join(' and ')}`
    : total;
}

/** It has a third button when a sample project holds records of the user's. */
export function createSampleRemovalDialog(counts: SampleCounts): DialogContent {
  const usedCount = counts.projectWithUserRecordsCount;
  if (usedCount === 0) {
    return {
      title: TITLE,
      message: `This removes ${describeSamples(counts)}. ${EDITS_NOTICE} Your own records stay.`,
      buttons: [CANCEL_BUTTON, { label: 'Remove', variant: 'danger' }],
    };
  }
  const projects = usedCount === 1 ? 'that project' : 'those projects';
  return {
    title: TITLE,
    message: [
      `You have ${describeSamples(counts)}. ${EDITS_NOTICE} You added records of your own to ${formatCount(usedCount, 'sample project')}.`,
      `Keep ${projects} and all your records stay. Otherwise the areas, layouts, materials, tasks and orders you added there are deleted too.`,
    ].join('\n\n'),
    buttons: [
      CANCEL_BUTTON,
      { label: `Remove, keep ${projects}`, variant: 'secondary' },
      { label: `Remove ${projects} too`, variant: 'danger' },
    ],
  };
}
