import * as records from '../../../test/records';
import { toSourceEstimate } from '../../domain/sourceEstimate';
import type { Repository } from '../repository';

/** Larger than a database page, so that storing it always needs more disk space. */
const LONG_TEXT = 'x'.repeat(10_000);
const SAMPLE_OPTIONS = { today: records.RECORD_DATE, currencyCode: 'EUR' };

const projectId = 'project';
const areaId = 'floor';
const olderCalculation = records.buildCalculation({ id: 'older' });
const sentQuote = records.buildQuote({
  id: 'quote',
  projectId,
  serviceId: 'service',
  status: 'sent',
  lines: [records.buildQuoteLine({ id: 'line' })],
});

/** The linked records that the cases change. */
export async function saveExistingRecords(repository: Repository) {
  await repository.projects.save(records.buildProject({ id: projectId }));
  await repository.rooms.save(records.buildRoom({ id: 'room', projectId }), [
    records.buildArea({ id: areaId }),
  ]);
  await repository.layouts.save(records.buildLayout({ id: 'layout', areaId }));
  await repository.calculations.save(
    records.buildCalculation({
      id: 'calculation',
      projectId,
      inputs: records.buildEstimateInput({ tileName: LONG_TEXT }),
    }),
  );
  await repository.materials.save(
    records.buildMaterial({
      id: 'material',
      projectId,
      type: 'grout',
      sourceCalculationId: 'calculation',
    }),
  );
  await repository.orders.save(
    records.buildOrder({ id: 'order', projectId, materialId: 'material' }),
  );
  await repository.tasks.save(records.buildTask({ id: 'task', projectId }));
  await repository.services.save(records.buildService({ id: 'service' }));
  await repository.quotes.save(sentQuote);
  await repository.inquiries.save(
    records.buildInquiry({ id: 'inquiry', projectId }),
  );
  await repository.company.timeline.save(
    records.buildTimelineEntry({ id: 'entry' }),
  );
  await repository.company.roles.save(records.buildTeamRole({ id: 'role' }));
  await repository.company.saveText('about', 'A tiling business.');
}

const id = 'new';

/** A case is a method's path, with an optional variant after a space, and its arguments. */
export const GROWING_WRITES = {
  'projects.save': [records.buildProject({ id, notes: LONG_TEXT })],
  'projects.save (edit)': [
    records.buildProject({ id: projectId, stage: 'quoted', notes: LONG_TEXT }),
  ],
  'rooms.save': [
    records.buildRoom({ id, projectId }),
    [
      records.buildArea({ id: areaId }),
      records.buildArea({ id, name: LONG_TEXT }),
    ],
  ],
  'rooms.rename': ['room', LONG_TEXT],
  'areas.save': [records.buildArea({ id: areaId, projectId, name: LONG_TEXT })],
  'layouts.save': [
    records.buildLayout({ id: LONG_TEXT, areaId: id }),
    records.buildArea({ id, projectId }),
  ],
  'materials.save': [records.buildMaterial({ id, projectId, name: LONG_TEXT })],
  'materials.saveFromCalculation': ['calculation', projectId],
  'tasks.save': [records.buildTask({ id, projectId, title: LONG_TEXT })],
  'tasks.saveMany': [
    [
      records.buildTask({ projectId }),
      records.buildTask({ projectId, title: LONG_TEXT }),
    ],
  ],
  'orders.save': [records.buildOrder({ id, projectId, supplier: LONG_TEXT })],
  'services.save': [records.buildService({ id, description: LONG_TEXT })],
  'quotes.save': [
    records.buildQuote({
      id,
      lines: Array.from({ length: 200 }, () => records.buildQuoteLine()),
    }),
  ],
  'quotes.save (first of a year)': [
    records.buildQuote({ id, issueDate: '2028-01-01', clientName: LONG_TEXT }),
  ],
  'quotes.save (edit)': [
    {
      ...sentQuote,
      lines: [records.buildQuoteLine({ description: LONG_TEXT })],
    },
  ],
  'calculations.save': [records.buildCalculation({ id, label: LONG_TEXT })],
  'inquiries.save': [records.buildInquiry({ id, message: LONG_TEXT })],
  'inquiries.convertToProject': [
    'inquiry',
    records.buildProject({ id, notes: LONG_TEXT }),
  ],
  'company.timeline.save': [records.buildTimelineEntry({ text: LONG_TEXT })],
  'company.roles.save': [records.buildTeamRole({ duties: LONG_TEXT })],
  'company.saveText': ['about', LONG_TEXT],
  'company.saveProfile': [
    records.buildBusinessProfile({ quoteTerms: LONG_TEXT }),
  ],
  loadSamples: [SAMPLE_OPTIONS],
};

export const ALL_WRITES = {
  ...GROWING_WRITES,
  'projects.setStage': [projectId, 'measured'],
  'projects.remove': [projectId],
  'rooms.remove': ['room'],
  'areas.remove': [areaId],
  'layouts.remove': ['layout'],
  'layouts.removeByArea': [areaId],
  'materials.saveFromCalculation (replacing)': [
    'calculation',
    projectId,
    [toSourceEstimate(olderCalculation)],
  ],
  'materials.remove': ['material'],
  'tasks.setDone': ['task', true],
  'tasks.remove': ['task'],
  'orders.markOrdered': [['order'], '2027-01-13'],
  'orders.setStatus': ['order', 'ordered'],
  'orders.remove': ['order'],
  'services.remove': ['service'],
  'quotes.setStatus': ['quote', 'accepted'],
  'quotes.expireSentQuotes': ['2028-01-01'],
  'quotes.remove': ['quote'],
  'calculations.remove': ['calculation'],
  'inquiries.setStatus': ['inquiry', 'handled'],
  'inquiries.remove': ['inquiry'],
  'company.timeline.remove': ['entry'],
  'company.roles.remove': ['role'],
  removeSamples: [],
  'removeSamples (with their projects)': [
    { includeProjectsWithUserRecords: true },
  ],
  deleteAll: [],
  markInitialized: [],
};

export function getMethodPath(caseName: string) {
  return caseName.split(' ')[0];
}

/** Adds what only this case needs to the existing records. */
export async function prepareWrite(repository: Repository, caseName: string) {
  if (caseName === 'materials.saveFromCalculation (replacing)') {
    await repository.calculations.save(olderCalculation);
    await repository.materials.saveFromCalculation(
      olderCalculation.id,
      projectId,
    );
  }
  if (getMethodPath(caseName) === 'removeSamples') {
    await repository.loadSamples(SAMPLE_OPTIONS);
    const [sample] = (await repository.projects.list({ limit: 1 })).rows;
    await repository.tasks.save(
      records.buildTask({ id, projectId: sample.id }),
    );
  }
}

export function runWrite(repository: Repository, caseName: string) {
  const method = getMethodPath(caseName)
    .split('.')
    .reduce((owner, key) => owner[key], repository);
  return method(...ALL_WRITES[caseName]);
}
